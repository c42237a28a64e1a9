import { materials } from '@/config/sceneTheme';

import { addItem } from './contents';
import { addFlatPolygon, createRectangle, LAYER_HEIGHTS_M } from './decals';
import { IDENTITY_FRAME, MeshBuilder, parseColor } from './mesh';
import { createBox, createRange, getRangeEnds, insetRange } from './parts';
import { addParts } from './solids';
import type { ModelMeshes } from './structure';
import type { SceneItem } from './types';

const OUTLINE = { gapM: 0.12, widthM: 0.045, heightM: 0.05 };

/** One item with its selection outline, centred on the origin so that a drag only moves its group. */
export function buildSelectedItem(item: Pick<SceneItem, 'kind' | 'widthM' | 'depthM'>): ModelMeshes {
  const [solids, decals] = [new MeshBuilder(), new MeshBuilder()];
  const x = insetRange(createRange(0, item.widthM), -OUTLINE.gapM);
  const y = insetRange(createRange(0, item.depthM), -OUTLINE.gapM);
  addItem(solids, decals, IDENTITY_FRAME, item);
  addParts(solids, IDENTITY_FRAME, [
    ...getRangeEnds(x, OUTLINE.widthM).map((side) => createBox(materials.mustard, side, y, [0, OUTLINE.heightM])),
    ...getRangeEnds(y, OUTLINE.widthM).map((side) => createBox(materials.mustard, x, side, [0, OUTLINE.heightM])),
  ]);
  const tint = { height: LAYER_HEIGHTS_M.contactShadow, color: parseColor(materials.mustard), alpha: 0.3 };
  addFlatPolygon(decals, IDENTITY_FRAME, createRectangle(x, y), tint);
  return { solids: solids.build(), decals: decals.build() };
}
