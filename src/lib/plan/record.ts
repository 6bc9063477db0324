import { z } from 'zod';

import { idSchema } from '../boat/boat';
import { conditionsSchema } from './conditions';
import type { PlanResult } from './result';

const figure = z.number().nullable();

/** A plan as it was when the anchor went down. It holds its conditions, so it can be planned again. */
export const planSchema = conditionsSchema.extend({
  id: idSchema,
  boatId: idSchema,
  anchorIds: z.array(idSchema),
  rodeIds: z.array(idSchema),
  payoutM: figure,
  /** One for each anchor. */
  payoutsM: z.array(z.number()),
  scope: figure,
  straightWindKn: figure,
  peakLoadKg: z.number(),
  swingRadiusM: figure,
  clearanceLowM: z.number(),
  marginRatio: figure,
  /** Their kinds. Any string is read, so that renaming one never makes a record unreadable. */
  warnings: z.array(z.string()),
  createdAt: z.number(),
});
export type Plan = z.infer<typeof planSchema>;

/** Null for a plan that was refused. */
export function recordOf(result: PlanResult, id: string, createdAt: number): Plan | null {
  if (!result.working) return null;
  const { boat, conditions } = result.input;
  // Parsing drops all that the record does not keep.
  return planSchema.parse({
    ...conditions,
    ...result,
    id,
    boatId: boat.id,
    pennantM: conditions.mode === 'ball' ? conditions.pennantM : null,
    payoutsM: result.rigs.map((rig) => rig.payoutM),
    warnings: result.warnings.map((warning) => warning.kind),
    createdAt,
  });
}
