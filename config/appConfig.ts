import type { ExpoConfig } from 'expo/config';

import { BLOCKED_ANDROID_PERMISSIONS, withLimitedStoragePermission, withoutPushEntitlement } from './permissions';
import { colors } from './theme';

const APPLICATION_ID = 'app.lintel.home';
const cameraPermission = 'Lintel uses the camera to measure your rooms and to photograph receipts and repairs.';
const photosPermission = 'Lintel adds the photos that you choose to your Home File or to a fix request.';
const savePhotoPermission = 'Lintel saves a photo to your library when you choose Save Image.';

/** The Expo configuration of both entry points. `assetDirectory` is relative to the Expo project. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Lintel',
    slug: 'lintel',
    scheme: 'lintel',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: colors.background,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // The share sheet's Save Image action writes to the photo library as this app.
      infoPlist: { NSPhotoLibraryAddUsageDescription: savePhotoPermission },
    },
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
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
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
  // Mods run in reverse order of registration, so these run after those of `plugins`.
  return withoutPushEntitlement(withLimitedStoragePermission(config));
}
