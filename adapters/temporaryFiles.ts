/** A file that is written in chunks, so that it can be larger than the device's memory. */
export interface OutgoingStream {
  writeChunk(bytes: Uint8Array): void;
  close(): void;
  /** Opens the share sheet for the closed file, without copying it. */
  share(): Promise<void>;
  /** Closes the file if it is open, and deletes it. */
  discard(): void;
}

export interface TemporaryFiles {
  /** Deletes the file of the previous stream. */
  createOutgoingStream(fileName: string, mimeType: string): OutgoingStream;
  /** Deletes the copies that exporting, sharing, picking and printing have left in the cache. */
  deleteAll(): void;
}
