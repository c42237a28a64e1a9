import { useEffect, useState } from 'react';

import { createCameraController, type CameraController } from '@/stores/cameraController';

export function useCameraController(): CameraController {
  const [camera] = useState(createCameraController);
  useEffect(() => camera.stopFlight, [camera]);
  return camera;
}
