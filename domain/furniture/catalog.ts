export interface CatalogEntry {
  widthM: number;
  depthM: number;
  heightM: number;
  /** A new item of this kind stands with its back to a wall; otherwise it starts near the middle of the room. */
  isAgainstWall: boolean;
}

/** Default sizes, in the order that Furnish shows them. At `rotationDeg` 0 the front of an item faces +y. */
export const FURNITURE_CATALOG = {
  bed: { widthM: 1.6, depthM: 2, heightM: 1, isAgainstWall: true },
  sofa: { widthM: 2.2, depthM: 0.9, heightM: 0.85, isAgainstWall: true },
  table: { widthM: 1.6, depthM: 0.9, heightM: 0.75, isAgainstWall: false },
  wardrobe: { widthM: 1.2, depthM: 0.6, heightM: 1.9, isAgainstWall: true },
  armchair: { widthM: 0.85, depthM: 0.85, heightM: 0.85, isAgainstWall: true },
  chair: { widthM: 0.45, depthM: 0.45, heightM: 0.85, isAgainstWall: false },
  desk: { widthM: 1.4, depthM: 0.65, heightM: 1, isAgainstWall: true },
  coffeeTable: { widthM: 1, depthM: 0.55, heightM: 0.45, isAgainstWall: false },
  bookcase: { widthM: 0.9, depthM: 0.35, heightM: 1.7, isAgainstWall: true },
  sideboard: { widthM: 1.2, depthM: 0.45, heightM: 0.75, isAgainstWall: true },
  tvUnit: { widthM: 1.5, depthM: 0.4, heightM: 1.2, isAgainstWall: true },
  plant: { widthM: 0.55, depthM: 0.55, heightM: 1.3, isAgainstWall: true },
  lamp: { widthM: 0.4, depthM: 0.4, heightM: 1.55, isAgainstWall: true },
  rug: { widthM: 2.4, depthM: 1.7, heightM: 0.02, isAgainstWall: false },
  counter: { widthM: 1.8, depthM: 0.6, heightM: 0.9, isAgainstWall: true },
  cooker: { widthM: 0.6, depthM: 0.6, heightM: 0.9, isAgainstWall: true },
  fridge: { widthM: 0.65, depthM: 0.65, heightM: 1.8, isAgainstWall: true },
  washer: { widthM: 0.6, depthM: 0.6, heightM: 0.85, isAgainstWall: true },
  bath: { widthM: 1.7, depthM: 0.75, heightM: 0.58, isAgainstWall: true },
  shower: { widthM: 0.9, depthM: 0.9, heightM: 2, isAgainstWall: true },
  toilet: { widthM: 0.4, depthM: 0.65, heightM: 0.8, isAgainstWall: true },
  basin: { widthM: 0.6, depthM: 0.45, heightM: 0.95, isAgainstWall: true },
  stairs: { widthM: 0.9, depthM: 2.2, heightM: 1.5, isAgainstWall: true },
} as const satisfies Record<string, CatalogEntry>;

export type FurnitureKind = keyof typeof FURNITURE_CATALOG;

export const MINIMUM_ITEM_SIZE_M = 0.2;
export const MAXIMUM_ITEM_SIZE_M = 6;
const UNKNOWN_KIND_HEIGHT_M = 0.7;

/** `kind` is free text in a record, so another release of the app may have written a kind that this one lacks. */
export function isFurnitureKind(kind: string): kind is FurnitureKind {
  return Object.keys(FURNITURE_CATALOG).includes(kind);
}

export const FURNITURE_KINDS = Object.keys(FURNITURE_CATALOG).filter(isFurnitureKind);

export function getFurnitureHeight(kind: string): number {
  return isFurnitureKind(kind) ? FURNITURE_CATALOG[kind].heightM : UNKNOWN_KIND_HEIGHT_M;
}
