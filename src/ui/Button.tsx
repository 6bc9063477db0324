import { use } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/context';
import type { Colour } from '../theme/palettes';
import { radius, space, touch } from '../theme/tokens';
import { SetBouncingContext } from './BounceGuard';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onFill' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onFill' },
  plain: { fill: 'card', edge: 'border', ink: 'text' },
  outline: { fill: 'card', edge: 'accent', ink: 'accent' },
} satisfies Record<string, Record<string, Colour>>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a button inside a card. Main actions are the full 56 high. */
  small?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'primary', icon, small, disabled, style }: Props) {
  const setBouncing = use(SetBouncingContext);
  const palette = usePalette();
  const { fill, edge, ink } = KINDS[disabled ? 'plain' : kind];
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        if (!small) setBouncing(true);
        onPress();
      }}
      disabled={disabled}
      filled={fill !== 'card'}
      style={[
        styles.button,
        !small && styles.main,
        { backgroundColor: palette[fill], borderColor: palette[edge], opacity: disabled ? 0.5 : 1 },
        style,
      ]}
    >
      {icon && <Icon name={icon} colour={ink} size={small ? 20 : 22} />}
      <Text kind={small ? 'strong' : 'heading'} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  main: { minHeight: touch.main, borderRadius: radius.md },
  label: { textAlign: 'center' },
});
