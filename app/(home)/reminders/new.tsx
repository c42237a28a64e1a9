import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderForm } from '@/components/plan/ReminderForm';
import { getNewReminderValues } from '@/domain/reminders/reminderForm';
import { useHomeClock } from '@/hooks/plan/useHomeClock';

export default function NewReminderScreen(): ReactElement {
  const params = useLocalSearchParams<{ roomId?: string; date?: string; starter?: string }>();
  const { today } = useHomeClock();
  return <ReminderForm initialValues={getNewReminderValues(params, today)} />;
}
