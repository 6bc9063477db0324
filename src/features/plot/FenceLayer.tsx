import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Pattern } from 'react-native-svg';

import { sectorSpanDeg, type Fence } from '../../lib/fence/fence';
import { polar, toPlane, type Point } from '../../lib/geo/plane';
import { arc, outlineOf } from '../../lib/plot/outline';
import { usePalette } from '../../theme/context';
import type { Colour } from '../../theme/palettes';
import { pathRound } from './paths';
import type { Shape } from './useShape';

const ORIGIN = { x: 0, y: 0 };

interface Props {
  fence: Fence;
  ghost?: Fence;
  shape: Shape;
  project: (point: Point) => Point;
  colour: Colour;
  /** Draws grips on the sector's edges. */
  draggable: boolean;
}

export function FenceLayer({ fence: { sector, circles }, ghost, shape, project, colour, draggable }: Props) {
  const palette = usePalette();
  const id = useId().replace(/\W/g, '');
  const edge = pathRound(shape.edge.map(project));
  const { radiusM } = circles[0];
  const wedge = sector && arc({ centre: ORIGIN, radius: radiusM }, sector.fromDeg, sectorSpanDeg(sector));
  const grips =
    sector && draggable ? [sector.fromDeg, sector.toDeg].map((deg) => project(polar(deg, radiusM))) : [];

  const shift = ghost ? toPlane(circles[0].centre, ghost.circles[0].centre) : ORIGIN;
  const ghostEdge =
    ghost && outlineOf(ghost, 'radiusM').map(({ x, y }) => project({ x: x + shift.x, y: y + shift.y }));

  return (
    <>
      <Defs>
        <Pattern id={`hatch${id}`} width={9} height={9} patternUnits="userSpaceOnUse">
          <Path d="M-1 10L10 -1" stroke={palette.danger} strokeWidth={1.2} strokeOpacity={0.7} />
        </Pattern>
        <ClipPath id={`fence${id}`}>
          <Path d={edge} />
        </ClipPath>
      </Defs>
      {ghostEdge && <Path d={pathRound(ghostEdge)} fill="none" stroke={palette.edge} />}
      <Path d={pathRound(shape.swing.map(project))} fill="none" stroke={palette.edge} strokeDasharray="4 6" />
      {wedge && (
        <G clipPath={draggable ? undefined : `url(#fence${id})`}>
          <Path
            testID="plot-sector"
            d={pathRound([ORIGIN, ...wedge].map(project))}
            fill={`url(#hatch${id})`}
            stroke={palette.danger}
          />
        </G>
      )}
      <Path
        testID="plot-fence"
        d={edge}
        fill={palette[colour]}
        fillOpacity={0.05}
        stroke={palette[colour]}
        strokeWidth={2.5}
      />
      {grips.map(({ x, y }, index) => (
        <Circle
          key={index}
          testID="plot-grip"
          cx={x}
          cy={y}
          r={13}
          fill={palette.danger}
          stroke={palette.water}
          strokeWidth={3}
        />
      ))}
    </>
  );
}
