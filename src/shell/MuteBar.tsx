import { StyleSheet } from 'react-native';

import { useApp, useUnit, useWatch } from '../hooks/useApp';
import { useLive } from '../hooks/useLive';
import { t } from '../i18n';
import { describeCause } from '../i18n/describeCause';
import { ringingCauses } from '../lib/watch/status';
import { usePalette } from '../theme/context';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** While a siren rings, Mute is on every tab and above any sheet. It is at the top, where no keyboard hides it. */
export function MuteBar() {
  const { watch: runner, overlays } = useApp();
  const { danger } = usePalette();
  const unit = useUnit();
  const inReach = useLive(overlays, ({ ownMute, sheets }) => ownMute && sheets.length === 0);
  const ringing = useWatch(({ watch }) => {
    const [cause] = watch ? ringingCauses(watch) : [];
    return watch && cause && { cause, detail: describeCause(cause, watch, unit) };
  });
  if (!ringing || inReach) return null;

  return (
    <Row gap="md" style={[styles.bar, { backgroundColor: danger }]}>
      <Fill>
        <Text kind="title" colour="onFill">
          {t(`alarm.siren.${ringing.cause}`)}
        </Text>
        <Text kind="small" colour="onFill">
          {ringing.detail}
        </Text>
      </Fill>
      <Button
        kind="plain"
        icon="volume-off"
        label={t('watch.mute')}
        onPress={runner.mute}
        style={styles.mute}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.sm, paddingHorizontal: space.md },
  mute: { maxWidth: '50%' },
});
