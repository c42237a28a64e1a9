import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RecordByType, RecordType } from '@/types/records';

import { getRecordsKey, LOCAL_QUERY_OPTIONS } from './recordQueries';
import { useHomeDatabase } from './useHomeDatabase';

/** The result's `data` is null when there is no `id`, or its record is missing or deleted. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): UseQueryResult<RecordByType[Type] | null> {
  const database = useHomeDatabase();
  return useQuery<RecordByType[Type] | null>({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getRecordsKey(database, type), 'get', id ?? null],
    queryFn: () => (id ? database.repositories[type].get(id) : null),
  });
}
