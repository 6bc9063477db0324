import { toStored, type LengthUnit } from '../units/units';

/** One press of − or +, for the fence and for tolerance: round in the skipper's unit. */
export const STEP_M: Record<LengthUnit, number> = { m: 5, ft: toStored(15, 'ft') };
