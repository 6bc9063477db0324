import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { pathRound } from '../src/features/plot/paths';
import { fromPlane, type Point } from '../src/lib/geo/plane';
import type { Satellite, SatelliteLayerProps } from '../src/services/satellite';
import { onMercatorMap } from './mercator';
import { seededRandom } from './sim/random';
import { HOME } from './trial/sea';

const random = seededRandom(7);
const between = (least: number, most: number) => least + (most - least) * random();
const place = (point: Point) => fromPlane(HOME, point);

/** Everything east of a wavy line this many metres east of the demo anchor. */
function shore(eastM: number): Point[] {
  const line = Array.from({ length: 121 }, (_, index) => {
    const y = 8 * (index - 60);
    return { x: eastM + 9 * Math.sin(y / 23 - 2) + 4 * Math.sin(y / 9 + eastM) - 0.25 * y, y };
  });
  return [...line, { x: 900, y: 480 }, { x: 900, y: -480 }];
}

function patch(x: number, y: number, sizeM: number): Point[] {
  const phase = between(0, 6);
  return Array.from({ length: 24 }, (_, index) => {
    const angle = (index * Math.PI) / 12;
    const reachM = sizeM * (1 + 0.25 * Math.sin(2 * angle + phase) + 0.15 * Math.sin(5 * angle + 3 * phase));
    return { x: x + reachM * Math.cos(angle), y: y + reachM * Math.sin(angle) };
  });
}

const SHAPES = [
  ...Object.entries({ '#17586a': 0, '#1f6f78': 24, '#3f9490': 42, '#d8c9a0': 56, '#4c6b3c': 68 }).map(
    ([fill, eastM]) => ({ fill, points: shore(eastM) }),
  ),
  ...Array.from({ length: 24 }, () => ({
    fill: '#0b353f66',
    points: patch(between(-160, 0), between(-160, 160), between(4, 13)),
  })),
  ...Array.from({ length: 9 }, () => ({
    fill: '#5b5147',
    points: patch(between(36, 52), between(-4, 18), between(0.8, 2.4)),
  })),
].map(({ fill, points }) => ({ fill, outline: points.map(place) }));

/** A made-up cove, placed by latitude and longitude as a real map would be. A pale speck marks the demo anchor. */
function DrawnCove({ view, size }: SatelliteLayerProps) {
  const speck = onMercatorMap(view, HOME);
  return (
    <Svg {...size}>
      <Rect {...size} fill="#12465c" />
      <G transform={`translate(${size.width / 2} ${size.height / 2})`}>
        {SHAPES.map(({ fill, outline }, index) => (
          <Path
            key={index}
            fill={fill}
            d={pathRound(outline.map((position) => onMercatorMap(view, position)))}
          />
        ))}
        <Circle testID="satellite-speck" cx={speck.x} cy={speck.y} r={2} fill="#d8c9a0" />
      </G>
    </Svg>
  );
}

export const drawnSatellite: Satellite = {
  imageryFor: () =>
    Promise.resolve({ tiles: '', maxZoom: 22, credit: 'drawn stand-in', goodForMs: 86_400_000 }),
  Layer: DrawnCove,
};
