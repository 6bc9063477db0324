import { z } from 'zod';

/** What a quantity may be, in its stored unit. One range serves the record and its field. */
export interface Range {
  min: number;
  max: number;
}

export function within({ min, max }: Range) {
  return z.number().min(min).max(max);
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
