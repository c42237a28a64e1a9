import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { nativeFileStorage } from './fileStorage';

const BYTES = new Uint8Array([1, 2, 3]);
const MIME_TYPE = 'application/pdf';

let name;
let directory;

beforeEach(() => {
  name = randomUUID();
  directory = nativeFileStorage.openDirectory(name);
});

const listFileNames = () => new Directory(Paths.document, 'files', name).list().map((entry) => entry.name);

test('a picked file outlives its temporary copy', async () => {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write(BYTES);
  expect(await directory.writeFile('id', { uri: pickedFile.uri }, MIME_TYPE)).toBe(BYTES.length);
  pickedFile.delete();
  expect(await directory.readBytes('id')).toEqual(BYTES);
});

test('a write leaves only the finished file', async () => {
  await directory.writeFile('id', { bytes: BYTES }, MIME_TYPE);
  expect(listFileNames()).toEqual(['id']);
});

test('a failed write leaves nothing', async () => {
  await expect(directory.writeFile('id', { uri: new File(Paths.cache, 'absent').uri }, MIME_TYPE)).rejects.toThrow();
  expect(listFileNames()).toEqual([]);
});

test('deleteAll removes the files of one database only', async () => {
  const otherDirectory = nativeFileStorage.openDirectory(randomUUID());
  for (const target of [directory, otherDirectory]) await target.writeFile('id', { bytes: BYTES }, MIME_TYPE);
  await directory.deleteAll();
  expect(await directory.getUri('id')).toBeNull();
  expect(await otherDirectory.getUri('id')).not.toBeNull();
});
