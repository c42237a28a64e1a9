import type { Request } from 'express';

import type { HttpError } from './errors.js';

/**
 * Calls `parseBody` and rejects with `createError()` as soon as the body is known to exceed `maxBytes`.
 * The parsers enforce their own limits, but report them only after reading the whole body.
 */
export function parseBodyWithin(
  request: Request,
  maxBytes: number,
  createError: () => HttpError,
  parseBody: () => Promise<void>,
): Promise<void> {
  if (Number(request.get('Content-Length')) > maxBytes) return Promise.reject(createError());
  return new Promise((resolve, reject) => {
    parseBody().then(resolve, reject);
    let byteCount = 0;
    request.on('data', function countBytes(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      request.off('data', countBytes);
      reject(createError());
    });
  });
}
