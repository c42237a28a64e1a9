import { FURNITURE_CATALOG, type FurnitureKind } from '@/domain/furniture/catalog';
import { createDerivedId } from '@/domain/ids';
import type { RecordFields } from '@/types/records';

import { SAMPLE_ROOM_IDS } from './sampleRooms';

export type SampleItem = RecordFields<'furnitureItem'> & { id: string };
export type SampleFixture = RecordFields<'fixture'> & { id: string };

type ItemPlan = [kind: FurnitureKind, x: number, y: number, rotationDeg?: number, widthM?: number, depthM?: number];

function furnishRoom(roomId: string, plans: ItemPlan[]): SampleItem[] {
  return plans.map(
    (
      [kind, x, y, rotationDeg = 0, widthM = FURNITURE_CATALOG[kind].widthM, depthM = FURNITURE_CATALOG[kind].depthM],
      index,
    ) => ({ id: createDerivedId(roomId, `item:${index}`), roomId, kind, x, y, rotationDeg, widthM, depthM }),
  );
}

function createFixture(
  roomId: string,
  kind: SampleFixture['kind'],
  position: SampleFixture['position'],
  note: string,
): SampleFixture {
  return { id: createDerivedId(roomId, `fixture:${kind}`), roomId, kind, position, note, photoUrl: null };
}

const { kitchen, utility, hall, livingRoom, study, mainBedroom, secondBedroom, bathroom, landing } = SAMPLE_ROOM_IDS;

export const SAMPLE_FURNITURE: SampleItem[] = [
  ...furnishRoom(kitchen, [
    ['counter', 1.62, 0.37, 0, 3.1],
    ['cooker', 3.47, 0.37],
    ['fridge', 4.15, 0.4],
    ['table', 1.75, 2.05],
    ['chair', 1.35, 1.5],
    ['chair', 2.15, 1.5],
    ['chair', 1.35, 2.6, 180],
    ['chair', 2.15, 2.6, 180],
  ]),
  ...furnishRoom(utility, [
    ['washer', 2.15, 0.37],
    ['washer', 2.8, 0.37],
  ]),
  ...furnishRoom(hall, [
    ['stairs', 1.1, 0.5, 270, 0.85, 2.05],
    ['rug', 2.1, 1.65, 0, 1.7, 0.9],
  ]),
  ...furnishRoom(livingRoom, [
    ['rug', 2, 2.3, 90, 2.8, 2.2],
    ['sofa', 0.56, 2.25, 270],
    ['coffeeTable', 1.85, 2.25, 90],
    ['armchair', 2.15, 0.85, 15],
    ['tvUnit', 4.32, 2.6, 90],
    ['plant', 0.45, 0.5],
    ['lamp', 0.36, 3.85],
  ]),
  ...furnishRoom(study, [
    ['rug', 1.7, 2, 0, 1.9, 1.5],
    ['desk', 2.35, 0.42],
    ['chair', 2.25, 0.98, 195],
    ['armchair', 0.7, 2.45, 250],
    ['plant', 2.75, 2.75],
  ]),
  ...furnishRoom(mainBedroom, [
    ['rug', 1.9, 2.2, 90, 3, 2.4],
    ['bed', 1.12, 2.2, 270, 1.8, 2.1],
    ['sideboard', 0.29, 0.95, 270, 0.5, 0.42],
    ['sideboard', 0.29, 3.45, 270, 0.5, 0.42],
    ['sideboard', 3.1, 0.3, 0, 1.6],
    ['wardrobe', 6.7, 1.57, 0, 1.8],
    ['rug', 5.9, 3.2, 0, 1.9, 1.4],
    ['armchair', 5.3, 3.2, 290],
    ['plant', 7.35, 3.95],
  ]),
  ...furnishRoom(secondBedroom, [
    ['rug', 2.5, 2, 0, 2, 1.5],
    ['bed', 0.62, 1.08, 0, 1],
    ['desk', 2.4, 0.42],
    ['chair', 2.35, 0.95, 170],
    ['bookcase', 3.95, 0.26],
  ]),
  ...furnishRoom(bathroom, [
    ['bath', 0.95, 0.46],
    ['basin', 2.2, 0.3],
    ['toilet', 2.85, 0.4],
  ]),
  ...furnishRoom(landing, [
    ['rug', 1.5, 1.2, 0, 2, 1],
    ['plant', 2.8, 0.42],
  ]),
];

export const SAMPLE_FIXTURES: SampleFixture[] = [
  createFixture(utility, 'waterMain', { x: 0.95, y: 0.2 }, 'Blue tap under the window.'),
  createFixture(utility, 'boiler', { x: 2.45, y: 0.2 }, 'Keep the pressure between 1 and 1.5 bar.'),
  createFixture(kitchen, 'fuseBox', { x: 0.2, y: 3.02 }, 'The third switch is for the kitchen sockets.'),
  createFixture(hall, 'meter', { x: 2.1, y: 2.4 }, 'Gas meter, beside the front door.'),
];
