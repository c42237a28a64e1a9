import { useTranslation } from 'react-i18next';

import { replaceOpening } from '@/domain/arrange/openingEdits';
import { getPlacement, moveRoomPast, nudgeRoom, resolveOverlap, turnRoom } from '@/domain/arrange/roomMoves';
import type { Placement, Point } from '@/domain/geometry';
import { countOpenings, MAX_OPENING_COUNT } from '@/domain/rooms/measurements';
import { setOpeningCounts, type OpeningKind } from '@/domain/rooms/openings';
import { useHomeDatabase } from '@/hooks/records';
import type { RoomPatch } from '@/services/arrange/editFloor';
import { showToast } from '@/stores/toastStore';
import type { Opening, Room } from '@/types/records';

import type { FloorEditor } from './useFloorEditor';

export interface ArrangeActions {
  /** Resolves to false when the room stays where it was. */
  dropRoom: (roomId: string, placement: Placement) => Promise<boolean>;
  nudgeRoom: (roomId: string, direction: Point) => void;
  turnRoom: (roomId: string, angleDeg: number) => void;
  /** Resolves to the new opening's id, or null when none was added. */
  addOpening: (roomId: string, kind: OpeningKind) => Promise<string | null>;
  /** `edit` returns null to remove the opening. */
  editOpening: (
    roomId: string,
    openingId: string,
    edit: (room: Room, opening: Opening) => Opening | null,
  ) => Promise<boolean>;
}

/** `guides` are the rooms of the floor below. */
export function useArrangeActions({ applyEdit }: FloorEditor, guides: readonly Room[]): ArrangeActions {
  const { t } = useTranslation();
  const { createId } = useHomeDatabase();

  function editRoom(roomId: string, edit: (room: Room, neighbors: Room[]) => RoomPatch[]): Promise<boolean> {
    return applyEdit((rooms) => {
      const room = rooms.find(({ id }) => id === roomId);
      return room
        ? edit(
            room,
            rooms.filter((other) => other !== room),
          )
        : [];
    });
  }

  function moveRoom(roomId: string, move: (room: Room, neighbors: Room[]) => Placement | null): Promise<boolean> {
    return editRoom(roomId, (room, neighbors) => {
      const placement = move(room, neighbors);
      return placement ? [{ id: roomId, ...getPlacement(placement) }] : [];
    });
  }

  function offerMovingPast(roomId: string, direction: Point): void {
    const movePast = (): void => void moveRoom(roomId, (room, neighbors) => moveRoomPast(room, direction, neighbors));
    const action = { label: t('arrange.movePast'), onPress: movePast };
    showToast({ message: t('arrange.blocked'), action, isError: true });
  }

  return {
    dropRoom: (roomId, placement) =>
      moveRoom(roomId, (room, neighbors) => resolveOverlap({ ...room, ...placement }, neighbors)),
    nudgeRoom: (roomId, direction) =>
      void moveRoom(roomId, (room, neighbors) => {
        const moved = nudgeRoom(room, direction, { neighbors, guides });
        if (!moved) offerMovingPast(roomId, direction);
        return moved;
      }),
    turnRoom: (roomId, angleDeg) =>
      void moveRoom(roomId, (room, neighbors) => turnRoom(room, angleDeg, { neighbors, guides })),
    async addOpening(roomId, kind) {
      let addedId: string | null = null;
      const isSaved = await editRoom(roomId, (room, neighbors) => {
        if (room.openings.length >= MAX_OPENING_COUNT) {
          showToast({ message: t('arrange.tooManyOpenings', { maxCount: MAX_OPENING_COUNT }), isError: true });
          return [];
        }
        const counts = { window: countOpenings(room, 'window'), door: countOpenings(room, 'door') };
        const openings = setOpeningCounts(room, neighbors, { ...counts, [kind]: counts[kind] + 1 }, createId);
        addedId = openings.at(-1)?.id ?? null;
        return [{ id: roomId, openings }];
      });
      return isSaved ? addedId : null;
    },
    editOpening: (roomId, openingId, edit) =>
      editRoom(roomId, (room, neighbors) => {
        const opening = room.openings.find(({ id }) => id === openingId);
        return opening ? replaceOpening(room, neighbors, opening, edit(room, opening)) : [];
      }),
  };
}
