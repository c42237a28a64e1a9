import { getFurnitureHeight } from '@/domain/furniture/catalog';
import { convertToRoomPoint, getRoomPolygon, isPointInPolygon, type Point } from '@/domain/geometry';

import { getRoomHeight, type SceneItem, type SceneRoom } from './types';

/** Returns the floor position that is under the finger at a height. */
export type PointerRay = (height: number) => Point;

const HEIGHT_STEP_M = 0.05;
const TOUCH_MARGINS_M = [0, 0.15];

function getHeightSteps(maximumM: number): number[] {
  return Array.from({ length: Math.floor(maximumM / HEIGHT_STEP_M) + 1 }, (_, index) => index * HEIGHT_STEP_M);
}

/** The room whose floor is under the pointer or, failing that, whose far wall is. */
export function pickRoom<Room extends SceneRoom>(ray: PointerRay, rooms: readonly Room[]): Room | null {
  for (const height of getHeightSteps(Math.max(0, ...rooms.map(getRoomHeight)))) {
    const point = ray(height);
    const room = rooms.find((candidate) =>
      isPointInPolygon(convertToRoomPoint(candidate, point), getRoomPolygon(candidate)),
    );
    if (room) return room;
  }
  return null;
}

/** The first item that the pointer's ray enters. Near misses count when nothing is hit. */
export function pickItem<Item extends SceneItem>(
  ray: PointerRay,
  room: SceneRoom,
  items: readonly Item[],
): Item | null {
  const heights = getHeightSteps(getRoomHeight(room)).reverse();
  for (const marginM of TOUCH_MARGINS_M) {
    for (const height of heights) {
      const roomPoint = convertToRoomPoint(room, ray(height));
      const item = items.find((candidate) => {
        const { x, y } = convertToRoomPoint(candidate, roomPoint);
        const isWithinFootprint =
          Math.abs(x) <= candidate.widthM / 2 + marginM && Math.abs(y) <= candidate.depthM / 2 + marginM;
        return isWithinFootprint && height <= getFurnitureHeight(candidate.kind);
      });
      if (item) return item;
    }
  }
  return null;
}
