import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** Unseen text that a screen reader speaks whenever it changes. */
export function Announcement({ text }: { text: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (text && process.env.EXPO_OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View aria-live="assertive" collapsable={false} style={styles.unseen}>
      <Text numberOfLines={1}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
