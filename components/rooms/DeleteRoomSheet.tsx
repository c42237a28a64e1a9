import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { useHomeDatabase, useRecordCount } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/hooks/useFormExit';
import { deleteRoom, type RoomContentsChoice } from '@/services/rooms/deleteRoom';
import { showToast } from '@/stores/toastStore';
import type { Room } from '@/types/records';

const CHOICES: RoomContentsChoice[] = ['move', 'delete'];

export function DeleteRoomSheet({
  room,
  ...sheet
}: {
  room: Room;
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const [choice, setChoice] = useState<RoomContentsChoice>('move');
  const query = { roomId: room.id };
  const counts = [
    useRecordCount('document', query),
    useRecordCount('appliance', query),
    useRecordCount('roomPhoto', query),
  ];
  const hasContents = counts.some((count) => count.data !== 0);
  const removeRoom = useAction(() => deleteRoom(database, room.id, choice), {
    onSuccess() {
      goBack();
      showToast({ message: t('rooms.delete.done', { name: room.name }) });
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('rooms.delete.title', { name: room.name })}
      message={t('rooms.delete.message')}
      safeLabel={t('rooms.delete.keep')}
      destructiveLabel={t('rooms.delete.confirm')}
      onConfirm={removeRoom.run}
    >
      {hasContents && (
        <Section title={t('rooms.delete.contents')}>
          <RowGroup>
            {CHOICES.map((value) => (
              <CheckRow
                key={value}
                role="radio"
                title={t(`rooms.delete.choices.${value}`)}
                isChecked={choice === value}
                onChange={() => setChoice(value)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ConfirmSheet>
  );
}
