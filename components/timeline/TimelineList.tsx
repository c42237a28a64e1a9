import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { RowGroupItem } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { sizes } from '@/config/theme';
import { formatCalendarDate } from '@/domain/dates';
import { groupEventsByMonth } from '@/domain/events/timeline';
import { useSyncRefresh } from '@/hooks/sync';
import { type TimelineFilter, useTimeline } from '@/hooks/timeline/useTimeline';
import { useRoomName } from '@/hooks/useRoomName';
import type { HomeEvent } from '@/types/records';

import { EventRow } from './EventRow';

type TimelineItem =
  { kind: 'month'; month: string } | { kind: 'event'; event: HomeEvent; isFirst: boolean; isLast: boolean };

function createItems(allEvents: HomeEvent[]): TimelineItem[] {
  return groupEventsByMonth(allEvents).flatMap(({ month, events }): TimelineItem[] => [
    { kind: 'month', month },
    ...events.map((event, index): TimelineItem => ({
      kind: 'event',
      event,
      isFirst: index === 0,
      isLast: index === events.length - 1,
    })),
  ]);
}

export function TimelineList({
  filter,
  emptyState,
}: {
  filter: TimelineFilter;
  emptyState: ReactElement;
}): ReactElement {
  const getRoomName = useRoomName();
  const bottomPadding = useBottomPadding();
  const { isRefreshing, refresh } = useSyncRefresh();
  const { records: events, isError, loadMore, retry } = useTimeline(filter);
  const items = useMemo(() => createItems(events ?? []), [events]);

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    if (item.kind === 'month') {
      return (
        <View className="pb-2 pt-4">
          <SectionHeader title={formatCalendarDate(`${item.month}-01`, 'MMMM yyyy')} />
        </View>
      );
    }
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <EventRow event={item.event} roomName={getRoomName(item.event.roomId)} />
      </RowGroupItem>
    );
  }

  if (isError) return <ErrorState onRetry={retry} />;
  if (!events) {
    return (
      <View className="px-page pt-4">
        <Skeleton rowCount={6} />
      </View>
    );
  }
  if (events.length === 0) return emptyState;

  return (
    <FlashList
      // A changed filter starts at the top.
      key={`${filter.roomId}/${filter.type}`}
      data={items}
      keyExtractor={(item) => (item.kind === 'month' ? item.month : item.event.id)}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      contentContainerStyle={{ paddingHorizontal: sizes.page, paddingBottom: bottomPadding + sizes.page }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
    />
  );
}
