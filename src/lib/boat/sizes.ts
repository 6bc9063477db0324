import { toStored, type LengthUnit } from '../units/units';

/** Those who use feet also use pounds, cubic feet and inch sizes. */
export const UNITS_WITH = {
  m: { mass: 'kg', volume: 'l', gauge: 'mm' },
  ft: { mass: 'lb', volume: 'ft3', gauge: 'gaugeIn' },
} as const;

export type RodePart = 'chain' | 'rope';

export interface Size {
  mm: number;
  /** The fraction it is sold by, such as `5/16`. Null for a metric size. */
  inches: string | null;
}

/** Far less than lies between any two sizes, 8 mm and 5/16" included. */
const SAME_SIZE_MM = 0.01;

function metric(mm: number): Size {
  return { mm, inches: null };
}

function sixteenths(count: number): Size {
  const rest = count % 16;
  const divisor = [8, 4, 2].find((each) => rest % each === 0) ?? 1;
  const parts = [Math.floor(count / 16), rest && `${rest / divisor}/${16 / divisor}`];
  return { mm: toStored(count / 16, 'gaugeIn'), inches: parts.filter(Boolean).join(' ') };
}

/** What chandlers stock, smallest first, for those who use metres and those who use feet. */
export const COMMON_SIZES: Record<RodePart, Record<LengthUnit, Size[]>> = {
  chain: {
    m: [6, 7, 8, 10, 12, 13, 14, 16].map(metric),
    ft: [3, 4, 5, 6, 7, 8, 10].map(sixteenths),
  },
  rope: {
    m: [10, 12, 14, 16, 18, 20, 22, 24, 28, 32].map(metric),
    ft: [6, 7, 8, 9, 10, 12, 14, 16, 20].map(sixteenths),
  },
};

/** The smallest common size that is thick enough; past the largest, a whole millimetre. */
export function sizeAtLeast(part: RodePart, leastMm: number, unit: LengthUnit): Size {
  return COMMON_SIZES[part][unit].find(({ mm }) => mm > leastMm - SAME_SIZE_MM) ?? metric(Math.ceil(leastMm));
}

/** A stored size as it was bought: 8 mm chain is never called 5/16", since a gypsy tells them apart. */
export function sizeOf(part: RodePart, mm: number): Size {
  return COMMON_SIZES[part].ft.find((size) => Math.abs(size.mm - mm) < SAME_SIZE_MM) ?? metric(mm);
}
