import { LanguageModelError, type LanguageModelErrorKind } from '../../adapters/languageModel.js';
import { defineRoute, type Route } from '../../http/defineRoute.js';
import { HttpError } from '../../http/errors.js';
import { residentAuthentication } from '../auth/sessions.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimit.js';
import { chatRequestSchema, chatResponseSchema } from './schemas.js';
import { answerQuestion } from './service.js';

const CHAT_RATE_LIMIT: RateLimit = { name: 'chat', maxCount: 30, windowSeconds: 3600, errorCode: 'chat_rate_limited' };

const MODEL_ERROR_STATUSES: Record<LanguageModelErrorKind, number> = {
  refused: 422,
  invalid_reply: 502,
  unavailable: 502,
  timeout: 504,
};

const chatRoute = defineRoute(
  {
    method: 'post',
    path: '/chat',
    summary: 'Ask the language model a question about the home. Nothing is stored.',
    authentication: residentAuthentication,
    body: chatRequestSchema,
    maxBodyBytes: 1024 * 1024,
    response: { status: 200, description: 'The answer, and the room that it concerns', schema: chatResponseSchema },
    errors: {
      422: 'model_refused',
      429: 'chat_rate_limited: more than 30 questions in an hour',
      502: 'model_invalid_reply or model_unavailable',
      503: 'model_unconfigured: LLM_BASE_URL is not set',
      504: 'model_timeout',
    },
  },
  async ({ context: { database, languageModel }, principal, body, request }) => {
    if (!languageModel) throw new HttpError(503, 'model_unconfigured', 'LLM_BASE_URL is not set');
    await consumeRateLimit(database, CHAT_RATE_LIMIT, principal.id);
    try {
      return await answerQuestion(languageModel, body);
    } catch (error) {
      if (!(error instanceof LanguageModelError)) throw error;
      request.log.warn({ kind: error.kind }, error.message);
      throw new HttpError(MODEL_ERROR_STATUSES[error.kind], `model_${error.kind}`, error.message);
    }
  },
);

export const chatRoutes: Route[] = [chatRoute];
