import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetMenuAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { isRepeating } from '@/domain/reminders/recurrence';
import type { OccurrenceInSeries } from '@/hooks/plan/useOccurrence';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/hooks/useFormExit';
import { deleteImportedBin } from '@/services/reminders/binImport';
import { deleteReminder, restoreReminders } from '@/services/reminders/reminderEdits';
import { showUndoToast } from '@/stores/toastStore';

export function ReminderMenu({ occurrence: { reminder }, series }: OccurrenceInSeries): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const [isOpen, setIsOpen] = useState(false);
  const restore = useAction((ids: string[]) => restoreReminders(database, ids));
  const options = {
    onSuccess(ids: string[]) {
      goBack();
      showUndoToast(t('plan.toast.deleted'), () => restore.run(ids));
    },
  };
  const remove = useAction(() => deleteReminder(database, reminder.id), options);
  const removeBin = useAction(() => deleteImportedBin(database, reminder.seriesId), options);

  const endsSeries = isRepeating(reminder) && reminder.status === 'open';
  const openCount = series.filter(({ status }) => status === 'open').length;
  const actions: SheetMenuAction[] = [
    {
      label: t(endsSeries ? 'plan.detail.deleteSeries' : 'plan.detail.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: remove.run,
    },
  ];
  if (reminder.type === 'bin' && !isRepeating(reminder) && openCount > 1) {
    actions.push({
      label: t('plan.detail.deleteBin', { count: openCount }),
      icon: 'layers-outline',
      isDestructive: true,
      onPress: removeBin.run,
    });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={reminder.title} actions={actions} />
    </>
  );
}
