import { t } from '../../i18n';
import { figure, joined, type Figure } from '../../i18n/format';
import { decimalsOf, unitOf, type RodeLength, type RodeScale } from '../../lib/rode/lengths';

/** For a field that takes a length of rode. */
export function rodeFieldProps(scale: RodeScale) {
  return { unit: unitOf(scale), mostDecimals: decimalsOf(scale) };
}

export function rodeFigure(lengthM: number, scale: RodeScale): Figure {
  const { value, unit } = figure(lengthM, unitOf(scale), decimalsOf(scale));
  return { value, unit: scale.unit === 'shot' && value === '1' ? t('rode.oneShot') : unit };
}

/** A length of rode in the boat's own unit. */
export function formatRode(lengthM: number, scale: RodeScale): string {
  return joined(rodeFigure(lengthM, scale));
}

/** "30 m", or "Red (30 m)" where a mark is at the roller. */
export function describePayout(
  { lengthM, mark }: Pick<RodeLength, 'lengthM' | 'mark'>,
  scale: RodeScale,
): string {
  const length = formatRode(lengthM, scale);
  return mark === null ? length : t('rode.atMark', { mark, length });
}
