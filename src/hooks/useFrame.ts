import { createContext, use } from 'react';

import { WIDE } from '../theme/tokens';

export const FrameContext = createContext({ width: 0, height: 0 });

/** The room that the app has, which in split screen is not the window's. */
export function useFrame(): {
  width: number;
  height: number;
  wide: boolean;
  narrow: boolean;
  short: boolean;
} {
  const { width, height } = use(FrameContext);
  return { width, height, wide: width >= WIDE || width > height, narrow: width < 360, short: height < 600 };
}
