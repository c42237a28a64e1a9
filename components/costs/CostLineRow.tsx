import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { describeCostLine, formatCostAmount, getCostTitle } from '@/domain/costs/describe';
import type { CostLine } from '@/types/records';

import { COST_COLORS } from './costColors';

export function CostLineRow({ line, currency }: { line: CostLine; currency: string }): ReactElement {
  const backgroundColor = COST_COLORS[line.category];
  return (
    <ListRow
      leading={<View className="h-2.5 w-2.5 rounded-[4px]" style={{ backgroundColor }} />}
      title={getCostTitle(line)}
      subtitle={describeCostLine(line, currency)}
      value={formatCostAmount(line.monthlyAmount, currency)}
      trailing={<PendingIcon recordId={line.id} />}
      onPress={() => router.push(`/costs/${line.id}`)}
    />
  );
}
