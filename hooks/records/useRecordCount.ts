import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RecordQuery } from '@/db/recordQuery';
import type { RecordType } from '@/types/records';

import { getRecordsKey, LOCAL_QUERY_OPTIONS } from './recordQueries';
import { useHomeDatabase } from './useHomeDatabase';

export function useRecordCount<Type extends RecordType>(
  type: Type,
  query: RecordQuery<Type> = {},
): UseQueryResult<number> {
  const database = useHomeDatabase();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getRecordsKey(database, type), 'count', query],
    queryFn: () => database.repositories[type].count(query),
  });
}
