import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Room } from '@/types/records';

import { DeleteRoomSheet } from './DeleteRoomSheet';

export function RoomMenu({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={room.name}
        actions={[
          { icon: 'pencil-outline', label: t('rooms.edit'), onPress: () => router.push(`/rooms/${room.id}/edit`) },
          {
            icon: 'move-outline',
            label: t('rooms.actions.arrange'),
            onPress: () => router.push(`/arrange?roomId=${room.id}`),
          },
          {
            icon: 'alarm-outline',
            label: t('rooms.actions.addReminder'),
            onPress: () => router.push(`/reminders/new?roomId=${room.id}`),
          },
          {
            icon: 'trash-outline',
            label: t('rooms.delete.confirm'),
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <DeleteRoomSheet room={room} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
