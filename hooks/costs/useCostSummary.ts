import { useTranslation } from 'react-i18next';

import { getMonthlyTotal } from '@/domain/costs/totals';
import { formatMoney } from '@/domain/money';
import { useRecords } from '@/hooks/records';
import { useHome } from '@/hooks/useHome';

/** One line about the monthly total, for the Costs tile. */
export function useCostSummary(): string {
  const { t } = useTranslation();
  const { currency } = useHome();
  const { data: lines = [] } = useRecords('costLine');
  if (lines.length === 0) return t('costs.summaryEmpty');
  return t('costs.summary', { amount: formatMoney(getMonthlyTotal(lines, currency), currency, { decimals: 'never' }) });
}
