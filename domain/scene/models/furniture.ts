import { materials } from '@/config/sceneTheme';
import { getFurnitureHeight, isFurnitureKind, type FurnitureKind } from '@/domain/furniture/catalog';

import { createCushion, createRange, type Part, type Range } from '../parts';
import type { SceneItem } from '../types';
import { createBasin, createBath, createShower, createToilet } from './bathroom';
import { createLamp, createPlant, createRug, createStairs } from './decor';
import { createCooker, createCounter, createFridge, createWasher } from './kitchen';
import { createArmchair, createBed, createChair, createSofa } from './seating';
import { createBookcase, createSideboard, createTvUnit, createWardrobe } from './storage';
import { createCoffeeTable, createDesk, createTable } from './tables';

const MODEL_FACTORIES: Record<FurnitureKind, (x: Range, y: Range) => Part[]> = {
  bed: createBed,
  sofa: createSofa,
  table: createTable,
  wardrobe: createWardrobe,
  armchair: createArmchair,
  chair: createChair,
  desk: createDesk,
  coffeeTable: createCoffeeTable,
  bookcase: createBookcase,
  sideboard: createSideboard,
  tvUnit: createTvUnit,
  plant: createPlant,
  lamp: createLamp,
  rug: createRug,
  counter: createCounter,
  cooker: createCooker,
  fridge: createFridge,
  washer: createWasher,
  bath: createBath,
  shower: createShower,
  toilet: createToilet,
  basin: createBasin,
  stairs: createStairs,
};

/** The parts of an item, centred on the origin with its front towards +y. */
export function createFurnitureParts({ kind, widthM, depthM }: Pick<SceneItem, 'kind' | 'widthM' | 'depthM'>): Part[] {
  const [x, y] = [createRange(0, widthM), createRange(0, depthM)];
  if (isFurnitureKind(kind)) return MODEL_FACTORIES[kind](x, y);
  return [createCushion(materials.sage, x, y, [0, getFurnitureHeight(kind)], 0.04)];
}
