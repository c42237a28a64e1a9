import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useSyncStatus } from '@/hooks/sync';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';

/** An ordinary sync finishes within this time, and then shows nothing. */
const PENDING_DELAY_MS = 3000;

function openSyncStatus(): void {
  router.push('/sync');
}

/** Renders nothing while the device is online and everything is synced. */
export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingCount, rejectedRecords } = useSyncStatus();
  const isDelayed = useDebouncedValue(pendingCount > 0, PENDING_DELAY_MS) && pendingCount > 0;
  if (rejectedRecords.length > 0) {
    return (
      <IconButton
        variant="danger"
        icon="alert-circle-outline"
        label={t('home.syncIndicator.rejected', { count: rejectedRecords.length })}
        onPress={openSyncStatus}
      />
    );
  }
  if (!isOnline)
    return (
      <IconButton
        variant="plain"
        icon="cloud-offline-outline"
        label={t('home.syncIndicator.offline')}
        onPress={openSyncStatus}
      />
    );
  if (!isDelayed) return null;
  return (
    <IconButton
      variant="plain"
      icon="cloud-upload-outline"
      label={t('home.syncIndicator.pending', { count: pendingCount })}
      onPress={openSyncStatus}
    />
  );
}
