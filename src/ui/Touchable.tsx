import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '../theme/context';
import { touch } from '../theme/tokens';

interface Props extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  /** It has a solid fill, so a press must darken it where others light up. */
  filled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be pressed: big enough for a thumb, and it shows the press. */
export function Touchable({ onPress, filled, style, children, ...rest }: Props) {
  const palette = usePalette();
  const press = `${filled ? palette.onFill : palette.accent}33`;
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={press}
      underlayColor={press}
      onPress={() => onPress()}
      style={[{ minHeight: touch.least, minWidth: touch.least }, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
