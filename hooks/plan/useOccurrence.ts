import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findOccurrence, type Occurrence, toOccurrence } from '@/domain/reminders/occurrences';
import { getRecordsKey, LOCAL_QUERY_OPTIONS, useHomeDatabase } from '@/hooks/records';
import { useHome } from '@/hooks/useHome';
import { listSeries } from '@/services/reminders/queries';
import type { Reminder } from '@/types/records';

export interface OccurrenceInSeries {
  occurrence: Occurrence;
  /** The stored instances, by due date. */
  series: Reminder[];
}

export function useOccurrence(reminderId: string, occurrenceIndex?: number): UseQueryResult<OccurrenceInSeries | null> {
  const database = useHomeDatabase();
  const { timeZone } = useHome();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...getRecordsKey(database, 'reminder'), 'occurrence', reminderId, occurrenceIndex, timeZone],
    async queryFn() {
      const reminder = await database.repositories.reminder.get(reminderId);
      if (!reminder) return null;
      const series = await listSeries(database, reminder.seriesId);
      const occurrence =
        occurrenceIndex === undefined
          ? toOccurrence(reminder)
          : findOccurrence({ reminderId, occurrenceIndex }, series, timeZone);
      return occurrence ? { occurrence, series } : null;
    },
  });
}
