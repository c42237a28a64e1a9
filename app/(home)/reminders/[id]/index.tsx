import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/layout/RecordScreen';
import { ReminderDetail } from '@/components/plan/ReminderDetail';
import { useOccurrence } from '@/hooks/plan/useOccurrence';

export default function ReminderScreen(): ReactElement {
  const { id, occurrence } = useLocalSearchParams<{ id: string; occurrence?: string }>();
  const occurrenceIndex = /^\d{1,4}$/.test(occurrence ?? '') ? Number(occurrence) : undefined;
  return (
    <RecordScreen query={useOccurrence(id, occurrenceIndex)}>
      {(data) => <ReminderDetail {...data} isOpenedByIndex={occurrenceIndex !== undefined} />}
    </RecordScreen>
  );
}
