import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';

export function AddRoomSheet(sheet: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheet}
      title={t('rooms.add.title')}
      actions={[
        {
          icon: 'scan-outline',
          label: t('rooms.add.scan'),
          description: t('rooms.add.scanDescription'),
          onPress: () => router.push('/scan'),
        },
        {
          icon: 'create-outline',
          label: t('rooms.add.manual'),
          description: t('rooms.add.manualDescription'),
          onPress: () => router.push('/rooms/new'),
        },
      ]}
    />
  );
}
