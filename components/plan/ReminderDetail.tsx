import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import {
  capitalizeText,
  describeDay,
  describeLead,
  describeOutcome,
  describeRepeat,
  formatNearDate,
} from '@/domain/reminders/labels';
import { findNextInstance, getOccurrenceKey, listUpcomingOccurrences } from '@/domain/reminders/occurrences';
import { isRepeating } from '@/domain/reminders/recurrence';
import { toLocalDateTime } from '@/domain/timeZones';
import { openOccurrence } from '@/hooks/plan/reminderNavigation';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import type { OccurrenceInSeries } from '@/hooks/plan/useOccurrence';
import { useOccurrenceActions } from '@/hooks/plan/useOccurrenceActions';
import { useRooms } from '@/hooks/useHome';

import { MoveSheet } from './MoveSheet';
import { REMINDER_APPEARANCE } from './reminderAppearance';
import { ReminderMenu } from './ReminderMenu';

const LATER_DATE_COUNT = 3;

interface ReminderDetailProps extends OccurrenceInSeries {
  /** An edit may renumber the series, so the form then replaces this screen. */
  isOpenedByIndex: boolean;
}

export function ReminderDetail({ occurrence, series, isOpenedByIndex }: ReminderDetailProps): ReactElement {
  const { t } = useTranslation();
  const clock = useHomeClock();
  const actions = useOccurrenceActions();
  const [isMoving, setIsMoving] = useState(false);
  const { reminder, reminderId, occurrenceIndex, dueAt, status } = occurrence;
  const room = useRooms().find(({ id }) => id === reminder.roomId);
  const { today, timeZone } = clock;
  const { date, time } = toLocalDateTime(dueAt, timeZone);
  const isOpen = status === 'open';
  const isOverdue = isOpen && date < today;
  const editedId = isRepeating(reminder) ? series.find((instance) => instance.status === 'open')?.id : reminderId;
  const laterOccurrences = listUpcomingOccurrences(series, clock)
    .filter((other) => Date.parse(other.dueAt) > Date.parse(dueAt))
    .slice(0, LATER_DATE_COUNT);
  const nextDate = laterOccurrences[0] && toLocalDateTime(laterOccurrences[0].dueAt, timeZone).date;
  const showEditForm = isOpenedByIndex ? router.replace : router.push;

  return (
    <Screen
      title={t(`plan.types.${reminder.type}`)}
      headerAction={<ReminderMenu occurrence={occurrence} series={series} />}
      footer={
        isOpen ? (
          <Button
            icon="checkmark"
            label={t('plan.detail.markDone')}
            onPress={() => actions.complete({ reminderId, occurrenceIndex })}
          />
        ) : (
          <Button
            variant="secondary"
            label={t(status === 'done' ? 'plan.detail.reopen' : 'plan.detail.unskip')}
            onPress={() => actions.reopen([reminderId])}
          />
        )
      }
    >
      <View className="gap-1">
        <View className="mb-2 flex-row flex-wrap items-center gap-2.5">
          <IconTile {...REMINDER_APPEARANCE[reminder.type]} />
          {isOverdue && <Tag tone="danger" label={t('plan.status.overdue')} />}
          {!isOpen && (
            <Tag
              tone={status === 'done' ? 'success' : 'muted'}
              label={describeOutcome(reminder, findNextInstance(reminder, series), clock)}
            />
          )}
        </View>
        <PageTitle title={reminder.title} subtitle={`${capitalizeText(describeDay(date, today))}, ${time}`} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {editedId && (
          <Chip
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => showEditForm(`/reminders/${editedId}/edit`)}
          />
        )}
        {isOpen && <Chip icon="calendar-outline" label={t('plan.detail.move')} onPress={() => setIsMoving(true)} />}
        {isOpen && (
          <Chip
            icon="play-skip-forward-outline"
            label={t('plan.detail.skip')}
            onPress={() => actions.skip({ reminderId, occurrenceIndex })}
          />
        )}
        {isOverdue && isRepeating(reminder) && nextDate && (
          <Chip
            icon="play-forward-outline"
            label={t('plan.detail.skipAhead', { date: formatNearDate(nextDate, today) })}
            onPress={() => actions.skipOverdue([reminderId])}
          />
        )}
      </View>
      <RowGroup>
        <ListRow
          icon="repeat-outline"
          title={capitalizeText(describeRepeat(reminder))}
          subtitle={t('plan.form.repeat')}
        />
        <ListRow
          icon="notifications-outline"
          title={describeLead(reminder.leadMinutes)}
          subtitle={t('plan.detail.notification')}
        />
        <ListRow
          icon="cube-outline"
          title={room?.name ?? t('common.wholeHome')}
          subtitle={t('common.room')}
          onPress={room ? () => router.push(`/rooms/${room.id}`) : undefined}
        />
      </RowGroup>
      {laterOccurrences.length > 0 && (
        <Section title={t('plan.detail.comingUp')}>
          <RowGroup>
            {laterOccurrences.map((later) => {
              const local = toLocalDateTime(later.dueAt, timeZone);
              return (
                <ListRow
                  key={getOccurrenceKey(later)}
                  title={capitalizeText(describeDay(local.date, today))}
                  subtitle={local.time}
                  onPress={() => openOccurrence(later)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      <MoveSheet occurrence={occurrence} isOpen={isMoving} onClose={() => setIsMoving(false)} />
    </Screen>
  );
}
