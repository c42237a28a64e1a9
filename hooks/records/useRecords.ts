import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RecordQuery } from '@/db/recordQuery';
import type { RecordByType, RecordType } from '@/types/records';

import { getRecordsKey, LOCAL_QUERY_OPTIONS } from './recordQueries';
import { useHomeDatabase } from './useHomeDatabase';

export interface UseRecordsOptions {
  enabled?: boolean;
  /** Shows the last result while a changed query loads, as a search field or a growing limit needs. */
  keepsPreviousData?: boolean;
}

export function useRecords<Type extends RecordType>(
  type: Type,
  query: RecordQuery<Type> = {},
  { enabled = true, keepsPreviousData = false }: UseRecordsOptions = {},
): UseQueryResult<RecordByType[Type][]> {
  const database = useHomeDatabase();
  return useQuery<RecordByType[Type][]>({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getRecordsKey(database, type), 'list', query],
    queryFn: () => database.repositories[type].list(query),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled,
  });
}
