import { useEffect } from 'react';

import { useApp, useWatch } from '../../hooks/useApp';
import { useIsSeen } from '../../hooks/useIsSeen';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { ringsAgainAt, stateOf } from '../../lib/watch/status';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { useCrewCaveat } from '../crew/useCrewCaveat';

const MUTE_WIDTH = { flex: 3 };

function Muted({ until, ringsAgain }: { until: number; ringsAgain: boolean }) {
  const seconds = Math.max(0, Math.round((until - useNow()) / 1000));
  const left = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Card
      flush
      style={[MUTE_WIDTH, { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md }]}
    >
      <Text kind="strong">{t(ringsAgain ? 'watch.muted' : 'watch.swingMuted')}</Text>
      <Text kind="caption">{t(ringsAgain ? 'watch.ringsAgain' : 'watch.muteLeft', { left })}</Text>
    </Card>
  );
}

export function WatchActions() {
  const { watch, overlays, runtime } = useApp();
  const confirm = useConfirm();
  const withCaveat = useCrewCaveat();
  const state = useWatch((view) => stateOf(view.watch, runtime.phone.clock.now()));
  const againAt = useWatch((view) => view.watch && ringsAgainAt(view.watch));
  // This mute runs its full time even when she swings clear, and would cover her swinging back.
  const swingMutedUntil = useWatch((view) => view.watch?.alarms.swing?.mutedUntil);
  const until = againAt ?? swingMutedUntil;
  const seen = useIsSeen();

  useEffect(() => {
    overlays.setState({ ownMute: seen });
    return () => overlays.setState({ ownMute: false });
  }, [overlays, seen]);

  async function disarm() {
    const words = { title: t('watch.disarm.title'), text: withCaveat(t('watch.disarm.text')) };
    if (await confirm({ ...words, yes: t('watch.disarm.yes'), no: t('watch.disarm.no') })) watch.disarm();
  }

  return (
    <Row align="stretch">
      {until && state !== 'alarm' ? (
        <Muted until={until} ringsAgain={state === 'muted'} />
      ) : (
        <Button
          kind="danger"
          icon="volume-off"
          label={t('watch.mute')}
          disabled={state !== 'alarm'}
          onPress={watch.mute}
          style={MUTE_WIDTH}
        />
      )}
      <Button
        kind="plain"
        label={t('watch.disarm.button')}
        onPress={() => void disarm()}
        style={{ flex: 2 }}
      />
    </Row>
  );
}
