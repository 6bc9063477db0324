import { StyleSheet } from 'react-native';

import { useFrame } from '../hooks/useFrame';
import type { Figure } from '../i18n/format';
import { usePalette } from '../theme/context';
import type { Colour } from '../theme/palettes';
import { space } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label: string;
  /** Null shows a dash. */
  figure: Figure | null;
  colour?: Colour;
}

/** A readout. Put two or three in a `Row align="stretch"`. */
export function Tile({ label, figure, colour }: Props) {
  const { narrow, short } = useFrame();
  const palette = usePalette();
  // An edge as well, since in night view the figure's colour says nothing.
  const alarming = colour === 'danger' || colour === 'warn';
  return (
    <Card
      flush
      accessible
      role="group"
      aria-label={`${label} ${figure?.value ?? ''} ${figure?.unit ?? ''}`}
      style={[styles.tile, alarming && { borderColor: palette[colour] }]}
    >
      <Text kind="label" maxFontSizeMultiplier={1.4} style={styles.centred}>
        {label}
      </Text>
      <Text kind={narrow || short ? 'title' : 'figure'} colour={colour} style={styles.centred}>
        {figure?.value ?? '–'}
        {!!figure?.unit && <Text colour="muted"> {figure.unit}</Text>}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', paddingVertical: space.sm, paddingHorizontal: space.xs },
  centred: { textAlign: 'center' },
});
