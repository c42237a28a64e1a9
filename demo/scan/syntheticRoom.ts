import {
  convertToFloorPoint,
  getDirectionDegrees,
  getDistance,
  getMidpoint,
  getPolygonEdges,
  rotatePoint,
  subtractPoints,
  type Placement,
  type Point,
  type Segment,
} from '@/domain/geometry';
import type { CapturedObject, CapturedOpening, RoomCapture } from '@/domain/scan/capture';

/** Where the sample rooms lie in their AR session, which is never aligned with the walls. */
const SESSION_PLACEMENT: Placement = { x: -1.3, y: -2.1, rotationDeg: 28 };
const FLOOR_ELEVATION_M = -1.4;

export function createSegment(startX: number, startY: number, endX: number, endY: number): Segment {
  return { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

export function createWindow(segment: Segment): CapturedOpening {
  return { ...segment, kind: 'window', heightM: 1.2, sillHeightM: 0.9 };
}

export function createDoor(segment: Segment): CapturedOpening {
  return { ...segment, kind: 'door', heightM: 2.05, sillHeightM: 0 };
}

export function createPassage(segment: Segment): CapturedOpening {
  return { ...createDoor(segment), kind: 'passage' };
}

export function createObject(
  category: string,
  [x, y, rotationDeg]: [number, number, number],
  [widthM, depthM, heightM]: [number, number, number],
  details: Partial<CapturedObject> = {},
): CapturedObject {
  return { category, x, y, rotationDeg, widthM, depthM, heightM, elevationM: 0, attributes: [], ...details };
}

/** A capture with one wall along each edge. */
export function createSyntheticRoom(corners: [number, number][], details: Partial<RoomCapture> = {}): RoomCapture {
  const outline = corners.map(([x, y]) => ({ x, y }));
  const walls = getPolygonEdges(outline).map((edge) => ({ ...edge, isCurved: false }));
  return { outline, walls, heightM: 2.5, openings: [], passages: [], objects: [], sectionLabels: [], ...details };
}

/** Encodes a capture in the JSON layout of RoomPlan's CapturedRoom. */
export function encodeRoomPlan(capture: RoomCapture, placement = SESSION_PLACEMENT): string {
  const encodeTransform = (center: Point, rotationDeg: number, elevationM: number): number[] => {
    const { x, y } = convertToFloorPoint(placement, center);
    const axis = rotatePoint({ x: 1, y: 0 }, rotationDeg + placement.rotationDeg);
    return [axis.x, 0, axis.y, 0, 0, 1, 0, 0, -axis.y, 0, axis.x, 0, x, FLOOR_ELEVATION_M + elevationM, y, 1];
  };
  const encodeSurface = ({ start, end }: Segment, heightM: number, sillHeightM = 0): object => ({
    dimensions: [getDistance(start, end), heightM, 0],
    transform: encodeTransform(
      getMidpoint(start, end),
      getDirectionDegrees(subtractPoints(end, start)),
      sillHeightM + heightM / 2,
    ),
  });
  const encodeOpenings = (kind: CapturedOpening['kind']): object[] =>
    capture.openings
      .filter((opening) => opening.kind === kind)
      .map((opening) => encodeSurface(opening, opening.heightM, opening.sillHeightM));
  // A floor's local z axis points up, so its local y axis is the world's -z.
  const floor = {
    dimensions: [0, 0, 0],
    transform: [1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, FLOOR_ELEVATION_M, 0, 1],
    polygonCorners: capture.outline
      ?.map((corner) => convertToFloorPoint(placement, corner))
      .map(({ x, y }) => [x, -y, 0]),
  };

  return JSON.stringify({
    version: 2,
    walls: capture.walls.map((wall) => ({
      ...encodeSurface(wall, capture.heightM ?? 0),
      curve: wall.isCurved ? {} : null,
    })),
    windows: encodeOpenings('window'),
    doors: encodeOpenings('door'),
    openings: capture.passages.map((passage) => encodeSurface(passage, passage.heightM, passage.sillHeightM)),
    floors: capture.outline ? [floor] : [],
    objects: capture.objects.map((object) => ({
      category: { [object.category]: {} },
      attributes: { ...object.attributes },
      dimensions: [object.widthM, object.heightM, object.depthM],
      transform: encodeTransform(object, object.rotationDeg, object.elevationM + object.heightM / 2),
    })),
    sections: capture.sectionLabels.map((label) => ({ label })),
  });
}
