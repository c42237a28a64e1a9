import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { goBack } from '@/hooks/useFormExit';

import { Screen } from './Screen';

interface RecordScreenProps<Data> {
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Renders the screen for a loaded record, and a screen of its own for loading, a failure or a deleted record. */
export function RecordScreen<Data>({ query, children }: RecordScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  return (
    <Screen>
      {query.isPending && <Skeleton />}
      {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icon="search-outline"
          title={t('common.notFound')}
          message={t('common.notFoundAdvice')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
