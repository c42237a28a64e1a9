import { materials } from '@/config/sceneTheme';

export interface FloorFinish {
  color: string;
  /** The size of one plank or tile. */
  lengthM: number;
  widthM: number;
  isStaggered: boolean;
  /** The largest difference in brightness between two planks or tiles. */
  variation: number;
  jointAlpha: number;
}

const PLANKS = { lengthM: 1.7, widthM: 0.2, isStaggered: true, variation: 0.13, jointAlpha: 0.13 };

export const FLOOR_FINISHES = {
  oak: { ...PLANKS, color: materials.oak },
  paleOak: { ...PLANKS, color: materials.paleOak, variation: 0.1 },
  stone: { color: materials.stone, lengthM: 0.6, widthM: 0.6, isStaggered: false, variation: 0.08, jointAlpha: 0.14 },
  tile: { color: materials.tile, lengthM: 0.33, widthM: 0.33, isStaggered: false, variation: 0.12, jointAlpha: 0.11 },
  concrete: {
    color: materials.concrete,
    lengthM: 1.5,
    widthM: 1.5,
    isStaggered: false,
    variation: 0.05,
    jointAlpha: 0.12,
  },
} satisfies Record<string, FloorFinish>;

const FINISHES_BY_NAME: [RegExp, FloorFinish][] = [
  [/bath|shower|toilet|\bwc\b|\bloo\b|en.?suite|cloak|utility|laundry|\bbad/i, FLOOR_FINISHES.tile],
  [/kitchen|pantry|hall|porch|entr|conservatory|keuken|küche/i, FLOOR_FINISHES.stone],
  [/garage|cellar|basement|workshop|shed|stor(e|age)|balcony|keller|kelder/i, FLOOR_FINISHES.concrete],
  [/bed|nursery|guest|attic|loft|slaap|schlaf/i, FLOOR_FINISHES.paleOak],
];

export function getFloorFinish(roomName: string): FloorFinish {
  return FINISHES_BY_NAME.find(([pattern]) => pattern.test(roomName))?.[1] ?? FLOOR_FINISHES.oak;
}
