import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePalette } from '../../src/theme/context';
import { EmptyState } from '../../src/ui/EmptyState';
import type { Trial } from '../trial/trial';

/** The app, or what stands in its place while the phone is locked or the app is dead. */
export function PhoneScreen({ trial: { state, handset } }: { trial: Trial }) {
  const { page } = usePalette();
  const { Root } = useStore(state, (all) => all.run);
  const running = useStore(handset.system, (system) => system.running);
  const locked = useStore(handset.system, (system) => system.locked);
  if (!running)
    return (
      <EmptyState
        icon="cellphone-off"
        title="The app is not running"
        text="Watch the tray, or relaunch it from the panel."
      />
    );
  return (
    <>
      <Root />
      {locked && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
          <EmptyState
            icon="lock"
            title="The phone is locked"
            text="No JavaScript timer runs. Only fixes reach the app."
          />
        </View>
      )}
    </>
  );
}
