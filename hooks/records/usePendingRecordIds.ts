import { useQuery } from '@tanstack/react-query';

import { getPendingIdsKey, LOCAL_QUERY_OPTIONS } from './recordQueries';
import { useHomeDatabase } from './useHomeDatabase';

const NO_IDS: ReadonlySet<string> = new Set();

/** The ids of the records whose latest change has not reached the server. */
export function usePendingRecordIds(): ReadonlySet<string> {
  const database = useHomeDatabase();
  const { data } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getPendingIdsKey(database),
    queryFn: async () => new Set(await database.listPendingRecordIds()),
  });
  return data ?? NO_IDS;
}
