import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '../hooks/useFrame';
import { usePalette } from '../theme/context';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  const { accent, accentWash } = usePalette();
  const { onItsSide } = useFrame();
  return (
    <View style={styles.state}>
      {!onItsSide && (
        <View style={[styles.ring, { backgroundColor: accentWash, borderColor: accent }]}>
          <Icon name={icon} size={48} colour="accent" />
        </View>
      )}
      <Text kind="title" style={styles.centred}>
        {title}
      </Text>
      <Text colour="muted" style={styles.centred}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  ring: { padding: space.xl, borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.round },
  centred: { textAlign: 'center', maxWidth: 360 },
});
