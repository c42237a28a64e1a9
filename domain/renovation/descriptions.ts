import { getFurnitureName } from '@/domain/furniture/names';
import { type Money, formatMoney } from '@/domain/money';
import { formatArea } from '@/domain/numbers';
import { t } from '@/i18n';

import { GUIDE_CURRENCY, type CostEstimate } from './costs';
import type { RenovationKind, RenovationPlan } from './plan';

export function formatCost({ amount, currency }: Money): string {
  return formatMoney(amount, currency, { decimals: 'auto' });
}

export function formatTotals(totals: readonly Money[]): string {
  return totals.map(formatCost).join(' + ');
}

export function describePlan(plan: RenovationPlan): string {
  switch (plan.kind) {
    case 'insulation':
      return t('renovate.kinds.insulation.description');
    case 'kitchen':
      return t(
        plan.kitchen.island ? 'renovate.kinds.kitchen.descriptionWithIsland' : 'renovate.kinds.kitchen.description',
      );
    case 'bathroom': {
      const fittings = plan.fittings.map(({ kind }) => getFurnitureName(kind).toLowerCase()).join(', ');
      return t('renovate.kinds.bathroom.description', { fittings });
    }
    case 'windows':
      return t('renovate.kinds.windows.description', { count: plan.windowAreasM2.length });
  }
}

/** How the rough cost was calculated, and how far it can be trusted. */
export function describeCostBasis(kind: RenovationKind, estimate: CostEstimate, homeCurrency: string): string {
  const formatGuideCost = (amount: number): string => formatCost({ amount, currency: GUIDE_CURRENCY });
  const values = { area: formatArea(estimate.quantity), rate: formatGuideCost(estimate.rate) };
  const sentences = [
    kind === 'windows'
      ? t('renovate.basis.windows', { count: estimate.quantity, rate: values.rate })
      : t(`renovate.basis.${kind === 'insulation' ? kind : (estimate.limit ?? 'room')}`, values),
    t('renovate.basis.range', { low: formatGuideCost(estimate.low), high: formatGuideCost(estimate.high) }),
  ];
  if (homeCurrency !== GUIDE_CURRENCY) sentences.push(t('renovate.basis.otherCurrency', { currency: homeCurrency }));
  return sentences.join(' ');
}
