import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import type { Boat } from '../../lib/boat/boat';
import type { Anchor, Rode } from '../../lib/boat/gear';
import { sizeOf, UNITS_WITH, type RodePart } from '../../lib/boat/sizes';
import type { RodeScale } from '../../lib/rode/lengths';
import type { LengthUnit } from '../../lib/units/units';
import { formatRode } from '../rode/words';

/** "Scoop · 20 kg", leaving out whatever does not apply. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatMass(massKg: number, unit: LengthUnit, mostDecimals = 0): string {
  return formatQuantity(massKg, UNITS_WITH[unit].mass, mostDecimals);
}

export function formatVolume(volumeM3: number, unit: LengthUnit): string {
  return formatQuantity(volumeM3, UNITS_WITH[unit].volume, unit === 'ft' ? 2 : 0);
}

export function formatSize(part: RodePart, mm: number): string {
  const { inches } = sizeOf(part, mm);
  return inches ? t('boats.inches', { inches }) : formatQuantity(mm, 'mm', 1);
}

export function describeHull({ loaM, draftM }: Boat, unit: LengthUnit): string {
  return t('boats.hull', { loa: formatQuantity(loaM, unit, 1), draft: formatQuantity(draftM, unit, 2) });
}

export function describeAnchor({ type, massKg, sizeIndex }: Anchor, unit: LengthUnit): string {
  return dotted(
    t(`boats.anchorType.${type}`),
    formatMass(massKg, unit, 1),
    sizeIndex > 0 && t('boats.anchors.sized', { size: sizeIndex }),
  );
}

export function describeRode(rode: Rode, scale: RodeScale): string {
  const describe = (part: RodePart) =>
    rode[`${part}M`] > 0 &&
    t(`boats.${part}.described`, {
      length: formatRode(rode[`${part}M`], scale),
      size: formatSize(part, rode[`${part}Mm`]),
    });
  return dotted(describe('chain'), describe('rope'));
}
