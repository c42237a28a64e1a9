import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSyncStatus } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';
import { useSessionManager } from '@/hooks/useSessionManager';

import { CreateHomeScreen } from './CreateHomeScreen';

const FAILURE_KEYS = {
  offline: 'common.errors.offline',
  storageFull: 'common.errors.storageFull',
  server: 'common.errors.server',
  unauthorized: 'common.errors.server',
  device: 'common.errors.unknown',
} as const;

/** The first sync's progress, then Create home once a complete pull has found no home. */
export function HomeSetup({ isHomeAbsent }: { isHomeAbsent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { services } = useHomeSession();
  const sessionManager = useSessionManager();
  const { failure, isSyncing, pulledCount } = useSyncStatus();
  const signOut = useAction(() => sessionManager.signOut());
  const signOutButton = <Button isCompact variant="plain" label={t('auth.signOut')} onPress={signOut.run} />;

  if (isHomeAbsent) return <CreateHomeScreen signOutButton={signOutButton} />;
  return (
    <Screen onBack={null} headerAction={signOutButton}>
      {failure ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t(FAILURE_KEYS[failure])}
          message={t('home.firstSync.failed')}
          action={{ label: t('common.retry'), isLoading: isSyncing, onPress: services.sync.requestSync }}
        />
      ) : (
        <>
          <PageTitle
            title={t('home.firstSync.title')}
            subtitle={t('home.firstSync.progress', { count: pulledCount })}
          />
          <Skeleton />
        </>
      )}
    </Screen>
  );
}
