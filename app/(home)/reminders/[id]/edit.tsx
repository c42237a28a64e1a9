import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/layout/RecordScreen';
import { ReminderForm } from '@/components/plan/ReminderForm';
import { getReminderFormValues } from '@/domain/reminders/reminderForm';
import { useRecord } from '@/hooks/records';
import { useHome } from '@/hooks/useHome';

export default function EditReminderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { timeZone } = useHome();
  return (
    <RecordScreen query={useRecord('reminder', id)}>
      {(reminder) => <ReminderForm reminderId={id} initialValues={getReminderFormValues(reminder, timeZone)} />}
    </RecordScreen>
  );
}
