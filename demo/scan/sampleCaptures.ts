import type { Point } from '@/domain/geometry';
import type { RoomCapture } from '@/domain/scan/capture';

import { createDoor, createObject, createSegment, createSyntheticRoom, createWindow } from './syntheticRoom';

export interface SampleCapture {
  capture: RoomCapture;
  /** Where the camera stands. Every wall is visible from here. */
  viewpoint: Point;
}

export const SAMPLE_LIVING_ROOM: SampleCapture = {
  viewpoint: { x: 2.2, y: 3.1 },
  capture: createSyntheticRoom(
    [
      [0, 0],
      [3.6, 0],
      [3.6, 4.8],
      [0, 4.8],
    ],
    {
      sectionLabels: ['livingRoom'],
      openings: [
        createWindow(createSegment(1.1, 0, 2.5, 0)),
        createDoor(createSegment(3.6, 3.4, 3.6, 4.25)),
        createWindow(createSegment(0, 3.2, 0, 4.3)),
      ],
      objects: [
        createObject('television', [3.5, 1.5, 90], [1.2, 0.1, 0.7], { elevationM: 0.8 }),
        createObject('sofa', [0.55, 1.5, 270], [2.1, 0.9, 0.85]),
        createObject('table', [1.7, 1.5, 90], [1, 0.55, 0.45], { attributes: ['coffee'] }),
      ],
    },
  ),
};

/** L-shaped, behind the living room's door and one wall thickness away. */
export const SAMPLE_KITCHEN: SampleCapture = {
  viewpoint: { x: 4.9, y: 3.5 },
  capture: createSyntheticRoom(
    [
      [3.72, 0],
      [6.12, 0],
      [6.12, 2],
      [7.72, 2],
      [7.72, 4.8],
      [3.72, 4.8],
    ],
    {
      sectionLabels: ['kitchen'],
      openings: [
        createWindow(createSegment(4.4, 0, 5.5, 0)),
        createDoor(createSegment(6.4, 4.8, 7.25, 4.8)),
        createDoor(createSegment(3.72, 3.4, 3.72, 4.25)),
      ],
      objects: [
        createObject('storage', [4.92, 0.38, 0], [2.2, 0.6, 0.9]),
        createObject('sink', [4.95, 0.38, 0], [0.6, 0.4, 0.15], { elevationM: 0.76 }),
        createObject('stove', [4.1, 1.05, 270], [0.6, 0.6, 0.9]),
        createObject('refrigerator', [4.12, 1.75, 270], [0.65, 0.65, 1.8]),
        createObject('table', [6.8, 3.1, 90], [1.3, 0.8, 0.75]),
      ],
    },
  ),
};
