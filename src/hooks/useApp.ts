import { createContext, use } from 'react';

import type { LengthUnit } from '../lib/units/units';
import type { WatchView } from '../services/watch/runner';
import type { App } from '../store/app';
import type { Overlays } from '../store/overlays';
import type { Settings } from '../store/settings';
import { useLive } from './useLive';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it.');
  return app;
}

export function useWatch<T>(select: (view: WatchView) => T): T {
  return useLive(useApp().watch.view, select);
}

export function useSettings<T>(select: (settings: Settings) => T): T {
  return useLive(useApp().settings, select);
}

export function useUnit(): LengthUnit {
  return useSettings((settings) => settings.unit);
}

export function useOpenSheet(): Overlays['openSheet'] {
  return useApp().overlays.getState().openSheet;
}
