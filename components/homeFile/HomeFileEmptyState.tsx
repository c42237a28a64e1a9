import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { openNewAppliance, openNewDocument } from './navigation';

interface HomeFileEmptyStateProps {
  roomId: string | null | undefined;
  search: string;
  onSearchAllRooms: () => void;
}

export function HomeFileEmptyState({ roomId, search, onSearchAllRooms }: HomeFileEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = roomId !== undefined;

  if (search !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('homeFile.noMatches.title')}
        message={t(isFiltered ? 'homeFile.noMatches.roomMessage' : 'homeFile.noMatches.message', { search })}
        action={isFiltered ? { label: t('homeFile.noMatches.searchEverywhere'), onPress: onSearchAllRooms } : undefined}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t(isFiltered ? 'homeFile.empty.roomTitle' : 'homeFile.empty.title')}
      message={t('homeFile.empty.message')}
      action={{ label: t('homeFile.addDocument'), onPress: () => openNewDocument(roomId) }}
      secondaryAction={{ label: t('homeFile.addAppliance'), onPress: () => openNewAppliance(roomId) }}
    />
  );
}
