import { materials } from '@/config/sceneTheme';

import {
  createBall,
  createBox,
  createCylinder,
  createRange,
  divideRange,
  getRangeCenter,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '../parts';

export function createPlant(x: Range, y: Range): Part[] {
  return [
    createCylinder(materials.terracotta, sliceRange(x, 0.27, 0.73), sliceRange(y, 0.27, 0.73), [0, 0.34], 1.35),
    createCylinder(materials.darkWood, sliceRange(x, 0.25, 0.75), sliceRange(y, 0.25, 0.75), [0.33, 0.35]),
    createBox(
      materials.darkWood,
      createRange(getRangeCenter(x), 0.035),
      createRange(getRangeCenter(y), 0.035),
      [0.35, 0.8],
    ),
    createBall(materials.leaf, sliceRange(x, 0, 0.68), sliceRange(y, 0.25, 0.93), [0.52, 0.92]),
    createBall(materials.green, sliceRange(x, 0.3, 1), sliceRange(y, 0, 0.7), [0.62, 1.04]),
    createBall(materials.leaf, sliceRange(x, 0.42, 0.98), sliceRange(y, 0.44, 1), [0.7, 1.04]),
    createBall(materials.youngLeaf, sliceRange(x, 0.12, 0.78), sliceRange(y, 0.16, 0.82), [0.88, 1.3]),
  ];
}

export function createLamp(x: Range, y: Range): Part[] {
  return [
    createCylinder(materials.charcoal, sliceRange(x, 0.15, 0.85), sliceRange(y, 0.15, 0.85), [0, 0.045]),
    createBox(
      materials.charcoal,
      createRange(getRangeCenter(x), 0.03),
      createRange(getRangeCenter(y), 0.03),
      [0.04, 1.25],
    ),
    createCylinder(materials.lampShade, x, y, [1.22, 1.55], 0.62),
  ];
}

export function createRug(x: Range, y: Range): Part[] {
  return [
    createBox(materials.linen, x, y, [0, 0.014]),
    createBox(materials.paleSage, insetRange(x, 0.12), insetRange(y, 0.12), [0.014, 0.02]),
    createBox(materials.linen, insetRange(x, 0.2), insetRange(y, 0.2), [0.02, 0.026]),
  ];
}

/** Rises from the front to the back, and is cut off like the walls. */
export function createStairs(x: Range, y: Range): Part[] {
  const steps = divideRange(y, 0.26).reverse();
  const riseM = Math.min(0.18, 1.5 / steps.length);
  return steps.flatMap((step, index) => {
    const topM = (index + 1) * riseM;
    return [
      createBox(materials.trim, insetRange(x, 0.015), [step[0], step[1] - 0.001], [0, topM - 0.04]),
      createBox(materials.lightWood, x, step, [topM - 0.04, topM]),
    ];
  });
}
