import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/context';
import { radius } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName | ReactElement;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  /** Filled, to show that what it controls is on. */
  lit?: boolean;
}

export function IconButton({ icon, label, onPress, lit }: Props) {
  const { accent, card, border } = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      filled={lit}
      style={[styles.button, { backgroundColor: lit ? accent : card, borderColor: lit ? accent : border }]}
    >
      {typeof icon === 'string' ? <Icon name={icon} size={24} colour={lit ? 'onFill' : 'text'} /> : icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radius.sm },
});
