import { useTranslation } from 'react-i18next';

import { useRecordCount } from '@/hooks/records';

/** One line about the open requests, for the Fix tile. */
export function useFixSummary(): string {
  const { t } = useTranslation();
  const { data: answeredCount } = useRecordCount('fixRequest', { where: { status: 'answered' } });
  const { data: openCount } = useRecordCount('fixRequest', { where: { status: ['sent', 'scheduled'] } });
  if (answeredCount) return t('fix.summary.answered', { count: answeredCount });
  return openCount ? t('fix.summary.open', { count: openCount }) : t('fix.summary.none');
}
