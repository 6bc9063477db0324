import { useState, type ComponentRef, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { usePalette } from '../theme/context';
import { PALETTES } from '../theme/palettes';
import { radius, space, touch } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

/** Two fit abreast on a phone 360 wide. */
const LEAST_WIDTH = 142;

export interface InputProps extends TextInputProps {
  label: string;
  /** Shown inside the field, after the text. */
  suffix?: string;
  hint?: string;
  error?: string;
  /** One of several in a `Row wrap align="flex-start"`; it drops to its own line when room runs out. */
  inRow?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Input({
  label,
  suffix,
  hint,
  error,
  inRow,
  children,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const borderColor = palette[error ? 'danger' : focused ? 'accent' : 'edge'];
  return (
    <View style={[styles.field, inRow && [styles.inRow, { flexBasis: LEAST_WIDTH * fontScale }]]}>
      <Text kind="label">{label}</Text>
      <Row
        style={[
          styles.box,
          { backgroundColor: palette.page, borderColor },
          focused && { outlineColor: borderColor, ...styles.focus },
        ]}
      >
        <TextInput
          aria-label={suffix ? `${label} (${suffix})` : label}
          autoCorrect={false}
          returnKeyType="done"
          keyboardAppearance={palette === PALETTES.light ? 'light' : 'dark'}
          cursorColor={palette.accent}
          selectionColor={palette.edge}
          placeholderTextColor={palette.muted}
          style={[styles.input, { color: palette.text }, style, !rest.value && styles.empty]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {suffix !== undefined && (
          <Text colour="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </Row>
      {error !== undefined && (
        <Text kind="caption" colour="danger" role="alert" style={styles.error}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text kind="caption">{hint}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  inRow: { flexGrow: 1, flexShrink: 1 },
  box: { gap: 0, borderWidth: 1, borderRadius: radius.sm },
  focus: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.least,
    paddingHorizontal: space.md,
    fontSize: 18,
    fontWeight: '600',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  empty: { fontWeight: '400' },
  suffix: { paddingRight: space.md },
  error: { fontWeight: '700' },
});
