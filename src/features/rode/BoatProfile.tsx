import { G, Path } from 'react-native-svg';

import type { Boat } from '../../lib/boat/boat';
import { isShallow } from '../../lib/boat/suggest';
import { MAST_SHARE } from '../../lib/rode/stage';
import { usePalette } from '../../theme/context';

// Drawn 100 long from the bow, with the waterline at 0. The stemhead is at -bow and the keel's foot at +keel.

function yacht(bow: number, keel: number) {
  const [deck, body, mast] = [-0.82 * bow, Math.min(keel, 4.5), -100 * MAST_SHARE];
  return {
    solid: [
      `M0 ${-bow}Q45 ${deck + 1} 97 ${deck}L100 -1Q70 ${body} 48 ${body}Q20 ${body} 7 0Z`,
      `M38 0L44 ${keel}H58L59 0Z`,
      `M86 0L88 ${0.8 * keel}H91L93 -1Z`,
      `M24 ${deck}L33 ${deck - 5}H66L70 ${deck + 1}Z`,
    ],
    spars: `M42 ${deck}V${mast}M42 ${deck - 12}H80`,
    wires: `M1 ${-bow}L42 ${mast}L97 ${deck}`,
    ports: `M38 ${deck - 2}H46M51 ${deck - 2}H61`,
  };
}

function motorBoat(bow: number, keel: number) {
  const deck = -0.68 * bow;
  return {
    solid: [
      `M0 ${-bow}Q40 ${deck} 100 ${deck}L99 ${0.5 * keel}L82 ${keel}H28Q12 ${keel} 8 0Z`,
      `M18 ${deck - 1}L26 ${deck - 8}H36L42 ${deck - 18}H80V${deck - 16}H73L76 ${deck + 1}Z`,
    ],
    spars: `M60 ${deck - 18}L63 ${deck - 29}`,
    wires: `M1 ${-bow}V${-bow - 6}L30 ${deck - 8}M57 ${deck - 25}H68`,
    ports: `M45 ${deck - 12}H53M58 ${deck - 12}H68`,
  };
}

interface Props {
  boat: Pick<Boat, 'loaM' | 'draftM' | 'bowRollerM'>;
  bowX: number;
  surfaceY: number;
  pointsPerM: number;
}

/** The boat from abeam. Her length, draft and roller are to scale; the rest is a likeness. */
export function BoatProfile({ boat, bowX, surfaceY, pointsPerM }: Props) {
  const { text, card } = usePalette();
  const perM = 100 / boat.loaM;
  const scale = pointsPerM / perM;
  const { solid, spars, wires, ports } = (isShallow(boat) ? motorBoat : yacht)(
    boat.bowRollerM * perM,
    boat.draftM * perM,
  );
  return (
    <G
      transform={`translate(${bowX} ${surfaceY}) scale(${scale})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {solid.map((d) => (
        <Path key={d} d={d} fill={text} />
      ))}
      <Path d={spars} stroke={text} strokeWidth={Math.max(1.6, 1 / scale)} />
      <Path d={wires} stroke={text} strokeWidth={0.7 / scale} />
      <Path d={ports} stroke={card} strokeWidth={2} />
    </G>
  );
}
