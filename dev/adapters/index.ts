import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/adapters/adapters';
import { nativeAppState } from '@/adapters/native/appState';
import { nativeImageConverter } from '@/adapters/native/imageConverter';
import { nativeSqlite } from '@/adapters/native/sqlite';

import { browserConnectivity } from './connectivity';
import { BrowserDatePicker } from './datePicker';
import { browserFilePicker } from './filePicker';
import { browserFileSharer } from './fileSharer';
import { browserFileStorage } from './fileStorage';
import { fakeNotifications } from './notifications';
import { fakePushGateway } from './pushGateway';
import { createReplayScanner, unsupportedScanner } from './roomScanner';
import { browserSystem } from './system';
import { browserTemporaryFiles } from './temporaryFiles';
import { browserTokenStore } from './tokenStore';
import { browserUploadBodies } from './uploadBodies';

function playNothing(): void {}

export function createBrowserAdapters(): Adapters {
  return {
    appState: nativeAppState,
    connectivity: browserConnectivity,
    createId: randomUUID,
    DatePicker: BrowserDatePicker,
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    fileStorage: browserFileStorage,
    haptics: { playSelection: playNothing, playSuccess: playNothing, playError: playNothing },
    imageConverter: nativeImageConverter,
    notifications: fakeNotifications,
    pushGateway: fakePushGateway,
    roomScanner: createReplayScanner() ?? unsupportedScanner,
    sqlite: nativeSqlite,
    system: browserSystem,
    temporaryFiles: browserTemporaryFiles,
    tokenStore: browserTokenStore,
    uploadBodies: browserUploadBodies,
  };
}
