import { useEffect, useReducer } from 'react';

import { useApp } from './useApp';
import { useIsSeen } from './useIsSeen';

/** The time. It redraws its component every second, so keep that component small. */
export function useNow(): number {
  const { clock } = useApp().runtime.phone;
  const seen = useIsSeen();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => (seen ? clock.everySecond(redraw) : undefined), [clock, seen]);
  return clock.now();
}
