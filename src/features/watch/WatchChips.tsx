import { StyleSheet } from 'react-native';

import { useUnit, useWatch } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatDistance, formatPercent } from '../../i18n/format';
import { radius, space, touch } from '../../theme/tokens';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { useOpenReadiness, useReadiness } from '../ready/useReadiness';

/** GPS, battery and "Will it wake me?", over the plot. */
export function WatchChips() {
  const unit = useUnit();
  const { ready, summary } = useReadiness();
  const openReadiness = useOpenReadiness();
  const { accuracy, gpsPoor, battery, batteryLow } = useWatch(({ watch }) => {
    const accuracyM = watch?.vagueM ?? (watch?.gpsLost ? undefined : watch?.fix?.accuracyM);
    return {
      accuracy: accuracyM === undefined ? t('watch.noFix') : `±${formatDistance(accuracyM, unit)}`,
      gpsPoor: accuracyM === undefined || watch?.vagueM !== null,
      battery: watch?.battery,
      batteryLow: watch?.batteryWarnings !== 0,
    };
  });

  return (
    <Row wrap gap="xs" style={styles.chips}>
      <Pill
        icon="crosshairs-gps"
        text={accuracy}
        label={t('watch.gps', { accuracy })}
        alert={gpsPoor ? 'warn' : undefined}
      />
      {battery && (
        <Pill
          icon={battery.charging ? 'battery-charging' : batteryLow ? 'battery-alert' : 'battery-80'}
          text={formatPercent(battery.level)}
          label={t(battery.charging ? 'watch.charging' : 'watch.battery', {
            level: formatPercent(battery.level),
          })}
          alert={batteryLow ? 'warn' : undefined}
        />
      )}
      <Touchable
        aria-label={t('ready.chipLabel', { state: summary })}
        onPress={openReadiness}
        style={styles.ready}
      >
        <Pill icon={ready ? 'bell-check' : 'bell-alert'} text={summary} alert={ready ? undefined : 'warn'} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { position: 'absolute', left: space.md, right: touch.least + space.lg, pointerEvents: 'box-none' },
  ready: { justifyContent: 'center', borderRadius: radius.round },
});
