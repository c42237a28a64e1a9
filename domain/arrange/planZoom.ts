import { clampNumber, offsetPoint, type Bounds, type Point, type RoomShape } from '@/domain/geometry';

import { convertToPlanPoint, type Viewport } from './planShape';

/** In points per metre. */
const MAX_SCALE = 100;
/** In points. Android draws each Svg into a bitmap of its full size, and refuses to draw one over 100 MB. */
const MAX_ROOM_SIDE = 1200;

export interface ZoomLimits {
  minScale: number;
  maxScale: number;
  /** The plan point at `screenCenter` stays within these, so that the rooms cannot leave the screen. */
  bounds: Bounds;
  screenCenter: Point;
}

export function getMaxScale(rooms: readonly RoomShape[]): number {
  return Math.min(MAX_SCALE, ...rooms.map(({ widthM, lengthM }) => MAX_ROOM_SIDE / Math.max(widthM, lengthM)));
}

/** The viewport of `scale` that shows `planPoint` at `screenPoint`. */
function anchorViewport(scale: number, planPoint: Point, screenPoint: Point): Viewport {
  return { scale, offset: offsetPoint(screenPoint, planPoint, -scale) };
}

export function centerViewport(scale: number, { x, y }: Point, { bounds, screenCenter }: ZoomLimits): Viewport {
  const center = { x: clampNumber(x, bounds.minX, bounds.maxX), y: clampNumber(y, bounds.minY, bounds.maxY) };
  return anchorViewport(scale, center, screenCenter);
}

/** `change` is in points. */
export function panViewport(viewport: Viewport, change: Point, limits: ZoomLimits): Viewport {
  const center = convertToPlanPoint(viewport, offsetPoint(limits.screenCenter, change, -1));
  return centerViewport(viewport.scale, center, limits);
}

/** Keeps the plan point under `focalPoint` in place, as far as `limits` allow. */
export function zoomViewport(viewport: Viewport, factor: number, focalPoint: Point, limits: ZoomLimits): Viewport {
  const scale = clampNumber(viewport.scale * factor, limits.minScale, limits.maxScale);
  const zoomed = anchorViewport(scale, convertToPlanPoint(viewport, focalPoint), focalPoint);
  return centerViewport(scale, convertToPlanPoint(zoomed, limits.screenCenter), limits);
}
