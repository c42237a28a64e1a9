import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ROW_CLASS_NAME } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { Text } from '@/components/ui/Text';
import { describeOccurrence } from '@/domain/reminders/labels';
import { findNextInstance, getOccurrenceKey, type Occurrence } from '@/domain/reminders/occurrences';
import { toLocalDateTime } from '@/domain/timeZones';
import { openOccurrence } from '@/hooks/plan/reminderNavigation';
import type { HomeClock } from '@/hooks/plan/useHomeClock';
import type { OccurrenceActions } from '@/hooks/plan/useOccurrenceActions';
import { useRooms } from '@/hooks/useHome';
import type { Reminder } from '@/types/records';

import { REMINDER_APPEARANCE } from './reminderAppearance';

export interface PlanContext {
  reminders: readonly Reminder[];
  clock: HomeClock;
  actions: OccurrenceActions;
}

function OccurrenceRow({ occurrence, context }: { occurrence: Occurrence; context: PlanContext }): ReactElement {
  const { t } = useTranslation();
  const { reminders, clock, actions } = context;
  const { reminder, reminderId, occurrenceIndex, status, dueAt, isProjected } = occurrence;
  const room = useRooms().find(({ id }) => id === reminder.roomId);
  const { icon, tone } = REMINDER_APPEARANCE[reminder.type];
  const isOpen = status === 'open';
  const isOverdue = isOpen && toLocalDateTime(dueAt, clock.timeZone).date < clock.today;
  const next = isOpen ? undefined : findNextInstance(reminder, reminders);

  return (
    <View className="flex-row items-center pr-1.5">
      <Pressable
        role="button"
        onPress={() => openOccurrence(occurrence)}
        className={`flex-1 active:bg-inset ${ROW_CLASS_NAME}`}
      >
        <IconTile icon={icon} tone={isOverdue ? 'danger' : tone} />
        <View className="flex-1">
          <Text
            variant="row"
            color={isOpen ? 'ink' : 'muted'}
            numberOfLines={3}
            style={!isOpen && { textDecorationLine: 'line-through' }}
          >
            {reminder.title}
          </Text>
          <Text variant="caption" color="muted">
            {describeOccurrence(occurrence, { ...clock, next, roomName: room?.name })}
          </Text>
        </View>
        {!isProjected && <PendingIcon recordId={reminderId} />}
      </Pressable>
      {status === 'skipped' ? (
        <IconButton
          variant="plain"
          icon="arrow-undo-outline"
          label={t('plan.detail.unskip')}
          onPress={() => actions.reopen([reminderId])}
        />
      ) : (
        <Checkbox
          label={t('plan.markDoneLabel', { title: reminder.title })}
          isChecked={!isOpen}
          onChange={() => (isOpen ? actions.complete({ reminderId, occurrenceIndex }) : actions.reopen([reminderId]))}
        />
      )}
    </View>
  );
}

export function OccurrenceRows({
  occurrences,
  context,
}: {
  occurrences: Occurrence[];
  context: PlanContext;
}): ReactElement {
  return (
    <RowGroup>
      {occurrences.map((occurrence) => (
        <OccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} context={context} />
      ))}
    </RowGroup>
  );
}
