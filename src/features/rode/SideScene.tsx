import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { PlanInput } from '../../lib/plan/input';
import type { Size } from '../../lib/plot/camera';
import type { SideView } from '../../lib/rode/sideView';
import type { Stage } from '../../lib/rode/stage';
import { usePalette } from '../../theme/context';
import { pathThrough } from '../plot/paths';
import { BoatProfile } from './BoatProfile';
import { RodeLine } from './RodeLine';

const WAVE_POINTS = 22;
const ANCHOR_POINTS = 18;

/** Ripples that grow with the wind. They are a sign of it, and not to scale. */
function surfacePath(width: number, y: number, windKn: number): string {
  const wave = `q${WAVE_POINTS / 2} ${Math.min(6, windKn / 8)} ${WAVE_POINTS} 0`;
  return `M0 ${y}${wave.repeat(Math.ceil(width / WAVE_POINTS))}`;
}

/** Its eye is at the origin, and it turns about that as the pull lifts the shank. Larger than life, to be seen. */
function AnchorSign({ x, y, liftDeg }: { x: number; y: number; liftDeg: number }) {
  const { text } = usePalette();
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${-liftDeg})`}
      stroke={text}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M0 0H-17M-4 -4V4M-11 -8Q-18 -6 -18 0Q-18 6 -11 8" fill="none" strokeWidth={2.2} />
      <Path d="M-8 -8L-13 -10L-12 -5ZM-8 8L-13 10L-12 5Z" fill={text} />
    </G>
  );
}

interface Props {
  size: Size;
  stage: Stage;
  boat: PlanInput['boat'];
  view: SideView;
  windKn: number;
  /** False while the length paid out is not known. */
  showsRode: boolean;
}

export function SideScene({ size, stage, boat, view, windKn, showsRode }: Props) {
  const { accent, seabed, edge, muted } = usePalette();
  const { place, seabedY, surfaceY, pointsPerM } = stage;
  const surface = surfacePath(size.width, surfaceY, windKn);
  const anchor = place(view.anchor);
  const roller = place(view.roller);
  // A hanging anchor is drawn upwards from the rode's end, so that the gap under it is true.
  const eyeY = view.regime === 'hanging' ? Math.max(roller.y, anchor.y - ANCHOR_POINTS) : anchor.y;
  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient id="depths" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.1} />
          <Stop offset="1" stopColor={accent} stopOpacity={0.24} />
        </LinearGradient>
      </Defs>
      <BoatProfile boat={boat} bowX={roller.x} surfaceY={surfaceY} pointsPerM={pointsPerM} />
      <Path d={`${surface}V${seabedY}H0Z`} fill="url(#depths)" />
      <Path d={surface} fill="none" stroke={accent} strokeWidth={1.2} strokeOpacity={0.7} />
      <Path d={`M0 ${seabedY}H${size.width}V${size.height}H0Z`} fill={seabed} />
      <Path d={`M0 ${seabedY}H${size.width}`} stroke={edge} strokeOpacity={0.5} />
      {showsRode && (
        <>
          {view.groundedM > 0 && (
            <Path
              d={`M${anchor.x} ${seabedY + 7}v5h${view.groundedM * pointsPerM}v-5`}
              fill="none"
              stroke={muted}
            />
          )}
          {view.rope.length > 0 && <RodeLine part="rope" d={pathThrough(view.rope.map(place))} />}
          {view.chain.length > 0 && <RodeLine part="chain" d={pathThrough(view.chain.map(place))} />}
          <AnchorSign x={anchor.x} y={eyeY} liftDeg={view.anchorAngleDeg} />
        </>
      )}
    </Svg>
  );
}
