import { StyleSheet, View } from 'react-native';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { GOOD_MARGIN } from '../../lib/plan/anchorCheck';
import type { PlanResult } from '../../lib/plan/result';
import { usePalette } from '../../theme/context';
import { radius, space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { formatMass } from '../boats/words';
import { formatMargin, formatWindLimit, VERDICT_TONES } from './words';

/** The margin that fills the bar. */
const FULL_MARGIN = 4;

function along(ratio: number) {
  return `${100 * Math.min(1, ratio / FULL_MARGIN)}%` as const;
}

/** It takes the whole plan's colour, so a wide margin on a rode that is too short never shows green. */
export function MarginCard({ plan }: { plan: PlanResult }) {
  const palette = usePalette();
  const unit = useUnit();
  const { marginRatio, holdingKg, peakLoadKg, marginEndsKn, verdict, rigs } = plan;
  if (holdingKg === null || peakLoadKg === null) return null;

  const tone = VERDICT_TONES[verdict];
  const loads = { holding: formatMass(holdingKg, unit), peak: formatMass(peakLoadKg, unit) };
  return (
    <Card style={styles.card}>
      <Row wrap style={styles.head}>
        <Text kind="label">{t('plan.margin.title')}</Text>
        <Text kind="title" colour={tone}>
          {marginRatio === null ? t('plan.verdict.noLoad') : formatMargin(marginRatio)}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: palette.border }]}>
        <View style={[styles.bar, { width: along(marginRatio ?? 0), backgroundColor: palette[tone] }]} />
        {[1, GOOD_MARGIN].map((ratio) => (
          <View key={ratio} style={[styles.notch, { left: along(ratio), backgroundColor: palette.card }]} />
        ))}
      </View>
      <Text colour="muted">
        {t(`plan.margin.${marginRatio === null ? 'noLoad' : rigs.length > 1 ? 'weaker' : 'holds'}`, loads)}
        {marginEndsKn !== null && ` ${t('plan.margin.ends', { wind: formatWindLimit(marginEndsKn) })}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  head: { justifyContent: 'space-between' },
  bar: { height: 10, borderRadius: radius.round },
  notch: { position: 'absolute', width: 3, height: '100%' },
});
