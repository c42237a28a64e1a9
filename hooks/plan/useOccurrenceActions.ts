import { describeOutcome } from '@/domain/reminders/labels';
import type { OccurrenceRef } from '@/domain/reminders/occurrences';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import {
  type ClosedOccurrence,
  completeOccurrence,
  reopenReminders,
  skipOccurrence,
  skipOverdueReminders,
} from '@/services/reminders/occurrenceActions';
import { showUndoToast } from '@/stores/toastStore';

import { useHomeClock } from './useHomeClock';

export interface OccurrenceActions {
  complete: (ref: OccurrenceRef) => void;
  skip: (ref: OccurrenceRef) => void;
  skipOverdue: (reminderIds: string[]) => void;
  reopen: (reminderIds: string[]) => void;
}

export function useOccurrenceActions(): OccurrenceActions {
  const database = useHomeDatabase();
  const clock = useHomeClock();
  const { run: reopen } = useAction((reminderIds: string[]) => reopenReminders(database, reminderIds));

  function offerUndo(results: ClosedOccurrence[]): void {
    const [first] = results;
    if (!first) return;
    const message =
      results.length > 1
        ? t('plan.toast.skippedMany', { count: results.length })
        : describeOutcome(first.reminder, first.next, clock);
    showUndoToast(message, () => reopen(results.map(({ reminder }) => reminder.id)));
  }

  const options = { onSuccess: (result: ClosedOccurrence) => offerUndo([result]) };
  const { run: complete } = useAction((ref: OccurrenceRef) => completeOccurrence(database, ref), options);
  const { run: skip } = useAction((ref: OccurrenceRef) => skipOccurrence(database, ref), options);
  const { run: skipOverdue } = useAction((ids: string[]) => skipOverdueReminders(database, ids), {
    onSuccess: offerUndo,
  });
  return { complete, skip, skipOverdue, reopen };
}
