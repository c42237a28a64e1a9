import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/adapters/fileStorage';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStorage: FileStorage = {
  openDirectory(name) {
    const directory = new Directory(Paths.document, 'files', name);

    return {
      async writeFile(id, source) {
        directory.create({ intermediates: true, idempotent: true });
        const temporaryName = `${id}.partial`;
        const temporaryFile = new File(directory, temporaryName);
        try {
          if ('uri' in source) {
            await new File(source.uri).copy(temporaryFile, { overwrite: true });
          } else {
            temporaryFile.create({ overwrite: true });
            temporaryFile.write(source.bytes);
          }
          await temporaryFile.move(new File(directory, id), { overwrite: true });
        } finally {
          // `move` changes the URI of `temporaryFile`, so the temporary path needs a new object.
          deleteIfPresent(new File(directory, temporaryName));
        }
        return new File(directory, id).size;
      },

      async getUri(id) {
        const file = new File(directory, id);
        return file.exists ? file.uri : null;
      },

      readBytes: (id) => new File(directory, id).bytes(),
      deleteFile: async (id) => deleteIfPresent(new File(directory, id)),
      deleteAll: async () => deleteIfPresent(directory),
    };
  },
};
