import { useMemo } from 'react';

import { useFrame } from '../../hooks/useFrame';
import type { Berth, Mark, Sector } from '../../lib/fence/berth';
import { fenceOf } from '../../lib/fence/fence';
import type { Track } from '../../lib/track/track';
import { Plot } from '../plot/Plot';

interface Props {
  berth: Berth;
  /** The berth that it would replace. */
  was?: Berth;
  boat: Mark | null;
  track?: Track;
  onSector?: (sector: Sector) => void;
}

/** A fence that is not guarding the boat yet, so it is never drawn in SAFE's green. */
export function BerthPreview({ berth, was, ...scene }: Props) {
  const fence = useMemo(() => fenceOf(berth), [berth]);
  const minHeight = useFrame().short ? 190 : 260;
  return (
    <Plot
      fence={fence}
      ghost={was && fenceOf(was)}
      loaM={berth.loaM}
      colour="accent"
      style={{ minHeight }}
      {...scene}
    />
  );
}
