import type { NextFunction, Request, Response } from 'express';

import { createBodySizeError, HttpError } from './errors.js';

/** Express and its body parser mark the client's faults with a 4xx `status`. */
function convertError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (!(error instanceof Error && 'status' in error && typeof error.status === 'number')) return undefined;
  if (error.status === 413 && 'limit' in error) return createBodySizeError(Number(error.limit));
  const isRequestError = error instanceof URIError || ('expose' in error && error.expose === true);
  return isRequestError ? new HttpError(error.status, 'invalid_request', error.message) : undefined;
}

export function handleError(error: unknown, request: Request, response: Response, _next: NextFunction): void {
  const httpError = convertError(error);
  if (!httpError) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const { status, code, message, retryAfterSeconds } =
    httpError ?? new HttpError(500, 'internal_error', 'Internal server error');
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ code, message });
}
