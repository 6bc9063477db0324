import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrewBar } from '../features/crew/CrewBar';
import { useStatus } from '../features/watch/useStatus';
import { AppContext } from '../hooks/useApp';
import { t } from '../i18n';
import { Tabs } from '../navigation/Tabs';
import type { App } from '../store/app';
import { PALETTES } from '../theme/palettes';
import { Announcement } from '../ui/Announcement';
import { BounceGuard } from '../ui/BounceGuard';
import { SheetHost } from '../ui/SheetHost';
import { ErrorBoundary } from './ErrorBoundary';
import { Frame } from './Frame';
import { MuteBar } from './MuteBar';
import { Themed } from './Themed';
import { Troubles } from './Troubles';

function StatusAnnouncement() {
  const status = useStatus();
  return <Announcement text={t('watch.announced', { status: t(`watch.status.${status ?? 'DISARMED'}`) })} />;
}

function Opened() {
  return (
    <Themed>
      <Frame>
        <BounceGuard>
          <MuteBar />
          <CrewBar />
          <Troubles />
          <ErrorBoundary>
            <SheetHost>
              <Tabs />
            </SheetHost>
          </ErrorBoundary>
          <StatusAnnouncement />
        </BounceGuard>
      </Frame>
    </Themed>
  );
}

export function AppRoot({ app }: { app: App }) {
  const [ready, setReady] = useState(false);
  useEffect(() => void app.ready.then(() => setReady(true)), [app]);

  // The theme is not known yet, and a white flash would cost the skipper their night vision.
  const { page, accent } = PALETTES.night;
  const opening = (
    <ActivityIndicator
      aria-label={t('shell.opening')}
      color={accent}
      style={{ flex: 1, backgroundColor: page }}
    />
  );
  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <SafeAreaProvider>{ready ? <Opened /> : opening}</SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
