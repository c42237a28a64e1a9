import { copyFile, mkdir, open, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import type { FileStore } from './fileStore.js';

async function flushToDisk(target: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(target, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

export function createDiskFileStore(directory: string): FileStore {
  return {
    async putFile(key, sourcePath) {
      const targetPath = path.join(directory, key);
      await mkdir(path.dirname(targetPath), { recursive: true, mode: 0o700 });
      await copyFile(sourcePath, targetPath);
      await flushToDisk(targetPath, 'r+');
      // Windows cannot flush a directory.
      if (process.platform !== 'win32') await flushToDisk(path.dirname(targetPath), 'r');
    },
    async openFile(key) {
      const handle = await open(path.join(directory, key)).catch(ignoreMissingFile);
      return handle?.createReadStream();
    },
    async hasFile(key) {
      return (await stat(path.join(directory, key)).catch(ignoreMissingFile)) !== undefined;
    },
    async removeFiles(prefix) {
      // An upload in progress can add a file while its directory is being removed.
      await rm(path.join(directory, prefix), { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
