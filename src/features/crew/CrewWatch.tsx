import { StyleSheet, View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import { formatPercent } from '../../i18n/format';
import type { CrewEvent } from '../../lib/crew/event';
import { isHeardLive, isLinkLost } from '../../lib/crew/news';
import { isEnding, type CrewWord } from '../../lib/crew/status';
import { space } from '../../theme/tokens';
import { pageStyles } from '../../ui/Page';
import { Pill } from '../../ui/Pill';
import { Plot } from '../plot/Plot';
import { Readouts } from '../watch/Readouts';
import { WatchLayout } from '../watch/WatchLayout';
import { AlertHistory } from './AlertHistory';
import { CrewActions } from './CrewActions';
import { CrewBanner, useCrewLook } from './CrewBanner';
import { CrewNotes } from './CrewNotes';
import { useFollowing } from './useFollowing';
import { WayHome } from './WayHome';

interface Props {
  event: CrewEvent;
  word: CrewWord;
}

function CrewPlot({ event: { fence, loaM, boat, battery }, word, stale }: Props & { stale: boolean }) {
  const track = useLive(useApp().crew.following.view, (view) => view.track);
  const level = formatPercent(battery?.level ?? 0);
  return (
    <Plot
      buttons
      fence={fence}
      loaM={loaM}
      boat={boat}
      stale={stale}
      track={track}
      colour={useCrewLook(word).colour}
      style={styles.plot}
    >
      {battery && (
        <View style={styles.chip}>
          <Pill
            icon={battery.charging ? 'battery-charging' : 'battery-80'}
            text={t('crew.battery', { level })}
          />
        </View>
      )}
    </Plot>
  );
}

export function CrewWatch({ event, word }: Props) {
  const { wide } = useFrame();
  const { filled } = useCrewLook(word);
  const lastEventAt = useFollowing((subscription) => subscription.lastEventAt) ?? 0;
  const live = useFollowing(
    (subscription, now) => isHeardLive(subscription) && !isLinkLost(subscription, now),
  );
  const stale = !live || event.word === 'NO GPS' || isEnding(event.word);
  const foremost = (
    <>
      <CrewNotes word={word} />
      <WayHome event={event} stale={stale} />
    </>
  );

  return (
    <WatchLayout
      banner={<CrewBanner word={word} />}
      plot={
        <>
          {!wide && (
            <View style={[pageStyles.column, styles.foremost, filled && styles.apart]}>{foremost}</View>
          )}
          <CrewPlot event={event} word={word} stale={stale} />
        </>
      }
      footer={<CrewActions />}
    >
      {wide && foremost}
      <Readouts
        fence={event.fence}
        boat={event.boat}
        stale={stale}
        lastFixAt={event.fixAgeS === null ? null : lastEventAt - 1000 * event.fixAgeS}
      />
      <AlertHistory />
    </WatchLayout>
  );
}

const styles = StyleSheet.create({
  foremost: { gap: space.sm, paddingBottom: space.sm },
  apart: { paddingTop: space.sm },
  plot: { minHeight: 260 },
  chip: { position: 'absolute', top: space.sm, left: space.md },
});
