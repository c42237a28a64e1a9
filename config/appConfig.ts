import type { ExpoConfig } from 'expo/config';

import { colors } from './theme';

const APPLICATION_ID = 'app.lintel.home';
const cameraPermission = 'Lintel uses the camera to measure your rooms and to photograph receipts and repairs.';
const photosPermission = 'Lintel adds the photos that you choose to your Home File or to a fix request.';

/** The Expo configuration of both entry points. `assetDirectory` is relative to the Expo project. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Lintel',
    slug: 'lintel',
    scheme: 'lintel',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: colors.background,
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: colors.primary,
      },
      // A cloud backup would copy the resident's records to a third party.
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
      'expo-localization',
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/splash-icon.png`, imageWidth: 160, backgroundColor: colors['backdrop-top'] },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-camera',
        { cameraPermission, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: colors.primary }],
    ],
  };
}
