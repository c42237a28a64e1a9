import { rotatePoint, type Placement, type Point, type Wall } from '@/domain/geometry';

import type { ScenePoint } from './types';

/** Indexed triangles in three.js coordinates (plan x, height, plan y), with linear RGBA vertex colours. */
export interface MeshData {
  positions: Float32Array;
  normals: Float32Array;
  colors: Float32Array;
  indices: Uint32Array;
}

/** Local plan axes in floor coordinates. The axes may be mirrored. */
export interface Frame {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

export type LinearColor = readonly [red: number, green: number, blue: number];

export const UP: ScenePoint = { x: 0, y: 0, height: 1 };

export function createFrame({ x, y, rotationDeg }: Placement): Frame {
  const xAxis = rotatePoint({ x: 1, y: 0 }, rotationDeg);
  return { origin: { x, y }, xAxis, yAxis: { x: -xAxis.y, y: xAxis.x } };
}

export const IDENTITY_FRAME = createFrame({ x: 0, y: 0, rotationDeg: 0 });

/** x runs along `wall` from its start, and y points into the room. */
export function createWallFrame(wall: Wall): Frame {
  return { origin: wall.start, xAxis: wall.direction, yAxis: { x: -wall.normal.x, y: -wall.normal.y } };
}

function transformPoint({ origin, xAxis, yAxis }: Frame, { x, y }: Point): Point {
  return { x: origin.x + xAxis.x * x + yAxis.x * y, y: origin.y + xAxis.y * x + yAxis.y * y };
}

/** Converts `#RRGGBB` in sRGB to the linear values that vertex colours hold. */
export function parseColor(hex: string): LinearColor {
  const readChannel = (offset: number): number => {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return [readChannel(1), readChannel(3), readChannel(5)];
}

/** Collects many shapes into one mesh, so that they cost one draw call. */
export class MeshBuilder {
  private readonly positions: number[] = [];
  private readonly normals: number[] = [];
  private readonly colors: number[] = [];
  private readonly indices: number[] = [];

  /** Returns the index of the vertex. `point` and `normal` are local to `frame`. */
  addVertex(
    frame: Frame,
    point: ScenePoint,
    normal: ScenePoint,
    color: LinearColor,
    brightness = 1,
    alpha = 1,
  ): number {
    const { x, y } = transformPoint(frame, point);
    const { xAxis, yAxis } = frame;
    this.positions.push(x, point.height, y);
    this.normals.push(xAxis.x * normal.x + yAxis.x * normal.y, normal.height, xAxis.y * normal.x + yAxis.y * normal.y);
    this.colors.push(color[0] * brightness, color[1] * brightness, color[2] * brightness, alpha);
    return this.positions.length / 3 - 1;
  }

  /** Adds a convex face whose vertices run clockwise, seen from its front in the unmirrored `frame`. */
  addFace({ xAxis, yAxis }: Frame, vertexIndices: readonly number[]): void {
    const isMirrored = xAxis.x * yAxis.y - xAxis.y * yAxis.x < 0;
    const first = vertexIndices[0] ?? 0;
    for (let index = 2; index < vertexIndices.length; index += 1) {
      const previous = vertexIndices[index - 1] ?? first;
      const current = vertexIndices[index] ?? first;
      if (isMirrored) this.indices.push(first, previous, current);
      else this.indices.push(first, current, previous);
    }
  }

  build(): MeshData {
    return {
      positions: new Float32Array(this.positions),
      normals: new Float32Array(this.normals),
      colors: new Float32Array(this.colors),
      indices: new Uint32Array(this.indices),
    };
  }
}
