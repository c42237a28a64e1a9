import { getPointAlongSegment, getRoomArea, getRoomWalls, type RoomShape } from '@/domain/geometry';
import { createDerivedId } from '@/domain/ids';
import { roundToDecimals } from '@/domain/numbers';
import type { Opening, RecordFields } from '@/types/records';

export const SAMPLE_ROOM_IDS = {
  kitchen: '5734bddf-4ca6-456f-baa4-c6482233c606',
  utility: '0723cce7-9666-48df-9cf8-8a82d1961d57',
  hall: '584bf691-ab7d-4dae-9468-d8a85ba4231e',
  livingRoom: '81cdd009-55d1-4c59-95c1-d5ee8a08d34c',
  study: 'bb9921e6-6afe-4d55-a4f9-acd3fcc6f02b',
  mainBedroom: '31649d45-ba76-4bd4-b78b-5733091ecd1b',
  secondBedroom: 'a96eac74-ff2e-4194-9d2e-b9ad1a64e6ff',
  bathroom: 'c1d3cdfd-02b9-4499-a4c8-5dd1bdef3110',
  landing: 'd565e3e2-36f0-471f-8ae7-f869597c01e3',
} as const;

export type SampleRoom = RecordFields<'room'> & { id: string };

/** `offsetM` is the distance of the opening's centre from the start of its wall. */
type OpeningPlan = Omit<Opening, 'id' | 'x' | 'y'> & { offsetM: number };
type RoomPlan = Pick<SampleRoom, 'id' | 'name' | 'floor' | 'x' | 'y' | 'widthM' | 'lengthM'> &
  Partial<Pick<SampleRoom, 'floorPolygon'>>;

const [TOP, RIGHT, BOTTOM, LEFT] = [0, 1, 2, 3];

function planWindow(wallIndex: number, offsetM: number, widthM = 1.2, sillHeightM = 0.9): OpeningPlan {
  return { kind: 'window', wallIndex, offsetM, widthM, sillHeightM, heightM: 2.15 - sillHeightM };
}

function planDoor(wallIndex: number, offsetM: number, widthM = 0.8): OpeningPlan {
  return { kind: 'door', wallIndex, offsetM, widthM, sillHeightM: 0, heightM: 2.05 };
}

function createOpening(shape: RoomShape, id: string, { offsetM, ...opening }: OpeningPlan): Opening {
  const wall = getRoomWalls(shape)[opening.wallIndex];
  if (!wall) throw new RangeError(`wallIndex ${opening.wallIndex} does not exist in the sample room.`);
  return { id, ...opening, ...getPointAlongSegment(wall, offsetM) };
}

function createRoom(plan: RoomPlan, openings: OpeningPlan[]): SampleRoom {
  return {
    floorPolygon: null,
    ...plan,
    heightM: 2.5,
    areaM2: roundToDecimals(getRoomArea(plan), 1),
    meshFile: null,
    source: 'scan',
    rotationDeg: 0,
    innerWalls: null,
    openings: openings.map((opening, index) =>
      createOpening(plan, createDerivedId(plan.id, `opening:${index}`), opening),
    ),
  };
}

const { kitchen, utility, hall, livingRoom, study, mainBedroom, secondBedroom, bathroom, landing } = SAMPLE_ROOM_IDS;

const MAIN_BEDROOM_POLYGON = [
  { x: 0, y: 0 },
  { x: 4.6, y: 0 },
  { x: 4.6, y: 1.2 },
  { x: 7.8, y: 1.2 },
  { x: 7.8, y: 4.4 },
  { x: 0, y: 4.4 },
];

/** 12 Elm Road. A door between two rooms is recorded by one of them. */
export const SAMPLE_ROOMS: SampleRoom[] = [
  createRoom({ id: kitchen, name: 'Kitchen', floor: 0, x: 0, y: 0, widthM: 4.6, lengthM: 3.4 }, [
    planWindow(TOP, 1.75, 1.8, 1.1),
    planWindow(LEFT, 1.4),
    planDoor(RIGHT, 1.4),
  ]),
  createRoom({ id: utility, name: 'Utility', floor: 0, x: 4.6, y: 0, widthM: 3.2, lengthM: 2 }, [
    planWindow(TOP, 0.95, 1, 1.1),
    planDoor(BOTTOM, 0.55, 0.75),
  ]),
  createRoom({ id: hall, name: 'Hall', floor: 0, x: 4.6, y: 2, widthM: 3.2, lengthM: 2.6 }, [
    planDoor(RIGHT, 1.6, 0.95),
  ]),
  createRoom({ id: livingRoom, name: 'Living room', floor: 0, x: 0, y: 3.4, widthM: 4.6, lengthM: 4.4 }, [
    planWindow(LEFT, 1.25),
    planWindow(LEFT, 3.15),
    planWindow(BOTTOM, 2.3, 1.8),
    planDoor(TOP, 3.4, 1.3),
    planDoor(RIGHT, 0.62),
  ]),
  createRoom({ id: study, name: 'Study', floor: 0, x: 4.6, y: 4.6, widthM: 3.2, lengthM: 3.2 }, [
    planWindow(RIGHT, 1.6),
    planWindow(BOTTOM, 1.6),
    planDoor(TOP, 0.95),
  ]),
  createRoom(
    {
      id: mainBedroom,
      name: 'Main bedroom',
      floor: 1,
      x: 0,
      y: 3.4,
      widthM: 7.8,
      lengthM: 4.4,
      floorPolygon: MAIN_BEDROOM_POLYGON,
    },
    [
      planWindow(5, 0.75, 0.7),
      planWindow(5, 3.65, 0.7),
      planWindow(4, 5.5, 1.8),
      planWindow(4, 1.6),
      planDoor(1, 0.62),
    ],
  ),
  createRoom({ id: secondBedroom, name: 'Second bedroom', floor: 1, x: 0, y: 0, widthM: 4.6, lengthM: 3.4 }, [
    planWindow(TOP, 2.4, 1.4),
    planWindow(LEFT, 0.9, 1),
    planDoor(RIGHT, 2.85),
  ]),
  createRoom({ id: bathroom, name: 'Bathroom', floor: 1, x: 4.6, y: 0, widthM: 3.2, lengthM: 2.3 }, [
    planWindow(TOP, 0.95, 1, 1.1),
    planDoor(BOTTOM, 2),
  ]),
  createRoom({ id: landing, name: 'Landing', floor: 1, x: 4.6, y: 2.3, widthM: 3.2, lengthM: 2.3 }, [
    planWindow(RIGHT, 1.15, 1),
  ]),
];
