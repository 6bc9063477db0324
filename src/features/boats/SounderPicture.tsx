import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { SounderRef } from '../../lib/boat/boat';
import { usePalette } from '../../theme/context';
import type { Colour } from '../../theme/palettes';

const LEVELS: Record<SounderRef, { x: number; y: number }> = {
  surface: { x: 58, y: 12 },
  transducer: { x: 36, y: 20 },
  keel: { x: 26, y: 34 },
};

/** A hull seen from ahead, with an arrow over the water that the sounder counts. */
export function SounderPicture({ from, ink }: { from: SounderRef; ink: Colour }) {
  const colour = usePalette()[ink];
  const { x, y } = LEVELS[from];
  return (
    <View aria-hidden>
      <Svg width={68} height={58}>
        <Path d="M0 12H68V55H0Z" fill={colour} opacity={0.12} />
        <Path d="M8 3H44Q44 19 29 22L28 34H24L23 22Q8 19 8 3Z" fill={colour} />
        <G stroke={colour} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M1 12H67" opacity={0.6} />
          <Path d={`M${x} ${y}H58`} strokeDasharray="1 3" />
          <Path d={`M58 ${y}V52M54 47L58 52L62 47M1 55H67`} strokeWidth={2} />
        </G>
        <Circle cx={58} cy={y} r={3} fill={colour} />
      </Svg>
    </View>
  );
}
