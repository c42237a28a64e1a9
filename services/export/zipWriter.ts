import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

const CHUNK_SIZE_BYTES = 512 * 1024;
/** With the default origin, MS-DOS, unzip garbles the non-ASCII names of ZIP64 entries. */
const UNIX_FILE_ATTRIBUTES = { os: 3, attrs: 0o100644 * 2 ** 16 };

export interface ZipWriter {
  addText(path: string, text: string): Promise<void>;
  /** Stores the bytes as they are: photos and PDFs are already compressed. */
  addFile(path: string, bytes: Uint8Array): Promise<void>;
  finish(): void;
}

/** Checksums and compression run on the JavaScript thread, which must also draw progress and receive Cancel. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Passes the archive to `writeChunk` as it grows. Entries must be added one at a time.
 * fflate switches to ZIP64 beyond 4 GB or 65,535 entries.
 */
export function createZipWriter(writeChunk: (bytes: Uint8Array) => void, signal: AbortSignal): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) writeChunk(chunk);
  });

  async function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    zip.add(Object.assign(entry, UNIX_FILE_ATTRIBUTES));
    let offset = 0;
    do {
      await yieldToEventLoop();
      if (signal.aborted) throw new Error(`The archive was cancelled at entry "${entry.filename}".`);
      const endOffset = offset + CHUNK_SIZE_BYTES;
      entry.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
      offset = endOffset;
    } while (offset < bytes.length);
  }

  return {
    addText: (path, text) => addEntry(new ZipDeflate(path), strToU8(text)),
    addFile: (path, bytes) => addEntry(new ZipPassThrough(path), bytes),
    finish: () => zip.end(),
  };
}
