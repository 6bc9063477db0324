import { useState } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';

import { PaletteContext } from '../../src/theme/context';
import { PALETTES } from '../../src/theme/palettes';
import { radius, space } from '../../src/theme/tokens';
import { Icon } from '../../src/ui/Icon';
import { IconButton } from '../../src/ui/IconButton';
import { PageBody, PageHead } from '../../src/ui/Page';
import { Fill } from '../../src/ui/Row';
import { Text } from '../../src/ui/Text';
import { Touchable } from '../../src/ui/Touchable';
import type { Trial } from '../trial/trial';
import { CrewCard } from './CrewCard';
import { PhoneCards } from './PhoneCards';
import { PhoneScreen } from './PhoneScreen';
import { PlanningCard } from './PlanningCard';
import { SeaCards } from './SeaCards';
import { Tray } from './Tray';

// Phones do this by default. Without it a browser keeps drawing the tabs that are out of sight.
enableScreens();

const PANEL_WIDTH = 400;

/** The phone-sized app with the panel beside it. Folded, or on a phone, the app has the window. */
export function TrialRoot({ trial }: { trial: Trial }) {
  const { width, height } = useWindowDimensions();
  const roomy = width >= 900 && height >= 560;
  const [chosen, setChosen] = useState<boolean | null>(null);
  const open = chosen ?? roomy;
  const { settings } = useStore(trial.state, (state) => state.run.app);
  const night = useStore(settings, (all) => all.night);
  const dark = useColorScheme() === 'dark';
  const palette = PALETTES[night ? 'night' : dark ? 'dark' : 'light'];
  const surface = { backgroundColor: palette.page, borderColor: palette.border };
  const onItsSide = width > height;

  return (
    <PaletteContext value={palette}>
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={[styles.root, surface, (onItsSide || open) && styles.across]}>
          {!open && (
            <View role="banner">
              <Touchable
                aria-label="Trial panel"
                onPress={() => setChosen(true)}
                style={[styles.handle, { backgroundColor: palette.card }]}
              >
                <Icon name="flask-outline" colour="muted" size={18} />
                {!onItsSide && <Text kind="caption">Trial panel</Text>}
              </Touchable>
            </View>
          )}
          <Fill style={open && roomy && [styles.stage, { backgroundColor: palette.water }]}>
            <Fill testID="phone" style={[surface, open && roomy && styles.phone]}>
              <PhoneScreen trial={trial} />
            </Fill>
          </Fill>
          {open && (
            <SafeAreaView
              role="complementary"
              style={[surface, roomy ? styles.beside : StyleSheet.absoluteFill]}
            >
              <PageHead
                title="Trial panel"
                end={
                  <IconButton
                    icon="chevron-double-right"
                    label="Fold the panel"
                    onPress={() => setChosen(false)}
                  />
                }
              />
              <PageBody>
                <SeaCards trial={trial} />
                <Tray handset={trial.handset} />
                <CrewCard trial={trial} />
                <PlanningCard trial={trial} />
                <PhoneCards trial={trial} />
              </PageBody>
            </SafeAreaView>
          )}
        </SafeAreaView>
      </SafeAreaProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  across: { flexDirection: 'row' },
  handle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  stage: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.sm },
  phone: { width: 392, maxHeight: 846, borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
  beside: { width: PANEL_WIDTH, borderLeftWidth: 1 },
});
