import { useEffect, useMemo } from 'react';

import { useEventVisibility } from '@/hooks/inbox/useEventVisibility';
import { PAGE_SIZE, type PagedRecords, usePagedRecords } from '@/hooks/usePagedRecords';
import type { HomeEvent } from '@/types/records';

export interface TimelineFilter {
  /** Null is "Whole home", and undefined is every room. */
  roomId?: string | null;
  type?: HomeEvent['type'];
}

/** The events that match `filter`, without those of blocked companies' messages. */
export function useTimeline({ roomId, type }: TimelineFilter): PagedRecords<HomeEvent> {
  const pagedEvents = usePagedRecords('event', { roomId, where: { type } });
  const isVisible = useEventVisibility();
  const { records, hasMore, loadMore } = pagedEvents;
  const visibleEvents = useMemo(() => records?.filter(isVisible), [records, isVisible]);

  // A page of hidden events adds no rows, so the list itself would not ask for the next one.
  const visibleCountInLastPage = records?.slice(-PAGE_SIZE).filter(isVisible).length ?? 0;
  const needsNextPage = hasMore && !pagedEvents.isError && visibleCountInLastPage < PAGE_SIZE / 2;
  useEffect(() => {
    if (needsNextPage) loadMore();
  });

  return { ...pagedEvents, records: needsNextPage && visibleEvents?.length === 0 ? undefined : visibleEvents };
}
