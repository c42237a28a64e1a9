import { SAMPLE_FURNITURE } from '@/demo/sampleContents';
import { SAMPLE_ROOMS } from '@/demo/sampleRooms';
import type { SceneItem, SceneRoom } from '@/domain/scene/types';
import type { Opening } from '@/types/records';

const SAMPLE_FLOOR_SIZE_M = 7.8;

export function buildSceneRoom(overrides: Partial<SceneRoom> = {}): SceneRoom {
  return {
    id: 'room',
    name: 'Room',
    widthM: 4,
    lengthM: 3,
    heightM: 2.5,
    x: 0,
    y: 0,
    rotationDeg: 0,
    floorPolygon: null,
    innerWalls: null,
    openings: [],
    ...overrides,
  };
}

export function buildDoor(wallIndex: number, x: number, y: number): Opening {
  return { id: `door:${x}:${y}`, kind: 'door', wallIndex, x, y, widthM: 0.8, heightM: 2, sillHeightM: 0 };
}

export function buildWindow(wallIndex: number, x: number, y: number): Opening {
  return { id: `window:${x}:${y}`, kind: 'window', wallIndex, x, y, widthM: 1.2, heightM: 1.2, sillHeightM: 0.9 };
}

/** Copies of the sample home's furnished ground floor, side by side in a square. */
export function buildFurnishedFloor(roomCount: number): { rooms: SceneRoom[]; furniture: SceneItem[] } {
  const sampleRooms = SAMPLE_ROOMS.filter(({ floor }) => floor === 0);
  const columnCount = Math.ceil(Math.sqrt(roomCount / sampleRooms.length));
  const rooms: SceneRoom[] = [];
  const furniture: SceneItem[] = [];
  for (let copyIndex = 0; rooms.length < roomCount; copyIndex += 1) {
    for (const room of sampleRooms.slice(0, roomCount - rooms.length)) {
      const roomId = `${room.id}:${copyIndex}`;
      const x = room.x + (copyIndex % columnCount) * SAMPLE_FLOOR_SIZE_M;
      const y = room.y + Math.floor(copyIndex / columnCount) * SAMPLE_FLOOR_SIZE_M;
      const items = SAMPLE_FURNITURE.filter((item) => item.roomId === room.id);
      rooms.push({ ...room, id: roomId, x, y });
      furniture.push(...items.map((item) => ({ ...item, id: `${item.id}:${copyIndex}`, roomId })));
    }
  }
  return { rooms, furniture };
}
