import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/context';
import type { Colour } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  /** For screen readers; show it with the card's label. */
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
  nameOf: (option: T) => string;
  /** Outlines the chosen chip in place of filling it, beside a main button that must stand out. */
  quiet?: boolean;
  /** A small drawing above the name, in the chip's ink. */
  pictureOf?: (option: T, ink: Colour) => ReactNode;
}

/** Chips of which one is chosen. */
export function Choice<T>({ label, options, value, onChange, nameOf, quiet, pictureOf }: Props<T>) {
  const { accent, accentWash, card, border } = usePalette();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const chosen = option === value;
        const ink = chosen ? (quiet ? 'accent' : 'onFill') : 'text';
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={chosen}
            filled={chosen && !quiet}
            onPress={() => onChange(option)}
            style={[
              styles.chip,
              pictureOf && styles.pictured,
              { backgroundColor: chosen ? accent : card, borderColor: chosen ? accent : border },
              quiet &&
                chosen && { backgroundColor: accentWash, borderWidth: 2, paddingHorizontal: space.sm - 1 },
              // A chip left alone on the last row must not stretch until it looks like a button.
              options.length > 3 && { maxWidth: '60%' },
              options.length > 6 && styles.fourAbreast,
            ]}
          >
            {pictureOf?.(option, ink)}
            <Text kind="strong" colour={ink} style={styles.name}>
              {nameOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  fourAbreast: { minWidth: '22%' },
  pictured: { minWidth: '30%', gap: space.xs, paddingHorizontal: space.xs },
  name: { maxWidth: '100%', textAlign: 'center' },
});
