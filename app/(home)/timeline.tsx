import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openNewDocument } from '@/components/homeFile/navigation';
import { Screen } from '@/components/layout/Screen';
import { TimelineFilters } from '@/components/timeline/TimelineFilters';
import { TimelineList } from '@/components/timeline/TimelineList';
import { EmptyState } from '@/components/ui/EmptyState';
import type { TimelineFilter } from '@/hooks/timeline/useTimeline';

export default function TimelineRoute(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TimelineFilter>({});
  const isFiltered = filter.roomId !== undefined || filter.type !== undefined;
  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('timeline.noMatches.title')}
      message={t('timeline.noMatches.message')}
      action={{ label: t('timeline.noMatches.action'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={t('timeline.empty.title')}
      message={t('timeline.empty.message')}
      action={{ label: t('homeFile.addDocument'), onPress: openNewDocument }}
    />
  );

  return (
    <Screen title={t('timeline.title')} isScrollable={false}>
      <TimelineFilters filter={filter} onChange={setFilter} />
      <TimelineList filter={filter} emptyState={emptyState} />
    </Screen>
  );
}
