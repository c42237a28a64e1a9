import { materials } from '@/config/sceneTheme';

import {
  createBox,
  createCushion,
  createCylinder,
  createDisc,
  createRange,
  divideRange,
  type Part,
  type Range,
} from '../parts';
import type { SceneFixture } from '../types';

export const FIXTURE_DEPTH_M = 0.3;
const BACK_M = -FIXTURE_DEPTH_M / 2;

function createPipe(color: string, centerX: number, height: Range, diameterM = 0.05): Part {
  return createCylinder(color, createRange(centerX, diameterM), createRange(BACK_M + 0.08, diameterM), height);
}

/** Every fixture has pipes or a conduit down to the floor, so that it does not float beside a cut wall. */
const FIXTURE_MODELS: Record<SceneFixture['kind'], Part[]> = {
  waterMain: [
    createPipe(materials.blue, 0, [0, 0.3], 0.09),
    createPipe(materials.mustard, 0, [0.3, 0.46], 0.13),
    createPipe(materials.copper, 0, [0.46, 0.72], 0.07),
    createBox(materials.mustard, createRange(0, 0.05), [BACK_M + 0.08, 0.07], createRange(0.38, 0.05)),
    createCushion(materials.blue, createRange(0, 0.28), [0.06, 0.12], createRange(0.38, 0.08), 0.03),
    createCushion(materials.blue, createRange(0, 0.08), [0.062, 0.118], createRange(0.38, 0.28), 0.03),
  ],
  boiler: [
    ...[-0.12, 0, 0.12].map((x) => createPipe(materials.copper, x, [0, 1])),
    createCushion(materials.porcelain, createRange(0, 0.46), [BACK_M, 0.14], [0.98, 1.7], 0.04),
    createBox(materials.wallTop, createRange(0, 0.34), [0.13, 0.15], [1.04, 1.15]),
    createPipe(materials.steel, 0, [1.7, 1.88], 0.11),
  ],
  fuseBox: [
    createPipe(materials.steel, 0, [0, 1.2]),
    createBox(materials.steel, createRange(0, 0.44), [BACK_M, 0], [1.15, 1.47], materials.porcelain),
    createBox(materials.porcelain, createRange(0, 0.38), [0, 0.012], [1.22, 1.4]),
    ...divideRange(createRange(0, 0.34), 0.068, 0.025).map((x, index) =>
      createBox(index === 0 ? materials.terracotta : materials.charcoal, x, [0.012, 0.03], [1.27, 1.35]),
    ),
  ],
  meter: [
    ...[-0.08, 0.08].map((x) => createPipe(materials.mustard, x, [0, 0.42])),
    createCushion(materials.porcelain, createRange(0, 0.32), [BACK_M, 0.05], [0.38, 0.72], 0.03),
    createDisc(materials.wallTop, createRange(0, 0.2), 0.062, createRange(0.55, 0.2)),
    createDisc(materials.glassHighlight, createRange(0, 0.14), 0.074, createRange(0.55, 0.14)),
  ],
  other: [
    createPipe(materials.steel, 0, [0, 0.45]),
    createCushion(materials.mustard, createRange(0, 0.24), [BACK_M, 0.03], [0.42, 0.68], 0.04),
  ],
};

export function getFixtureParts(kind: SceneFixture['kind']): Part[] {
  return FIXTURE_MODELS[kind];
}
