import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { LogBox, Platform } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import { registerApp } from '@/components/layout/AppRoot';

import { createBrowserAdapters } from './adapters';
import { fakePushGateway } from './adapters/pushGateway';
import { createReplayScanner } from './adapters/roomScanner';
import { emulateFontScale } from './emulateFontScale';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

// @react-three/fiber 9 constructs this class, which three has deprecated.
LogBox.ignoreLogs(['THREE.Clock']);

function createPhoneAdapters(): Adapters {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the native modules must not load in a browser
  const { nativeAdapters }: typeof import('@/adapters/native') = require('@/adapters/native');
  return {
    ...nativeAdapters,
    pushGateway: fakePushGateway,
    roomScanner: createReplayScanner() ?? nativeAdapters.roomScanner,
  };
}

if (Platform.OS === 'web') {
  // The end-to-end tests point the preview at their own server.
  const apiUrl = localStorage.getItem('lintel.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  const fontScale = localStorage.getItem('lintel.fontScale');
  if (fontScale) emulateFontScale(Number(fontScale));
  registerApp({ adapters: createBrowserAdapters(), apiUrl });
} else {
  // The server runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  registerApp({ adapters: createPhoneAdapters(), apiUrl: `http://${hostname}:${API_PORT}` });
}
