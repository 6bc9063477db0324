import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import type { TabRoutes } from './routes/tabs';

const SLOW_TO_DRAW: (keyof TabRoutes)[] = ['Boats', 'Plan'];
const APART_MS = 250;

/** Draws the heavier tabs just after launch, one at a time, so that neither the launch nor a tap waits for them. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timers = SLOW_TO_DRAW.map((tab, index) =>
      setTimeout(() => navigation.preload(tab), APART_MS * (index + 1)),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [navigation]);
}
