import { t } from '@/i18n';
import type { Home } from '@/types/records';

import type { CostCategory } from './totals';

export interface TypicalCost {
  /** The source, the period and the household that the amounts describe. */
  basis: string;
  options: { label: string; yearlyAmount: number }[];
}

/** For one to six occupants. */
const GB_YEARLY_WATER_AMOUNTS = [291, 409, 527, 612, 679, 747];

/** docs/costs-and-schemes.md lists the sources. A country without a published bill has no entry. */
const TYPICAL_COSTS: (TypicalCost & { countryCode: string; currency: string; category: CostCategory })[] = [
  {
    countryCode: 'GB',
    currency: 'GBP',
    category: 'energy',
    basis: t('costs.typical.gbEnergy'),
    options: [{ label: t('costs.typical.typicalHome'), yearlyAmount: 1758 }],
  },
  {
    countryCode: 'GB',
    currency: 'GBP',
    category: 'water',
    basis: t('costs.typical.gbWater'),
    options: GB_YEARLY_WATER_AMOUNTS.map((yearlyAmount, index) => ({
      label: t('costs.typical.people', { count: index + 1 }),
      yearlyAmount,
    })),
  },
  {
    countryCode: 'NL',
    currency: 'EUR',
    category: 'energy',
    basis: t('costs.typical.nlEnergy'),
    options: [
      { label: t('costs.typical.averageHome'), yearlyAmount: 2065 },
      { label: t('costs.typical.electricHeating'), yearlyAmount: 1030 },
      { label: t('costs.typical.largeOldHouse'), yearlyAmount: 3520 },
    ],
  },
];

/** Amounts are never converted, so the home must use its country's currency. */
export function findTypicalCost(
  home: Pick<Home, 'countryCode' | 'currency'>,
  category: CostCategory,
): TypicalCost | undefined {
  return TYPICAL_COSTS.find(
    (cost) => cost.countryCode === home.countryCode && cost.currency === home.currency && cost.category === category,
  );
}
