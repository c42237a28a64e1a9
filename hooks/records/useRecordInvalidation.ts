import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import type { HomeDatabase } from '@/db/homeDatabase';

import { subscribeToRecordChanges } from './recordQueries';

/** Called once, by the component that provides `HomeDatabaseContext`. */
export function useRecordInvalidation(database: HomeDatabase | null): void {
  const queryClient = useQueryClient();
  // A layout effect subscribes before the queries of child components start.
  useLayoutEffect(
    () => (database ? subscribeToRecordChanges(database, queryClient) : undefined),
    [database, queryClient],
  );
}
