import { formatMoney } from '@/domain/money';
import { t } from '@/i18n';
import type { CostLine } from '@/types/records';

export function formatCostAmount(amount: number, currency: string): string {
  return formatMoney(amount, currency, { decimals: 'auto' });
}

export function getCostTitle({ label, category }: Pick<CostLine, 'label' | 'category'>): string {
  return label ?? t(`costs.categories.${category}`);
}

/** What the title and the monthly amount of a row leave unsaid. May be empty. */
export function describeCostLine(line: CostLine, currency: string): string {
  const amount = formatCostAmount(line.billedAmount, currency);
  return [
    line.label !== null && t(`costs.categories.${line.category}`),
    line.billingPeriod !== 'month' && t(`costs.amountPer.${line.billingPeriod}`, { amount }),
    line.isEstimate && t('costs.estimated'),
  ]
    .filter(Boolean)
    .join(' · ');
}
