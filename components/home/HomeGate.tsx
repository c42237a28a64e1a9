import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Backdrop } from '@/components/layout/Backdrop';
import { Screen } from '@/components/layout/Screen';
import { ErrorState } from '@/components/ui/EmptyState';
import { useHomeDatabase, useRecord, useRecords } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { HomeContext } from '@/hooks/useHome';

import { HomeSetup } from './HomeSetup';

/** Renders `children` once the home and its rooms have loaded, and the set-up while the account has no home. */
export function HomeGate({ children }: { children: ReactNode }): ReactElement {
  const homeQuery = useRecord('home', useHomeDatabase().homeId);
  const roomsQuery = useRecords('room');
  const { hasCompletedFirstPull } = useSyncStatus();
  const home = homeQuery.data;
  const rooms = roomsQuery.data;
  const contextValue = useMemo(() => (home && rooms ? { home, rooms } : null), [home, rooms]);

  if (contextValue) return <HomeContext value={contextValue}>{children}</HomeContext>;
  // While the query refetches, its null may predate the pull that brought the home.
  if (home === null) return <HomeSetup isHomeAbsent={hasCompletedFirstPull && !homeQuery.isFetching} />;
  if (homeQuery.isError || roomsQuery.isError) {
    return (
      <Screen onBack={null}>
        <ErrorState onRetry={() => void Promise.all([homeQuery.refetch(), roomsQuery.refetch()])} />
      </Screen>
    );
  }
  return (
    <View className="flex-1">
      <Backdrop />
    </View>
  );
}
