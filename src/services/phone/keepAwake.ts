import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'anchor-watch';

export async function keepScreenAwake(on: boolean): Promise<void> {
  // Android ignores a tag that it still holds, even once it has made a new window without the flag.
  await deactivateKeepAwake(TAG);
  if (on) await activateKeepAwakeAsync(TAG);
}
