import { t } from '@/i18n';
import { ApiError } from '@/services/apiClient';
import { getErrorMessage } from '@/services/errorMessages';

export interface ChatFailure {
  message: string;
  canRetry: boolean;
}

export function describeChatFailure(error: Error): ChatFailure {
  if (!(error instanceof ApiError)) return { message: getErrorMessage(error), canRetry: true };
  if (error.kind === 'offline') return { message: t('chat.offline'), canRetry: true };
  if (error.kind === 'timeout' || error.status === 504) return { message: t('chat.errors.timeout'), canRetry: true };
  if (error.status === 429) return { message: t('chat.errors.rateLimited'), canRetry: true };

  switch (error.code) {
    case 'model_refused':
      return { message: t('chat.errors.refused'), canRetry: false };
    case 'model_unconfigured':
      return { message: t('chat.errors.unconfigured'), canRetry: false };
    case 'model_invalid_reply':
    case 'invalid_response':
      return { message: t('chat.errors.invalidReply'), canRetry: true };
    case 'model_unavailable':
      return { message: t('chat.errors.unavailable'), canRetry: true };
    default:
      return { message: getErrorMessage(error), canRetry: true };
  }
}
