import { useEffect } from 'react';

import { blocksArming } from '../lib/watch/readiness';
import type { Arrival } from '../services/runtime/gps';
import { failingIn } from '../services/runtime/readiness';
import { useApp } from './useApp';
import { useIsSeen } from './useIsSeen';
import { useLive } from './useLive';

/** This phone's newest fix. It runs the receiver while the component is seen and location is allowed. */
export function usePosition(): Arrival | null {
  const { gps, readiness } = useApp().runtime;
  const allowed = useLive(readiness.condition, (condition) => !failingIn(condition).some(blocksArming));
  const on = useIsSeen() && allowed;
  useEffect(() => (on ? gps.need('foreground') : undefined), [gps, on]);
  useLive(gps.newest, (newest) => (on ? newest : null));
  return gps.newest.getState();
}
