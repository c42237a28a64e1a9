import type { CostFields } from '@/domain/costs/costForm';
import { getMonthlyAmount } from '@/domain/costs/totals';

import type { DemoSeedContext } from './seedContext';

const SAMPLE_LINES: Omit<CostFields, 'monthlyAmount'>[] = [
  { category: 'mortgageRent', label: null, billedAmount: 1150, billingPeriod: 'month', isEstimate: false },
  { category: 'energy', label: null, billedAmount: 204, billingPeriod: 'month', isEstimate: true },
  { category: 'taxes', label: 'Council tax', billedAmount: 2232, billingPeriod: 'year', isEstimate: false },
  { category: 'water', label: null, billedAmount: 162, billingPeriod: 'quarter', isEstimate: false },
  { category: 'insurance', label: null, billedAmount: 48, billingPeriod: 'month', isEstimate: false },
];

export async function seedCosts({ repositories }: DemoSeedContext): Promise<void> {
  await repositories.costLine.createMany(
    SAMPLE_LINES.map((line) => ({
      fields: { ...line, monthlyAmount: getMonthlyAmount(line.billedAmount, line.billingPeriod, 'GBP') },
    })),
  );
}
