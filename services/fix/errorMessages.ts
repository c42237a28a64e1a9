import { t } from '@/i18n';
import { ApiError } from '@/services/apiClient';
import { getErrorMessage } from '@/services/errorMessages';

import { DraftNotSyncedError } from './fixRequestService';

export function getFixErrorMessage(error: Error): string {
  if (error instanceof DraftNotSyncedError) return t('fix.errors.notSynced');
  if (!(error instanceof ApiError)) return getErrorMessage(error);
  if (error.kind === 'offline') return t('fix.errors.offline');
  if (error.status === 429) return t('fix.errors.tooManyRequests');

  switch (error.code) {
    case 'payload_mismatch':
      return t('fix.errors.draftChanged');
    case 'company_unavailable':
      return t('fix.errors.companyUnavailable');
    case 'invalid_status':
      return t('fix.errors.statusChanged');
    default:
      return getErrorMessage(error);
  }
}
