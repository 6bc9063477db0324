import { t } from '../../i18n';
import { figure, formatNumber, formatPercent, formatQuantity, formatScope } from '../../i18n/format';
import { sizeAtLeast, UNITS_WITH } from '../../lib/boat/sizes';
import type { Warning } from '../../lib/plan/warnings';
import { roundedUp, type RodeScale } from '../../lib/rode/lengths';
import type { LengthUnit } from '../../lib/units/units';
import { formatMass, formatSize, formatVolume } from '../boats/words';
import { describePayout, formatRode } from '../rode/words';
import { formatMargin, formatWindLimit, roundedIn } from './words';

function describeBadInput({ field, range }: Warning & { kind: 'badInput' }, lengthUnit: LengthUnit): string {
  const label = t(`plan.field.${field}`);
  if (!range) return t('plan.warning.badChoice', { field: label });
  const unit = field === 'windKn' ? 'kn' : lengthUnit;
  return t('plan.warning.badInput', {
    field: label,
    min: figure(roundedIn('up', range.min, unit, 2), unit, 2).value,
    max: formatQuantity(roundedIn('down', range.max, unit), unit),
  });
}

function fault(warning: Warning, scale: RodeScale): string {
  const unit = scale.lengthUnit;
  const say = (values: Record<string, string> = {}) =>
    t(`plan.warning.${warning.kind}`, {
      ...('rode' in warning && { rode: warning.rode.name }),
      ...('anchor' in warning && { anchor: warning.anchor.name }),
      ...values,
    });
  const depth = (way: 'up' | 'down', lengthM: number) =>
    formatQuantity(roundedIn(way, lengthM, unit, 1), unit, 1);

  switch (warning.kind) {
    case 'badInput':
      return describeBadInput(warning, unit);
    case 'missingGear': {
      const [first = '', second] = (['anchors', 'rodes'] as const)
        .filter((kind) => warning[kind] > 0)
        .map((kind) => t(`boats.${kind}.count`, { count: warning[kind] }));
      return say({ lacking: second ? t('plan.warning.and', { first, second }) : first });
    }
    case 'aground':
    case 'lowClearance':
      return say({ clearance: depth('down', warning.clearanceM), deeper: depth('up', warning.deeperByM) });
    case 'wrongBottom':
      return say({
        chance: formatPercent(warning.setProbability),
        seabed: t(`plan.seabed.${warning.seabed}`).toLowerCase(),
      });
    case 'thinMargin':
    case 'noMargin':
      return say({ margin: formatMargin(warning.marginRatio) });
    case 'hangingClear':
      return say({ height: depth('up', warning.heightM) });
    case 'shortScope':
      return say({
        scope: formatScope(warning.scope),
        needed: formatScope(Math.ceil(warning.neededScope * 10) / 10),
      });
    case 'steepPull':
    case 'liftsAnchor':
      return say({ angle: formatNumber(warning.angleDeg) });
    case 'overWorkingLoad':
    case 'overBreakingLoad':
      return say({
        peak: formatMass(warning.peakLoadKg, unit),
        limit: formatMass(
          warning.kind === 'overWorkingLoad' ? warning.workingLoadKg : warning.breakingLoadKg,
          unit,
        ),
        size: formatSize(warning.part, warning.sizeMm),
        part: t(`rode.part.${warning.part}`),
        needed: formatSize(warning.part, sizeAtLeast(warning.part, warning.neededMm, unit).mm),
      });
    case 'lockerTooSmall':
      return say({
        stowed: formatVolume(warning.stowedM3, unit),
        locker: formatVolume(warning.lockerM3, unit),
      });
    case 'mooringUnverified':
    case 'noPennant':
    case 'noRodeReaches':
    case 'rodeTooShort':
      return say();
  }
}

function cure(warning: Warning, scale: RodeScale): string | null {
  if ('letOutToM' in warning) {
    if (warning.letOutToM === null) return t('plan.warning.noMoreRode');
    return t('plan.warning.letOut', {
      length: describePayout(roundedUp(warning.letOutToM, warning.rode, scale), scale),
    });
  }
  if ('betterTypes' in warning) {
    const types = warning.betterTypes.map((type) => t(`boats.anchorType.${type}`).toLowerCase()).join(', ');
    return types ? t('plan.warning.betterTypes', { types }) : t('plan.warning.noBetterType');
  }
  if ('neededMassKg' in warning) {
    const massKg = roundedIn('up', warning.neededMassKg, UNITS_WITH[scale.lengthUnit].mass);
    return t('plan.warning.marginCure', {
      wind: formatWindLimit(warning.goodToKn),
      mass: formatMass(massKg, scale.lengthUnit),
    });
  }
  if ('shortByM' in warning) {
    return t('plan.warning.shortBy', {
      short: formatRode(warning.shortByM, scale),
      needed: formatRode(warning.neededM, scale),
    });
  }
  return null;
}

/** What is wrong, then its cure where there is one. */
export function describeWarning(warning: Warning, scale: RodeScale): string {
  return [fault(warning, scale), cure(warning, scale)].filter(Boolean).join(' ');
}
