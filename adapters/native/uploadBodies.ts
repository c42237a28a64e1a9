import type { UploadBodies } from '@/adapters/uploadBodies';

declare global {
  interface FormData {
    /** React Native reads a file part from its URI. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const nativeUploadBodies: UploadBodies = {
  async createMultipartBody({ uri, fileName, mimeType }, fields) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', { uri, name: fileName, type: mimeType });
    return body;
  },
};
