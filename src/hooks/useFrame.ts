import { createContext, use } from 'react';

import { WIDE } from '../theme/tokens';

export const FrameContext = createContext({ width: 0, height: 0 });

/** The room that the app has, which in split screen is not the window's. */
export function useFrame(): Record<'wide' | 'narrow' | 'short' | 'onItsSide', boolean> & { height: number } {
  const { width, height } = use(FrameContext);
  const [wide, short] = [width >= WIDE || width > height, height < 600];
  return { height, wide, short, narrow: width < 375, onItsSide: wide && short };
}
