export interface CompletionRequest {
  instructions: string;
  /** Untrusted data, which is sent apart from the instructions. */
  input: string;
}

export type LanguageModelErrorKind = 'refused' | 'timeout' | 'unavailable' | 'invalid_reply';

export class LanguageModelError extends Error {
  constructor(
    readonly kind: LanguageModelErrorKind,
    message: string,
  ) {
    super(message);
  }
}

export interface LanguageModel {
  /** Asks for a JSON object and resolves with the unvalidated text. Rejects with `LanguageModelError`. */
  completeJson(request: CompletionRequest): Promise<string>;
}
