import { useEffect, useState } from 'react';

import { signedDeg } from '../lib/geo/angle';
import { useApp } from './useApp';
import { useIsSeen } from './useIsSeen';

/** A phone's compass trembles by about this much. */
const STEADY_DEG = 1.5;

/** Where the top of the phone points, in degrees true; null when unknown or not wanted. */
export function useCompass(wanted = true): number | null {
  const { compass } = useApp().runtime.phone;
  const on = useIsSeen() && wanted;
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => {
    if (!on) return;
    const stop = compass.watch((next) =>
      setHeadingDeg((last) =>
        next !== null && last !== null && Math.abs(signedDeg(next - last)) < STEADY_DEG ? last : next,
      ),
    );
    return () => {
      stop();
      setHeadingDeg(null);
    };
  }, [compass, on]);

  return headingDeg;
}
