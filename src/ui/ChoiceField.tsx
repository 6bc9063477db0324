import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { space } from '../theme/tokens';
import { Choice } from './Choice';
import { Text } from './Text';

/** Chips with the label and hint that an `Input` has, for a card that holds several fields. */
export function ChoiceField<T>({ hint, ...choice }: ComponentProps<typeof Choice<T>> & { hint?: string }) {
  return (
    <View style={{ gap: space.xs }}>
      <Text kind="label">{choice.label}</Text>
      <Choice {...choice} />
      {hint !== undefined && <Text kind="caption">{hint}</Text>}
    </View>
  );
}
