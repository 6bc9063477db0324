import { Vibration } from 'react-native';

const PATTERN_MS = [0, 700, 300];

/** The pattern repeats by itself, so a late tick leaves no gap. */
export function setVibrating(on: boolean): Promise<void> {
  if (on) Vibration.vibrate(PATTERN_MS, true);
  else Vibration.cancel();
  return Promise.resolve();
}
