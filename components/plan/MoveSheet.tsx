import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeDayAndTime } from '@/domain/reminders/labels';
import type { Occurrence } from '@/domain/reminders/occurrences';
import { isRepeating } from '@/domain/reminders/recurrence';
import { reminderDateSchema } from '@/domain/reminders/reminderForm';
import { type LocalDateTime, toInstant, toLocalDateTime } from '@/domain/timeZones';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/services/errorMessages';
import { moveOccurrence } from '@/services/reminders/occurrenceActions';
import { showUndoToast } from '@/stores/toastStore';

import { DateTimeFields } from './ScheduleFields';

interface MoveSheetProps {
  occurrence: Occurrence;
  isOpen: boolean;
  onClose: () => void;
}

export function MoveSheet({ occurrence, isOpen, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const { today, timeZone } = useHomeClock();
  const [changes, setChanges] = useState<Partial<LocalDateTime>>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const value = { ...toLocalDateTime(occurrence.dueAt, timeZone), ...changes };
  const dateError = reminderDateSchema.safeParse(value.date).error?.issues[0]?.message;

  const undo = useAction((dueAt: string) => moveOccurrence(database, occurrence, dueAt));
  const move = useAction(
    ({ dueAt }: { dueAt: string; previousDueAt: string }) => moveOccurrence(database, occurrence, dueAt),
    {
      onSuccess(_reminder, { previousDueAt }) {
        onClose();
        showUndoToast(t('plan.toast.moved', { date: describeDayAndTime(value, today) }), () => undo.run(previousDueAt));
      },
      onError: (error) => setErrorMessage(getErrorMessage(error)),
    },
  );

  function resetFields(): void {
    setChanges({});
    setErrorMessage(undefined);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={resetFields} title={t('plan.detail.move')}>
      {isRepeating(occurrence.reminder) && <Text color="secondary">{t('plan.detail.moveAdvice')}</Text>}
      <DateTimeFields
        value={value}
        dateError={dateError}
        onChangeDate={(date) => setChanges({ ...changes, date })}
        onChangeTime={(time) => setChanges({ ...changes, time })}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t('plan.detail.moveConfirm')}
        isDisabled={dateError !== undefined}
        isLoading={move.isPending}
        onPress={() => move.run({ dueAt: toInstant(value, timeZone), previousDueAt: occurrence.dueAt })}
      />
    </Sheet>
  );
}
