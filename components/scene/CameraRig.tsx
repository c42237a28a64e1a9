import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useRef, type ReactElement } from 'react';
import { AppState } from 'react-native';
// Import only types from three: fiber's native build loads the CommonJS build, so a value import adds a second copy.
import type { DirectionalLight } from 'three';

import { lightIntensities, materials } from '@/config/sceneTheme';
import { createProjection, getCameraAxes, getCameraPosition } from '@/domain/scene/camera';
import type { CameraController } from '@/stores/cameraController';

/** The light follows the camera, so that the model is lit from the front at every orbit angle. */
const SUN = { azimuthOffsetDeg: -30, polarDeg: 42 };
const MINIMUM_NEAR_M = 0.5;

/** Applies the controller's pose to the three.js camera, and requests a frame whenever it changes. */
export function CameraRig({ camera }: { camera: CameraController }): ReactElement {
  const invalidate = useThree((state) => state.invalidate);
  const sun = useRef<DirectionalLight>(null);

  useEffect(() => {
    const unsubscribe = camera.subscribe(() => invalidate());
    // The pose may have changed between the first frame and this subscription.
    invalidate();
    // iOS suspends GL work while the app is inactive.
    const subscription = AppState.addEventListener('change', () => invalidate());
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [camera, invalidate]);

  useFrame(({ camera: threeCamera }) => {
    const view = camera.getView();
    if (!view) return;
    const { pose, viewport, sphere } = view;
    const position = getCameraPosition(pose);
    // Android may give a 16-bit depth buffer, so the depth range hugs the scene.
    const { depthM } = createProjection(pose, viewport)(sphere.center);
    threeCamera.near = Math.max(MINIMUM_NEAR_M, depthM - sphere.radiusM);
    threeCamera.far = Math.max(threeCamera.near + 1, depthM + sphere.radiusM);
    threeCamera.position.set(position.x, position.height, position.y);
    threeCamera.lookAt(pose.target.x, pose.target.height, pose.target.y);
    threeCamera.setViewOffset(
      viewport.width,
      viewport.height,
      0,
      viewport.height / 2 - pose.centerY,
      viewport.width,
      viewport.height,
    );

    const { back } = getCameraAxes({ azimuthDeg: pose.azimuthDeg + SUN.azimuthOffsetDeg, polarDeg: SUN.polarDeg });
    sun.current?.position.set(back.x, back.height, back.y);
  });

  return (
    <>
      <hemisphereLight args={[materials.skyLight, materials.groundLight, lightIntensities.hemisphere]} />
      <directionalLight ref={sun} args={[materials.sunLight, lightIntensities.sun]} />
    </>
  );
}
