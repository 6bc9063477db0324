import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Rode } from '../../lib/boat/gear';
import { RodeLine } from '../rode/RodeLine';

/** A flaked rode: all chain, all rope, or half of each. */
export function RodePicture({ rode }: { rode: Rode }) {
  return (
    <View aria-hidden>
      <Svg width={56} height={42}>
        <RodeLine part={rode.ropeM > 0 ? 'rope' : 'chain'} d="M28 21H42A7 7 0 0 0 42 7H8" />
        <RodeLine part={rode.chainM > 0 ? 'chain' : 'rope'} d="M26 21H14A7 7 0 0 0 14 35H48" />
      </Svg>
    </View>
  );
}
