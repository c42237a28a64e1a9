import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheetGuard } from '@/components/ui/useSheetGuard';
import { getChangedFields } from '@/domain/changedFields';
import { describeDayAndTime } from '@/domain/reminders/labels';
import type { Occurrence } from '@/domain/reminders/occurrences';
import { isRepeating } from '@/domain/reminders/recurrence';
import { reminderDateSchema } from '@/domain/reminders/reminderForm';
import { type LocalDateTime, toInstant, toLocalDateTime } from '@/domain/timeZones';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { moveOccurrence } from '@/services/reminders/occurrenceActions';
import { showUndoToast } from '@/stores/toastStore';

import { DateTimeFields } from './ScheduleFields';

interface MoveSheetProps {
  occurrence: Occurrence;
  isOpen: boolean;
  onClose: () => void;
}

function MoveForm({ occurrence, onClose }: Omit<MoveSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const { today, timeZone } = useHomeClock();
  const [changes, setChanges] = useState<Partial<LocalDateTime>>({});
  const storedValue = toLocalDateTime(occurrence.dueAt, timeZone);
  const value = { ...storedValue, ...changes };
  const dateError = reminderDateSchema.safeParse(value.date).error?.issues[0]?.message;
  useSheetGuard(Object.keys(getChangedFields(storedValue, value)).length > 0);

  const undo = useAction((dueAt: string) => moveOccurrence(database, occurrence, dueAt));
  const move = useAction(
    ({ dueAt }: { dueAt: string; previousDueAt: string }) => moveOccurrence(database, occurrence, dueAt),
    {
      onSuccess(_reminder, { previousDueAt }) {
        onClose();
        showUndoToast(t('plan.toast.moved', { date: describeDayAndTime(value, today) }), () => undo.run(previousDueAt));
      },
    },
  );

  return (
    <>
      {isRepeating(occurrence.reminder) && <Text color="secondary">{t('plan.detail.moveAdvice')}</Text>}
      <DateTimeFields
        value={value}
        dateError={dateError}
        onChangeDate={(date) => setChanges({ ...changes, date })}
        onChangeTime={(time) => setChanges({ ...changes, time })}
      />
      <Button
        label={t('plan.detail.moveConfirm')}
        isDisabled={dateError !== undefined}
        isLoading={move.isPending}
        onPress={() => move.run({ dueAt: toInstant(value, timeZone), previousDueAt: occurrence.dueAt })}
      />
    </>
  );
}

export function MoveSheet({ occurrence, isOpen, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('plan.detail.move')}>
      <MoveForm occurrence={occurrence} onClose={onClose} />
    </Sheet>
  );
}
