import { materials } from '@/config/sceneTheme';

import {
  createBox,
  createCushion,
  createLegs,
  divideRange,
  getRangeEnds,
  getRangeSize,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '../parts';

function createUpholstery(x: Range, y: Range, frameColor: string, cushionColor: string): Part[] {
  const armWidthM = Math.min(0.17, getRangeSize(x) / 5);
  const seats = divideRange(insetRange(x, armWidthM), 0.85, 0.015);
  return [
    ...createLegs(materials.darkWood, insetRange(x, 0.05), insetRange(y, 0.05), 0.1),
    createCushion(frameColor, insetRange(x, 0.02), sliceRange(y, 0.02, 0.96), [0.1, 0.32], 0.04),
    createCushion(frameColor, insetRange(x, 0.01), sliceRange(y, 0, 0.2), [0.1, 0.8]),
    ...getRangeEnds(x, armWidthM).map((arm) =>
      createCushion(frameColor, arm, sliceRange(y, 0.02, 1), [0.1, 0.6], 0.07),
    ),
    ...seats.flatMap((seat) => [
      createCushion(cushionColor, seat, sliceRange(y, 0.2, 1), [0.3, 0.46]),
      createCushion(cushionColor, seat, sliceRange(y, 0.15, 0.36), [0.44, 0.85], 0.08),
    ]),
  ];
}

export function createSofa(x: Range, y: Range): Part[] {
  return [
    ...createUpholstery(x, y, materials.green, materials.softGreen),
    createCushion(materials.mustard, sliceRange(x, 0.73, 0.89), sliceRange(y, 0.35, 0.52), [0.45, 0.76], 0.07),
    createCushion(materials.linen, sliceRange(x, 0.11, 0.27), sliceRange(y, 0.35, 0.52), [0.45, 0.74], 0.07),
  ];
}

export function createArmchair(x: Range, y: Range): Part[] {
  return createUpholstery(x, y, materials.terracotta, materials.softTerracotta);
}

export function createChair(x: Range, y: Range): Part[] {
  const backY = sliceRange(y, 0, 0.11);
  return [
    ...createLegs(materials.darkWood, insetRange(x, 0.02), insetRange(y, 0.02), 0.42, 0.04),
    ...getRangeEnds(insetRange(x, 0.02), 0.04).map((post) =>
      createBox(materials.darkWood, post, insetRange(backY, 0.005), [0.42, 0.7]),
    ),
    createCushion(materials.sage, x, y, [0.41, 0.47], 0.05),
    createCushion(materials.sage, x, backY, [0.62, 0.85], 0.03),
  ];
}

export function createBed(x: Range, y: Range): Part[] {
  const mattressX = insetRange(x, 0.04);
  return [
    ...createLegs(materials.darkWood, insetRange(x, 0.04), insetRange(y, 0.04), 0.12, 0.07),
    createBox(materials.wood, insetRange(x, 0.015), sliceRange(y, 0.01, 1), [0.12, 0.3]),
    createCushion(materials.wood, x, sliceRange(y, 0, 0.04), [0.12, 1], 0.03),
    createCushion(materials.porcelain, mattressX, sliceRange(y, 0.04, 0.97), [0.3, 0.5]),
    createCushion(materials.sage, insetRange(x, 0.01), sliceRange(y, 0.32, 0.99), [0.26, 0.55], 0.07),
    createCushion(materials.paleSage, insetRange(x, 0.005), sliceRange(y, 0.3, 0.42), [0.28, 0.575], 0.05),
    createCushion(materials.terracotta, x, sliceRange(y, 0.72, 0.91), [0.22, 0.57], 0.05),
    ...divideRange(insetRange(mattressX, 0.04), 0.75, 0.08).map((pillow) =>
      createCushion(materials.linen, pillow, sliceRange(y, 0.06, 0.25), [0.49, 0.64], 0.1),
    ),
  ];
}
