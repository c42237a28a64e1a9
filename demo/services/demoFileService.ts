import type { FileService } from '@/services/files';
import { createLocalFiles, type LocalFilesDependencies } from '@/services/files/localFiles';

/** Keeps files on the device and never transfers them. */
export function createDemoFileService(dependencies: LocalFilesDependencies): FileService {
  const localFiles = createLocalFiles(dependencies);
  return {
    storeFile: localFiles.storeNewFile,
    readBytes: localFiles.readBytes,
    eraseAll: localFiles.eraseAll,
    async getLocalUri(fileUrl) {
      const uri = await localFiles.getUri(fileUrl);
      if (!uri) throw new Error(`File ${fileUrl} is not stored on this device.`);
      return uri;
    },
    getTransfer: async () => ({ state: 'stored' }),
    subscribe: () => () => undefined,
  };
}
