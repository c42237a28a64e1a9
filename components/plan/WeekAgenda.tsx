import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatCalendarDate } from '@/domain/dates';
import { getRelativeDayName } from '@/domain/reminders/labels';
import type { Week } from '@/domain/reminders/week';
import { useSyncRefresh } from '@/hooks/sync';

import { NotificationBanner } from './NotificationBanner';
import { OccurrenceRows, type PlanContext } from './OccurrenceRows';
import { OverdueSection } from './OverdueSection';
import { PlanSuggestions } from './PlanSuggestions';

const SCROLL_MARGIN = 8;

interface WeekAgendaProps {
  week: Week;
  context: PlanContext;
  /** The day that the resident pressed. It is listed even when empty, and scrolled into view. */
  focusedDate: string | null;
  onAdd: () => void;
}

export function WeekAgenda({ week, context, focusedDate, onAdd }: WeekAgendaProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledDateRef = useRef<string | null>(null);
  const { isRefreshing, refresh } = useSyncRefresh();
  const { today } = context.clock;
  const days = week.days.filter(({ date, occurrences }) => occurrences.length > 0 || date === focusedDate);
  // In the current week the days that have passed hold only finished reminders, so they come last.
  const pastDays = week.endDate >= today ? days.filter(({ date }) => date < today) : [];
  const orderedDays = [...days.slice(pastDays.length), ...pastDays];

  function scrollToFocusedDay(date: string, y: number): void {
    if (date !== focusedDate || scrolledDateRef.current === date) return;
    scrolledDateRef.current = date;
    // The permission banner above the first section stays in view.
    const isFirstSection = week.overdue.length === 0 && date === orderedDays[0]?.date;
    scrollViewRef.current?.scrollTo({ y: isFirstSection ? 0 : y - SCROLL_MARGIN });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerClassName="gap-4 px-page pb-page pt-2"
    >
      <NotificationBanner hasReminders={context.reminders.length > 0} />
      {week.overdue.length > 0 && <OverdueSection overdue={week.overdue} context={context} />}
      {orderedDays.map(({ date, occurrences }) => (
        // The key changes with the focus, so that the newly focused day reports its position.
        <View
          key={`${date}:${date === focusedDate}`}
          onLayout={({ nativeEvent }) => scrollToFocusedDay(date, nativeEvent.layout.y)}
        >
          <Section title={getRelativeDayName(date, today) ?? formatCalendarDate(date, 'EEEE d')}>
            {occurrences.length > 0 ? (
              <OccurrenceRows occurrences={occurrences} context={context} />
            ) : (
              <RowGroup>
                <ListRow
                  title={t('plan.week.emptyDay')}
                  subtitle={t('plan.week.emptyDayAdvice')}
                  trailing={<Icon name="add" size={22} color="primary" />}
                  onPress={onAdd}
                />
              </RowGroup>
            )}
          </Section>
        </View>
      ))}
      {days.length === 0 && week.overdue.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('plan.week.empty')}
          message={t('plan.week.emptyAdvice')}
          action={{ label: t('plan.week.emptyAction'), onPress: onAdd }}
        />
      )}
      <PlanSuggestions reminders={context.reminders} />
    </ScrollView>
  );
}
