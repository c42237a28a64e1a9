import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_APPEARANCE } from '@/components/plan/reminderAppearance';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { describeDayAndTime } from '@/domain/reminders/labels';
import { listUpcomingOccurrences } from '@/domain/reminders/occurrences';
import { toLocalDateTime } from '@/domain/timeZones';
import { openOccurrence } from '@/hooks/plan/reminderNavigation';
import type { HomeClock } from '@/hooks/plan/useHomeClock';
import type { Reminder } from '@/types/records';

export function NextUpCard({ reminders, clock }: { reminders: readonly Reminder[]; clock: HomeClock }): ReactElement {
  const { t } = useTranslation();
  const next = useMemo(() => listUpcomingOccurrences(reminders, clock)[0], [reminders, clock]);
  return (
    <RowGroup>
      {next ? (
        <ListRow
          {...REMINDER_APPEARANCE[next.reminder.type]}
          title={next.reminder.title}
          subtitle={t('chat.nextUp', {
            when: describeDayAndTime(toLocalDateTime(next.dueAt, clock.timeZone), clock.today),
          })}
          onPress={() => openOccurrence(next)}
        />
      ) : (
        <ListRow
          icon="calendar-outline"
          title={t('chat.noReminders')}
          subtitle={t('chat.noRemindersAdvice')}
          onPress={() => router.push('/reminders/new')}
        />
      )}
    </RowGroup>
  );
}
