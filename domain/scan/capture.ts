import type { Placement, Point, Polygon, Segment } from '@/domain/geometry';
import type { OpeningKind } from '@/domain/rooms/openings';

export interface CapturedWall extends Segment {
  /** A curved wall is represented by its chord. */
  isCurved: boolean;
}

export interface CapturedOpening extends Segment {
  /** A passage is a gap in a wall that is neither a window nor a door. */
  kind: OpeningKind | 'passage';
  heightM: number;
  sillHeightM: number;
}

/** x and y are the centre. At a rotation of 0 the front faces +y. */
export interface CapturedObject extends Placement {
  /** A RoomPlan object category, such as "sofa". */
  category: string;
  /** The values of RoomPlan's attributes, such as "coffee" for a table. */
  attributes: string[];
  widthM: number;
  depthM: number;
  heightM: number;
  /** The distance from the floor to the underside. */
  elevationM: number;
}

/** What either platform has measured, in the plan coordinates of its AR session. */
export interface RoomCapture {
  outline: Polygon | null;
  heightM: number | null;
  walls: CapturedWall[];
  /** Windows and doors. */
  openings: CapturedOpening[];
  passages: CapturedOpening[];
  objects: CapturedObject[];
  /** RoomPlan's section labels, such as "kitchen". */
  sectionLabels: string[];
}

export const EMPTY_CAPTURE: RoomCapture = {
  outline: null,
  heightM: null,
  walls: [],
  openings: [],
  passages: [],
  objects: [],
  sectionLabels: [],
};

/** x and y are the centre, in room coordinates. */
export interface ScannedOpening extends Point {
  kind: CapturedOpening['kind'];
  widthM: number;
  heightM: number;
  sillHeightM: number;
  wallIndex: number;
}

/** A room in its own coordinates, with widthM <= lengthM. x, y and rotationDeg locate it in the AR session. */
export interface ScannedRoom extends Placement {
  widthM: number;
  lengthM: number;
  heightM: number | null;
  areaM2: number;
  floorPolygon: Point[];
  innerWalls: Segment[];
  /** Windows and doors. */
  openings: ScannedOpening[];
  passages: ScannedOpening[];
  objects: CapturedObject[];
  sectionLabels: string[];
}

export type ScanErrorCode = 'invalidFormat' | 'multipleRooms' | 'incomplete' | 'tooLarge' | 'tooComplex';

export class ScanError extends Error {
  readonly code: ScanErrorCode;

  constructor(code: ScanErrorCode, message: string) {
    super(message);
    this.name = 'ScanError';
    this.code = code;
  }
}
