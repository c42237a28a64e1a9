export interface RecognitionDocument {
  /** The file has to exist until recognition ends. Only a worker reads it, so a queued document takes no memory. */
  path: string;
  format: 'image' | 'pdf';
}

export interface RecognizedText {
  /** One printed row per line. */
  text: string;
  /** True for a PDF's text layer, which has no recognition errors. */
  isExact: boolean;
}

export type RecognitionErrorCode = 'corrupt_file' | 'password_protected' | 'queue_full' | 'timeout';

export class RecognitionError extends Error {
  constructor(
    readonly code: RecognitionErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RecognitionError';
  }
}

export interface TextRecognizer {
  /**
   * Recognizes the document in differently preprocessed passes, until `isSufficient` accepts the results so far
   * or no pass remains. Rejects with a RecognitionError if the document or the load is the cause.
   */
  recognizeText(
    document: RecognitionDocument,
    isSufficient: (passes: RecognizedText[]) => boolean,
  ): Promise<RecognizedText[]>;
  close(): Promise<void>;
}
