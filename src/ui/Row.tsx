import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props) {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <View style={[{ flexDirection: 'row', gap: space[gap], alignItems: align, flexWrap }, style]} {...rest} />
  );
}

/** Takes whatever room its neighbours leave. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[{ flex: 1 }, style]} {...rest} />;
}
