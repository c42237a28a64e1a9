import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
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
    <ListRow
      icon={icon}
      tone={isOverdue ? 'danger' : tone}
      title={reminder.title}
      titleColor={isOpen ? 'ink' : 'muted'}
      isTitleStruckThrough={!isOpen}
      subtitle={describeOccurrence(occurrence, { ...clock, next, roomName: room?.name })}
      tag={!isProjected && <PendingIcon recordId={reminderId} />}
      onPress={() => openOccurrence(occurrence)}
      control={
        status === 'skipped' ? (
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
        )
      }
    />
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
