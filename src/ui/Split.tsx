import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/context';
import { Fill } from './Row';

/** A column of controls, with a picture beside it when there is one. */
export function Split({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  const { border } = usePalette();
  return (
    <Fill style={styles.split}>
      {!!aside && <Fill style={{ borderRightWidth: 1, borderColor: border }}>{aside}</Fill>}
      <View style={aside ? styles.beside : styles.alone}>{children}</View>
    </Fill>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { width: '50%', minWidth: 310, maxWidth: 440 },
});
