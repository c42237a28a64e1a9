import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { listFloors } from '@/domain/rooms/floors';
import { roomFormSchema, type RoomInput } from '@/domain/rooms/roomForm';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useHome, useRooms } from '@/hooks/useHome';
import { addManualRoom } from '@/services/rooms/saveRoom';
import { useSceneStore } from '@/stores/sceneStore';
import { showToast } from '@/stores/toastStore';

import { RoomFields } from './RoomFields';

interface Submission {
  input: RoomInput;
  /** Opens an empty form after saving, instead of going back. */
  shouldAddAnother: boolean;
}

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
  const addRoom = useAction(({ input }: Submission) => addManualRoom(database, input), {
    onSuccess(room, { shouldAddAnother }) {
      selectFloor(room.floor);
      exit.leave(shouldAddAnother ? '/rooms/new' : undefined);
      if (shouldAddAnother) showToast({ message: t('rooms.add.added', { name: room.name }) });
    },
  });

  function submitForm(shouldAddAnother: boolean): void {
    void form.handleSubmit((input) => addRoom.run({ input, shouldAddAnother }))();
  }

  return (
    <FormScreen
      title={t('rooms.add.title')}
      exit={exit}
      submit={{ label: t('rooms.add.submit'), isLoading: addRoom.isPending, onPress: () => submitForm(false) }}
    >
      <RoomFields form={form} />
      <Button
        variant="secondary"
        label={t('rooms.add.submitAndRepeat')}
        isDisabled={addRoom.isPending}
        onPress={() => submitForm(true)}
      />
    </FormScreen>
  );
}
