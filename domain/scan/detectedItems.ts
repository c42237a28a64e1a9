import { MAXIMUM_ITEM_SIZE_M, MINIMUM_ITEM_SIZE_M, type FurnitureKind } from '@/domain/furniture/catalog';
import type { Footprint } from '@/domain/furniture/placement';
import { clampNumber, normalizeDegrees } from '@/domain/geometry';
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

function getStorageKind({ attributes, elevationM, heightM }: CapturedObject, isKitchen: boolean): FurnitureKind | null {
  if (elevationM > MAX_FLOOR_ELEVATION_M) return null;
  if (attributes.includes('shelf')) return 'bookcase';
  if (heightM >= MIN_WARDROBE_HEIGHT_M) return 'wardrobe';
  return isKitchen ? 'counter' : 'sideboard';
}

function getFurnitureKind(object: CapturedObject, sectionLabels: readonly string[]): FurnitureKind | null {
  const isKitchen = sectionLabels.includes('kitchen');
  switch (object.category) {
    case 'sofa':
      return object.attributes.includes('singleSeat') ? 'armchair' : 'sofa';
    case 'table':
      return object.attributes.includes('coffee') ? 'coffeeTable' : 'table';
    case 'storage':
      return getStorageKind(object, isKitchen);
    case 'sink':
      // A kitchen sink is part of the counter.
      return isKitchen ? null : 'basin';
    default:
      return FURNITURE_KINDS_BY_CATEGORY[object.category] ?? null;
  }
}

function getItemSize(sizeM: number): number {
  return roundToDecimals(clampNumber(sizeM, MINIMUM_ITEM_SIZE_M, MAXIMUM_ITEM_SIZE_M), 2);
}

export function listDetectedItems({
  objects,
  sectionLabels,
}: Pick<ScannedRoom, 'objects' | 'sectionLabels'>): DetectedItem[] {
  return objects
    .map((object) => {
      const kind = getFurnitureKind(object, sectionLabels);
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
