import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(tell: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', tell),
    Keyboard.addListener('keyboardDidHide', tell),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
