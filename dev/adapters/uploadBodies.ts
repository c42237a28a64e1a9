import type { UploadBodies } from '@/adapters/uploadBodies';

export const browserUploadBodies: UploadBodies = {
  async createMultipartBody({ uri, fileName, mimeType }, fields) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    const content = await (await fetch(uri)).blob();
    body.append('file', new Blob([content], { type: mimeType }), fileName);
    return body;
  },
};
