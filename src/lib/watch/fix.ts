import { z } from 'zod';

import { markSchema } from '../fence/berth';
import { seaRoomM, type Fence } from '../fence/fence';
import { SLACK_M } from '../units/units';

/** Worse than this is a guess from cell masts or Wi-Fi. */
const VAGUE_M = 50;

/** `at` is the receiver's own stamp. `headingDeg` is its course, not the compass. */
export const fixSchema = markSchema.extend({ headingDeg: z.number().nullable(), at: z.number() });
export type Fix = z.infer<typeof fixSchema>;

/** A fix as a source delivers it: any number may be nonsense. */
export type RawFix = Omit<Fix, 'accuracyM'> & { accuracyM: number | null };

export type Verdict = 'outside' | 'vague' | 'doubtful' | 'inside';

export function isVague(fix: Fix): boolean {
  return fix.accuracyM > VAGUE_M;
}

export function verdictOn(fence: Fence, fix: Fix): Verdict {
  const beyondM = -seaRoomM(fence, fix) - SLACK_M;
  if (beyondM > fix.accuracyM) return 'outside';
  if (isVague(fix)) return 'vague';
  // This way round, NaN is never inside.
  return beyondM <= 0 ? 'inside' : 'doubtful';
}
