import {
  getBounds,
  getBoundsCenter,
  getPlacedPolygon,
  getPlacedWalls,
  getRoomArea,
  normalizeDegrees,
  offsetPoint,
} from '@/domain/geometry';

import {
  createProjection,
  DEFAULT_ANGLES,
  getCameraAxes,
  getFocalLength,
  isWallFar,
  offsetScenePoint,
  type CameraAngles,
  type CameraPose,
  type Insets,
  type Viewport,
} from './camera';
import { getRoomHeight, SLAB_THICKNESS_M, type ScenePoint, type SceneRoom } from './types';

export interface Framing {
  rooms: readonly SceneRoom[];
  viewport: Viewport;
  insets: Insets;
  /** The free space around the rooms, in points. */
  margin: number;
}

const MINIMUM_FRAME_HEIGHT = 150;
const FIT_ITERATION_COUNT = 5;
const OUTLINE_MARGIN_M = 0.16;

/** The default angles, turned so that the largest room is seen corner-on whatever its rotation. */
export function getInitialAngles(rooms: readonly SceneRoom[], angles: CameraAngles = DEFAULT_ANGLES): CameraAngles {
  const [largestRoom] = [...rooms].sort((first, second) => getRoomArea(second) - getRoomArea(first));
  const skewDeg = (normalizeDegrees((largestRoom?.rotationDeg ?? 0) + 45) % 90) - 45;
  return { ...angles, azimuthDeg: angles.azimuthDeg - skewDeg };
}

function getOutlinePoints(rooms: readonly SceneRoom[], angles: CameraAngles): ScenePoint[] {
  return rooms.flatMap((room) =>
    getPlacedWalls(room).flatMap((wall) => {
      const heights = isWallFar(wall.normal, angles) ? [-SLAB_THICKNESS_M, getRoomHeight(room)] : [-SLAB_THICKNESS_M];
      return [
        offsetPoint(wall.start, wall.direction, -OUTLINE_MARGIN_M),
        offsetPoint(wall.end, wall.direction, OUTLINE_MARGIN_M),
      ]
        .map((corner) => offsetPoint(corner, wall.normal, OUTLINE_MARGIN_M))
        .flatMap(({ x, y }) => heights.map((height) => ({ x, y, height })));
    }),
  );
}

/** A sphere around everything that is drawn for `rooms`, shadows included. */
export function getBoundingSphere(rooms: readonly SceneRoom[]): { center: ScenePoint; radiusM: number } {
  const bounds = getBounds(rooms.length > 0 ? rooms.flatMap(getPlacedPolygon) : [{ x: 0, y: 0 }]);
  const heightM = Math.max(0, ...rooms.map(getRoomHeight));
  const radiusM = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY, heightM) / 2 + 1.5;
  return { center: { ...getBoundsCenter(bounds), height: heightM / 2 }, radiusM };
}

/** The pose at `angles` that centres `rooms` in the uncovered part of the viewport and fills it. */
export function fitCamera({ rooms, viewport, insets, margin }: Framing, angles: CameraAngles): CameraPose {
  const frameHeight = Math.max(MINIMUM_FRAME_HEIGHT, viewport.height - insets.top - insets.bottom);
  const points = getOutlinePoints(rooms, angles);
  const { center, radiusM } = getBoundingSphere(rooms);
  const { right, up } = getCameraAxes(angles);
  const { azimuthDeg, polarDeg } = angles;
  let pose = { azimuthDeg, polarDeg, target: center, distanceM: radiusM * 8, centerY: insets.top + frameHeight / 2 };
  if (points.length === 0) return pose;

  // Perspective makes the projected bounds depend on the pose, so the fit is refined.
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration += 1) {
    const bounds = getBounds(points.map(createProjection(pose, viewport)));
    const boundsCenter = getBoundsCenter(bounds);
    const metresPerPoint = pose.distanceM / getFocalLength(viewport);
    const shiftedTarget = offsetScenePoint(pose.target, right, (boundsCenter.x - viewport.width / 2) * metresPerPoint);
    const scale = Math.max(
      (bounds.maxX - bounds.minX) / Math.max(1, viewport.width - 2 * margin),
      (bounds.maxY - bounds.minY) / Math.max(1, frameHeight - 2 * margin),
    );
    pose = {
      ...pose,
      target: offsetScenePoint(shiftedTarget, up, (pose.centerY - boundsCenter.y) * metresPerPoint),
      distanceM: pose.distanceM * scale,
    };
  }
  return pose;
}
