import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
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

import { WeekAgenda } from './WeekAgenda';
import { WeekStrip } from './WeekStrip';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const clock = useHomeClock();
  const actions = useOccurrenceActions();
  const { data: reminders, isPending, isError, refetch } = useRecords('reminder');
  const [weekOffset, setWeekOffset] = useState(0);
  const [focusedDate, setFocusedDate] = useState<string | null>(null);
  const week = useMemo(() => {
    const startDate = shiftDate(getWeekStartDate(clock.today), { weeks: weekOffset });
    return buildWeek(reminders ?? [], { ...clock, startDate });
  }, [reminders, clock, weekOffset]);

  function showWeek(offset: number): void {
    setWeekOffset(offset);
    setFocusedDate(null);
  }

  function addReminder(): void {
    const date = focusedDate ?? (weekOffset > 0 ? week.startDate : undefined);
    router.push({ pathname: '/reminders/new', params: { date } });
  }

  return (
    <TabScreen
      title={t('plan.title')}
      isScrollable={false}
      action={
        <View className="flex-row items-center gap-2">
          {weekOffset !== 0 && <Chip label={t('plan.week.backToToday')} onPress={() => showWeek(0)} />}
          <IconButton variant="primary" icon="add" label={t('plan.add')} onPress={addReminder} />
        </View>
      }
    >
      <WeekStrip
        week={week}
        today={clock.today}
        selectedDate={focusedDate ?? clock.today}
        onSelectDate={setFocusedDate}
        onChangeWeek={(weekCount) => showWeek(weekOffset + weekCount)}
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
