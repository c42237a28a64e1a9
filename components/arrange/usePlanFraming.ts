import { useEffect, useEffectEvent, useState } from 'react';

import type { Size } from '@/components/floorPlan/useLayoutSize';
import { convertToPlanPoint, fitViewport, type Viewport } from '@/domain/arrange/planShape';
import { getMaxScale } from '@/domain/arrange/planZoom';
import { getRoomCenter } from '@/domain/arrange/snapping';
import { doBoundsOverlap, getBounds, getPlacedPolygon, type Bounds } from '@/domain/geometry';
import type { Room } from '@/types/records';

import { usePlanViewport, type PlanViewport } from './usePlanViewport';

/** In points. The padding leaves space for the zoom buttons and to drag a room outwards, or for the wall lengths. */
const FLOOR_FRAMING = { padding: { x: 54, y: 16 }, maxScale: 45 };
const ROOM_FRAMING = { padding: { x: 62, y: 28 }, maxScale: 100 };
const ZOOM_STEP = 1.6;
/** Absorbs the rounding of a scale that was multiplied and divided by ZOOM_STEP. */
const SCALE_TOLERANCE = 1.01;

interface PlanFramingOptions {
  /** False to frame only the selected room. */
  isWholeFloor: boolean;
  size: Size;
  rooms: readonly Room[];
  guides: readonly Room[];
  selectedRoom: Room;
}

export interface PlanFraming extends PlanViewport {
  /** The rooms within one screen of the view. The others are not worth their bitmaps. */
  nearbyRooms: Room[];
  /** Both centre the selected room, and are null at their limit. */
  zoomIn: (() => void) | null;
  zoomOut: (() => void) | null;
}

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

function isRoomInView(room: Room, viewport: Viewport, { width, height }: Size, margin: number): boolean {
  const screenCorners = [
    { x: 0, y: 0 },
    { x: width, y: height },
  ];
  const viewBounds = getBounds(screenCorners.map((corner) => convertToPlanPoint(viewport, corner)));
  return doBoundsOverlap(viewBounds, getBounds(getPlacedPolygon(room)), margin / viewport.scale);
}

export function usePlanFraming({ isWholeFloor, size, rooms, guides, selectedRoom }: PlanFramingOptions): PlanFraming {
  const floorBounds = useGrowingBounds(getBounds([...rooms, ...guides].flatMap(getPlacedPolygon)));
  const bounds = isWholeFloor ? floorBounds : getBounds(getPlacedPolygon(selectedRoom));
  const { padding, maxScale: maxFittedScale } = isWholeFloor ? FLOOR_FRAMING : ROOM_FRAMING;
  const fitted = fitViewport(bounds, size, padding, maxFittedScale);
  const limits = {
    minScale: fitted.scale,
    maxScale: Math.max(fitted.scale, getMaxScale(rooms)),
    bounds,
    screenCenter: { x: size.width / 2, y: size.height / 2 },
  };
  const planViewport = usePlanViewport(fitted, limits, isWholeFloor ? 'floor' : selectedRoom.id);
  const { viewport } = planViewport;

  function showSelectedRoom(scale: number): void {
    if (scale < limits.minScale * SCALE_TOLERANCE) planViewport.showWholePlan();
    else planViewport.showPoint(getRoomCenter(selectedRoom), Math.min(scale, limits.maxScale));
  }

  // A chip can select a room that is off the screen, and a button can move it there.
  const revealSelectedRoom = useEffectEvent(() => {
    if (!isRoomInView(selectedRoom, viewport, size, 0)) showSelectedRoom(viewport.scale);
  });
  useEffect(() => revealSelectedRoom(), [selectedRoom.id, selectedRoom.x, selectedRoom.y]);

  const canZoomIn = viewport.scale * SCALE_TOLERANCE < limits.maxScale;
  return {
    ...planViewport,
    nearbyRooms: rooms.filter((room) => isRoomInView(room, viewport, size, size.width)),
    zoomIn: canZoomIn ? () => showSelectedRoom(viewport.scale * ZOOM_STEP) : null,
    zoomOut: viewport === fitted ? null : () => showSelectedRoom(viewport.scale / ZOOM_STEP),
  };
}
