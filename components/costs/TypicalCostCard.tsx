import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatCostAmount } from '@/domain/costs/describe';
import type { CostCategory } from '@/domain/costs/totals';
import { findTypicalCost } from '@/domain/costs/typicalCosts';
import { useHome } from '@/hooks/useHome';

interface TypicalCostCardProps {
  category: CostCategory;
  onSelect: (yearlyAmount: number) => void;
}

/** Renders nothing when the home's country has no sourced figure for `category`. */
export function TypicalCostCard({ category, onSelect }: TypicalCostCardProps): ReactElement | null {
  const { t } = useTranslation();
  const home = useHome();
  const typicalCost = findTypicalCost(home, category);
  if (!typicalCost) return null;
  return (
    <Card>
      <Text variant="row">{t('costs.typical.title')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {typicalCost.options.map(({ label, yearlyAmount }) => (
          <Chip
            key={label}
            label={t('costs.typical.option', { name: label, amount: formatCostAmount(yearlyAmount, home.currency) })}
            onPress={() => onSelect(yearlyAmount)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {typicalCost.basis}
      </Text>
    </Card>
  );
}
