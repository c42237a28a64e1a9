import { materials } from '@/config/sceneTheme';

import {
  createBall,
  createBox,
  createCushion,
  createCylinder,
  createLegs,
  createRange,
  getRangeCenter,
  getRangeSize,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '../parts';

function createTableFrame(x: Range, y: Range, heightM: number, topColor: string, radiusM: number): Part[] {
  return [
    ...createLegs(materials.darkWood, insetRange(x, 0.07), insetRange(y, 0.07), heightM - 0.05, 0.06),
    createCushion(topColor, x, y, [heightM - 0.055, heightM], radiusM),
  ];
}

export function createTable(x: Range, y: Range): Part[] {
  const bowlSizeM = Math.min(0.22, getRangeSize(x) / 3, getRangeSize(y) / 3);
  const [centerX, centerY] = [getRangeCenter(x), getRangeCenter(y)];
  return [
    ...createTableFrame(x, y, 0.75, materials.lightWood, 0.07),
    createBox(materials.linen, insetRange(x, 0.1), sliceRange(y, 0.33, 0.67), [0.75, 0.76]),
    createCylinder(
      materials.green,
      createRange(centerX, bowlSizeM),
      createRange(centerY, bowlSizeM),
      [0.76, 0.83],
      1.4,
    ),
    createBall(
      materials.mustard,
      createRange(centerX, bowlSizeM * 0.7),
      createRange(centerY, bowlSizeM * 0.7),
      [0.78, 0.9],
    ),
  ];
}

export function createCoffeeTable(x: Range, y: Range): Part[] {
  return [
    ...createTableFrame(x, y, 0.4, materials.wood, 0.16),
    createBox(
      materials.porcelain,
      sliceRange(x, 0.18, 0.45),
      sliceRange(y, 0.3, 0.68),
      [0.4, 0.435],
      materials.paleSage,
    ),
    createCylinder(
      materials.porcelain,
      createRange(sliceRange(x, 0, 0.7)[1], 0.1),
      createRange(getRangeCenter(y), 0.1),
      [0.4, 0.48],
    ),
  ];
}

export function createDesk(x: Range, y: Range): Part[] {
  const laptopX = sliceRange(x, 0.3, 0.6);
  return [
    ...createTableFrame(x, y, 0.74, materials.lightWood, 0.03),
    createBox(materials.linen, sliceRange(x, 0.68, 0.97), sliceRange(y, 0.06, 0.94), [0.3, 0.685]),
    createBox(materials.steel, laptopX, sliceRange(y, 0.35, 0.78), [0.74, 0.76]),
    createBox(materials.charcoal, laptopX, sliceRange(y, 0.31, 0.35), [0.74, 1]),
    createBox(
      materials.porcelain,
      sliceRange(x, 0.72, 0.88),
      sliceRange(y, 0.3, 0.75),
      [0.74, 0.77],
      materials.terracotta,
    ),
  ];
}
