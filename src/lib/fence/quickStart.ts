import { z } from 'zod';

import { fenceTypeOf, MODES, type Tackle } from './berth';
import type { RodeOut } from './swing';

const typed = z.number().nullable();
const rodeSchema = z.object({ outM: typed, ropeM: typed });
type TypedRode = z.infer<typeof rodeSchema>;

/** What the quick start asks for. A length is null until typed, and NaN while it cannot be read. */
export const quickStartSchema = z.object({
  boatId: z.string().nullable(),
  mode: z.enum(MODES),
  storm: z.boolean(),
  loaM: typed,
  depthM: typed,
  pennantM: typed,
  rodes: z.tuple([rodeSchema, rodeSchema]),
});
export type QuickStart = z.infer<typeof quickStartSchema>;

export const BLANK_RODE: TypedRode = { outM: null, ropeM: null };

/** All chain unless the skipper says otherwise. Null while it makes no sense. */
function rodeOutOf({ outM, ropeM }: TypedRode): RodeOut | null {
  const chainM = (outM ?? NaN) - (ropeM ?? 0);
  return chainM >= 0 ? { chainM, ropeM: ropeM ?? 0 } : null;
}

function rodesOutOf(typedRodes: TypedRode[]): Tackle['rodes'] | null {
  const [first, ...others] = typedRodes.map(rodeOutOf);
  return first && others.every((each) => each !== null) ? [first, ...others] : null;
}

/** With no plan there is no tide or roller height, so the depth at high water stands for both heights. */
export function quickTackle(answers: QuickStart, boat: Tackle['boat']): Tackle | null {
  const { mode, storm, loaM } = answers;
  const { heightM, rodes } = {
    circle: { heightM: answers.depthM, rodes: rodesOutOf([answers.rodes[0]]) },
    corridor: { heightM: answers.depthM, rodes: rodesOutOf(answers.rodes) },
    ball: { heightM: 0, rodes: rodesOutOf([{ outM: answers.pennantM, ropeM: 0 }]) },
    ring: { heightM: 0, rodes: rodesOutOf([{ outM: 0, ropeM: 0 }]) },
  }[fenceTypeOf(answers)];
  if (!loaM || !rodes || heightM === null || Number.isNaN(heightM)) return null;
  return {
    boat,
    planId: null,
    gearIds: [],
    loaM,
    mode,
    storm,
    highHeightM: heightM,
    lowHeightM: heightM,
    rodes,
  };
}

/** The answers that would give this tackle's lengths, for changing them while armed. */
export function answersOf({
  boat,
  mode,
  storm,
  loaM,
  highHeightM,
  rodes: [first, second],
}: Tackle): QuickStart {
  const typedOf = ({ chainM, ropeM }: RodeOut) => ({ outM: chainM + ropeM, ropeM: ropeM || null });
  const rodes: QuickStart['rodes'] = [typedOf(first), second ? typedOf(second) : BLANK_RODE];
  return { boatId: boat?.id ?? null, mode, storm, loaM, depthM: highHeightM, pennantM: first.chainM, rodes };
}
