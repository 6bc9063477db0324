import { t } from '../../i18n';
import {
  figure,
  formatBearing,
  formatDistance,
  formatDuration,
  formatQuantity,
  formatScope,
} from '../../i18n/format';
import type { Berth, Sector, Tackle } from '../../lib/fence/berth';
import { NOTICED_M, type Change } from '../../lib/fence/change';
import type { Doubt } from '../../lib/fence/doubts';
import { fenceOf } from '../../lib/fence/fence';
import type { Refusal, Trespass } from '../../lib/fence/objections';
import { inUnit, type LengthUnit } from '../../lib/units/units';

export function describeSector(sector: Sector | null): string {
  if (!sector) return t('arming.sector.none');
  return t('arming.sector.between', { from: formatBearing(sector.fromDeg), to: formatBearing(sector.toDeg) });
}

export function describeRefusal(refusal: Refusal, tackle: Tackle, unit: LengthUnit): string {
  return refusal.kind === 'rodeTooShort'
    ? t('arming.rodeTooShort', { height: formatQuantity(tackle.highHeightM, unit, 1) })
    : t('arming.marksTooFar', {
        apart: formatDistance(refusal.apartM, unit),
        most: formatDistance(refusal.mostM, unit),
      });
}

export function describeTrespass(trespass: Trespass, unit: LengthUnit): string {
  if (trespass.kind === 'inSector') return t('arming.trespass.inSector');
  return t('arming.trespass.outside', { distance: formatDistance(Math.max(0.5, trespass.byM), unit) });
}

export function describeDoubt(doubt: Doubt): string {
  return t(`arming.doubt.${doubt.kind}`, {
    ...('ageMs' in doubt && { age: formatDuration(doubt.ageMs) }),
    ...('scope' in doubt && { scope: formatScope(doubt.scope) }),
  });
}

export function describeChange(
  { movedM, fromRadiusM, toRadiusM, drastic }: Change,
  unit: LengthUnit,
): string {
  const [from, to] = [formatDistance(fromRadiusM, unit), formatDistance(toRadiusM, unit)];
  const sentences = [
    movedM >= NOTICED_M && t('arming.change.moved', { distance: formatDistance(movedM, unit) }),
    from !== to && t('arming.change.resized', { from, to }),
    drastic && t('arming.change.drastic'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function fenceTitle(berth: Berth, unit: LengthUnit): string {
  const radii = new Set(fenceOf(berth).circles.map(({ radiusM }) => figure(radiusM, unit).value));
  return t('plot.fence', { length: `${[...radii].join(' / ')} ${t(`units.${unit}`)}` });
}

/** "Swing 46 + GPS 10 + tolerance 5". Running totals are rounded, not the terms, so the sum always adds up. */
export function fenceSum(berth: Berth, unit: LengthUnit): string {
  const { type, circles } = fenceOf(berth);
  const whole = (lengthM: number) => Math.round(inUnit(lengthM, unit));
  const sums = circles.map(({ swingM, marginM, radiusM }) => {
    const [swing, withGps, withTolerance] = [
      whole(swingM),
      whole(swingM + marginM),
      whole(swingM + marginM + berth.toleranceM),
    ];
    const trim = whole(radiusM) - withTolerance;
    return [
      t(type === 'ring' ? 'arming.sum.ring' : 'arming.sum.swing', { n: swing }),
      withGps > swing && t('arming.sum.gps', { n: withGps - swing }),
      t('arming.sum.tolerance', { n: withTolerance - withGps }),
      trim !== 0 && t(trim > 0 ? 'arming.sum.widened' : 'arming.sum.tightened', { n: Math.abs(trim) }),
    ]
      .filter(Boolean)
      .join(' ');
  });
  return [...new Set(sums)].join('\n');
}
