export interface UploadFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface UploadBodies {
  /** Returns a multipart body with `fields`, followed by the file in the field `file`. */
  createMultipartBody(file: UploadFile, fields: Record<string, string>): Promise<FormData>;
}
