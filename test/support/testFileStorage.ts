import type { FileStorage } from '@/adapters/fileStorage';
import type { UploadBodies } from '@/adapters/uploadBodies';

const DATA_URI_PREFIX = 'data:application/octet-stream;base64,';

/** The URIs of test files are data URIs. */
export function toDataUri(bytes: Uint8Array) {
  return DATA_URI_PREFIX + Buffer.from(bytes).toString('base64');
}

function readDataUri(uri: string) {
  return new Uint8Array(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'));
}

/** File storage in memory. `contents` maps `<directory>/<id>` to bytes; `isFull` makes writes fail as on a full disk. */
export function createTestFileStorage() {
  const contents = new Map<string, Uint8Array>();
  const storage: FileStorage & { contents: typeof contents; isFull: boolean } = {
    contents,
    isFull: false,
    openDirectory: (name) => ({
      async writeFile(id, source) {
        if (storage.isFull) throw new Error('ENOSPC (No space left on device)');
        const bytes = 'uri' in source ? readDataUri(source.uri) : new Uint8Array(source.bytes);
        contents.set(`${name}/${id}`, bytes);
        return bytes.length;
      },
      async getUri(id) {
        const bytes = contents.get(`${name}/${id}`);
        return bytes ? toDataUri(bytes) : null;
      },
      async readBytes(id) {
        const bytes = contents.get(`${name}/${id}`);
        if (!bytes) throw new Error(`File ${id} does not exist in ${name}.`);
        return bytes;
      },
      async deleteFile(id) {
        contents.delete(`${name}/${id}`);
      },
      async deleteAll() {
        for (const path of contents.keys()) if (path.startsWith(`${name}/`)) contents.delete(path);
      },
    }),
  };
  return storage;
}

export const testUploadBodies: UploadBodies = {
  async createMultipartBody({ uri, fileName, mimeType }, fields) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', new Blob([readDataUri(uri)], { type: mimeType }), fileName);
    return body;
  },
};
