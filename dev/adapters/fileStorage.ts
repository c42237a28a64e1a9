import type { FileSource, FileStorage } from '@/adapters/fileStorage';

const objectUrlsByFile = new Map<string, string>();

async function readSource(source: FileSource): Promise<BlobPart> {
  return 'uri' in source ? (await fetch(source.uri)).blob() : new Uint8Array(source.bytes);
}

/** Keeps files in the Cache API, where they survive a reload. */
export const browserFileStorage: FileStorage = {
  openDirectory(name) {
    const cacheName = `files/${name}`;
    const getKey = (id: string): string => `/${cacheName}/${id}`;

    async function readBlob(id: string): Promise<Blob | undefined> {
      const response = await caches.match(getKey(id), { cacheName });
      return response?.blob();
    }

    return {
      async writeFile(id, source, mimeType) {
        const blob = new Blob([await readSource(source)], { type: mimeType });
        await (await caches.open(cacheName)).put(getKey(id), new Response(blob));
        return blob.size;
      },

      async getUri(id) {
        const blob = await readBlob(id);
        if (!blob) return null;
        const objectUrl = objectUrlsByFile.get(getKey(id)) ?? URL.createObjectURL(blob);
        objectUrlsByFile.set(getKey(id), objectUrl);
        return objectUrl;
      },

      async readBytes(id) {
        const blob = await readBlob(id);
        if (!blob) throw new Error(`File ${id} does not exist in ${cacheName}.`);
        return new Uint8Array(await blob.arrayBuffer());
      },

      async deleteFile(id) {
        await (await caches.open(cacheName)).delete(getKey(id));
      },

      async deleteAll() {
        await caches.delete(cacheName);
      },
    };
  },
};
