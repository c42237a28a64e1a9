import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from '@/domain/fileNames';

import type { TemporaryFiles } from '../temporaryFiles';

const STREAM_DIRECTORY_NAME = 'streams';
/** `outgoing` belongs to the file sharer, and the capitalized names to Expo's modules. */
const DIRECTORY_NAMES = [
  STREAM_DIRECTORY_NAME,
  'outgoing',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const nativeTemporaryFiles: TemporaryFiles = {
  createOutgoingStream(fileName, mimeType) {
    deleteCacheDirectory(STREAM_DIRECTORY_NAME);
    // A directory of its own, so that a stream that is discarded late cannot delete its successor's file.
    const file = new File(Paths.cache, STREAM_DIRECTORY_NAME, randomUUID(), sanitizeFileName(fileName));
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    let isOpen = true;

    function close(): void {
      if (isOpen) handle.close();
      isOpen = false;
    }

    return {
      writeChunk: (bytes) => handle.writeBytes(bytes),
      close,
      share: () => shareAsync(file.uri, { mimeType, dialogTitle: fileName }),
      discard() {
        close();
        if (file.exists) file.delete();
      },
    };
  },

  deleteAll: () => DIRECTORY_NAMES.forEach(deleteCacheDirectory),
};
