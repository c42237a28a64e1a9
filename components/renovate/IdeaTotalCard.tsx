import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { colors } from '@/config/theme';
import { getIdeaTotals, groupIdeasByStatus } from '@/domain/renovation/costs';
import { formatTotals } from '@/domain/renovation/descriptions';
import type { RenovationIdea } from '@/types/records';

import { STATUS_APPEARANCE } from './ideaAppearance';

export function IdeaTotalCard({ ideas }: { ideas: readonly RenovationIdea[] }): ReactElement {
  const { t } = useTranslation();
  const totals = getIdeaTotals(ideas);
  const groups = groupIdeasByStatus(ideas).map((group) => ({
    status: group.status,
    totals: getIdeaTotals(group.ideas),
  }));
  const [{ amount: firstTotal } = { amount: 0 }] = totals;
  const hasProportions = groups.length > 1 && totals.length === 1 && firstTotal > 0;

  return (
    <View className="gap-3 rounded-tile bg-dark-card p-5">
      <View>
        <View className="flex-row items-center justify-between">
          <Text color="on-dark-muted">{t('renovate.total')}</Text>
          <Tag tone="highlight" label={t('renovate.estimate')} />
        </View>
        <Text variant={totals.length > 1 ? 'title' : 'hero'} color="on-dark">
          {formatTotals(totals)}
        </Text>
      </View>
      {hasProportions && (
        <View aria-hidden className="h-2.5 flex-row gap-[3px]">
          {groups.map(({ status, totals: [total] }) => (
            <View
              key={status}
              className="min-w-1.5 rounded-full"
              style={{ flexGrow: total?.amount, backgroundColor: colors[STATUS_APPEARANCE[status].color] }}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-5 gap-y-2">
        {groups.map((group) => (
          <View key={group.status} className="max-w-full">
            <View className="flex-row items-center gap-1.5">
              <View
                className="h-2 w-2 rounded-full"
                style={{ backgroundColor: colors[STATUS_APPEARANCE[group.status].color] }}
              />
              <Text variant="caption" color="on-dark-muted">
                {t(`renovate.groups.${group.status}`)}
              </Text>
            </View>
            <Text variant="row" color="on-dark">
              {formatTotals(group.totals)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
