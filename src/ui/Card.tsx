import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../theme/context';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';

interface Props extends ViewProps {
  label?: string;
  /** No padding, for rows and pictures that run to the edge. */
  flush?: boolean;
}

export function Card({ label, flush, style, children, ...rest }: Props) {
  const { card, border } = usePalette();
  return (
    <View
      style={[styles.card, !flush && styles.padded, { backgroundColor: card, borderColor: border }, style]}
      {...rest}
    >
      {label !== undefined && (
        <Text kind="label" style={flush && styles.insetLabel}>
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
  insetLabel: { paddingHorizontal: space.lg, paddingTop: space.md },
});
