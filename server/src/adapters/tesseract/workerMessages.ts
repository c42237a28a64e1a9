import type { RecognitionDocument, RecognitionErrorCode, RecognizedText } from '../textRecognizer.js';

/** `start` and `next` each get one response. `start` discards the previous document. */
export type WorkerRequest = { type: 'start'; document: RecognitionDocument } | { type: 'next' } | { type: 'end' };

export type WorkerResponse =
  | { type: 'pass'; pass: RecognizedText }
  | { type: 'exhausted' }
  | { type: 'rejected'; code: RecognitionErrorCode; message: string };
