/** Metres, with y up. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** The axes are unit vectors. */
export interface Pose {
  position: Vector3;
  xAxis: Vector3;
  yAxis: Vector3;
  zAxis: Vector3;
}

/** One ARCore frame in world coordinates, which can shift and turn from one frame to the next. */
export interface TrackedFrame {
  /** The same physical point in every frame of a session. */
  anchor: Pose;
  /** Looks along its negative z axis. */
  camera: Pose;
  /** Along the ray through the reticle, nearest first. */
  depthHits: Vector3[];
  planeHits: Vector3[];
  upwardPlaneCenters: Vector3[];
}

/** The ray through the reticle, relative to the session's anchor. */
export interface Aim {
  origin: Vector3;
  direction: Vector3;
  /** The surface that the ray meets. */
  hit?: Vector3;
  floorElevationM?: number;
}

/** A plane further below the camera than this belongs to a lower storey. */
const MAX_CAMERA_HEIGHT_M = 2.2;

function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function convertToLocalDirection({ xAxis, yAxis, zAxis }: Pose, direction: Vector3): Vector3 {
  return { x: getDotProduct(direction, xAxis), y: getDotProduct(direction, yAxis), z: getDotProduct(direction, zAxis) };
}

function convertToLocalPoint(pose: Pose, { x, y, z }: Vector3): Vector3 {
  return convertToLocalDirection(pose, { x: x - pose.position.x, y: y - pose.position.y, z: z - pose.position.z });
}

/** The lowest upward-facing plane of the camera's storey; tables and beds lie above it. */
function findFloorElevation(planeElevationsM: number[], cameraElevationM: number): number | undefined {
  const candidatesM = planeElevationsM.filter(
    (elevationM) => elevationM < cameraElevationM && elevationM > cameraElevationM - MAX_CAMERA_HEIGHT_M,
  );
  return candidatesM.length > 0 ? Math.min(...candidatesM) : undefined;
}

export function computeAim({ anchor, camera, depthHits, planeHits, upwardPlaneCenters }: TrackedFrame): Aim {
  const origin = convertToLocalPoint(anchor, camera.position);
  // A plane's polygon is convex and can span an alcove, so a depth hit takes precedence even when it is further away.
  const hit = depthHits[0] ?? planeHits[0];
  const planeElevationsM = upwardPlaneCenters.map((center) => convertToLocalPoint(anchor, center).y);
  return {
    origin,
    direction: convertToLocalDirection(anchor, { x: -camera.zAxis.x, y: -camera.zAxis.y, z: -camera.zAxis.z }),
    hit: hit && convertToLocalPoint(anchor, hit),
    floorElevationM: findFloorElevation(planeElevationsM, origin.y),
  };
}
