import type { AppStateAdapter } from './appState';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './datePicker';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { ImageConverter } from './imageConverter';
import type { Notifications } from './notifications';
import type { PushGateway } from './pushGateway';
import type { RoomScanner } from './roomScanner';
import type { SqliteAdapter } from './sqlite';
import type { System } from './system';
import type { TemporaryFiles } from './temporaryFiles';
import type { TokenStore } from './tokenStore';
import type { UploadBodies } from './uploadBodies';

/** The device, as the entry point hands it to the app. */
export interface Adapters {
  appState: AppStateAdapter;
  connectivity: Connectivity;
  createId(): string;
  DatePicker: DatePicker;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileStorage: FileStorage;
  haptics: Haptics;
  imageConverter: ImageConverter;
  notifications: Notifications;
  pushGateway: PushGateway;
  roomScanner: RoomScanner;
  sqlite: SqliteAdapter;
  system: System;
  temporaryFiles: TemporaryFiles;
  tokenStore: TokenStore;
  uploadBodies: UploadBodies;
}
