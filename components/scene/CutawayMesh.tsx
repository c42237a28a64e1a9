import { useFrame } from '@react-three/fiber';
import { useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Group } from 'three';

import { durationsMs } from '@/config/theme';
import { clampNumber } from '@/domain/geometry';
import { isWallFar } from '@/domain/scene/camera';
import type { WallSector } from '@/domain/scene/structure';
import { CUT_HEIGHT_M } from '@/domain/scene/types';
import type { CameraController } from '@/stores/cameraController';

import { SceneMesh } from './SceneMesh';

/** The first frame after an idle period reports the whole period as its delta. */
const MAXIMUM_DELTA_S = 0.05;

interface CutawayMeshProps {
  sector: WallSector;
  camera: CameraController;
}

/** Walls that rise while they are far from the camera and sink to the cut while they are near. */
export function CutawayMesh({ sector, camera }: CutawayMeshProps): ReactElement {
  const fullGroup = useRef<Group>(null);
  const cutGroup = useRef<Group>(null);
  const riseFraction = useRef<number | null>(null);
  const isMotionReduced = useReducedMotion();

  useFrame(({ invalidate }, deltaS) => {
    const view = camera.getView();
    if (!view || !fullGroup.current || !cutGroup.current) return;
    const goal = isWallFar(sector.normal, view.pose) ? 1 : 0;
    const step = isMotionReduced ? 1 : (Math.min(deltaS, MAXIMUM_DELTA_S) * 1000) / durationsMs.fast;
    const previous = riseFraction.current ?? goal;
    const fraction = clampNumber(goal, previous - step, previous + step);
    const cutScale = Math.min(1, CUT_HEIGHT_M / sector.heightM);

    riseFraction.current = fraction;
    fullGroup.current.scale.setY(cutScale + (1 - cutScale) * fraction);
    fullGroup.current.visible = fraction > 0;
    cutGroup.current.visible = fraction === 0;
    if (fraction !== goal) invalidate();
  });

  return (
    <>
      <group ref={fullGroup}>
        <SceneMesh data={sector.full} />
      </group>
      <group ref={cutGroup}>
        <SceneMesh data={sector.cut} />
      </group>
    </>
  );
}
