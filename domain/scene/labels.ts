import {
  getInteriorPoint,
  getMidpoint,
  getPlacedPolygon,
  getPlacedWalls,
  getRoomArea,
  offsetPoint,
  type Point,
} from '@/domain/geometry';
import { formatArea, formatLength } from '@/domain/numbers';
import { t } from '@/i18n';

import { placeFixtures } from './fixturePlacement';
import { getFixtureParts } from './models/fixtures';
import { SLAB_THICKNESS_M, type SceneFixture, type ScenePoint, type SceneRoom } from './types';

export interface SceneLabel {
  id: string;
  text: string;
  anchor: ScenePoint;
  /** Set on the name of a room. */
  roomId?: string;
  /** Set on the pin of a fixture, which stands above its anchor. */
  fixtureKind?: SceneFixture['kind'];
  /** Set on a measurement, which shows only while its wall faces the camera. */
  wallNormal?: Point;
}

const ROOM_LABEL_HEIGHT_M = 0.5;
const MINIMUM_MEASURED_WALL_M = 0.5;
const MEASUREMENT_OFFSET_M = 0.35;

/** Larger rooms come first, so that they keep their labels when space is short. */
export function createRoomLabels(rooms: readonly SceneRoom[]): SceneLabel[] {
  return [...rooms]
    .sort((first, second) => getRoomArea(second) - getRoomArea(first))
    .map((room) => ({
      id: room.id,
      roomId: room.id,
      text: room.name,
      anchor: { ...getInteriorPoint(getPlacedPolygon(room)), height: ROOM_LABEL_HEIGHT_M },
    }));
}

export function createFocusedRoomLabels(room: SceneRoom): SceneLabel[] {
  const text = `${room.name} · ${formatArea(getRoomArea(room))}`;
  return createRoomLabels([room]).map((label) => ({ ...label, text, anchor: { ...label.anchor, height: 0 } }));
}

export function createMeasurementLabels(rooms: readonly SceneRoom[]): SceneLabel[] {
  return rooms.flatMap((room) =>
    getPlacedWalls(room)
      .filter((wall) => !wall.isInner && wall.lengthM >= MINIMUM_MEASURED_WALL_M)
      .sort((first, second) => second.lengthM - first.lengthM)
      .map((wall) => ({
        id: `${room.id}:${wall.index}`,
        text: formatLength(wall.lengthM),
        anchor: {
          ...offsetPoint(getMidpoint(wall.start, wall.end), wall.normal, MEASUREMENT_OFFSET_M),
          height: -2 * SLAB_THICKNESS_M,
        },
        wallNormal: wall.normal,
      })),
  );
}

export function createFixtureLabels(rooms: readonly SceneRoom[], fixtures: readonly SceneFixture[]): SceneLabel[] {
  return placeFixtures(rooms, fixtures).map(({ fixture, x, y }) => ({
    id: fixture.id,
    text: t(`fixtures.kinds.${fixture.kind}`),
    anchor: { x, y, height: Math.max(...getFixtureParts(fixture.kind).map((part) => part.height[1])) },
    fixtureKind: fixture.kind,
  }));
}
