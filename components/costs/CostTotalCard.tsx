import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatCostAmount } from '@/domain/costs/describe';
import { getMonthlyTotal, getYearlyTotal, groupByCategory } from '@/domain/costs/totals';
import { formatMoney } from '@/domain/money';
import type { CostLine } from '@/types/records';

import { COST_COLORS } from './costColors';

export function CostTotalCard({ lines, currency }: { lines: readonly CostLine[]; currency: string }): ReactElement {
  const { t } = useTranslation();
  const total = getMonthlyTotal(lines, currency);
  const shares = groupByCategory(lines, currency)
    .filter(({ monthlyTotal }) => monthlyTotal > 0)
    .map(({ category, monthlyTotal }) => ({ category, percent: (100 * monthlyTotal) / total }));
  const shareTexts = shares.map(
    ({ category, percent }) => `${t(`costs.categories.${category}`)} ${Math.round(percent)}%`,
  );

  return (
    <View className="gap-3.5 rounded-tile bg-dark-card p-5">
      <View className="gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text color="on-dark-muted" className="shrink">
            {t('costs.monthlyTotal')}
          </Text>
          <Tag tone="highlight" label={t('costs.estimate')} />
        </View>
        <Text variant="hero" color="on-dark">
          {formatCostAmount(total, currency)}
        </Text>
        <Text variant="caption" color="on-dark-muted">
          {t('costs.yearlyTotal', {
            amount: formatMoney(getYearlyTotal(lines, currency), currency, { decimals: 'never' }),
          })}
        </Text>
      </View>
      {shares.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('costs.breakdown', { shares: shareTexts.join(', ') })}
          className="h-3 flex-row gap-[3px]"
        >
          {shares.map(({ category, percent }) => (
            <View
              key={category}
              className="min-w-1.5 rounded-[4px]"
              style={{ flexGrow: percent, backgroundColor: COST_COLORS[category] }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
