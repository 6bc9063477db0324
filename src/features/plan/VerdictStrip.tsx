import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import type { PlanResult } from '../../lib/plan/result';
import { usePalette } from '../../theme/context';
import { space, touch } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { TONE_ICONS } from '../../ui/Note';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { dotted } from '../boats/words';
import { formatMargin, VERDICT_TONES } from './words';

export function summaryOf({ verdict, warnings, marginRatio }: PlanResult): string {
  const [worst] = warnings;
  const word = t(`plan.verdict.${verdict}`);
  if (verdict === 'invalid') return word;
  if (!worst)
    return dotted(
      word,
      marginRatio !== null && t('plan.answer.margin', { margin: formatMargin(marginRatio) }),
    );
  return dotted(
    // Any other verdict only repeats its warning.
    verdict === 'inadequate' && word,
    t(`plan.brief.${worst.kind}`),
  );
}

/** The verdict and its worst warning. Where the details are out of sight, a tap brings them up. */
export function VerdictStrip({ plan, onPress }: { plan: PlanResult; onPress?: () => void }) {
  const palette = usePalette();
  const tone = VERDICT_TONES[plan.verdict];
  const style = [styles.strip, { backgroundColor: palette[`${tone}Wash`], borderColor: palette.border }];
  const count = plan.warnings.length;
  const isLink = onPress && plan.verdict !== 'invalid';
  const line = (
    <Row>
      <Icon name={TONE_ICONS[tone]} colour={tone} />
      <Fill aria-live="polite">
        <Text kind="strong" colour={tone} maxFontSizeMultiplier={1.3}>
          {summaryOf(plan)}
        </Text>
      </Fill>
      {isLink && (
        <Row gap="xs">
          <Text kind="small" colour={tone} maxFontSizeMultiplier={1.3}>
            {count > 1 ? t('plan.answer.warnings', { count }) : t('plan.answer.details')}
          </Text>
          <Icon name="arrow-down" colour={tone} size={16} />
        </Row>
      )}
    </Row>
  );
  return isLink ? (
    <Touchable onPress={onPress} style={style}>
      {line}
    </Touchable>
  ) : (
    <View style={style}>{line}</View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: touch.least, justifyContent: 'center', paddingHorizontal: space.lg, borderTopWidth: 1 },
});
