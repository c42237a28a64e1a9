import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';

import { getWallWidth } from '@/components/floorPlan/PlanGraphic';
import type { Size } from '@/components/floorPlan/useLayoutSize';
import { WallLengths } from '@/components/floorPlan/WallLengths';
import { findRoomAt } from '@/domain/arrange/hitTesting';
import { getOpeningPlacement, moveOpening } from '@/domain/arrange/openingEdits';
import {
  convertToPlanPoint,
  createFloorPlanShape,
  createRoomPlanShape,
  mapPlanShape,
} from '@/domain/arrange/planShape';
import { convertToFloorPoint } from '@/domain/geometry';
import type { ArrangeActions } from '@/hooks/arrange/useArrangeActions';
import type { FurnitureItem, Opening, Room } from '@/types/records';

import type { DragPreview } from './dragPreview';
import { PlacedLayer } from './PlacedLayer';
import { PlanBackground } from './PlanBackground';
import { RoomLayer } from './RoomLayer';
import { findTouchedOpening, useOpeningGesture } from './useOpeningGesture';
import { usePlanFraming } from './usePlanFraming';
import { useRoomGestures } from './useRoomGestures';
import { useViewGestures } from './useViewGestures';
import { ZoomButtons } from './ZoomButtons';

export type ArrangeMode = 'rooms' | 'openings';

const HANDLE_MARGIN = 6;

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
  const framing = usePlanFraming({ isWholeFloor: isMovingRooms, size, rooms, guides, selectedRoom });
  const { viewport } = framing;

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
  const viewGestures = useViewGestures(framing, roomGestures.turn, (screenPoint) =>
    isMovingRooms
      ? findRoomAt(rooms, convertToPlanPoint(viewport, screenPoint)) !== undefined
      : findTouchedOpening(selectedRoom, viewport, screenPoint) !== undefined,
  );
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => {
      const opening = isMovingRooms ? undefined : findTouchedOpening(selectedRoom, viewport, event);
      const room = findRoomAt(rooms, convertToPlanPoint(viewport, event));
      if (opening) onSelectOpening(opening.id);
      else if (room) onSelectRoom(room.id);
    });
  const gesture = Gesture.Race(Gesture.Simultaneous(roomGestures.pan, openingGesture, ...viewGestures), tapGesture);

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
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('arrange.planLabel')}
          collapsable={false}
          className="absolute inset-0 overflow-hidden"
        >
          <Animated.View style={[StyleSheet.absoluteFill, framing.gestureStyle]}>
            <PlanBackground size={size} viewport={viewport} guides={isMovingRooms ? guides : []} />
            <View className="absolute inset-0" style={{ opacity: isMovingRooms ? 1 : 0.25 }}>
              {framing.nearbyRooms.filter((room) => room !== selectedRoom).map(renderRoom)}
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
          </Animated.View>
        </View>
      </GestureDetector>
      {/* Around one whole room they would cover its wall lengths. */}
      {(isMovingRooms || framing.zoomOut) && <ZoomButtons onZoomIn={framing.zoomIn} onZoomOut={framing.zoomOut} />}
    </>
  );
}
