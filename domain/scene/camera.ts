import { convertToRadians, getDotProduct, rotatePoint, type Point } from '@/domain/geometry';

import type { ScenePoint } from './types';

export const FIELD_OF_VIEW_DEG = 22;

export interface CameraAngles {
  /** Around the vertical axis; at 0 the camera is on the +y side of its target. */
  azimuthDeg: number;
  /** From the vertical. */
  polarDeg: number;
}

export interface CameraPose extends CameraAngles {
  target: ScenePoint;
  distanceM: number;
  /** The screen y at which `target` appears: the middle of the uncovered part of the view. */
  centerY: number;
}

export interface Viewport {
  width: number;
  height: number;
}

/** The heights, in points, that other views cover at the top and the bottom. */
export interface Insets {
  top: number;
  bottom: number;
}

export const DEFAULT_ANGLES: CameraAngles = { azimuthDeg: 41, polarDeg: 53 };

/** A wall is far, and stands at full height, when its normal points away from the camera by more than this. */
const FAR_WALL_THRESHOLD = 0.12;

/** The plan direction from the target towards the camera. */
export function getViewerDirection({ azimuthDeg }: Pick<CameraAngles, 'azimuthDeg'>): Point {
  return { x: Math.sin(convertToRadians(azimuthDeg)), y: Math.cos(convertToRadians(azimuthDeg)) };
}

/** The axis of a room turned by `rotationDeg` that looks most like `screenDirection`, as a unit vector. */
export function getNearestRoomAxis(screenDirection: Point, angles: CameraAngles, rotationDeg: number): Point {
  const { x, y } = rotatePoint(screenDirection, -angles.azimuthDeg - rotationDeg);
  return Math.abs(x) >= Math.abs(y) ? { x: Math.sign(x), y: 0 } : { x: 0, y: Math.sign(y) };
}

export function isWallFar(normal: Point, angles: CameraAngles): boolean {
  return getDotProduct(normal, getViewerDirection(angles)) < -FAR_WALL_THRESHOLD;
}

/** Unit vectors: screen right, screen up, and from the target towards the camera. */
export function getCameraAxes(angles: CameraAngles): { right: ScenePoint; up: ScenePoint; back: ScenePoint } {
  const { x, y } = getViewerDirection(angles);
  const [sine, cosine] = [Math.sin(convertToRadians(angles.polarDeg)), Math.cos(convertToRadians(angles.polarDeg))];
  return {
    right: { x: y, y: -x, height: 0 },
    up: { x: -x * cosine, y: -y * cosine, height: sine },
    back: { x: x * sine, y: y * sine, height: cosine },
  };
}

export function offsetScenePoint(point: ScenePoint, direction: ScenePoint, distance: number): ScenePoint {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
    height: point.height + direction.height * distance,
  };
}

export function getCameraPosition(pose: CameraPose): ScenePoint {
  return offsetScenePoint(pose.target, getCameraAxes(pose).back, pose.distanceM);
}

/** Screen points per metre at a depth of one metre. */
export function getFocalLength(viewport: Viewport): number {
  return viewport.height / 2 / Math.tan(convertToRadians(FIELD_OF_VIEW_DEG / 2));
}

/** Returns the projection to screen points, which also gives each point's depth from the camera. */
export function createProjection(
  pose: CameraPose,
  viewport: Viewport,
): (point: ScenePoint) => Point & { depthM: number } {
  const { right, up, back } = getCameraAxes(pose);
  const focalLength = getFocalLength(viewport);
  return (point) => {
    const getComponent = (axis: ScenePoint): number =>
      (point.x - pose.target.x) * axis.x +
      (point.y - pose.target.y) * axis.y +
      (point.height - pose.target.height) * axis.height;
    const depthM = pose.distanceM - getComponent(back);
    return {
      x: viewport.width / 2 + (getComponent(right) * focalLength) / depthM,
      y: pose.centerY - (getComponent(up) * focalLength) / depthM,
      depthM,
    };
  };
}

/** The plan position at `height` that appears at `screenPoint`. */
export function unprojectPoint(screenPoint: Point, height: number, pose: CameraPose, viewport: Viewport): Point {
  const { right, up, back } = getCameraAxes(pose);
  const focalLength = getFocalLength(viewport);
  const forward = { x: -back.x, y: -back.y, height: -back.height };
  const sideways = offsetScenePoint(forward, right, (screenPoint.x - viewport.width / 2) / focalLength);
  const ray = offsetScenePoint(sideways, up, (pose.centerY - screenPoint.y) / focalLength);
  const position = getCameraPosition(pose);
  const { x, y } = offsetScenePoint(position, ray, (height - position.height) / Math.min(ray.height, -0.01));
  return { x, y };
}

export function interpolatePoses(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  const mix = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    target: {
      x: mix(start.target.x, end.target.x),
      y: mix(start.target.y, end.target.y),
      height: mix(start.target.height, end.target.height),
    },
    azimuthDeg: mix(start.azimuthDeg, end.azimuthDeg),
    polarDeg: mix(start.polarDeg, end.polarDeg),
    distanceM: start.distanceM * (end.distanceM / start.distanceM) ** fraction,
    centerY: mix(start.centerY, end.centerY),
  };
}
