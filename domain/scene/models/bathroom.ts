import { materials } from '@/config/sceneTheme';

import {
  createBox,
  createCushion,
  createCylinder,
  createRange,
  getRangeCenter,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '../parts';
import { createTap } from './kitchen';
import { createCabinet } from './storage';

export function createBath(x: Range, y: Range): Part[] {
  return [
    createCushion(materials.porcelain, x, y, [0, 0.56], 0.12),
    createCushion(materials.water, insetRange(x, 0.1), insetRange(y, 0.1), [0.55, 0.572], 0.22),
    ...createTap(getRangeCenter(x), y[0] + 0.03, 0.52),
  ];
}

/** The screens stop at waist height, like the cut walls, so that they hide nothing. */
export function createShower(x: Range, y: Range): Part[] {
  const pipeX = createRange(getRangeCenter(x), 0.035);
  return [
    createCushion(materials.porcelain, x, y, [0, 0.08], 0.04),
    createCylinder(materials.steel, sliceRange(x, 0.44, 0.56), sliceRange(y, 0.44, 0.56), [0.08, 0.09]),
    createBox(materials.paleSage, x, [y[0], y[0] + 0.05], [0.08, 2]),
    createBox(materials.glassHighlight, [x[0], x[0] + 0.025], y, [0.08, 1.05], materials.glassEdge),
    createBox(materials.glassHighlight, sliceRange(x, 0, 0.5), [y[1] - 0.025, y[1]], [0.08, 1.05], materials.glassEdge),
    createBox(materials.charcoal, pipeX, [y[0] + 0.05, y[0] + 0.085], [1, 1.92]),
    createBox(materials.charcoal, pipeX, sliceRange(y, 0.04, 0.4), [1.89, 1.92]),
    createCylinder(materials.charcoal, sliceRange(x, 0.37, 0.63), sliceRange(y, 0.27, 0.53), [1.85, 1.89]),
  ];
}

export function createToilet(x: Range, y: Range): Part[] {
  return [
    createCylinder(materials.porcelain, sliceRange(x, 0.17, 0.83), sliceRange(y, 0.2, 0.88), [0, 0.36], 1.3),
    createCushion(materials.porcelain, x, sliceRange(y, 0.22, 1), [0.35, 0.42], 0.2),
    createCushion(materials.water, sliceRange(x, 0.24, 0.76), sliceRange(y, 0.42, 0.86), [0.41, 0.43], 0.2),
    createCushion(materials.porcelain, x, sliceRange(y, 0, 0.27), [0.3, 0.8], 0.04),
    createCylinder(materials.steel, sliceRange(x, 0.42, 0.58), sliceRange(y, 0.09, 0.18), [0.8, 0.815]),
  ];
}

export function createBasin(x: Range, y: Range): Part[] {
  const style = { bodyColor: materials.wood, doorColor: materials.lightWood, handleColor: materials.charcoal };
  return [
    ...createCabinet(insetRange(x, 0.015), y, [0, 0.72], style),
    createCushion(materials.porcelain, x, y, [0.72, 0.83], 0.04),
    createCushion(materials.water, sliceRange(x, 0.16, 0.84), sliceRange(y, 0.28, 0.86), [0.82, 0.842], 0.12),
    ...createTap(getRangeCenter(x), y[0] + 0.04, 0.76),
  ];
}
