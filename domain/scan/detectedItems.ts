import { MAXIMUM_ITEM_SIZE_M, MINIMUM_ITEM_SIZE_M, type FurnitureKind } from '@/domain/furniture/catalog';
import { getFootprintPolygon, type Footprint } from '@/domain/furniture/placement';
import { clampNumber, isPointInPolygon, normalizeDegrees } from '@/domain/geometry';
import { roundToDecimals } from '@/domain/numbers';

import type { CapturedObject, ScannedRoom } from './capture';

const APPLIANCE_CATEGORIES = ['refrigerator', 'stove', 'oven', 'dishwasher', 'washerDryer', 'television'] as const;
export type ApplianceCategory = (typeof APPLIANCE_CATEGORIES)[number];

const FURNITURE_KINDS_BY_CATEGORY: Record<string, FurnitureKind> = {
  bed: 'bed',
  chair: 'chair',
  bathtub: 'bath',
  toilet: 'toilet',
  stairs: 'stairs',
  refrigerator: 'fridge',
  stove: 'cooker',
  washerDryer: 'washer',
};

/** Storage above this level hangs on a wall, and the catalogue has floor-standing items only. */
const MAX_FLOOR_ELEVATION_M = 0.5;
const MIN_WARDROBE_HEIGHT_M = 1.5;

export type DetectedFurniture = Footprint & { kind: FurnitureKind };

/** An object that can become furniture in the 3D home, an appliance in the Home File, or both. */
export interface DetectedItem {
  furniture: DetectedFurniture | null;
  appliance: ApplianceCategory | null;
}

type Surroundings = Pick<ScannedRoom, 'objects' | 'sectionLabels'>;

function isSinkUnit(storage: CapturedObject, objects: readonly CapturedObject[]): boolean {
  return objects.some((other) => other.category === 'sink' && isPointInPolygon(other, getFootprintPolygon(storage)));
}

function getStorageKind({ attributes, elevationM, heightM }: CapturedObject, hasSink: boolean): FurnitureKind | null {
  if (elevationM > MAX_FLOOR_ELEVATION_M) return null;
  if (attributes.includes('shelf')) return 'bookcase';
  if (heightM >= MIN_WARDROBE_HEIGHT_M) return 'wardrobe';
  return hasSink ? 'counter' : 'sideboard';
}

function getFurnitureKind(object: CapturedObject, { objects, sectionLabels }: Surroundings): FurnitureKind | null {
  switch (object.category) {
    case 'sofa':
      return object.attributes.includes('singleSeat') ? 'armchair' : 'sofa';
    case 'table':
      return object.attributes.includes('coffee') ? 'coffeeTable' : 'table';
    case 'storage':
      return getStorageKind(object, isSinkUnit(object, objects));
    case 'sink': {
      // A sink in a cabinet or a kitchen worktop is no separate piece.
      const isInCabinet = objects.some((other) => other.category === 'storage' && isSinkUnit(other, [object]));
      return isInCabinet || sectionLabels.includes('kitchen') ? null : 'basin';
    }
    default:
      return FURNITURE_KINDS_BY_CATEGORY[object.category] ?? null;
  }
}

function getItemSize(sizeM: number): number {
  return roundToDecimals(clampNumber(sizeM, MINIMUM_ITEM_SIZE_M, MAXIMUM_ITEM_SIZE_M), 2);
}

export function listDetectedItems(room: Surroundings): DetectedItem[] {
  return room.objects
    .map((object) => {
      const kind = getFurnitureKind(object, room);
      return {
        furniture: kind && {
          kind,
          x: object.x,
          y: object.y,
          rotationDeg: normalizeDegrees(Math.round(object.rotationDeg)),
          widthM: getItemSize(object.widthM),
          depthM: getItemSize(object.depthM),
        },
        appliance: APPLIANCE_CATEGORIES.find((category) => category === object.category) ?? null,
      };
    })
    .filter(({ furniture, appliance }) => furniture ?? appliance);
}
