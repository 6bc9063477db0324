import { t } from '../../i18n';
import { formatNumber, formatPercent, formatQuantity, formatScope } from '../../i18n/format';
import { fenceTypeOf } from '../../lib/fence/berth';
import { GOOD_MARGIN } from '../../lib/plan/anchorCheck';
import type { HoldingRow } from '../../lib/plan/holding';
import { scaleOf, type PlanInput } from '../../lib/plan/input';
import type { PlanResult } from '../../lib/plan/result';
import type { Rig } from '../../lib/plan/rig';
import { LOAD_DIVISOR, type Working } from '../../lib/plan/working';
import type { RodeScale } from '../../lib/rode/lengths';
import { SLACK_M, type LengthUnit } from '../../lib/units/units';
import { formatMass } from '../boats/words';
import { describePayout, formatRode } from '../rode/words';
import { formatMargin } from './words';

interface Step {
  title: string;
  sum: string;
  notes: (string | false)[];
  basis?: HoldingRow['basis'];
}

function lengths(byName: Record<string, number>, unit: LengthUnit): Record<string, string> {
  return Object.fromEntries(
    Object.entries(byName).map(([name, lengthM]) => [name, formatQuantity(lengthM, unit, 2)]),
  );
}

function heightStep({ boat, conditions }: PlanInput, working: Working, unit: LengthUnit): Step {
  const { waterM: water, highHeightM: height, offsetM: offset } = working;
  return {
    title: t('plan.working.height'),
    sum: t(
      'plan.working.heightSum',
      lengths({ water, rise: conditions.tideRiseM, roller: boat.bowRollerM, height }, unit),
    ),
    notes: [t(`plan.working.${boat.sounderRef}`, lengths({ reading: conditions.depthM, offset }, unit))],
  };
}

function payoutStep({ rode, need, planned, reaches }: Rig, heightM: number, scale: RodeScale): Step {
  const scopes = {
    rode: rode.name,
    base: formatScope(need.baseScope),
    mixed: formatScope(need.mixedScope ?? 0),
  };
  return {
    title: t('plan.working.payout'),
    sum: t('plan.working.payoutSum', {
      height: formatQuantity(heightM, scale.lengthUnit, 2),
      scope: formatNumber(need.scope, 2),
      length: formatRode(need.lengthM, scale),
    }),
    notes: [
      t(need.mixedScope === null ? 'plan.working.allChain' : 'plan.working.mixed', scopes),
      need.stormScope > 0 && t('plan.working.storm'),
      Math.abs(planned.lengthM - need.lengthM) > SLACK_M &&
        t(reaches ? 'plan.working.roundedUp' : 'plan.working.allThereIs', {
          length: describePayout(planned, scale),
        }),
    ],
  };
}

function loadStep({ boat, conditions }: PlanInput, working: Working, unit: LengthUnit): Step {
  const kg = formatQuantity(working.peakLoadKg, 'kg');
  return {
    title: t('plan.working.load'),
    sum: t('plan.working.loadSum', {
      loa: formatQuantity(boat.loaM, 'm', 2),
      divisor: LOAD_DIVISOR,
      wind: formatQuantity(conditions.windKn, 'kn', 1),
      windage: formatNumber(working.windageFactor, 1),
      sea: formatNumber(working.seaFactor, 1),
      peak: unit === 'm' ? kg : t('plan.working.inPounds', { kg, lb: formatMass(working.peakLoadKg, unit) }),
    }),
    notes: [t('plan.working.loadNote')],
    basis: 'estimated',
  };
}

function holdingStep({ anchor, holding, holdingKg, catenary }: Rig, unit: LengthUnit): Step {
  const title = t('plan.working.holding');
  const values = {
    anchor: anchor.name,
    seabed: t(`plan.seabed.${holding.seabed}`).toLowerCase(),
    mass: formatMass(anchor.massKg, unit, 1),
    factor: formatNumber(holding.holdKgPerKgMass, 1),
    chance: formatPercent(holding.setProbability),
    holding: formatMass(holdingKg, unit),
  };
  if (catenary.regime === 'hanging') return { title, sum: t('plan.working.hanging', values), notes: [] };
  return {
    title,
    sum: t('plan.working.holdingSum', values),
    notes: [
      t(`plan.working.${holding.basis}Note`, values),
      ...holding.sources.map((source) => t('plan.working.source', source)),
    ],
    basis: holding.basis,
  };
}

function marginStep({ marginRatio, holdingKg, peakLoadKg, rigs }: PlanResult, unit: LengthUnit): Step | null {
  if (marginRatio === null || holdingKg === null || peakLoadKg === null) return null;
  return {
    title: t('plan.margin.title'),
    sum: t('plan.working.marginSum', {
      holding: formatMass(holdingKg, unit),
      peak: formatMass(peakLoadKg, unit),
      margin: formatMargin(marginRatio),
    }),
    notes: [
      t('plan.working.marginNote', { good: formatMargin(GOOD_MARGIN) }),
      rigs.length > 1 && t('plan.working.twoAnchors'),
    ],
  };
}

function swingStep({ swingRadiusM: swing, input, rigs }: PlanResult, unit: LengthUnit): Step | null {
  if (swing === null || fenceTypeOf(input.conditions) === 'ring') return null;
  const loa = input.boat.loaM;
  return {
    title: t('plan.working.swing'),
    sum: t('plan.working.swingSum', lengths({ reach: swing - loa, loa, swing }, unit)),
    notes: [rigs.length > 0 && t('plan.working.swingNote')],
  };
}

function clearanceStep({ boat, conditions }: PlanInput, working: Working, unit: LengthUnit): Step {
  const { waterM: water, clearanceLowM: clearance } = working;
  const values = lengths({ water, fall: conditions.tideFallM, draft: boat.draftM, clearance }, unit);
  return { title: t('plan.working.clearance'), sum: t('plan.working.clearanceSum', values), notes: [] };
}

/** The plan's sums, in the skipper's own numbers. */
export function workingSteps(plan: PlanResult): Step[] {
  const { input, working, rigs } = plan;
  if (!working) return [];
  const scale = scaleOf(input);
  const unit = scale.lengthUnit;
  return [
    rigs.length > 0 ? heightStep(input, working, unit) : null,
    ...rigs.map((rig) => payoutStep(rig, working.highHeightM, scale)),
    loadStep(input, working, unit),
    ...rigs.map((rig) => holdingStep(rig, unit)),
    marginStep(plan, unit),
    swingStep(plan, unit),
    clearanceStep(input, working, unit),
  ].filter((step) => step !== null);
}
