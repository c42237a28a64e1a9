import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { parseBodyWithin } from './bodyLimit.js';
import { HttpError } from './errors.js';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_ENVELOPE_BYTES = 64 * 1024;
const DIRECTORY_PREFIX = 'lintel-upload-';
const ABANDONED_UPLOAD_AGE_MS = 24 * 60 * 60 * 1000;

/** A temporary file, which is removed when the handler returns. */
export interface UploadedFile {
  path: string;
  byteCount: number;
}

function createFileSizeError(): HttpError {
  return new HttpError(413, 'file_too_large', 'The file exceeds the limit of 25 MB');
}

function convertMulterError(error: unknown): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') return createFileSizeError();
  // A failed system call, such as a write to a full disk, is the server's fault.
  if (!(error instanceof Error) || 'syscall' in error) return error;
  return new HttpError(400, 'invalid_request', `Invalid multipart body: ${error.message}`);
}

/** Streams the multipart field `file` to disk, sets `request.body` to the other fields, and calls `processFile`. */
export async function receiveFile<Result>(
  request: Request,
  response: Response,
  processFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), DIRECTORY_PREFIX));
  try {
    // multer would wait indefinitely for a request that closed before it started to listen.
    if (request.destroyed) throw new HttpError(400, 'invalid_request', 'The client closed the connection');
    const limits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024, parts: 11 };
    const parseBody = promisify(multer({ dest: directory, limits }).single('file'));
    await parseBodyWithin(request, MAX_FILE_BYTES + MAX_ENVELOPE_BYTES, createFileSizeError, () =>
      parseBody(request, response).catch((error: unknown) => Promise.reject(convertMulterError(error))),
    );
    if (!request.file) throw new HttpError(400, 'invalid_request', 'file: the multipart field is required');
    return await processFile({ path: request.file.path, byteCount: request.file.size });
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Removes the temporary files of a process that was killed during an upload. */
export async function removeAbandonedUploads(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(DIRECTORY_PREFIX));
  // An entry may vanish meanwhile or belong to another user; neither may stop the rest.
  await Promise.allSettled(
    names.map(async (name) => {
      const directory = path.join(tmpdir(), name);
      const { mtimeMs } = await stat(directory);
      if (Date.now() - mtimeMs > ABANDONED_UPLOAD_AGE_MS) await rm(directory, { recursive: true, force: true });
    }),
  );
}
