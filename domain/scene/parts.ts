export type Range = readonly [minimum: number, maximum: number];

/** One solid of a model, described by its bounding box in the model's frame. */
export interface Part {
  /** A disc is a flat upright ellipse on the front of its bounding box. */
  shape: 'box' | 'cushion' | 'cylinder' | 'ball' | 'disc';
  color: string;
  x: Range;
  y: Range;
  height: Range;
  /** The radius of the corners in plan view; a cushion's top edge is rounded too. */
  radiusM?: number;
  /** A cylinder's top radius as a fraction of its bottom radius. */
  topScale?: number;
  topColor?: string;
  /** Faces of a box that other parts cover. Drawn, their edges would show as hairlines. */
  hiddenFaces?: { top?: boolean; ends?: boolean };
}

export function createRange(center: number, size: number): Range {
  return [center - size / 2, center + size / 2];
}

export function getRangeSize([minimum, maximum]: Range): number {
  return maximum - minimum;
}

export function getRangeCenter([minimum, maximum]: Range): number {
  return (minimum + maximum) / 2;
}

export function insetRange(range: Range, insetM: number): Range {
  return createRange(getRangeCenter(range), Math.max(getRangeSize(range) - 2 * insetM, getRangeSize(range) / 5));
}

/** The part of `range` between two fractions of its size. */
export function sliceRange(range: Range, startFraction: number, endFraction: number): Range {
  return [range[0] + getRangeSize(range) * startFraction, range[0] + getRangeSize(range) * endFraction];
}

/** Equal parts of about `targetSizeM`, `gapM` apart. */
export function divideRange(range: Range, targetSizeM: number, gapM = 0): Range[] {
  const count = Math.max(1, Math.round(getRangeSize(range) / targetSizeM));
  return Array.from({ length: count }, (_, index) =>
    insetRange(sliceRange(range, index / count, (index + 1) / count), gapM / 2),
  );
}

/** The first and the last `sizeM` of `range`. */
export function getRangeEnds([minimum, maximum]: Range, sizeM: number): [Range, Range] {
  return [
    [minimum, minimum + sizeM],
    [maximum - sizeM, maximum],
  ];
}

export function createBox(color: string, x: Range, y: Range, height: Range, topColor?: string): Part {
  return { shape: 'box', color, x, y, height, topColor };
}

export function createCushion(color: string, x: Range, y: Range, height: Range, radiusM = 0.06): Part {
  return { shape: 'cushion', color, x, y, height, radiusM };
}

export function createCylinder(color: string, x: Range, y: Range, height: Range, topScale = 1): Part {
  return { shape: 'cylinder', color, x, y, height, topScale };
}

export function createBall(color: string, x: Range, y: Range, height: Range): Part {
  return { shape: 'ball', color, x, y, height };
}

export function createDisc(color: string, x: Range, frontM: number, height: Range): Part {
  return { shape: 'disc', color, x, y: [frontM - 0.01, frontM], height };
}

export function createLegs(color: string, x: Range, y: Range, heightM: number, thicknessM = 0.05): Part[] {
  return getRangeEnds(x, thicknessM).flatMap((legX) =>
    getRangeEnds(y, thicknessM).map((legY) => createBox(color, legX, legY, [0, heightM])),
  );
}
