// Expo compiles this file alone; the hook lets it import other TypeScript.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import release from '../app.config';

const config: ExpoConfig = {
  ...release,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.resolve(__dirname, '../assets/favicon.png') },
};

export default config;
