import { clampNumber, type Point } from '@/domain/geometry';

import { unprojectPoint, type CameraPose, type Viewport } from './camera';
import type { ScenePoint } from './types';

const AZIMUTH_DEG_PER_POINT = 0.4;
const POLAR_DEG_PER_POINT = 0.2;
const POLAR_LIMITS_DEG = { minimum: 12, maximum: 70 };
const MINIMUM_DISTANCE_M = 9;

export function orbitCamera(pose: CameraPose, drag: Point): CameraPose {
  return {
    ...pose,
    azimuthDeg: pose.azimuthDeg - drag.x * AZIMUTH_DEG_PER_POINT,
    polarDeg: clampNumber(
      pose.polarDeg - drag.y * POLAR_DEG_PER_POINT,
      POLAR_LIMITS_DEG.minimum,
      POLAR_LIMITS_DEG.maximum,
    ),
  };
}

/** A `scale` above 1 moves closer. */
export function zoomCamera(pose: CameraPose, scale: number, maximumDistanceM: number): CameraPose {
  const minimumDistanceM = Math.min(MINIMUM_DISTANCE_M, pose.distanceM);
  return {
    ...pose,
    distanceM: clampNumber(pose.distanceM / scale, minimumDistanceM, Math.max(maximumDistanceM, pose.distanceM)),
  };
}

/** The floor follows the fingers, and the target stays within `limit` so that the home cannot leave the view. */
export function panCamera(
  pose: CameraPose,
  drag: Point,
  viewport: Viewport,
  limit: { center: ScenePoint; radiusM: number },
): CameraPose {
  const { height } = pose.target;
  const target = unprojectPoint({ x: viewport.width / 2 - drag.x, y: pose.centerY - drag.y }, height, pose, viewport);
  const clampAxis = (value: number, center: number): number =>
    clampNumber(value, center - limit.radiusM * Math.SQRT1_2, center + limit.radiusM * Math.SQRT1_2);
  return {
    ...pose,
    target: { x: clampAxis(target.x, limit.center.x), y: clampAxis(target.y, limit.center.y), height },
  };
}
