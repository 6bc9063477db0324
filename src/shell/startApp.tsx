import type { ComponentType } from 'react';

import type { Services } from '../services';
import type { App } from '../store/app';
import { AppRoot } from './AppRoot';
import { createApp } from './createApp';

/** What an entry calls. The watch starts at once, whether or not the root is ever drawn. */
export function startApp(services: Services): { app: App; Root: ComponentType } {
  const app = createApp(services);
  const root = <AppRoot app={app} />;
  return { app, Root: () => root };
}
