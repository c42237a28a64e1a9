import { materials } from '@/config/sceneTheme';
import { getSignedArea, offsetPoint, rotatePoint, type Point, type Polygon } from '@/domain/geometry';

import { parseColor, UP, type Frame, type LinearColor, type MeshBuilder } from './mesh';
import { insetRange, type Range } from './parts';

/** Heights of the flat layers on a floor, far enough apart for a 16-bit depth buffer. */
export const LAYER_HEIGHTS_M = { floorDetail: 0.006, highlight: 0.01, contactShadow: 0.032 } as const;

const SHADOW_COLOR = parseColor(materials.shadow);
/** Opacity at fractions of a shadow's width: a steep start and a long tail. */
const FALLOFF_BANDS = [
  { start: 0, end: 0.4, startAlpha: 1, endAlpha: 0.32 },
  { start: 0.4, end: 1, startAlpha: 0.32, endAlpha: 0 },
];

export interface FlatStyle {
  height: number;
  color: LinearColor;
  brightness?: number;
  /** One opacity for the polygon, or one for each corner. */
  alpha?: number | readonly number[];
}

/** Adds a horizontal convex polygon of either winding order. */
export function addFlatPolygon(builder: MeshBuilder, frame: Frame, polygon: Polygon, style: FlatStyle): void {
  const { height, color, brightness, alpha = 1 } = style;
  const vertexIndices = polygon.map(({ x, y }, index) =>
    builder.addVertex(frame, { x, y, height }, UP, color, brightness, typeof alpha === 'number' ? alpha : alpha[index]),
  );
  builder.addFace(frame, getSignedArea(polygon) < 0 ? vertexIndices.reverse() : vertexIndices);
}

export function createRectangle([left, right]: Range, [back, front]: Range): Polygon {
  return [
    { x: left, y: back },
    { x: right, y: back },
    { x: right, y: front },
    { x: left, y: front },
  ];
}

export interface ShadowStyle {
  height: number;
  widthM: number;
  alpha: number;
}

export interface Ray {
  origin: Point;
  direction: Point;
}

/** Fills the area between each two consecutive `rays` with a shadow that fades along them. */
export function addShadowStrip(builder: MeshBuilder, frame: Frame, rays: readonly Ray[], style: ShadowStyle): void {
  const getPoint = (ray: Ray, fraction: number): Point =>
    offsetPoint(ray.origin, ray.direction, fraction * style.widthM);
  rays.forEach((ray, index) => {
    const next = rays[index + 1];
    if (!next) return;
    for (const { start, end, startAlpha, endAlpha } of FALLOFF_BANDS) {
      const polygon = [getPoint(ray, start), getPoint(next, start), getPoint(next, end), getPoint(ray, end)];
      const alpha = [startAlpha, startAlpha, endAlpha, endAlpha].map((factor) => factor * style.alpha);
      addFlatPolygon(builder, frame, polygon, { height: style.height, color: SHADOW_COLOR, alpha });
    }
  });
}

/** A soft shadow under an object that covers `x` and `y`. */
export function addContactShadow(builder: MeshBuilder, frame: Frame, x: Range, y: Range, style: ShadowStyle): void {
  const core = createRectangle(insetRange(x, style.widthM / 4), insetRange(y, style.widthM / 4));
  const rays = core.flatMap((origin, corner) =>
    [180, 225, 270].map((degrees) => ({ origin, direction: rotatePoint({ x: 1, y: 0 }, degrees + corner * 90) })),
  );
  addFlatPolygon(builder, frame, core, { height: style.height, color: SHADOW_COLOR, alpha: style.alpha });
  addShadowStrip(builder, frame, [...rays, ...rays.slice(0, 1)], style);
}
