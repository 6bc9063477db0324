import { Circle, G, Path } from 'react-native-svg';

import type { FenceType } from '../../lib/fence/berth';
import { polar, type Point } from '../../lib/geo/plane';
import { usePalette } from '../../theme/context';
import { pathThrough } from './paths';

/** One unit long, bow up, with the phone amidships. */
const HULL =
  'M0 -0.5C0.13 -0.32 0.18 -0.05 0.17 0.16L0.13 0.5H-0.13L-0.17 0.16C-0.18 -0.05 -0.13 -0.32 0 -0.5Z';
const COCKPIT = 'M-0.07 0.14H0.07L0.06 0.4H-0.06Z';
/** Points. Drawn smaller than this she could not be found at 03:00. */
const LEAST_HULL = 20;
const ANCHOR = 'M0 -3.4V7M-3.4 -1H3.4M-6.4 2Q-5.6 7 0 7Q5.6 7 6.4 2M0 -7.4a2 2 0 1 0 0.01 0';
const NUMERALS = ['M-2 -3L1 -5V5', 'M-3 -3C-2 -6 3 -6 3 -2C3 0 -1 2 -3 5H3'];
const SIGNS: Record<FenceType, string> = {
  circle: ANCHOR,
  corridor: ANCHOR,
  ball: 'M0 -4a5.2 5.2 0 1 0 0.01 0M-5.2 1.2H5.2M0 -4V-7.5',
  ring: 'M-5 0H5M0 -5V5',
};

/** All in screen points. */
interface Props {
  type: FenceType;
  marks: Point[];
  boat: { at: Point; bowDeg: number; length: number; accuracy: number; stale: boolean } | null;
}

export function BoatLayer({ type, marks, boat }: Props) {
  const { text, muted, card, border, accent, water } = usePalette();
  const length = Math.max(LEAST_HULL, boat?.length ?? 0);
  const bow = boat && polar(boat.bowDeg, length / 2);
  const rodes =
    boat && bow && type !== 'ring'
      ? marks.map((mark) => [mark, { x: boat.at.x + bow.x, y: boat.at.y + bow.y }])
      : [];

  return (
    <>
      <Path d={rodes.map(pathThrough).join('')} stroke={muted} strokeWidth={1.2} />
      {marks.map(({ x, y }, index) => (
        <G key={index} testID="plot-mark" transform={`translate(${x} ${y})`}>
          <Circle r={13} fill={card} stroke={border} />
          <Path d={SIGNS[type]} fill="none" stroke={text} strokeWidth={1.8} strokeLinecap="round" />
          {marks.length > 1 && (
            <Path
              d={NUMERALS[index]}
              transform="translate(20 0)"
              fill="none"
              stroke={text}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </G>
      ))}
      {boat && (
        <G transform={`translate(${boat.at.x} ${boat.at.y})`}>
          <Circle r={boat.accuracy} fill={accent} fillOpacity={0.18} stroke={accent} strokeOpacity={0.4} />
          <G transform={`rotate(${boat.bowDeg}) scale(${length})`}>
            <Path
              testID="plot-boat"
              d={HULL}
              fill={boat.stale ? water : text}
              stroke={boat.stale ? text : water}
              strokeWidth={1.5 / length}
            />
            <Path d={COCKPIT} fill={water} fillOpacity={0.55} />
          </G>
        </G>
      )}
    </>
  );
}
