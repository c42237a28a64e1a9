import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FurnitureKind } from '@/domain/furniture/catalog';
import type { ItemEdit } from '@/domain/furniture/edits';
import type { ItemSize } from '@/domain/furniture/freeSpace';
import { getFurnitureName } from '@/domain/furniture/names';
import { useHomeDatabase } from '@/hooks/records';
import type { RoomChoice } from '@/hooks/scene/useRoomChoice';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { getErrorMessage, RefusalError } from '@/services/errorMessages';
import { addItem, editItem, removeItem, undoChange, type FurnitureChange } from '@/services/furnish/furnitureEdits';
import { createItemDragController, type ItemDragController } from '@/stores/itemDragController';

export interface NewItem extends ItemSize {
  kind: FurnitureKind;
}

/** The outcome of the last action, where it needs words. `refusedItem` can be offered again at another size. */
export type FurnishMessage =
  { type: 'removed'; text: string } | { type: 'failed'; text: string; refusedItem?: NewItem };

export interface FurnishEditor {
  drag: ItemDragController;
  selectedItemId: string | null;
  message: FurnishMessage | null;
  canUndo: boolean;
  select: (itemId: string | null) => void;
  add: (item: NewItem) => void;
  edit: (itemId: string, edit: ItemEdit) => void;
  remove: (itemId: string) => void;
  undo: () => void;
}

export function useFurnishEditor({ room, selectRoom }: RoomChoice): FurnishEditor {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const haptics = useHaptics();
  const [drag] = useState(createItemDragController);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [message, setMessage] = useState<FurnishMessage | null>(null);
  const [history, setHistory] = useState<FurnitureChange[]>([]);

  function select(itemId: string | null): void {
    setSelectedItemId(itemId);
    setMessage(null);
  }

  function recordChange(change: FurnitureChange): void {
    setHistory((changes) => [...changes, change]);
    setMessage(null);
  }

  function showFailure(error: Error, refusedItem?: NewItem): void {
    setMessage({ type: 'failed', text: getErrorMessage(error), refusedItem });
  }

  const add = useAction((item: NewItem) => addItem(database, room.id, item.kind, item), {
    onSuccess(change) {
      recordChange(change);
      select(change.item.id);
    },
    onError: (error, item) => showFailure(error, error instanceof RefusalError ? item : undefined),
  });

  // Not useAction, which would ignore a quick second press of the same button.
  const edit = useMutation({
    mutationFn: (input: { itemId: string; edit: ItemEdit }) => editItem(database, input.itemId, input.edit),
    onSuccess(change) {
      if (!change) return drag.clear();
      haptics.playSelection();
      recordChange(change);
    },
    onError(error) {
      haptics.playError();
      drag.clear();
      showFailure(error);
    },
  });

  const remove = useAction((itemId: string) => removeItem(database, itemId), {
    onSuccess(change) {
      recordChange(change);
      setMessage({ type: 'removed', text: t('furnish.removed', { name: getFurnitureName(change.item.kind) }) });
    },
    onError: (error) => showFailure(error),
  });

  const undo = useAction((change: FurnitureChange) => undoChange(database, change), {
    onSuccess(_result, change) {
      setHistory((changes) => changes.filter((other) => other !== change));
      selectRoom(change.item.roomId);
      select(change.type === 'add' ? null : change.item.id);
    },
    onError: (error) => showFailure(error),
  });

  const lastChange = history.at(-1);
  return {
    drag,
    selectedItemId,
    message,
    canUndo: lastChange !== undefined,
    select,
    add: add.run,
    edit: (itemId, itemEdit) => edit.mutate({ itemId, edit: itemEdit }),
    remove: remove.run,
    undo: () => lastChange && undo.run(lastChange),
  };
}
