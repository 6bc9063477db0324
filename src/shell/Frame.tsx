import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FrameContext } from '../hooks/useFrame';
import type { Size } from '../lib/plot/camera';
import { usePalette } from '../theme/context';

/** Keeps every screen and sheet clear of the notch and the keyboard, and tells them how much room they have. */
export function Frame({ children }: { children: ReactNode }) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: usePalette().page }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <SafeAreaView role="main" edges={['top', 'left', 'right']} style={{ flex: 1 }}>
        {size && <FrameContext value={size}>{children}</FrameContext>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
