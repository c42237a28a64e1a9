// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../config/appConfig';

const config: ExpoConfig = {
  ...createAppConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};
export default config;
