import type * as VolumeManager from 'react-native-volume-manager';

// Android only. The app's own siren plays at media volume, and the notices that outlive it at alarm volume.

export function volumeManager(): typeof VolumeManager {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw on iOS, where it is not linked
  return require('react-native-volume-manager') as typeof VolumeManager;
}

export async function lowestVolume(): Promise<number> {
  // The library's type leaves out the other streams that it reports.
  const { volume, alarm = 1 }: { volume: number; alarm?: number } = await volumeManager().getVolume();
  return Math.min(volume, alarm);
}

export function turnVolumeUp(): Promise<unknown> {
  return Promise.all((['music', 'alarm'] as const).map((type) => volumeManager().setVolume(1, { type })));
}
