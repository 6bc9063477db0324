import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { useApp } from '../hooks/useApp';

export function useShowWatchOnArming(navigation: BottomTabBarProps['navigation']): void {
  const { watch } = useApp();
  useEffect(() => watch.onArmed(() => navigation.navigate('Watch')), [watch, navigation]);
}
