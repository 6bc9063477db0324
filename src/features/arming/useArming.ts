import { useApp } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import type { Berth, FenceType, Mark, Tackle } from '../../lib/fence/berth';
import { markDoubt, scopeDoubt } from '../../lib/fence/doubts';
import { reachesBottom, refusalOf } from '../../lib/fence/objections';
import { toleranceFor } from '../../store/setup';
import { useArm } from './useArm';
import { useMarking } from './useMarking';

export type Arming = ReturnType<typeof useArming>;

interface Source {
  type: FenceType;
  /** Null while a length is missing or cannot be read. */
  tackle: Tackle | null;
  /** Called when the skipper tries to arm with no tackle, so that the form can point at what is missing. */
  onIncomplete: () => void;
}

/** From known lengths to an armed watch: marks, tolerance and sector. The quick start and Rode Drop share it. */
export function useArming({ type, tackle, onIncomplete }: Source) {
  const { setup, watch, runtime } = useApp();
  const {
    marks: allMarks,
    markedAt,
    assumedSwingsM,
    sector,
    toleranceM,
  } = useLive(setup, (all) => ({
    marks: all.marks,
    markedAt: all.markedAt,
    assumedSwingsM: all.assumedSwingsM,
    sector: type === 'ring' ? null : all.sector,
    toleranceM: tackle ? toleranceFor(all.tolerances, tackle) : 0,
  }));

  // A ring is marked at the moment of arming.
  const needed = { circle: 1, ball: 1, corridor: 2, ring: 0 }[type];
  const marks = allMarks.slice(0, needed);
  const toMark = marks.length < needed;
  const marking = useMarking({ type, tackle, index: marks.length, toleranceM });
  const { busy, arm } = useArm();

  function berthWith(next: Mark | null): Berth | null {
    const [first, ...others] = next ? [...marks, next] : marks;
    return tackle && reachesBottom(tackle) && first
      ? { ...tackle, marks: [first, ...others], toleranceM, trimM: 0, sector }
      : null;
  }

  async function markNext() {
    const mark = await marking.take();
    if (!mark) return;
    marking.reset();
    setup.setState({
      marks: [...marks, mark],
      markedAt: runtime.phone.clock.now(),
      assumedSwingsM: [...assumedSwingsM.slice(0, marks.length), marking.assumedSwingM],
    });
  }

  async function armNow() {
    if (!tackle) {
      onIncomplete();
      return;
    }
    const berth = berthWith(type === 'ring' ? await marking.take() : null);
    if (berth && !refusalOf(berth)) await arm(berth, watch.arm);
  }

  const ageMs = runtime.phone.clock.now() - (markedAt ?? 0);
  return {
    type,
    tackle,
    doubt: markDoubt({ marks, ageMs, assumedSwingsM }, tackle) ?? (tackle && scopeDoubt(tackle)),
    marks,
    markedAt,
    toMark,
    marking,

    busy,
    /** As it would be armed, with the mark being placed where it would fall. */
    preview: berthWith(toMark || type === 'ring' ? marking.preview : null),
    proceed: () => void (toMark ? markNext() : armNow()),
  };
}
