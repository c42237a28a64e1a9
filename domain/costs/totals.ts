import { roundAmount, sumAmounts } from '@/domain/money';
import type { CostLine } from '@/types/records';

export type CostCategory = CostLine['category'];
export type BillingPeriod = CostLine['billingPeriod'];

export const COST_CATEGORIES = [
  'energy',
  'water',
  'taxes',
  'insurance',
  'mortgageRent',
  'other',
] as const satisfies CostCategory[];

export const BILLING_PERIODS = ['month', 'quarter', 'year'] as const satisfies BillingPeriod[];

const MONTH_COUNTS: Record<BillingPeriod, number> = { month: 1, quarter: 3, year: 12 };

export function getMonthlyAmount(billedAmount: number, billingPeriod: BillingPeriod, currency: string): number {
  return roundAmount(billedAmount / MONTH_COUNTS[billingPeriod], currency);
}

export function getMonthlyTotal(lines: readonly CostLine[], currency: string): number {
  return sumAmounts(
    lines.map((line) => line.monthlyAmount),
    currency,
  );
}

/** Uses the billed amounts, because twelve rounded monthly amounts do not add up to a yearly bill. */
export function getYearlyTotal(lines: readonly CostLine[], currency: string): number {
  return sumAmounts(
    lines.map((line) => line.billedAmount * (MONTH_COUNTS.year / MONTH_COUNTS[line.billingPeriod])),
    currency,
  );
}

export interface CategoryGroup {
  category: CostCategory;
  monthlyTotal: number;
  lines: CostLine[];
}

/** The categories that have lines. Categories, and the lines within each, are in descending order of amount. */
export function groupByCategory(lines: readonly CostLine[], currency: string): CategoryGroup[] {
  const sortedLines = [...lines].sort((first, second) => second.monthlyAmount - first.monthlyAmount);
  return COST_CATEGORIES.map((category) => {
    const categoryLines = sortedLines.filter((line) => line.category === category);
    return { category, monthlyTotal: getMonthlyTotal(categoryLines, currency), lines: categoryLines };
  })
    .filter((group) => group.lines.length > 0)
    .sort((first, second) => second.monthlyTotal - first.monthlyTotal);
}
