import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RecordScreen } from '@/components/layout/RecordScreen';
import { createEmptyDraft } from '@/domain/fix/draft';
import { useHomeDatabase, useRecord } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/hooks/useFormExit';
import { useRooms } from '@/hooks/useHome';

import { DraftEditor } from './DraftEditor';
import { LocationStep } from './LocationStep';

/** The draft is created on leaving this step, so that only opening the form stores nothing. */
function FirstStep({ initialRoomId }: { initialRoomId: string | undefined }): ReactElement {
  const { repositories } = useHomeDatabase();
  const rooms = useRooms();
  const [roomId, setRoomId] = useState(rooms.find((room) => room.id === initialRoomId)?.id ?? null);
  const creation = useAction(() => repositories.fixRequest.create(createEmptyDraft(roomId, new Date())), {
    onSuccess: (draft) => router.setParams({ draftId: draft.id, step: 'problem' }),
  });
  return (
    <LocationStep
      roomId={roomId}
      onSelect={setRoomId}
      onContinue={() => creation.run()}
      exits={{ onBack: goBack, onClose: goBack }}
    />
  );
}

function SavedDraft({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useRecord('fixRequest', id)}>
      {(request) => (request.status === 'draft' ? <DraftEditor draft={request} /> : <Redirect href={`/fix/${id}`} />)}
    </RecordScreen>
  );
}

export function NewRequestScreen(): ReactElement {
  const { draftId, roomId } = useLocalSearchParams<{ draftId?: string; roomId?: string }>();
  return draftId ? <SavedDraft id={draftId} /> : <FirstStep initialRoomId={roomId} />;
}
