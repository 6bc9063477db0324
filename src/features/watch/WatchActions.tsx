import { useEffect } from 'react';

import { useApp, useWatch } from '../../hooks/useApp';
import { useIsSeen } from '../../hooks/useIsSeen';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import { ringsAgainAt, stateOf } from '../../lib/watch/status';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';

const MUTE_WIDTH = { flex: 3 };

function Muted() {
  const againAt = useWatch(({ watch }) => watch && ringsAgainAt(watch)) ?? 0;
  return (
    <Card
      flush
      style={[MUTE_WIDTH, { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md }]}
    >
      <Text kind="strong">{t('watch.muted')}</Text>
      <Text kind="caption">{t('watch.ringsAgain', { duration: formatDuration(againAt - useNow()) })}</Text>
    </Card>
  );
}

export function WatchActions() {
  const { watch, overlays, runtime } = useApp();
  const confirm = useConfirm();
  const state = useWatch((view) => stateOf(view.watch, runtime.phone.clock.now()));
  const seen = useIsSeen();

  useEffect(() => {
    overlays.setState({ ownMute: seen });
    return () => overlays.setState({ ownMute: false });
  }, [overlays, seen]);

  async function disarm() {
    const words = { title: t('watch.disarm.title'), text: t('watch.disarm.text') };
    if (await confirm({ ...words, yes: t('watch.disarm.yes'), no: t('watch.disarm.no') })) watch.disarm();
  }

  return (
    <Row align="stretch">
      {state === 'muted' ? (
        <Muted />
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
