import type { Fixture, FurnitureItem, Room } from '@/types/records';

export type SceneRoom = Pick<
  Room,
  | 'id'
  | 'name'
  | 'widthM'
  | 'lengthM'
  | 'heightM'
  | 'x'
  | 'y'
  | 'rotationDeg'
  | 'floorPolygon'
  | 'innerWalls'
  | 'openings'
>;
export type SceneItem = Pick<FurnitureItem, 'id' | 'roomId' | 'kind' | 'widthM' | 'depthM' | 'x' | 'y' | 'rotationDeg'>;
export type SceneFixture = Pick<Fixture, 'id' | 'roomId' | 'kind' | 'position'>;

/** A plan position with a height above the floor, in metres. */
export interface ScenePoint {
  x: number;
  y: number;
  height: number;
}

export const CUT_HEIGHT_M = 0.75;
export const SLAB_THICKNESS_M = 0.2;
const DEFAULT_ROOM_HEIGHT_M = 2.5;

export function getRoomHeight(room: Pick<SceneRoom, 'heightM'>): number {
  return room.heightM ?? DEFAULT_ROOM_HEIGHT_M;
}
