import { createRoomPlanShape, mapPlanShape, type PlanShape } from '@/domain/arrange/planShape';
import { getSkewDegrees } from '@/domain/arrange/snapping';
import { getFootprintPolygon } from '@/domain/furniture/placement';
import { convertToFloorPoint, rotatePoint, type Point } from '@/domain/geometry';

import type { RoomCapture, ScannedRoom } from './capture';

export interface LivePlan {
  shape: PlanShape;
  contextShapes: PlanShape[];
  markers: Point[];
}

/** The capture so far beside the earlier rooms of the walk, turned square to the screen. */
export function createLivePlan(
  capture: RoomCapture,
  walkRooms: readonly ScannedRoom[],
  markers: readonly Point[],
): LivePlan {
  const { outline, walls, openings, passages, objects } = capture;
  const shape = { outline, walls, openings: [...openings, ...passages], furniture: objects.map(getFootprintPolygon) };
  const contextShapes = walkRooms.map((room) =>
    mapPlanShape(createRoomPlanShape(room, []), (point) => convertToFloorPoint(room, point)),
  );
  const skewDeg = getSkewDegrees((contextShapes[0] ?? shape).walls);
  const straightenPoint = (point: Point): Point => rotatePoint(point, -skewDeg);
  return {
    shape: mapPlanShape(shape, straightenPoint),
    contextShapes: contextShapes.map((contextShape) => mapPlanShape(contextShape, straightenPoint)),
    markers: markers.map(straightenPoint),
  };
}
