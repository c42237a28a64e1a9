import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';

interface NoRoomsScreenProps {
  title: string;
  icon: IconName;
  message: string;
}

export function NoRoomsScreen({ title, icon, message }: NoRoomsScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={icon}
        title={t('scene.noRooms')}
        message={message}
        action={{ label: t('scene.addRoom'), onPress: () => router.push('/rooms/new') }}
      />
    </Screen>
  );
}
