import type { FileIndex } from '@/db/fileIndex';
import { isSessionError } from '@/services/apiClient';
import type { SyncedFileService } from '@/services/files';

import { pullChanges, type PullContext } from './pull';
import { pushChanges } from './push';

/** Rejections whose cause another write can remove, so that every run tries again. */
const RETRIED_CODES = ['file_missing', 'room_limit'];

export interface RunContext extends PullContext {
  fileIndex: FileIndex;
  files: SyncedFileService;
}

export interface RunResult {
  /** The last error of an upload that a later run must repeat. */
  uploadError?: unknown;
}

/** Tries each awaited file once, and pushes its record as soon as it has arrived. */
async function uploadAwaitedFiles(context: RunContext): Promise<RunResult> {
  const attemptedUrls = new Set<string>();
  const result: RunResult = {};
  for (;;) {
    // The queue is read again for each file, because the resident may have deleted its record.
    const fileUrl = (await context.fileIndex.listAwaitedUploads()).find((url) => !attemptedUrls.has(url));
    if (!fileUrl) return result;
    attemptedUrls.add(fileUrl);
    try {
      await context.files.uploadFile(fileUrl, context.signal);
    } catch (error) {
      if (context.signal.aborted || isSessionError(error)) throw error;
      result.uploadError = error;
    }
    await pushChanges(context, { retriedFileUrl: fileUrl });
  }
}

/** One run: records first, so that large files delay nothing but their own records. */
export async function runSync(context: RunContext): Promise<RunResult> {
  // Without a known epoch, a restore between a push and the next pull would go unnoticed.
  if (context.syncStore.getState().epoch === null) await pullChanges(context);
  await pushChanges(context, { retriedCodes: RETRIED_CODES });
  await pullChanges(context);
  // A pull that met a new epoch has made every record pending.
  await pushChanges(context);
  return uploadAwaitedFiles(context);
}
