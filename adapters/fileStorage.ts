export type FileSource = { uri: string } | { bytes: Uint8Array };

/** The files of one database, by id. A URI is valid only while the app runs and is never stored. */
export interface FileDirectory {
  /** Stores the whole file or nothing, and returns its size in bytes. */
  writeFile(id: string, source: FileSource, mimeType: string): Promise<number>;
  /** Returns null when the file does not exist. */
  getUri(id: string): Promise<string | null>;
  readBytes(id: string): Promise<Uint8Array>;
  deleteFile(id: string): Promise<void>;
  deleteAll(): Promise<void>;
}

/** Durable storage, which the system does not purge. */
export interface FileStorage {
  openDirectory(name: string): FileDirectory;
}
