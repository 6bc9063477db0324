import type { Boat } from '../boat/boat';
import type { Anchor, Rode } from '../boat/gear';
import type { RodeScale } from '../rode/lengths';
import type { Range } from '../units/range';
import type { LengthUnit } from '../units/units';
import { CONDITION_RANGES, conditionsSchema, type Conditions } from './conditions';
import type { Warning } from './warnings';

export interface PlanInput {
  boat: Omit<Boat, 'suggested' | 'createdAt'>;
  anchors: readonly Anchor[];
  rodes: readonly Rode[];
  conditions: Conditions;
  marks?: RodeScale['marks'];
  /** The unit in Settings. It matters only to a boat that counts her rode in marks. */
  lengthUnit?: LengthUnit;
}

export function scaleOf({ boat, marks = [], lengthUnit = 'm' }: PlanInput): RodeScale {
  return { unit: boat.unit, marks, lengthUnit };
}

/** A warning for each condition that cannot be planned on. */
export function badConditions(conditions: Conditions): Warning[] {
  const ranges: Partial<Record<keyof Conditions, Range>> = CONDITION_RANGES;
  const pennantM = conditions.mode === 'ball' ? conditions.pennantM : null;
  const issues = conditionsSchema.safeParse({ ...conditions, pennantM }).error?.issues ?? [];
  return issues.map(({ path }) => {
    const field = path[0] as keyof Conditions;
    return { kind: 'badInput', field, range: ranges[field] ?? null };
  });
}
