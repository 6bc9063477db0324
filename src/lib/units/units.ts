/** Lengths this close are equal, so that 4 × 14 ft is 56 ft. */
export const SLACK_M = 0.001;

/** Each unit's size in the stored unit of its kind: m, mm (chain and rope), kg, kn, degrees or m³. */
export const UNITS = {
  m: { kind: 'length', size: 1 },
  cm: { kind: 'length', size: 0.01 },
  ft: { kind: 'length', size: 0.3048 },
  in: { kind: 'length', size: 0.0254 },
  fathom: { kind: 'length', size: 1.8288 },
  shot: { kind: 'length', size: 27.432 },
  nm: { kind: 'length', size: 1852 },
  mm: { kind: 'gauge', size: 1 },
  gaugeIn: { kind: 'gauge', size: 25.4 },
  kg: { kind: 'mass', size: 1 },
  lb: { kind: 'mass', size: 0.45359237 },
  t: { kind: 'mass', size: 1000 },
  kn: { kind: 'speed', size: 1 },
  kmh: { kind: 'speed', size: 1000 / 1852 },
  mph: { kind: 'speed', size: 1609.344 / 1852 },
  mps: { kind: 'speed', size: 3600 / 1852 },
  deg: { kind: 'angle', size: 1 },
  m3: { kind: 'volume', size: 1 },
  l: { kind: 'volume', size: 0.001 },
  ft3: { kind: 'volume', size: 0.3048 ** 3 },
} as const;
export type Unit = keyof typeof UNITS;

/** The choice in Settings. It governs every length but a saved boat's rode. */
export const LENGTH_UNITS = ['m', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export function toStored(amount: number, unit: Unit): number {
  return amount * UNITS[unit].size;
}

export function inUnit(stored: number, unit: Unit): number {
  return stored / UNITS[unit].size;
}
