import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Whether the user can be looking at this component. Sensors and clocks run only while they can. */
export function useIsSeen(): boolean {
  // A sheet has no screen round it, and is seen for as long as it is open.
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (tell: () => void) => {
      const app = AppState.addEventListener('change', tell);
      const stops = [screen?.addListener('focus', tell), screen?.addListener('blur', tell)];
      return () => {
        app.remove();
        stops.forEach((stop) => stop?.());
      };
    },
    [screen],
  );
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background' && (screen?.isFocused() ?? true),
  );
}
