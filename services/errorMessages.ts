import { RecordNotFoundError } from '@/db/repository';
import { StorageFullError } from '@/domain/storageErrors';
import { t } from '@/i18n';

import { ApiError } from './apiClient';

/** A rule or limit refused the action. The message is written for the resident. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
}

const API_MESSAGE_KEYS = {
  offline: 'common.errors.offline',
  timeout: 'common.errors.timeout',
  response: 'common.errors.server',
} as const;

/** What happened and what to do, in the resident's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RefusalError) return error.message;
  if (error instanceof ApiError) return t(API_MESSAGE_KEYS[error.kind]);
  if (error instanceof StorageFullError) return t('common.errors.storageFull');
  if (error instanceof RecordNotFoundError) return t('common.errors.recordDeleted');
  return t('common.errors.unknown');
}
