import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { RecordQuery } from '@/db/recordQuery';
import type { RecordByType, RecordType } from '@/types/records';

import { getRecordsKey, LOCAL_QUERY_OPTIONS, useHomeDatabase } from './records';

export const PAGE_SIZE = 40;

export interface PagedRecords<Stored> {
  /** Undefined until the first page has loaded. A changed query keeps the previous records meanwhile. */
  records: Stored[] | undefined;
  hasMore: boolean;
  isError: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** Lists records newest first, a page at a time, so that the cost of a screen does not grow with the home's history. */
export function usePagedRecords<Type extends RecordType>(
  type: Type,
  query: RecordQuery<Type>,
  pageSize = PAGE_SIZE,
): PagedRecords<RecordByType[Type]> {
  const database = useHomeDatabase();
  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getRecordsKey(database, type), 'pages', query, pageSize],
    queryFn: ({ pageParam: offset }): Promise<RecordByType[Type][]> =>
      database.repositories[type].list({ ...query, order: 'desc', limit: pageSize, offset }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length < pageSize ? undefined : pages.length * pageSize),
    placeholderData: keepPreviousData,
    // Pages that were scrolled through are not reloaded when the screen opens again.
    gcTime: 0,
  });
  const records = useMemo(() => data?.pages.flatMap((page) => page), [data]);

  return {
    records,
    hasMore: hasNextPage,
    isError,
    loadMore() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    retry: () => void refetch(),
  };
}
