import { useState } from 'react';

import { useHomeDatabase } from '@/hooks/records';
import { useHaptics } from '@/hooks/useHaptics';
import { editFloor, type FloorEdit, type RoomPatch } from '@/services/arrange/editFloor';
import { getErrorMessage } from '@/services/errorMessages';
import { showToast } from '@/stores/toastStore';

export interface FloorEditor {
  /** Resolves to false when nothing changed or the write failed, which it reports. */
  applyEdit: (edit: FloorEdit) => Promise<boolean>;
  undoEdit: () => void;
  canUndo: boolean;
}

/** Saves each edit at once and keeps an undo history for each floor. */
export function useFloorEditor(floor: number): FloorEditor {
  const database = useHomeDatabase();
  const haptics = useHaptics();
  const [history, setHistory] = useState<{ floor: number; undoPatches: RoomPatch[] }[]>([]);
  const lastEntry = history.filter((entry) => entry.floor === floor).at(-1);

  async function saveEdit(edit: FloorEdit): Promise<RoomPatch[] | null> {
    try {
      const undoPatches = await editFloor(database, floor, edit);
      haptics.playSelection();
      return undoPatches;
    } catch (error) {
      haptics.playError();
      showToast({ message: getErrorMessage(error), isError: true });
      return null;
    }
  }

  return {
    canUndo: lastEntry !== undefined,
    async applyEdit(edit) {
      const undoPatches = await saveEdit(edit);
      if (!undoPatches?.length) return false;
      setHistory((entries) => [...entries, { floor, undoPatches }]);
      return true;
    },
    async undoEdit() {
      if (!lastEntry || !(await saveEdit(() => lastEntry.undoPatches))) return;
      setHistory((entries) => entries.filter((entry) => entry !== lastEntry));
    },
  };
}
