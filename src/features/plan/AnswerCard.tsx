import { StyleSheet } from 'react-native';

import { useFrame } from '../../hooks/useFrame';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { t } from '../../i18n';
import { distanceFigure, formatDistance, formatQuantity, formatScope } from '../../i18n/format';
import { fenceTypeOf } from '../../lib/fence/berth';
import { anchorsNeeded } from '../../lib/plan/conditions';
import { scaleOf } from '../../lib/plan/input';
import type { PlanResult } from '../../lib/plan/result';
import type { Rig } from '../../lib/plan/rig';
import type { RodeScale } from '../../lib/rode/lengths';
import type { BoatFile } from '../../store/boatFile';
import { space, type } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { nextToAdd } from '../boats/AddGearButton';
import { dotted } from '../boats/words';
import { formatRode, rodeFigure } from '../rode/words';
import { usePlanned } from './PlanContext';
import { Readout } from './Readout';
import { VerdictStrip } from './VerdictStrip';
import { describeWarning } from './warningWords';
import { gearName, placeOf, roundedIn } from './words';

/** The gear without which there is no plan at all. One anchor of two still makes one. */
export function essentialGear(file: BoatFile): ReturnType<typeof nextToAdd> {
  return nextToAdd(file, Math.min(1, anchorsNeeded(file.entries)));
}

function whatIsMissing(file: BoatFile, { warnings, input }: PlanResult): string | undefined {
  const missing =
    essentialGear(file) ?? (['depthM', 'windKn'] as const).find((field) => file.entries[field] === null);
  if (missing) return t(`plan.needs.${missing}`);
  const fault = warnings.find(({ kind }) => kind === 'badInput' || kind === 'noPennant');
  return fault && describeWarning(fault, scaleOf(input));
}

/** A boat that counts in marks is told the mark first, and its length beside it. */
function payoutOf({ planned, out, scope }: Rig, scale: RodeScale, isAlone: boolean) {
  const { value, unit } =
    scale.unit === 'marks' && planned.mark !== null
      ? { value: planned.mark, unit: formatRode(planned.lengthM, scale) }
      : rodeFigure(planned.lengthM, scale);
  const makeup = out.ropeM === 0 ? 'chain' : out.chainM === 0 ? 'rope' : 'both';
  return { value, beside: dotted(isAlone ? t(`plan.answer.${makeup}`, { unit }) : unit, formatScope(scope)) };
}

function readoutsOf(file: BoatFile, plan: PlanResult) {
  const { input, rigs, swingRadiusM } = plan;
  const scale = scaleOf(input);
  if (rigs.length > 0) {
    return rigs.map((rig, index) => ({
      ...payoutOf(rig, scale, rigs.length === 1),
      label: t(`plan.answer.${placeOf(index, rigs.length)}`),
      under: dotted(
        gearName(rig),
        index < file.chosen.length && t('plan.answer.ownChoice'),
        // Marks that are far apart can ask for much more swinging room than she needs.
        rig.planned.mark !== null &&
          rig.planned.lengthM > 1.3 * rig.need.lengthM &&
          t('plan.answer.wouldDo', {
            length: formatRode(roundedIn('up', rig.need.lengthM, scale.lengthUnit), scale),
          }),
      ),
    }));
  }
  const label = t(input.conditions.mode === 'ball' ? 'plan.answer.ball' : 'plan.answer.only');
  if (swingRadiusM === null) return [{ label, value: '–', under: whatIsMissing(file, plan) }];
  const { value, unit } = distanceFigure(swingRadiusM, scale.lengthUnit);
  return [{ label, value, beside: unit, under: t('plan.answer.ballSum') }];
}

function roomOf({ input, swingRadiusM, clearanceLowM }: PlanResult): string {
  // The verdict under it says when she would be aground.
  if (swingRadiusM === null || clearanceLowM === null || clearanceLowM <= 0) return '';
  const unit = scaleOf(input).lengthUnit;
  return t(fenceTypeOf(input.conditions) === 'ring' ? 'plan.answer.depthOnly' : 'plan.answer.room', {
    swing: formatDistance(swingRadiusM, unit),
    clearance: formatQuantity(roundedIn('down', clearanceLowM, unit, 1), unit, 1),
  });
}

/** It keeps its shape with no plan too, so that the fields under it stay still while a figure is retyped. */
export function AnswerCard({ onDetails }: { onDetails?: () => void }) {
  const { file, plan } = usePlanned();
  const { short, wide } = useFrame();
  const isTight = short && !wide;
  const isSqueezed = useKeyboardShown() && !wide;
  const readouts = readoutsOf(file, plan);
  const size = isTight || isSqueezed ? 'title' : readouts.length > 1 ? 'figure' : 'hero';
  return (
    <Card flush testID="answer">
      <Row gap="md" align="flex-start" style={[styles.readouts, size === 'title' && styles.tight]}>
        {readouts.map(({ label, ...readout }, index) => (
          <Readout key={index} {...readout} label={isSqueezed ? undefined : label} size={size} />
        ))}
      </Row>
      {size !== 'title' && !wide && (
        <Text kind="caption" maxFontSizeMultiplier={1.3} style={styles.room}>
          {roomOf(plan)}
        </Text>
      )}
      {!(isTight && isSqueezed) && <VerdictStrip plan={plan} onPress={onDetails} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  readouts: { paddingHorizontal: space.lg, paddingVertical: space.md },
  room: {
    minHeight: type.caption.lineHeight,
    marginTop: -space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
  },
  tight: { paddingVertical: space.sm },
});
