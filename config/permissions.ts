import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

/** The camera of expo-image-picker requires WRITE_EXTERNAL_STORAGE up to this API level (Android 9). */
const MAX_STORAGE_PERMISSION_API_LEVEL = '28';
const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Declared by the template or by a library's manifest, for features that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // netinfo: the name and signal strength of the Wi-Fi network.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store: androidx.biometric.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application: the Play install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications: Firebase Cloud Messaging.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications: ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications always adds the entitlement, which local notifications do not need. */
export function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

export function withLimitedStoragePermission(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const attributes = {
      'android:name': STORAGE_PERMISSION,
      'android:maxSdkVersion': MAX_STORAGE_PERMISSION_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    const otherPermissions = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== STORAGE_PERMISSION);
    manifest['uses-permission'] = [...(otherPermissions ?? []), { $: attributes }];
    return modConfig;
  });
}
