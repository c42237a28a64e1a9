import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import { FileDownload } from '../../http/defineRoute.js';
import { HttpError } from '../../http/errors.js';
import type { UploadedFile } from '../../http/multipart.js';
import { createAccountDeletedError } from '../account/errors.js';
import { lockHome, withHomeLock } from '../sync/homeLock.js';
import { inspectFile } from './inspection.js';
import { cancelFileRemoval, completeFileRemoval, scheduleFileRemoval } from './removal.js';
import { findFile, getStoredByteCount } from './repository.js';
import { files } from './tables.js';

const MAX_BYTES_PER_HOME = 5 * 1024 ** 3;
const ORPHAN_REMOVAL_DELAY_MS = 24 * 60 * 60 * 1000;

async function checkQuota(database: Queryable, homeId: string, byteCount: number): Promise<void> {
  if ((await getStoredByteCount(database, homeId)) + byteCount > MAX_BYTES_PER_HOME) {
    throw new HttpError(413, 'storage_full', "The home's files would exceed the limit of 5 GB");
  }
}

/** Stores `upload` as file `id` of the home, unless that id exists. */
export async function storeFile(context: AppContext, homeId: string, id: string, upload: UploadedFile): Promise<void> {
  const { database, fileStore } = context;
  if (await findFile(database, homeId, id)) return;
  const mimeType = await inspectFile(upload.path);
  await checkQuota(database, homeId, upload.byteCount);

  const storageKey = `${homeId}/${randomUUID()}`;
  // Cancelled in the transaction that records the file, so a crash in between leaves no orphan.
  await scheduleFileRemoval(database, storageKey, new Date(Date.now() + ORPHAN_REMOVAL_DELAY_MS));
  await fileStore.putFile(storageKey, upload.path).catch(async (error: unknown) => {
    await completeFileRemoval(context, storageKey);
    // Deleting the account removes the directory that an upload in progress writes to.
    throw (await lockHome(database, homeId)) ? error : createAccountDeletedError();
  });
  try {
    const isRecorded = await withHomeLock(database, homeId, async (transaction) => {
      if (await findFile(transaction, homeId, id)) return false;
      await checkQuota(transaction, homeId, upload.byteCount);
      await transaction.insert(files).values({ homeId, id, storageKey, mimeType, byteCount: upload.byteCount });
      await cancelFileRemoval(transaction, storageKey);
      return true;
    });
    if (!isRecorded) await completeFileRemoval(context, storageKey);
  } catch (error) {
    // After any other error the transaction may have committed, so the scheduled removal decides.
    if (error instanceof HttpError) await completeFileRemoval(context, storageKey);
    throw error;
  }
}

/** Throws a 404 HttpError unless the home has file `id`. */
export async function openFileDownload(context: AppContext, homeId: string, id: string): Promise<FileDownload> {
  const file = await findFile(context.database, homeId, id);
  const content = file && (await context.fileStore.openFile(file.storageKey));
  if (!file || !content) throw new HttpError(404, 'not_found', 'No such file');
  return new FileDownload(content, file.mimeType, file.byteCount);
}
