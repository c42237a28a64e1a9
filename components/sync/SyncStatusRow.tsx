import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useSyncStatus } from '@/hooks/sync';

import { getSyncState, SYNC_STATE_APPEARANCE } from './syncState';

/** A row for a `RowGroup` that shows the sync state and opens its screen. */
export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const state = getSyncState(useSyncStatus());
  return (
    <ListRow
      {...SYNC_STATE_APPEARANCE[state]}
      title={t('sync.title')}
      subtitle={t(`sync.states.${state}.title`)}
      onPress={() => router.push('/sync')}
    />
  );
}
