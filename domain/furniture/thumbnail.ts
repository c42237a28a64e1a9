import { getBounds, getBoundsCenter } from '@/domain/geometry';
import type { Viewport } from '@/domain/scene/camera';
import { createFurnitureParts } from '@/domain/scene/models/furniture';
import { getRangeSize, type Part, type Range } from '@/domain/scene/parts';
import { getCornerRadius } from '@/domain/scene/solids';

import { FURNITURE_CATALOG, isFurnitureKind } from './catalog';

export interface ThumbnailShape {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
  fill: string;
}

/** The other kinds are easier to recognise from the front. */
const KINDS_SEEN_FROM_ABOVE = ['bed', 'rug', 'bath', 'toilet'];
const MAXIMUM_FILL = 0.96;

function getFrontRadius(part: Part): number {
  const largestRadiusM = Math.min(getRangeSize(part.x), getRangeSize(part.height)) / 2;
  if (part.shape === 'ball' || part.shape === 'disc') return largestRadiusM;
  return Math.min(largestRadiusM, part.shape === 'box' ? 0 : (part.radiusM ?? 0.04));
}

/** The 3D model of `kind` as flat rectangles in painting order, centred in `size`. */
export function drawThumbnail(kind: string, size: Viewport): ThumbnailShape[] {
  const { widthM, depthM } = isFurnitureKind(kind) ? FURNITURE_CATALOG[kind] : { widthM: 1, depthM: 1 };
  const isFromAbove = KINDS_SEEN_FROM_ABOVE.includes(kind);
  const faces = createFurnitureParts({ kind, widthM, depthM })
    .map((part) =>
      isFromAbove
        ? {
            x: part.x,
            y: part.y,
            depth: part.height[1],
            radiusM: getCornerRadius(part),
            fill: part.topColor ?? part.color,
          }
        : {
            x: part.x,
            y: [-part.height[1], -part.height[0]] satisfies Range,
            depth: part.y[1],
            radiusM: getFrontRadius(part),
            fill: part.color,
          },
    )
    .sort((first, second) => first.depth - second.depth);

  const bounds = getBounds(
    faces.flatMap(({ x, y }) => [
      { x: x[0], y: y[0] },
      { x: x[1], y: y[1] },
    ]),
  );
  const center = getBoundsCenter(bounds);
  const scale =
    MAXIMUM_FILL * Math.min(size.width / (bounds.maxX - bounds.minX), size.height / (bounds.maxY - bounds.minY));
  return faces.map(({ x, y, radiusM, fill }) => ({
    x: size.width / 2 + (x[0] - center.x) * scale,
    y: size.height / 2 + (y[0] - center.y) * scale,
    width: getRangeSize(x) * scale,
    height: getRangeSize(y) * scale,
    rx: radiusM * scale,
    fill,
  }));
}
