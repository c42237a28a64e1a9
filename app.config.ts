// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from './config/appConfig';
import { parseReleaseApiUrl } from './config/environment';

if (process.env.NODE_ENV === 'production') parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = createAppConfig('./assets');
export default config;
