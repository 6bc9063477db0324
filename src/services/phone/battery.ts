import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import type { Battery } from '../../lib/watch/watch';

export async function readBattery(): Promise<Battery | null> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  if (level < 0) return null;
  return {
    // As a 32-bit float 20 % is a shade over 0.2, and would slip past its warning.
    level: Math.round(level * 100) / 100,
    // Plugged in but not charging does not count: a weak socket can still let the battery run flat.
    charging: state === BatteryState.CHARGING || state === BatteryState.FULL,
  };
}
