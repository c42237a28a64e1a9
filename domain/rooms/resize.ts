import {
  clampNumber,
  getOffsetAlongSegment,
  getPointAlongSegment,
  getRoomWalls,
  type Point,
  type Wall,
} from '@/domain/geometry';
import type { Opening, Room } from '@/types/records';

import { getRoundedArea } from './measurements';

export type RoomOutline = Pick<Room, 'widthM' | 'lengthM' | 'floorPolygon' | 'innerWalls' | 'openings'>;

/** Openings that exceed the wall are narrowed until they cover this much of it. */
const MAX_WALL_FILL = 0.9;

/** Keeps the order of the openings along the wall, and moves and narrows them only as far as needed. */
function fitOpeningsToWall(openings: readonly Opening[], wall: Wall): Opening[] {
  const totalWidthM = openings.reduce((sum, opening) => sum + opening.widthM, 0);
  const scale = totalWidthM > wall.lengthM ? (wall.lengthM * MAX_WALL_FILL) / totalWidthM : 1;
  let freeStartM = 0;
  let remainingWidthM = totalWidthM * scale;
  return openings
    .map((opening) => ({ opening, offsetM: getOffsetAlongSegment(opening, wall) }))
    .sort((first, second) => first.offsetM - second.offsetM)
    .map(({ opening, offsetM }) => {
      const widthM = opening.widthM * scale;
      const startM = clampNumber(offsetM - widthM / 2, freeStartM, wall.lengthM - remainingWidthM);
      freeStartM = startM + widthM;
      remainingWidthM -= widthM;
      return { ...opening, ...getPointAlongSegment(wall, startM + widthM / 2), widthM };
    });
}

/** Scales the outline to the new size. Every opening stays on its wall, inside it and clear of the others. */
export function resizeRoom(
  room: RoomOutline,
  { widthM, lengthM }: Pick<Room, 'widthM' | 'lengthM'>,
): RoomOutline & Pick<Room, 'areaM2'> {
  const scalePoint = ({ x, y }: Point): Point => ({ x: (x * widthM) / room.widthM, y: (y * lengthM) / room.lengthM });
  const shape = {
    widthM,
    lengthM,
    floorPolygon: room.floorPolygon?.map(scalePoint) ?? null,
    innerWalls: room.innerWalls?.map(({ start, end }) => ({ start: scalePoint(start), end: scalePoint(end) })) ?? null,
  };
  const scaledOpenings = room.openings.map((opening) => ({ ...opening, ...scalePoint(opening) }));
  const fittedOpenings = getRoomWalls(shape).flatMap((wall) =>
    fitOpeningsToWall(
      scaledOpenings.filter((opening) => opening.wallIndex === wall.index),
      wall,
    ),
  );
  const openings = scaledOpenings.map((opening) => fittedOpenings.find(({ id }) => id === opening.id) ?? opening);
  return { ...shape, openings, areaM2: getRoundedArea(shape) };
}
