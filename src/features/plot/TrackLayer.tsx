import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { toPlane } from '../../lib/geo/plane';
import type { Position } from '../../lib/geo/position';
import { projector, type Camera, type Size } from '../../lib/plot/camera';
import { STEPS_PER_M, type Piece, type Track } from '../../lib/track/track';
import { usePalette } from '../../theme/context';

/** Counted back from the newest: closed pieces of half an hour, and steps of the open one. */
const PIECE_BANDS = [
  { from: 0, to: -12, opacity: 0.1 },
  { from: -12, to: -4, opacity: 0.16 },
  { from: -4, to: -1, opacity: 0.26 },
  { from: -1, to: undefined, opacity: 0.38 },
];
const STEP_BANDS = [
  { from: 0, to: -119, opacity: 0.42 },
  { from: -120, to: -23, opacity: 0.62 },
  { from: -24, to: undefined, opacity: 1 },
];

function pathOf({ origin, steps }: Piece, plotOrigin: Position): string {
  const { x: east, y: south } = toPlane(plotOrigin, origin);
  const [dx, dy] = [Math.round(east * STEPS_PER_M), Math.round(south * STEPS_PER_M)];
  return steps.map(([x, y], index) => `${index ? 'L' : 'M'}${x + dx} ${y + dy}`).join('');
}

interface BandsProps extends Size {
  bands: { path: string; opacity: number }[];
  transform: string;
  strokeWidth: number;
}

// Each band is one path, so that a night of crossings does not pile up into a blot.
const Bands = memo(function Bands({ bands, transform, strokeWidth, ...size }: BandsProps) {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <G
        transform={transform}
        fill="none"
        stroke={usePalette().accent}
        strokeWidth={strokeWidth}
        strokeLinejoin="bevel"
      >
        {bands.map(({ path, opacity }) => (
          <Path key={opacity} d={path} strokeOpacity={opacity} />
        ))}
      </G>
    </Svg>
  );
});

/** The track, fading with age. A fix redraws only the open piece; the camera moves the rest by a transform. */
export function TrackLayer({ track, origin, camera }: { track: Track; origin: Position; camera: Camera }) {
  const { closed, open } = track;
  const older = useMemo(
    () =>
      PIECE_BANDS.map(({ from, to, opacity }) => ({
        opacity,
        path: closed.slice(from, to).reduce((path, piece) => path + pathOf(piece, origin), ''),
      })),
    [closed, origin],
  );
  const newer = useMemo(
    () =>
      STEP_BANDS.map(({ from, to, opacity }) => ({
        opacity,
        path: open ? pathOf({ ...open, steps: open.steps.slice(from, to) }, origin) : '',
      })),
    [open, origin],
  );

  const { x, y } = projector(camera)({ x: 0, y: 0 });
  const scale = camera.pointsPerM / STEPS_PER_M;
  const view = {
    width: camera.width,
    height: camera.height,
    transform: `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${-camera.upDeg}) scale(${scale})`,
  };
  return (
    <>
      <Bands {...view} bands={older} strokeWidth={1 / scale} />
      <Bands {...view} bands={newer} strokeWidth={1.8 / scale} />
    </>
  );
}
