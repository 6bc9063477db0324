import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { AnchorType } from '../../lib/boat/gear';
import { usePalette } from '../../theme/context';
import type { Colour } from '../../theme/palettes';

/** In a box of 64 by 48: plate is filled, and bar is stroked. */
const SILHOUETTES: Record<AnchorType, { plate: string; bar: string }> = {
  plow: { plate: 'M3 22Q22 23 44 43Q24 43 6 38L13 31Z', bar: 'M60 12L22 9Q13 9 14 17L17 28' },
  scoop: {
    plate: 'M6 31Q22 38 48 42Q22 46 8 39ZM17 38L24 13Q25 10 29 10L61 12V15L33 17Q30 17 30 20L28 40Z',
    bar: 'M8 35C0 24 3 10 11 10C18 10 18 24 13 36',
  },
  claw: {
    plate:
      'M61 9V12L22 14Q15 15 14 27Q24 29 35 23Q31 32 21 34Q32 36 44 33Q35 41 22 39Q26 43 33 45Q6 46 5 31Q4 9 20 8Z',
    bar: 'M54 10.5H60',
  },
  fluke: {
    plate: 'M10 9L22 8L44 17L10 20ZM10 39L22 40L44 31L10 28ZM4 19H13V29H4Z',
    bar: 'M9 3V45M9 24H55A3.2 3.2 0 1 1 55 24.1',
  },
  fisherman: {
    plate: 'M13 25L22 32L13 36ZM51 25L42 32L51 36Z',
    bar: 'M32 9V44M21 14H43M16 32Q21 44 32 44Q43 44 48 32M32 9A3.2 3.2 0 1 1 32.1 9',
  },
  mushroom: {
    plate: 'M12 30H52Q49 45 32 45Q15 45 12 30ZM27 31L31 20H33L37 31Z',
    bar: 'M32 10V32M32 10A3.2 3.2 0 1 1 32.1 10',
  },
};

export function AnchorPicture({ type, ink }: { type: AnchorType; ink: Colour }) {
  const colour = usePalette()[ink];
  const { plate, bar } = SILHOUETTES[type];
  return (
    <View aria-hidden>
      <Svg width={56} height={42} viewBox="0 0 64 48">
        <G stroke={colour} strokeLinecap="round" strokeLinejoin="round">
          <Path d={plate} fill={colour} />
          <Path d={bar} fill="none" strokeWidth={3.2} />
        </G>
      </Svg>
    </View>
  );
}
