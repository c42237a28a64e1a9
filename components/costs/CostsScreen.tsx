import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { SchemeRows } from '@/components/schemes/SchemeRows';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { groupByCategory } from '@/domain/costs/totals';
import { useRecords } from '@/hooks/records';
import { useSchemeMatches } from '@/hooks/schemes/useSchemes';
import { useHome } from '@/hooks/useHome';

import { CostLineRow } from './CostLineRow';
import { CostTotalCard } from './CostTotalCard';

function openNewCost(): void {
  router.push('/costs/new');
}

function CostLines(): ReactElement {
  const { t } = useTranslation();
  const { currency } = useHome();
  const { data: lines, isError, refetch } = useRecords('costLine');

  if (!lines) return isError ? <ErrorState onRetry={() => void refetch()} /> : <Skeleton />;
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="wallet-outline"
        tone="info"
        title={t('costs.emptyTitle')}
        message={t('costs.emptyMessage')}
        action={{ label: t('costs.add'), onPress: openNewCost }}
      />
    );
  }
  return (
    <>
      <CostTotalCard lines={lines} currency={currency} />
      <RowGroup>
        {groupByCategory(lines, currency)
          .flatMap((group) => group.lines)
          .map((line) => (
            <CostLineRow key={line.id} line={line} currency={currency} />
          ))}
      </RowGroup>
    </>
  );
}

export function CostsScreen(): ReactElement {
  const { t } = useTranslation();
  const { matches = [] } = useSchemeMatches();
  return (
    <Screen
      title={t('costs.title')}
      headerAction={<IconButton icon="add" label={t('costs.add')} onPress={openNewCost} />}
    >
      <CostLines />
      {matches.length > 0 && (
        <Section title={t('schemes.sectionTitle')}>
          <SchemeRows matches={matches} />
        </Section>
      )}
    </Screen>
  );
}
