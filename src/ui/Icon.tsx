import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { usePalette } from '../theme/context';
import type { Colour } from '../theme/palettes';

export type IconName = keyof typeof Glyph.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Always decoration: the words beside it, or its button's label, say what it means. */
export function Icon({ name, size = 22, colour = 'text' }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={usePalette()[colour]} style={{ lineHeight: size }} />
    </View>
  );
}
