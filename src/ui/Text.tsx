import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { usePalette } from '../theme/context';
import type { Colour } from '../theme/palettes';
import { type } from '../theme/tokens';

interface Props extends TextProps {
  kind?: keyof typeof type;
  colour?: Colour;
  children: ReactNode;
}

export function Text({ kind = 'body', colour, style, ...rest }: Props) {
  const palette = usePalette();
  const color = palette[colour ?? (kind === 'caption' || kind === 'label' ? 'muted' : 'text')];
  return (
    <NativeText
      // Text that is large already would only be cut off if it doubled.
      maxFontSizeMultiplier={type[kind].fontSize > 20 ? 1.3 : 2}
      style={[styles.every, styles[kind], { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...type, every: { flexShrink: 1, fontVariant: ['tabular-nums'] } });
