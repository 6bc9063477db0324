import { t } from '../../i18n';
import { formatNumber, formatQuantity } from '../../i18n/format';
import type { Reason } from '../../lib/plan/ranking';
import type { Rig } from '../../lib/plan/rig';
import type { Verdict } from '../../lib/plan/warnings';
import type { RodeScale } from '../../lib/rode/lengths';
import { inUnit, toStored, type Unit } from '../../lib/units/units';
import type { Tone } from '../../theme/palettes';
import { formatMass } from '../boats/words';
import { formatRode } from '../rode/words';

export const VERDICT_TONES: Record<Verdict, Tone> = {
  invalid: 'accent',
  inadequate: 'danger',
  missingGear: 'warn',
  unverified: 'warn',
  thin: 'warn',
  caution: 'warn',
  noLoad: 'accent',
  good: 'good',
};

/** In a breath of wind the margin runs to thousands, and means nothing. */
const MOST_MARGIN = 99;
/** Any less would be rounded down to nothing. */
const LEAST_MARGIN = 0.1;
/** Keeps a sum that should be whole from being rounded a full step. */
const HAIR = 1e-6;

/** What she has is rounded down and what she needs is rounded up, so that no figure flatters. */
export function roundedIn(way: 'down' | 'up', stored: number, unit: Unit, decimals = 0): number {
  const steps = inUnit(stored, unit) * 10 ** decimals;
  return toStored(
    (way === 'down' ? Math.floor(steps + HAIR) : Math.ceil(steps - HAIR)) / 10 ** decimals,
    unit,
  );
}

export function formatMargin(ratio: number): string {
  if (ratio > MOST_MARGIN) return t('plan.margin.over', { ratio: MOST_MARGIN });
  if (ratio < LEAST_MARGIN) return t('plan.margin.under', { ratio: formatNumber(LEAST_MARGIN, 1) });
  return t('plan.margin.times', { ratio: formatNumber(Math.floor(ratio * 10) / 10, 1) });
}

/** A wind that something stands up to. */
export function formatWindLimit(windKn: number): string {
  return formatQuantity(roundedIn('down', windKn, 'kn'), 'kn');
}

export function gearName({ anchor, rode }: Rig): string {
  return t('plan.answer.gear', { anchor: anchor.name, rode: rode.name });
}

/** Which of a plan's anchors this is. */
export function placeOf(index: number, count: number): 'only' | 'first' | 'second' {
  return count < 2 ? 'only' : index === 0 ? 'first' : 'second';
}

export function describeReason(reason: Reason, scale: RodeScale): string {
  switch (reason.kind) {
    case 'holdsLess':
      return t('plan.others.holdsLess', { mass: formatMass(reason.byKg, scale.lengthUnit) });
    case 'needsMoreRode':
      return t('plan.others.needsMoreRode', { length: formatRode(reason.byM, scale) });
    case 'recommended':
    case 'notShackled':
    case 'asGood':
      return t(`plan.others.${reason.kind}`);
    default:
      return t(`plan.brief.${reason.kind}`);
  }
}
