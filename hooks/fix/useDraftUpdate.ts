import { useMutation } from '@tanstack/react-query';

import { useHomeDatabase } from '@/hooks/records';
import { getErrorMessage } from '@/services/errorMessages';
import { updateDraft, type DraftChange } from '@/services/fix/drafts';
import { showToast } from '@/stores/toastStore';

/** Returns the function that saves one edit. Unlike `useAction`, it plays no haptics and drops no call. */
export function useDraftUpdate(id: string): (change: DraftChange) => void {
  const database = useHomeDatabase();
  return useMutation({
    mutationFn: (change: DraftChange) => updateDraft(database, id, change),
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  }).mutate;
}
