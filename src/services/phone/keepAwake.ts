import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'anchor-watch';

export function keepScreenAwake(on: boolean): Promise<void> {
  return on ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
}
