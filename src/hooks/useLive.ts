import { useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

function whileVisible<State>(store: StoreApi<State>): StoreApi<State> {
  return {
    ...store,
    subscribe(listener) {
      const tell = () => {
        if (AppState.currentState !== 'background') listener(store.getState(), store.getState());
      };
      const stop = store.subscribe(tell);
      const returning = AppState.addEventListener('change', tell);
      return () => {
        stop();
        returning.remove();
      };
    },
  };
}

/**
 * Part of a store, compared one level deep. Nothing is selected or drawn while the phone is locked, which is
 * most of the night; the screen catches up when it is seen again.
 */
export function useLive<State, T>(store: StoreApi<State>, select: (state: State) => T): T {
  return useStore(
    useMemo(() => whileVisible(store), [store]),
    useShallow(select),
  );
}
