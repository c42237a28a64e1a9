import type { TemporaryFiles } from '@/adapters/temporaryFiles';

import { browserFileSharer } from './fileSharer';

/** Keeps the chunks as blobs, which the browser frees itself. */
export const browserTemporaryFiles: TemporaryFiles = {
  createOutgoingStream(fileName, mimeType) {
    let chunks: Blob[] = [];
    return {
      writeChunk: (bytes) => void chunks.push(new Blob([new Uint8Array(bytes)])),
      close: () => undefined,
      share: () =>
        browserFileSharer.shareFile({ source: { uri: URL.createObjectURL(new Blob(chunks)) }, fileName, mimeType }),
      discard() {
        chunks = [];
      },
    };
  },
  deleteAll: () => undefined,
};
