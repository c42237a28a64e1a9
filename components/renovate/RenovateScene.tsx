import { useMemo, type ReactElement } from 'react';

import { createSceneGesture } from '@/components/scene/cameraGestures';
import { DECAL_LAYERS, SceneMesh } from '@/components/scene/SceneMesh';
import { SceneView, type SceneContent } from '@/components/scene/SceneView';
import type { RenovationPlan } from '@/domain/renovation/plan';
import { buildPreview, getPreviewAzimuth } from '@/domain/renovation/preview';
import { DEFAULT_ANGLES } from '@/domain/scene/camera';
import type { SceneRoom } from '@/domain/scene/types';
import { useCameraController } from '@/hooks/scene/useCameraController';

interface RenovateSceneProps extends Omit<SceneContent, 'rooms'> {
  room: SceneRoom;
  plan: RenovationPlan | null;
  isAfter: boolean;
}

export function RenovateScene({ room, plan, isAfter, furniture, ...content }: RenovateSceneProps): ReactElement {
  const camera = useCameraController();
  const preview = useMemo(() => plan && buildPreview(plan, room), [plan, room]);
  const azimuthDeg = plan ? getPreviewAzimuth(plan, room) : DEFAULT_ANGLES.azimuthDeg;
  const angles = useMemo(() => ({ ...DEFAULT_ANGLES, azimuthDeg }), [azimuthDeg]);
  const shownPreview = isAfter ? preview : null;
  const fittings = shownPreview?.fittings;

  return (
    <SceneView
      {...content}
      camera={camera}
      rooms={[room]}
      furniture={fittings ? [] : furniture}
      angles={angles}
      structureStyle={shownPreview?.style}
      gesture={createSceneGesture(camera)}
    >
      {fittings && (
        <>
          <SceneMesh data={fittings.solids} />
          <SceneMesh data={fittings.decals} decalLayer={DECAL_LAYERS.contents} />
        </>
      )}
    </SceneView>
  );
}
