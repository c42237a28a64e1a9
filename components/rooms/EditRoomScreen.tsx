import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { getChangedFields } from '@/domain/changedFields';
import { resizeRoom } from '@/domain/rooms/resize';
import { getRoomFormValues, getRoomInput, roomFormSchema, type RoomInput } from '@/domain/rooms/roomForm';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { editRoom } from '@/services/rooms/saveRoom';
import type { Room } from '@/types/records';

import { RoomFields } from './RoomFields';

export function EditRoomScreen({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const [initialInput] = useState(() => getRoomInput(room));
  const form = useForm({ resolver: zodResolver(roomFormSchema), defaultValues: getRoomFormValues(initialInput) });
  const exit = useFormExit(form.formState.isDirty);
  const saveRoom = useAction((input: RoomInput) => editRoom(database, room.id, getChangedFields(initialInput, input)), {
    onSuccess: () => exit.leave(),
  });
  return (
    <FormScreen
      title={t('rooms.edit')}
      exit={exit}
      submit={{ label: t('common.save'), isLoading: saveRoom.isPending, onPress: form.handleSubmit(saveRoom.run) }}
    >
      <RoomFields form={form} getArea={(widthM, lengthM) => resizeRoom(room, { widthM, lengthM }).areaM2} />
    </FormScreen>
  );
}
