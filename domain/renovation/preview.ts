import { createWallFootprint } from '@/domain/furniture/freeSpace';
import { getDotProduct, getPlacedWalls, getSpanLength, rotatePoint, type Point } from '@/domain/geometry';
import { DEFAULT_ANGLES, getViewerDirection, type CameraAngles } from '@/domain/scene/camera';
import { addFootprintShadow, addItem, getFloorPlacement } from '@/domain/scene/contents';
import { FLOOR_FINISHES } from '@/domain/scene/floorFinishes';
import { getInitialAngles } from '@/domain/scene/framing';
import { createFrame, createWallFrame, MeshBuilder } from '@/domain/scene/mesh';
import { addParts } from '@/domain/scene/solids';
import type { ModelMeshes, StructureStyle } from '@/domain/scene/structure';
import type { SceneRoom } from '@/domain/scene/types';
import { projectOpenings } from '@/domain/scene/wallOpenings';

import type { Fitting } from './bathroomPlan';
import { createIslandParts, createRunParts, createWallUnitParts } from './kitchenModel';
import { UNIT_DEPTH_M, type KitchenPlan } from './kitchenPlan';
import type { RenovationPlan } from './plan';
import { createInsulationParts, createNewWindowParts, createWallTileParts } from './wallOverlays';

export interface RenovationPreview {
  style: StructureStyle;
  /** Fittings that replace the room's furniture. */
  fittings: ModelMeshes | null;
}

function buildKitchenPreview(kitchen: KitchenPlan, room: SceneRoom): RenovationPreview {
  const [solids, decals] = [new MeshBuilder(), new MeshBuilder()];
  const wall = getPlacedWalls(room)[kitchen.wall.index] ?? kitchen.wall;
  const windows = projectOpenings(room, wall.index, wall);
  const runFootprint = createWallFootprint(wall, kitchen.run, UNIT_DEPTH_M);
  addParts(solids, createWallFrame(wall), createRunParts(kitchen, windows));
  addFootprintShadow(decals, createFrame(runFootprint), runFootprint);
  if (kitchen.island) {
    const frame = createFrame(getFloorPlacement(room, kitchen.island));
    addParts(solids, frame, createIslandParts(kitchen.island));
    addFootprintShadow(decals, frame, kitchen.island);
  }
  return {
    style: {
      floorFinish: FLOOR_FINISHES.stone,
      createWallOverlay: (run, isCut) => (isCut ? [] : createWallUnitParts(kitchen, windows, run)),
    },
    fittings: { solids: solids.build(), decals: decals.build() },
  };
}

function buildBathroomPreview(fittings: readonly Fitting[], room: SceneRoom): RenovationPreview {
  const [solids, decals] = [new MeshBuilder(), new MeshBuilder()];
  for (const fitting of fittings) addItem(solids, decals, createFrame(getFloorPlacement(room, fitting)), fitting);
  return {
    style: { floorFinish: FLOOR_FINISHES.stone, createWallOverlay: createWallTileParts },
    fittings: { solids: solids.build(), decals: decals.build() },
  };
}

export function buildPreview(plan: RenovationPlan, room: SceneRoom): RenovationPreview {
  switch (plan.kind) {
    case 'insulation':
      return { style: { createWallOverlay: createInsulationParts }, fittings: null };
    case 'windows':
      return { style: { createWallOverlay: createNewWindowParts }, fittings: null };
    case 'kitchen':
      return buildKitchenPreview(plan.kitchen, room);
    case 'bathroom':
      return buildBathroomPreview(plan.fittings, room);
  }
}

/** The outward normals, in floor coordinates, of the walls that the work is on. */
function getWorkWalls(plan: RenovationPlan, room: SceneRoom): { normal: Point; weight: number }[] {
  if (plan.kind === 'kitchen') return [{ normal: rotatePoint(plan.kitchen.wall.normal, room.rotationDeg), weight: 1 }];
  if (plan.kind === 'bathroom') {
    return plan.fittings.map(({ rotationDeg, widthM }) => ({
      normal: rotatePoint({ x: 0, y: -1 }, rotationDeg + room.rotationDeg),
      weight: widthM,
    }));
  }
  return plan.runs.map((run) => ({
    normal: run.wall.normal,
    weight: plan.kind === 'windows' ? run.openings.length : getSpanLength(run),
  }));
}

/** The corner view in which most of the work is on walls that stand at full height. */
export function getPreviewAzimuth(plan: RenovationPlan, room: SceneRoom): number {
  const walls = getWorkWalls(plan, room);
  const getScore = (angles: CameraAngles): number => {
    const viewerDirection = getViewerDirection(getInitialAngles([room], angles));
    return walls.reduce(
      (score, { normal, weight }) => score + (getDotProduct(normal, viewerDirection) < 0 ? weight : 0),
      0,
    );
  };
  return [0, -90, 90, 180]
    .map((turnDeg) => ({ ...DEFAULT_ANGLES, azimuthDeg: DEFAULT_ANGLES.azimuthDeg + turnDeg }))
    .reduce((best, angles) => (getScore(angles) > getScore(best) + 0.01 ? angles : best)).azimuthDeg;
}
