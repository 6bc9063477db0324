import { z } from 'zod';

import { ANCHOR_TYPES, type AnchorType } from '../boat/gear';
import { SEABEDS, type Seabed } from './conditions';
import table from './holdingTable.json';

/** An anchor less likely than this to set is wrong for the bottom. */
const LEAST_SET_PROBABILITY = 0.5;

const sourceIds = Object.keys(table.sources) as (keyof typeof table.sources)[];

const rowSchema = z.object({
  anchorType: z.enum(ANCHOR_TYPES),
  seabed: z.enum(SEABEDS),
  /** Always an estimate. */
  setProbability: z.number().positive().max(1),
  holdKgPerKgMass: z.number().positive(),
  /** Of `holdKgPerKgMass` alone. */
  basis: z.enum(['tested', 'estimated']),
  observedRange: z.tuple([z.number(), z.number()]).optional(),
  sources: z.array(z.enum(sourceIds).transform((id) => table.sources[id])).default([]),
});
export type HoldingRow = z.infer<typeof rowSchema>;

const rows = z.array(rowSchema).parse(table.rows);

export function holdingRow(type: AnchorType, seabed: Seabed): HoldingRow {
  const row = rows.find((each) => each.anchorType === type && each.seabed === seabed);
  if (!row) throw new Error(`The holding table has no row for ${type} in ${seabed}`);
  return row;
}

export function setsWell(row: HoldingRow): boolean {
  return row.setProbability >= LEAST_SET_PROBABILITY;
}

/** The types that suit a bottom, surest to set first. */
export function typesFor(seabed: Seabed): AnchorType[] {
  return rows
    .filter((row) => row.seabed === seabed && setsWell(row))
    .sort((a, b) => b.setProbability - a.setProbability)
    .map((row) => row.anchorType);
}
