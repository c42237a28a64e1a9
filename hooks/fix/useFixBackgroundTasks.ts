import { useEffect } from 'react';

import { useHomeDatabase, useRecords } from '@/hooks/records';
import { recordRequestHistory } from '@/services/fix/history';

/** Adds the events and appointments of requests whose status arrived by sync. */
export function useFixBackgroundTasks(): void {
  const database = useHomeDatabase();
  const { data: sentRequests } = useRecords('fixRequest', {
    where: { status: ['sent', 'answered', 'scheduled', 'closed', 'cancelled'] },
  });

  useEffect(() => {
    if (!sentRequests?.length) return;
    database
      .transaction(async (stores) => {
        for (const request of sentRequests) await recordRequestHistory(stores, request);
      })
      .catch((error: unknown) => console.warn('Recording the history of fix requests failed.', error));
  }, [database, sentRequests]);
}
