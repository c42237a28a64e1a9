import { getDirectionDegrees, type Point } from '@/domain/geometry';

import { getFloorFinish, type FloorFinish } from './floorFinishes';
import { addFloor } from './floors';
import { createWallFrame, MeshBuilder, type MeshData } from './mesh';
import { createWallBaseParts, createWallParts } from './models/walls';
import type { Part } from './parts';
import { addParts } from './solids';
import type { SceneRoom } from './types';
import { layOutWalls, type WallRun } from './wallLayout';
import { addWallLighting } from './wallLighting';

/** Walls are grouped by the direction that they face, which bounds the draw calls for any number of rooms. */
const WALL_SECTOR_COUNT = 16;

/** Outer walls that face about the same way. One of the two meshes is drawn, depending on the camera. */
export interface WallSector {
  index: number;
  normal: Point;
  heightM: number;
  full: MeshData;
  cut: MeshData;
}

export interface ModelMeshes {
  solids: MeshData;
  /** Translucent and unlit. */
  decals: MeshData;
}

export interface Structure extends ModelMeshes {
  sectors: WallSector[];
}

/** Changes to the look of the rooms, for a renovation's preview. */
export interface StructureStyle {
  floorFinish?: FloorFinish;
  /** Parts in the frame of the run's wall, which are cut away with it. */
  createWallOverlay?: (run: WallRun, isCut: boolean) => Part[];
}

function addWall(builder: MeshBuilder, run: WallRun, isCut: boolean, style: StructureStyle): void {
  const overlay = style.createWallOverlay?.(run, isCut) ?? [];
  addParts(builder, createWallFrame(run.wall), [...createWallParts(run, isCut), ...overlay]);
}

function buildWalls(runs: readonly WallRun[], isCut: boolean, style: StructureStyle): MeshData {
  const builder = new MeshBuilder();
  for (const run of runs) addWall(builder, run, isCut, style);
  return builder.build();
}

function getSectorIndex(normal: Point): number {
  return Math.round((getDirectionDegrees(normal) / 360) * WALL_SECTOR_COUNT) % WALL_SECTOR_COUNT;
}

function buildSectors(runs: readonly WallRun[], style: StructureStyle): WallSector[] {
  return Array.from({ length: WALL_SECTOR_COUNT }, (_, index) => index).flatMap((index) => {
    const sectorRuns = runs.filter(({ wall }) => getSectorIndex(wall.normal) === index);
    const [firstRun] = sectorRuns;
    if (!firstRun) return [];
    const heightM = Math.max(...sectorRuns.map((run) => run.heightM));
    return [
      {
        index,
        normal: firstRun.wall.normal,
        heightM,
        full: buildWalls(sectorRuns, false, style),
        cut: buildWalls(sectorRuns, true, style),
      },
    ];
  });
}

/** Floors, walls and openings. They do not depend on furniture, so moving an item does not rebuild them. */
export function buildStructure(
  rooms: readonly SceneRoom[],
  hiddenRooms: readonly SceneRoom[] = [],
  style: StructureStyle = {},
): Structure {
  const solids = new MeshBuilder();
  const decals = new MeshBuilder();
  const runs = layOutWalls(rooms, hiddenRooms);
  for (const room of rooms) addFloor(solids, decals, room, style.floorFinish ?? getFloorFinish(room.name));
  for (const run of runs) {
    addParts(solids, createWallFrame(run.wall), createWallBaseParts(run));
    if (!run.canStand) addWall(solids, run, true, style);
    addWallLighting(decals, run);
  }
  return {
    solids: solids.build(),
    decals: decals.build(),
    sectors: buildSectors(
      runs.filter((run) => run.canStand),
      style,
    ),
  };
}
