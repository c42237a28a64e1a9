import { createStore } from 'zustand';

import { durationsMs } from '@/config/theme';
import type { Point } from '@/domain/geometry';
import { interpolatePoses, unprojectPoint, type CameraAngles, type CameraPose } from '@/domain/scene/camera';
import { orbitCamera, panCamera, zoomCamera } from '@/domain/scene/cameraMoves';
import { fitCamera, getBoundingSphere, getInitialAngles, type Framing } from '@/domain/scene/framing';
import type { PointerRay } from '@/domain/scene/picking';
import type { ScenePoint, SceneRoom } from '@/domain/scene/types';

export interface CameraView extends Pick<Framing, 'viewport' | 'insets'> {
  pose: CameraPose;
  sphere: { center: ScenePoint; radiusM: number };
}

export interface CameraRequest extends Framing {
  /** Everything that is drawn; `rooms` is the part to frame. */
  sceneRooms: readonly SceneRoom[];
  angles: CameraAngles;
  isAnimated: boolean;
}

/** The camera of one 3D view. It lives outside React and the canvas, so moving it renders no component. */
export interface CameraController {
  /** Null until the first `frameRooms`. */
  getView: () => CameraView | null;
  subscribe: (listener: () => void) => () => void;
  frameRooms: (request: CameraRequest) => void;
  orbit: (drag: Point) => void;
  pan: (drag: Point) => void;
  zoom: (scale: number) => void;
  getPointerRay: (screenPoint: Point) => PointerRay | null;
  stopFlight: () => void;
}

const MAXIMUM_DISTANCE_IN_RADII = 18;

function easeInOut(fraction: number): number {
  return fraction < 0.5 ? 4 * fraction ** 3 : 1 - (2 - 2 * fraction) ** 3 / 2;
}

export function createCameraController(): CameraController {
  const store = createStore<CameraView | null>(() => null);
  let flight: { start: CameraPose; end: CameraPose; frameId: number } | null = null;
  let initialAzimuthDeg: number | null = null;

  function setPose(pose: CameraPose): void {
    store.setState((view) => view && { ...view, pose }, true);
  }

  function stopFlight(): void {
    if (flight) cancelAnimationFrame(flight.frameId);
    flight = null;
  }

  function startFlight(start: CameraPose, end: CameraPose): void {
    let startTimeMs: number | null = null;
    const advanceFlight = (timeMs: number): void => {
      if (!flight) return;
      startTimeMs ??= timeMs;
      const fraction = Math.min(1, (timeMs - startTimeMs) / durationsMs.camera);
      const pose = interpolatePoses(flight.start, flight.end, easeInOut(fraction));
      flight = fraction < 1 ? { ...flight, frameId: requestAnimationFrame(advanceFlight) } : null;
      setPose(pose);
    };
    flight = { start, end, frameId: requestAnimationFrame(advanceFlight) };
  }

  /** A gesture during a flight moves both of its ends, so that the flight still arrives. */
  function moveCamera(move: (pose: CameraPose, view: CameraView) => CameraPose): void {
    const view = store.getState();
    if (!view) return;
    if (flight) flight = { ...flight, start: move(flight.start, view), end: move(flight.end, view) };
    else setPose(move(view.pose, view));
  }

  function frameRooms(request: CameraRequest): void {
    const currentPose = store.getState()?.pose;
    const initialAngles = getInitialAngles(request.sceneRooms, request.angles);
    const keepsOrbit = currentPose && initialAngles.azimuthDeg === initialAzimuthDeg;
    const endPose = fitCamera(request, keepsOrbit ? (flight?.end ?? currentPose) : initialAngles);
    const startPose = request.isAnimated ? currentPose : undefined;
    initialAzimuthDeg = initialAngles.azimuthDeg;

    stopFlight();
    const { viewport, insets, sceneRooms } = request;
    store.setState({ pose: startPose ?? endPose, viewport, insets, sphere: getBoundingSphere(sceneRooms) }, true);
    if (startPose) startFlight(startPose, endPose);
  }

  return {
    getView: store.getState,
    subscribe: store.subscribe,
    frameRooms,
    stopFlight,
    orbit: (drag) => moveCamera((pose) => orbitCamera(pose, drag)),
    pan: (drag) => moveCamera((pose, view) => panCamera(pose, drag, view.viewport, view.sphere)),
    zoom: (scale) =>
      moveCamera((pose, view) => zoomCamera(pose, scale, view.sphere.radiusM * MAXIMUM_DISTANCE_IN_RADII)),
    getPointerRay: (screenPoint) => {
      const view = store.getState();
      return view && ((height) => unprojectPoint(screenPoint, height, view.pose, view.viewport));
    },
  };
}
