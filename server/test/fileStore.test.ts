import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { afterAll, describe, expect, it } from 'vitest';

import { createTestStorage } from './support/testFileStore.js';

const storage = await createTestStorage();
const fileStore = await storage.connect();
const directory = await mkdtemp(path.join(tmpdir(), 'lintel-test-source-'));
afterAll(() => Promise.all([storage.close(), rm(directory, { recursive: true })]));

async function putContent(content: Buffer, homeId: string = randomUUID()) {
  const sourcePath = path.join(directory, randomUUID());
  await writeFile(sourcePath, content);
  const key = `${homeId}/${randomUUID()}`;
  await fileStore.putFile(key, sourcePath);
  return key;
}

describe('the FileStore contract', () => {
  it.each([1, 25 * 1024 * 1024])('returns the %i bytes that were put', async (byteCount) => {
    const content = randomBytes(byteCount);
    const stream = await fileStore.openFile(await putContent(content));
    expect(content.equals(await buffer(stream!))).toBe(true);
  });

  it('reports an unknown key as absent', async () => {
    const key = `${randomUUID()}/${randomUUID()}`;
    expect([await fileStore.hasFile(key), await fileStore.openFile(key)]).toEqual([false, undefined]);
  });

  it('removes one file by its key', async () => {
    const homeId = randomUUID();
    const keys = [await putContent(randomBytes(1), homeId), await putContent(randomBytes(1), homeId)];
    await fileStore.removeFiles(keys[0]!);
    expect(await Promise.all(keys.map(fileStore.hasFile))).toEqual([false, true]);
  });

  it("removes more than a listing page of one home's files, and no other home's", async () => {
    const homeId = randomUUID();
    const otherKey = await putContent(randomBytes(1));
    await Promise.all(Array.from({ length: 120 }, () => putContent(randomBytes(1), homeId)));
    await fileStore.removeFiles(homeId);
    expect((await storage.listKeys()).filter((key) => key.startsWith(homeId))).toEqual([]);
    expect(await fileStore.hasFile(otherKey)).toBe(true);
  });

  it('ignores the removal of an unknown prefix', async () => {
    await expect(fileStore.removeFiles(randomUUID())).resolves.toBeUndefined();
  });
});
