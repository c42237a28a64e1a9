import type { ReactElement } from 'react';

import type { ModelMeshes, Structure } from '@/domain/scene/structure';
import type { CameraController } from '@/stores/cameraController';

import { CameraRig } from './CameraRig';
import { CutawayMesh } from './CutawayMesh';
import { DECAL_LAYERS, SceneMesh } from './SceneMesh';

interface SceneModelProps {
  camera: CameraController;
  structure: Structure;
  contents: ModelMeshes;
}

export function SceneModel({ camera, structure, contents }: SceneModelProps): ReactElement {
  return (
    <>
      <CameraRig camera={camera} />
      <SceneMesh data={structure.solids} />
      <SceneMesh data={structure.decals} decalLayer={DECAL_LAYERS.structure} />
      {structure.sectors.map((sector) => (
        <CutawayMesh key={sector.index} sector={sector} camera={camera} />
      ))}
      <SceneMesh data={contents.solids} />
      <SceneMesh data={contents.decals} decalLayer={DECAL_LAYERS.contents} />
    </>
  );
}
