import type { FilePicker } from '@/adapters/filePicker';
import { nativeFilePicker } from '@/adapters/native/filePicker';

/** Expo's pickers open a file input in a browser and return blob URLs, which expo-file-system cannot read. */
export const browserFilePicker: FilePicker = {
  ...nativeFilePicker,

  async requestCameraPermission() {
    return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
  },

  async readBytes(uri) {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  },

  removeTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
