export interface PickedFile {
  /** A temporary location, which the system may purge. */
  uri: string;
  name: string | null;
  sizeBytes: number | null;
  /** Known for photos from the camera and the library. */
  pixelCount?: number;
}

/** A cancelled picker resolves with no files. */
export interface FilePicker {
  /** Resolves with whether the camera may be used. The system prompts only while it is still allowed to. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Returns the result of a photo picker whose calling activity Android destroyed. */
  getPendingPhotos(): Promise<PickedFile[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Deletes a picked or converted file from the app's cache. Any other location is left alone. */
  removeTemporaryFile(uri: string): void;
}
