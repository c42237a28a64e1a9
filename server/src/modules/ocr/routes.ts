import { RecognitionError, type RecognitionErrorCode } from '../../adapters/textRecognizer.js';
import { defineRoute } from '../../http/defineRoute.js';
import { HttpError } from '../../http/errors.js';
import { residentAuthentication } from '../auth/sessions.js';
import { inspectFile } from '../files/inspection.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimit.js';
import { recognizeReceipt } from './recognizeReceipt.js';
import { ocrRequestSchema, ocrResponseSchema } from './schemas.js';

export const OCR_RATE_LIMIT: RateLimit = { name: 'ocr', maxCount: 120, windowSeconds: 3600, errorCode: 'rate_limited' };
const QUEUE_RETRY_SECONDS = 10;

const STATUS_BY_ERROR_CODE: Record<RecognitionErrorCode, number> = {
  corrupt_file: 422,
  password_protected: 422,
  queue_full: 503,
  timeout: 503,
};

function throwHttpError(error: unknown): never {
  if (!(error instanceof RecognitionError)) throw error;
  const retryAfterSeconds = error.code === 'queue_full' ? QUEUE_RETRY_SECONDS : undefined;
  throw new HttpError(STATUS_BY_ERROR_CODE[error.code], error.code, error.message, retryAfterSeconds);
}

const recognizeRoute = defineRoute(
  {
    method: 'post',
    path: '/ocr',
    summary: 'Read the total and the date of a receipt or invoice. An uncertain field is omitted; nothing is stored.',
    authentication: residentAuthentication,
    isMultipart: true,
    body: ocrRequestSchema,
    response: { status: 200, description: 'The recognized fields', schema: ocrResponseSchema },
    errors: {
      413: 'file_too_large, image_too_large',
      415: 'unsupported_file_type',
      422: 'corrupt_file, password_protected',
      429: 'rate_limited',
      503: 'queue_full, timeout',
    },
  },
  async ({ context, principal, body, file }) => {
    await consumeRateLimit(context.database, OCR_RATE_LIMIT, principal.id);
    const mimeType = await inspectFile(file.path);
    // sharp's prebuilt binaries have no HEVC decoder.
    if (mimeType === 'image/heic' || mimeType === 'image/heif') {
      throw new HttpError(415, 'unsupported_file_type', 'Text recognition cannot decode HEIC; send a JPEG');
    }
    return recognizeReceipt(context.textRecognizer, {
      document: { path: file.path, format: mimeType === 'application/pdf' ? 'pdf' : 'image' },
      locale: body.locale,
      now: new Date(),
    }).catch(throwHttpError);
  },
);

export const ocrRoutes = [recognizeRoute];
