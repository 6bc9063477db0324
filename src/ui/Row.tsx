import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props) {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, { gap: space[gap], alignItems: align }, style]}
      {...rest}
    />
  );
}

/** Takes whatever room its neighbours leave. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
