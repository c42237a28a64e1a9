import { useThree } from '@react-three/fiber';
import { useEffect, useState, type ReactElement } from 'react';

import type { MeshData } from '@/domain/scene/mesh';

interface SceneMeshProps {
  data: MeshData;
  /** Draws the mesh translucent and unlit, after the decals of lower layers. */
  decalLayer?: number;
}

export function SceneMesh({ data, decalLayer }: SceneMeshProps): ReactElement | null {
  // three frees GPU buffers only when a geometry is disposed, so new data gets a new geometry through its key.
  const [current, setCurrent] = useState({ data, version: 0 });
  if (current.data !== data) setCurrent({ data, version: current.version + 1 });

  // fiber requests no frame when an object is removed.
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => () => invalidate(), [data, invalidate]);

  if (data.indices.length === 0) return null;

  return (
    <mesh frustumCulled={false} renderOrder={decalLayer ?? 0}>
      <bufferGeometry key={current.version}>
        <bufferAttribute attach="attributes-position" args={[data.positions, 3]} />
        <bufferAttribute attach="attributes-normal" args={[data.normals, 3]} />
        <bufferAttribute attach="attributes-color" args={[data.colors, 4]} />
        <bufferAttribute attach="index" args={[data.indices, 1]} />
      </bufferGeometry>
      {decalLayer === undefined ? (
        <meshLambertMaterial vertexColors />
      ) : (
        <meshBasicMaterial vertexColors transparent depthWrite={false} />
      )}
    </mesh>
  );
}

export const DECAL_LAYERS = { highlight: 1, structure: 2, contents: 3, selection: 4 } as const;
