import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { TurnHandlers, TwoFingerIntent } from '@/components/scene/twoFingerGestures';
import { findRoomAt } from '@/domain/arrange/hitTesting';
import { convertToPlanPoint, type Viewport } from '@/domain/arrange/planShape';
import { getPlacement, isOverlapping, snapRoom } from '@/domain/arrange/roomMoves';
import { getRoomCenter, rotateRoom, translateRoom } from '@/domain/arrange/snapping';
import type { Placement, Point } from '@/domain/geometry';
import { useGestureState } from '@/hooks/scene/useGestureState';
import type { Room } from '@/types/records';

import { DRAG_ACTIVATION_DISTANCE, type DragPreview } from './dragPreview';

/** In points. */
const SNAP_DISTANCE = 12;

interface RoomGestureOptions {
  isEnabled: boolean;
  rooms: readonly Room[];
  guides: readonly Room[];
  selectedRoom: Room;
  viewport: Viewport;
  preview: SharedValue<DragPreview | null>;
  onSelect: (roomId: string) => void;
  onDrop: (roomId: string, placement: Placement) => void;
}

interface Drag {
  room: Room;
  offset: Point;
  angleDeg: number;
  /** A pan and a rotation can run together, and the room drops when both have ended. */
  activeGestureCount: number;
}

/** One finger moves the room under it; two turn the selected room. */
export function useRoomGestures(options: RoomGestureOptions): { pan: PanGesture; turn: TurnHandlers } {
  const { isEnabled, rooms, guides, selectedRoom, viewport, preview, onSelect, onDrop } = options;
  const touchedRoom = useGestureState<Room>();
  const intent = useGestureState<TwoFingerIntent>();
  const activeDrag = useGestureState<Drag>();

  function getDraggedRoom({ room, offset, angleDeg }: Drag): { moved: Room; neighbors: Room[] } {
    const neighbors = rooms.filter(({ id }) => id !== room.id);
    const unsnapped = translateRoom(rotateRoom(room, angleDeg), offset);
    return { moved: snapRoom(unsnapped, { neighbors, guides }, SNAP_DISTANCE / viewport.scale), neighbors };
  }

  function startGesture(room: Room | undefined): void {
    const drag = activeDrag.get();
    if (drag) {
      drag.activeGestureCount += 1;
    } else if (room) {
      activeDrag.set({ room, offset: { x: 0, y: 0 }, angleDeg: 0, activeGestureCount: 1 });
      onSelect(room.id);
    }
  }

  function updateDrag(change: Partial<Drag>): void {
    const drag = activeDrag.get();
    if (!drag) return;
    const { moved, neighbors } = getDraggedRoom(Object.assign(drag, change));
    const { id, rotationDeg } = moved;
    preview.set({ id, rotationDeg, ...getRoomCenter(moved), isOverlapping: isOverlapping(moved, neighbors) });
  }

  function endGesture(isCompleted: boolean): void {
    const drag = activeDrag.get();
    if (!drag) return;
    drag.activeGestureCount -= 1;
    if (drag.activeGestureCount > 0) return;
    activeDrag.set(undefined);
    if (isCompleted) onDrop(drag.room.id, getPlacement(getDraggedRoom(drag).moved));
    else preview.set(null);
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin((event) => touchedRoom.set(findRoomAt(rooms, convertToPlanPoint(viewport, event))))
    .onStart(() => startGesture(touchedRoom.get()))
    .onUpdate(({ translationX, translationY }) =>
      updateDrag({ offset: { x: translationX / viewport.scale, y: translationY / viewport.scale } }),
    )
    .onEnd((_event, isCompleted) => endGesture(isCompleted));
  const turn: TurnHandlers = {
    intent,
    isEnabled,
    onStart: () => startGesture(selectedRoom),
    onUpdate: (angleDeg) => updateDrag({ angleDeg }),
    onEnd: endGesture,
  };
  return { pan, turn };
}
