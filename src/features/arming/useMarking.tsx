import { useState } from 'react';

import { useApp, useOpenSheet } from '../../hooks/useApp';
import { useCompass } from '../../hooks/useCompass';
import { usePosition } from '../../hooks/usePosition';
import type { FenceType, Mark, Tackle } from '../../lib/fence/berth';
import { swingOf } from '../../lib/fence/fence';
import { reachesBottom } from '../../lib/fence/objections';
import { travel } from '../../lib/geo/position';
import type { Fix } from '../../lib/watch/fix';
import { markingFitness } from '../../lib/watch/intake';
import { WaitForFixSheet } from './WaitForFixSheet';

export const METHODS = ['here', 'away'] as const;
type Method = (typeof METHODS)[number];

interface Target {
  type: FenceType;
  /** Null while the lengths are still to be typed: an anchor can be marked before the rode is out. */
  tackle: Tackle | null;
  index: number;
  toleranceM: number;
}

/** A typed bearing or distance replaces the offered one. */
interface Entries {
  method: Method;
  bearingDeg?: number | null;
  distanceM?: number | null;
  /** Where they are measured from, when that is not the boat as she lies now. */
  from?: Mark;
  insists?: boolean;
}

export type Marking = ReturnType<typeof useMarking>;

/** Places one mark: at the boat, or by bearing and distance from her. */
export function useMarking(
  { type, tackle, index, toleranceM }: Target,
  initial: Entries = { method: 'here' },
) {
  const { gps } = useApp().runtime;
  const openSheet = useOpenSheet();
  const [entries, setEntries] = useState(initial);
  const enter = (changes: Partial<Entries>) => setEntries((last) => ({ ...last, ...changes }));

  const away = entries.method === 'away' && type !== 'ring';
  const compassDeg = useCompass(away);
  const boat = usePosition()?.fix ?? null;
  const swingM = tackle && swingOf(tackle, index);
  // She is taken to lie back on her rode, with the phone amidships.
  const offeredM = swingM && reachesBottom(tackle) ? swingM - tackle.loaM / 2 : null;
  const { bearingDeg = compassDeg, distanceM = offeredM } = entries;
  const from = away && entries.bearingDeg !== undefined ? entries.from : undefined;
  const [towardDeg, lengthM] = away ? [bearingDeg ?? NaN, distanceM ?? NaN] : [0, 0];
  const placed = !Number.isNaN(towardDeg + lengthM);
  const markFrom = (fix: Mark): Mark => ({ ...travel(fix, towardDeg, lengthM), accuracyM: fix.accuracyM });

  /** Null if an entry is missing, or the skipper gives up waiting for a fix. */
  async function take(): Promise<Mark | null> {
    if (!placed) {
      enter({ insists: true });
      return null;
    }
    if (from) return markFrom(from);
    const fresh = gps.freshFix();
    const isGood = fresh && markingFitness(fresh, 0) === 'good';
    const bareFenceM = swingM && swingM + toleranceM;
    const fix = isGood
      ? fresh
      : await openSheet<Fix>((finish) => (
          <WaitForFixSheet type={type} bareFenceM={bareFenceM} onFix={finish} />
        ));
    return fix ? markFrom(fix) : null;
  }

  return {
    ...entries,
    type,
    bearingDeg,
    distanceM,
    boat,
    hasCompass: compassDeg !== null,
    followsCompass: entries.bearingDeg === undefined,
    preview: boat && placed ? markFrom(from ?? boat) : null,
    assumedSwingM: away && entries.distanceM === undefined ? swingM : null,
    enter,
    take,
    /** For the next anchor, which lies somewhere else. */
    reset: () => setEntries(({ method }) => ({ method })),
  };
}
