import { materials } from '@/config/sceneTheme';

import {
  createBox,
  createCushion,
  createCylinder,
  createDisc,
  createRange,
  getRangeCenter,
  getRangeSize,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '../parts';
import { createCabinet } from './storage';

export const WORKTOP_HEIGHT_M = 0.9;

export interface KitchenStyle {
  bodyColor: string;
  doorColor: string;
  handleColor: string;
  worktopColor: string;
}

const SAGE_KITCHEN = {
  bodyColor: materials.sage,
  doorColor: materials.sage,
  handleColor: materials.wallTop,
  worktopColor: materials.porcelain,
};

export function createBaseUnits(x: Range, y: Range, style: KitchenStyle): Part[] {
  return [
    createBox(materials.wallTop, insetRange(x, 0.01), [y[0] + 0.01, y[1] - 0.08], [0, 0.1]),
    ...createCabinet(insetRange(x, 0.003), y, [0.1, WORKTOP_HEIGHT_M - 0.045], style),
    createBox(style.worktopColor, x, y, [WORKTOP_HEIGHT_M - 0.045, WORKTOP_HEIGHT_M]),
  ];
}

/** A mixer tap whose spout points to the front. */
export function createTap(centerX: number, backY: number, baseM: number, color: string = materials.charcoal): Part[] {
  const x = createRange(centerX, 0.035);
  return [
    createBox(color, x, [backY, backY + 0.035], [baseM, baseM + 0.19]),
    createBox(color, x, [backY, backY + 0.16], [baseM + 0.19, baseM + 0.22]),
  ];
}

export function createSink(x: Range, y: Range): Part[] {
  const bowlY = sliceRange(y, 0.22, 0.86);
  return [
    createBox(materials.steel, x, bowlY, [WORKTOP_HEIGHT_M, WORKTOP_HEIGHT_M + 0.01]),
    createBox(materials.water, insetRange(x, 0.045), insetRange(bowlY, 0.045), [
      WORKTOP_HEIGHT_M,
      WORKTOP_HEIGHT_M + 0.018,
    ]),
    ...createTap(getRangeCenter(x), sliceRange(y, 0.1, 1)[0], WORKTOP_HEIGHT_M),
  ];
}

export function createHobAndOven(x: Range, y: Range): Part[] {
  const getBurnerCenters = (range: Range): number[] => [...sliceRange(range, 0.3, 0.7)];
  const burnerSizeM = Math.min(getRangeSize(x), getRangeSize(y)) * 0.26;
  return [
    createBox(materials.charcoal, insetRange(x, 0.03), insetRange(y, 0.05), [
      WORKTOP_HEIGHT_M,
      WORKTOP_HEIGHT_M + 0.012,
    ]),
    ...getBurnerCenters(x).flatMap((burnerX) =>
      getBurnerCenters(y).map((burnerY) =>
        createCylinder(materials.steel, createRange(burnerX, burnerSizeM), createRange(burnerY, burnerSizeM), [
          WORKTOP_HEIGHT_M,
          WORKTOP_HEIGHT_M + 0.024,
        ]),
      ),
    ),
    createBox(materials.steel, insetRange(x, 0.015), [y[1] - 0.05, y[1] - 0.01], [0.14, 0.84]),
    createBox(materials.charcoal, insetRange(x, 0.07), [y[1] - 0.01, y[1]], [0.25, 0.66]),
  ];
}

export function createCounter(x: Range, y: Range): Part[] {
  return [
    ...createBaseUnits(x, y, SAGE_KITCHEN),
    ...createSink(createRange(getRangeCenter(x), Math.min(0.6, getRangeSize(x) * 0.8)), y),
  ];
}

export function createCooker(x: Range, y: Range): Part[] {
  return [createBox(materials.porcelain, x, [y[0], y[1] - 0.03], [0, WORKTOP_HEIGHT_M]), ...createHobAndOven(x, y)];
}

export function createFridge(x: Range, y: Range): Part[] {
  const doorY: Range = [y[1] - 0.08, y[1] - 0.025];
  const handleX = createRange(x[0] + 0.08, 0.03);
  return [
    createBox(materials.steel, insetRange(x, 0.005), [y[0], doorY[0]], [0, 1.8], materials.porcelain),
    createBox(materials.porcelain, x, doorY, [0.05, 0.66]),
    createBox(materials.porcelain, x, doorY, [0.69, 1.8]),
    createBox(materials.wallTop, handleX, [doorY[1], y[1]], [0.36, 0.6]),
    createBox(materials.wallTop, handleX, [doorY[1], y[1]], [0.76, 1.2]),
  ];
}

export function createWasher(x: Range, y: Range): Part[] {
  const doorSizeM = Math.min(0.42, getRangeSize(x) * 0.7);
  const createPorthole = (color: string, sizeM: number, frontM: number): Part =>
    createDisc(color, createRange(getRangeCenter(x), sizeM), frontM, createRange(0.4, sizeM));
  return [
    createCushion(materials.porcelain, x, [y[0], y[1] - 0.03], [0, 0.85], 0.03),
    createBox(materials.steel, insetRange(x, 0.04), [y[1] - 0.04, y[1] - 0.02], [0.7, 0.79]),
    createPorthole(materials.steel, doorSizeM, y[1] - 0.015),
    createPorthole(materials.wallTop, doorSizeM * 0.72, y[1]),
  ];
}
