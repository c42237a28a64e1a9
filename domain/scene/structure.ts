import { getDirectionDegrees, type Point } from '@/domain/geometry';

import { addFloor } from './floors';
import { createWallFrame, MeshBuilder, type MeshData } from './mesh';
import { createWallBaseParts, createWallParts } from './models/walls';
import { addParts } from './solids';
import type { SceneRoom } from './types';
import { layOutWalls, type WallRun } from './wallLayout';
import { addWallLighting } from './wallLighting';

/** Walls are grouped by the direction that they face, which bounds the draw calls for any number of rooms. */
export const WALL_SECTOR_COUNT = 16;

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

function buildWalls(runs: readonly WallRun[], isCut: boolean): MeshData {
  const builder = new MeshBuilder();
  for (const run of runs) addParts(builder, createWallFrame(run.wall), createWallParts(run, isCut));
  return builder.build();
}

export function getSectorIndex(normal: Point): number {
  return Math.round((getDirectionDegrees(normal) / 360) * WALL_SECTOR_COUNT) % WALL_SECTOR_COUNT;
}

function buildSectors(runs: readonly WallRun[]): WallSector[] {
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
        full: buildWalls(sectorRuns, false),
        cut: buildWalls(sectorRuns, true),
      },
    ];
  });
}

/** Floors, walls and openings. They do not depend on furniture, so moving an item does not rebuild them. */
export function buildStructure(rooms: readonly SceneRoom[], hiddenRooms: readonly SceneRoom[] = []): Structure {
  const solids = new MeshBuilder();
  const decals = new MeshBuilder();
  const runs = layOutWalls(rooms, hiddenRooms);
  for (const room of rooms) addFloor(solids, decals, room);
  for (const run of runs) {
    const frame = createWallFrame(run.wall);
    addParts(solids, frame, createWallBaseParts(run));
    if (!run.canStand) addParts(solids, frame, createWallParts(run, true));
    addWallLighting(decals, run);
  }
  return { solids: solids.build(), decals: decals.build(), sectors: buildSectors(runs.filter((run) => run.canStand)) };
}
