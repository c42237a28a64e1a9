import { router } from 'expo-router';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabScreen } from '@/components/layout/TabScreen';
import { Chip } from '@/components/ui/Chip';
import { ErrorState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { buildWeek, getWeekStartDate } from '@/domain/reminders/week';
import { shiftDate } from '@/domain/timeZones';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useOccurrenceActions } from '@/hooks/plan/useOccurrenceActions';
import { useRecords } from '@/hooks/records';
import { showPlanDay, showPlanWeek, usePlanStore } from '@/stores/planStore';

import { WeekAgenda } from './WeekAgenda';
import { WeekStrip } from './WeekStrip';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const clock = useHomeClock();
  const actions = useOccurrenceActions();
  const { data: reminders, isPending, isError, refetch } = useRecords('reminder');
  const { weekDate, focusedDate } = usePlanStore();
  const currentStartDate = getWeekStartDate(clock.today);
  const startDate = weekDate ? getWeekStartDate(weekDate) : currentStartDate;
  const week = useMemo(() => buildWeek(reminders ?? [], { ...clock, startDate }), [reminders, clock, startDate]);

  // The tab unmounts when the session ends, and the next one starts in the current week.
  useEffect(() => () => showPlanWeek(null), []);

  function addReminder(): void {
    const date = focusedDate ?? (startDate > currentStartDate ? startDate : undefined);
    router.push({ pathname: '/reminders/new', params: { date } });
  }

  return (
    <TabScreen
      title={t('plan.title')}
      isScrollable={false}
      action={
        <View className="flex-row items-center gap-2">
          {startDate !== currentStartDate && (
            <Chip label={t('plan.week.backToToday')} onPress={() => showPlanWeek(null)} />
          )}
          <IconButton variant="primary" icon="add" label={t('plan.add')} onPress={addReminder} />
        </View>
      }
    >
      <WeekStrip
        week={week}
        today={clock.today}
        selectedDate={focusedDate ?? clock.today}
        onSelectDate={showPlanDay}
        onChangeWeek={(weekCount) => showPlanWeek(shiftDate(startDate, { weeks: weekCount }))}
      />
      {isPending && (
        <View className="px-page pt-2">
          <Skeleton />
        </View>
      )}
      {isError && <ErrorState onRetry={() => void refetch()} />}
      {reminders && (
        <WeekAgenda
          key={week.startDate}
          week={week}
          context={{ reminders, clock, actions }}
          focusedDate={focusedDate}
          onAdd={addReminder}
        />
      )}
    </TabScreen>
  );
}
