import {
  convertToFloorPoint,
  getClosestPointOnSegment,
  getDirectionDegrees,
  getDistanceToSegment,
  getPointAlongSegment,
  getRoomPolygon,
  getRoomWalls,
  isPointInPolygon,
  getDistance,
  offsetPoint,
  WALL_THICKNESS_M,
  type Placement,
  type Point,
  type Wall,
} from '@/domain/geometry';

import { FIXTURE_DEPTH_M } from './models/fixtures';
import type { SceneFixture, SceneRoom } from './types';

export interface PlacedFixture extends Placement {
  fixture: SceneFixture;
}

const WALL_OFFSET_M = (FIXTURE_DEPTH_M + WALL_THICKNESS_M) / 2;
const SNAP_DISTANCE_M = 0.6;
const SLOT_WIDTH_M = 0.6;

/** The `rotationDeg` of an object that stands with its back to `wall`. */
export function getRotationAgainstWall(wall: Wall): number {
  return Math.round(getDirectionDegrees(wall.normal) + 90) % 360;
}

/** Positions along the walls that are clear of openings. */
function getFreeSlots(room: SceneRoom, walls: readonly Wall[]): Point[] {
  return walls
    .flatMap((wall) =>
      Array.from({ length: Math.max(1, Math.floor(wall.lengthM / SLOT_WIDTH_M) - 1) }, (_, index) =>
        getPointAlongSegment(wall, Math.min((index + 1) * SLOT_WIDTH_M, wall.lengthM / 2 + index * SLOT_WIDTH_M)),
      ),
    )
    .filter((slot) =>
      room.openings.every((opening) => getDistance(slot, opening) > (opening.widthM + SLOT_WIDTH_M) / 2),
    );
}

function placeRoomFixtures(room: SceneRoom, fixtures: readonly SceneFixture[]): PlacedFixture[] {
  const walls = getRoomWalls(room).filter((wall) => !wall.isInner);
  const freeSlots = getFreeSlots(room, walls).filter((slot) =>
    fixtures.every(({ position }) => !position || getDistance(slot, position) > SLOT_WIDTH_M),
  );
  return fixtures.map((fixture) => {
    const target = fixture.position ?? freeSlots.shift() ?? { x: room.widthM / 2, y: 0 };
    const wall = walls.reduce((nearest, candidate) =>
      getDistanceToSegment(target, candidate) < getDistanceToSegment(target, nearest) ? candidate : nearest,
    );
    const isFreeStanding =
      getDistanceToSegment(target, wall) > SNAP_DISTANCE_M && isPointInPolygon(target, getRoomPolygon(room));
    const center = isFreeStanding
      ? target
      : offsetPoint(getClosestPointOnSegment(target, wall), wall.normal, -WALL_OFFSET_M);
    return {
      fixture,
      ...convertToFloorPoint(room, center),
      rotationDeg: room.rotationDeg + getRotationAgainstWall(wall),
    };
  });
}

/** Floor placements of the fixtures in `rooms`. A fixture without a position takes a free part of a wall. */
export function placeFixtures(rooms: readonly SceneRoom[], fixtures: readonly SceneFixture[]): PlacedFixture[] {
  return rooms.flatMap((room) => {
    const roomFixtures = fixtures.filter(({ roomId }) => roomId === room.id);
    return roomFixtures.length > 0 ? placeRoomFixtures(room, roomFixtures) : [];
  });
}
