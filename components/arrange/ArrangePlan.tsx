import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { getWallWidth } from '@/components/floorPlan/PlanGraphic';
import type { Size } from '@/components/floorPlan/useLayoutSize';
import { WallLengths } from '@/components/floorPlan/WallLengths';
import { findRoomAt } from '@/domain/arrange/hitTesting';
import { getOpeningPlacement, moveOpening } from '@/domain/arrange/openingEdits';
import {
  convertToPlanPoint,
  createFloorPlanShape,
  createRoomPlanShape,
  fitViewport,
  mapPlanShape,
} from '@/domain/arrange/planShape';
import { convertToFloorPoint, getBounds, getPlacedPolygon, type Bounds } from '@/domain/geometry';
import type { ArrangeActions } from '@/hooks/arrange/useArrangeActions';
import type { FurnitureItem, Opening, Room } from '@/types/records';

import type { DragPreview } from './dragPreview';
import { PlacedLayer } from './PlacedLayer';
import { PlanBackground } from './PlanBackground';
import { RoomLayer } from './RoomLayer';
import { findTouchedOpening, useOpeningGesture } from './useOpeningGesture';
import { useRoomGestures } from './useRoomGestures';

export type ArrangeMode = 'rooms' | 'openings';

/** In points. The padding leaves space to drag a room outwards, or for the wall lengths. */
const FRAMING = {
  rooms: { padding: { x: 44, y: 16 }, maxScale: 45 },
  openings: { padding: { x: 62, y: 28 }, maxScale: 100 },
};
const HANDLE_MARGIN = 6;

/** Bounds that only grow, so that the plan keeps still while rooms move within it. */
function useGrowingBounds(bounds: Bounds): Bounds {
  const [grown, setGrown] = useState(bounds);
  const united = getBounds(
    [grown, bounds].flatMap(({ minX, minY, maxX, maxY }) => [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ]),
  );
  if (JSON.stringify(united) !== JSON.stringify(grown)) setGrown(united);
  return united;
}

interface ArrangePlanProps {
  mode: ArrangeMode;
  size: Size;
  rooms: readonly Room[];
  guides: readonly Room[];
  furniture: readonly FurnitureItem[];
  selectedRoom: Room;
  selectedOpening: Opening | undefined;
  actions: ArrangeActions;
  onSelectRoom: (roomId: string) => void;
  onSelectOpening: (openingId: string) => void;
}

export function ArrangePlan(props: ArrangePlanProps): ReactElement {
  const {
    mode,
    size,
    rooms,
    guides,
    furniture,
    selectedRoom,
    selectedOpening,
    actions,
    onSelectRoom,
    onSelectOpening,
  } = props;
  const { t } = useTranslation();
  const isMovingRooms = mode === 'rooms';
  const floorBounds = useGrowingBounds(getBounds([...rooms, ...guides].flatMap(getPlacedPolygon)));
  const bounds = isMovingRooms ? floorBounds : getBounds(getPlacedPolygon(selectedRoom));
  const viewport = fitViewport(bounds, size, FRAMING[mode].padding, FRAMING[mode].maxScale);

  // The preview stays until the saved rooms arrive, so that nothing jumps back in between.
  const preview = useSharedValue<DragPreview | null>(null);
  useEffect(() => preview.set(null), [preview, rooms]);
  const clearUnsavedPreview = (isSaved: boolean): void => (isSaved ? undefined : preview.set(null));

  const roomGestures = useRoomGestures({
    isEnabled: isMovingRooms,
    rooms,
    guides,
    selectedRoom,
    viewport,
    preview,
    onSelect: onSelectRoom,
    onDrop: (roomId, placement) => void actions.dropRoom(roomId, placement).then(clearUnsavedPreview),
  });
  const openingGesture = useOpeningGesture({
    isEnabled: !isMovingRooms,
    room: selectedRoom,
    viewport,
    preview,
    onSelect: onSelectOpening,
    onDrop: (openingId, target) =>
      void actions
        .editOpening(selectedRoom.id, openingId, (room, opening) => moveOpening(room, opening, target))
        .then(clearUnsavedPreview),
  });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => {
      const opening = isMovingRooms ? undefined : findTouchedOpening(selectedRoom, viewport, event);
      const room = findRoomAt(rooms, convertToPlanPoint(viewport, event));
      if (opening) onSelectOpening(opening.id);
      else if (room) onSelectRoom(room.id);
    });

  const renderRoom = (room: Room): ReactElement => (
    <RoomLayer
      key={room.id}
      room={room}
      shape={createFloorPlanShape(
        room,
        rooms.filter((other) => other !== room),
        furniture.filter(({ roomId, kind }) => roomId === room.id && kind !== 'rug'),
      )}
      viewport={viewport}
      preview={preview}
      isSelected={room === selectedRoom}
    />
  );
  const placedShape = mapPlanShape(createRoomPlanShape(selectedRoom, []), (point) =>
    convertToFloorPoint(selectedRoom, point),
  );

  return (
    <GestureDetector gesture={Gesture.Race(roomGestures, openingGesture, tapGesture)}>
      <View
        accessible
        role="img"
        aria-label={t('arrange.planLabel')}
        collapsable={false}
        className="absolute inset-0 overflow-hidden"
      >
        <PlanBackground size={size} viewport={viewport} guides={isMovingRooms ? guides : []} />
        <View className="absolute inset-0" style={{ opacity: isMovingRooms ? 1 : 0.25 }}>
          {rooms.filter((room) => room !== selectedRoom).map(renderRoom)}
        </View>
        {renderRoom(selectedRoom)}
        {!isMovingRooms && <WallLengths shape={placedShape} viewport={viewport} />}
        {!isMovingRooms && selectedOpening && (
          <PlacedLayer
            id={selectedOpening.id}
            placement={getOpeningPlacement(selectedRoom, selectedOpening)}
            size={{
              width: selectedOpening.widthM * viewport.scale + HANDLE_MARGIN,
              height: getWallWidth(viewport.scale) + HANDLE_MARGIN,
            }}
            viewport={viewport}
            preview={preview}
          >
            <View testID="selected-opening" className="flex-1 rounded-full border-2 border-ink bg-highlight" />
          </PlacedLayer>
        )}
      </View>
    </GestureDetector>
  );
}
