import { randomUUID } from 'expo-crypto';

import type { Adapters } from '../adapters';
import { nativeAppState } from './appState';
import { nativeConnectivity } from './connectivity';
import { NativeDatePicker } from './datePicker';
import { nativeFilePicker } from './filePicker';
import { nativeFileSharer } from './fileSharer';
import { nativeFileStorage } from './fileStorage';
import { nativeHaptics } from './haptics';
import { nativeImageConverter } from './imageConverter';
import { nativeNotifications } from './notifications';
import { nativePushGateway } from './pushGateway';
import { nativeRoomScanner } from './roomScanner';
import { nativeSqlite } from './sqlite';
import { nativeSystem } from './system';
import { nativeTemporaryFiles } from './temporaryFiles';
import { nativeTokenStore } from './tokenStore';
import { nativeUploadBodies } from './uploadBodies';

export const nativeAdapters: Adapters = {
  createId: randomUUID,
  DatePicker: NativeDatePicker,
  appState: nativeAppState,
  connectivity: nativeConnectivity,
  filePicker: nativeFilePicker,
  fileSharer: nativeFileSharer,
  fileStorage: nativeFileStorage,
  haptics: nativeHaptics,
  imageConverter: nativeImageConverter,
  notifications: nativeNotifications,
  pushGateway: nativePushGateway,
  roomScanner: nativeRoomScanner,
  sqlite: nativeSqlite,
  system: nativeSystem,
  temporaryFiles: nativeTemporaryFiles,
  tokenStore: nativeTokenStore,
  uploadBodies: nativeUploadBodies,
};
