import OpenAI from 'openai';

import { ConfigError, type LanguageModelSettings } from '../config.js';
import { type LanguageModel, LanguageModelError } from './languageModel.js';

/** Shorter than the app's 20 seconds, so that the app receives this server's error. */
const DEFAULT_TIMEOUT_MS = 18_000;

/** A provider's error message may quote the request or the API key, so only the status is kept. */
function convertError(error: unknown, signal: AbortSignal): LanguageModelError {
  if (signal.aborted) return new LanguageModelError('timeout', 'The model did not answer in time');
  if (!(error instanceof OpenAI.APIError)) return new LanguageModelError('invalid_reply', 'The response is unreadable');
  if (error.code === 'content_filter') return new LanguageModelError('refused', 'The provider filtered the request');
  return new LanguageModelError('unavailable', `The model request failed with status ${error.status ?? 'none'}`);
}

/** Works with any OpenAI-compatible chat completions endpoint. Returns null when LLM_BASE_URL is not set. */
export function createOpenAiLanguageModel(
  { LLM_BASE_URL, LLM_MODEL, LLM_API_KEY }: LanguageModelSettings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): LanguageModel | null {
  if (!LLM_BASE_URL) return null;
  if (!LLM_MODEL) throw new ConfigError('LLM_MODEL: is not set, although LLM_BASE_URL is');
  const client = new OpenAI({
    baseURL: LLM_BASE_URL,
    // The SDK requires a key even for an endpoint that takes none, and a null header omits it.
    apiKey: LLM_API_KEY ?? 'none',
    defaultHeaders: LLM_API_KEY ? {} : { Authorization: null },
    maxRetries: 0,
  });

  return {
    async completeJson({ instructions, input }) {
      // Unlike the SDK's timeout, the signal also covers reading the response body.
      const signal = AbortSignal.timeout(timeoutMs);
      const messages: OpenAI.ChatCompletionMessageParam[] = [
        { role: 'system', content: instructions },
        { role: 'user', content: input },
      ];
      const completion = await client.chat.completions
        .create({ model: LLM_MODEL, messages, response_format: { type: 'json_object' } }, { signal })
        .catch((error: unknown) => Promise.reject(convertError(error, signal)));

      // The SDK does not validate the response, so a gateway's page arrives here too.
      const choice = completion?.choices?.[0];
      if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
        throw new LanguageModelError('refused', 'The model refused the request');
      }
      const content = choice?.message?.content;
      if (typeof content !== 'string') throw new LanguageModelError('invalid_reply', 'The response has no content');
      return content;
    },
  };
}
