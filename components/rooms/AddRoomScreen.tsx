import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { listFloors } from '@/domain/rooms/floors';
import { roomFormSchema, type RoomInput } from '@/domain/rooms/roomForm';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useHome, useRooms } from '@/hooks/useHome';
import { addManualRoom } from '@/services/rooms/saveRoom';
import { useSceneStore } from '@/stores/sceneStore';

import { RoomFields } from './RoomFields';

export function AddRoomScreen(): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const { selectedFloor, selectFloor } = useSceneStore();
  const floor = Math.min(selectedFloor, listFloors(useHome(), useRooms()).length - 1);
  const form = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: { name: '', floor, widthM: '', lengthM: '', heightM: '', windowCount: 1, doorCount: 1 },
  });
  const exit = useFormExit(form.formState.isDirty);
  const addRoom = useAction((input: RoomInput) => addManualRoom(database, input), {
    onSuccess(room) {
      selectFloor(room.floor);
      exit.leave();
    },
  });
  return (
    <FormScreen
      title={t('rooms.add.title')}
      exit={exit}
      submit={{ label: t('rooms.add.submit'), isLoading: addRoom.isPending, onPress: form.handleSubmit(addRoom.run) }}
    >
      <RoomFields form={form} />
    </FormScreen>
  );
}
