import type { HomeDatabase } from '@/db/homeDatabase';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/stores/toastStore';

interface UndoableDeletion {
  message: string;
  remove: (database: HomeDatabase, id: string) => Promise<void>;
  restore: (database: HomeDatabase, id: string) => Promise<void>;
  onDeleted?: () => void;
}

/** Returns the function that deletes a record by its id and then offers Undo. */
export function useUndoableDeletion({ message, remove, restore, onDeleted }: UndoableDeletion): (id: string) => void {
  const database = useHomeDatabase();
  const restoration = useAction((id: string) => restore(database, id));
  const deletion = useAction((id: string) => remove(database, id), {
    onSuccess(_result, id) {
      onDeleted?.();
      showUndoToast(message, () => restoration.run(id));
    },
  });
  return deletion.run;
}
