import { materials } from '@/config/sceneTheme';
import {
  convertToRoomPoint,
  getCrossProduct,
  getDotProduct,
  getPointAlongSegment,
  getRoomPolygon,
  offsetPoint,
  rotatePoint,
  type Point,
} from '@/domain/geometry';

import { clipToTrapezoids, splitIntoTrapezoids } from './convexPieces';
import { addFlatPolygon, addShadowStrip, LAYER_HEIGHTS_M } from './decals';
import { createFrame, createWallFrame, IDENTITY_FRAME, parseColor, type MeshBuilder } from './mesh';
import { convertToRange, getBaseSpans, PANE_WIDTH_M } from './models/walls';
import { divideRange } from './parts';
import { SLAB_THICKNESS_M } from './types';
import type { WallRun } from './wallLayout';

/** The plan distance that sunlight travels per metre of descent. It enters the walls that are far at first. */
const SUN_TRAVEL: Point = { x: 0.72, y: 0.58 };
const WALL_SHADOW = { height: LAYER_HEIGHTS_M.contactShadow, widthM: 0.5, alpha: 0.17 };
const GROUND_SHADOW = { height: -SLAB_THICKNESS_M, widthM: 1.1, alpha: 0.24 };
const CORNER_FRACTIONS = [0.25, 0.5, 0.75, 1];

function addWallShadows(decals: MeshBuilder, run: WallRun): void {
  const faces = [{ y: run.y[1], direction: { x: 0, y: 1 } }];
  if (run.behind === 'floor') faces.push({ y: run.y[0], direction: { x: 0, y: -1 } });
  for (const span of getBaseSpans(run)) {
    for (const { y, direction } of faces) {
      const rays = convertToRange(span).map((x) => ({ origin: { x, y }, direction }));
      addShadowStrip(decals, createWallFrame(run.wall), rays, WALL_SHADOW);
    }
  }
}

function addGroundShadow(decals: MeshBuilder, { wall, startM, endM, nextNormal }: WallRun): void {
  const end = getPointAlongSegment(wall, endM);
  const rays = [getPointAlongSegment(wall, startM), end].map((origin) => ({ origin, direction: wall.normal }));
  if (nextNormal) {
    const turn = Math.atan2(getCrossProduct(wall.normal, nextNormal), getDotProduct(wall.normal, nextNormal));
    for (const fraction of CORNER_FRACTIONS) {
      rays.push({ origin: end, direction: rotatePoint(wall.normal, (turn * fraction * 180) / Math.PI) });
    }
  }
  addShadowStrip(decals, IDENTITY_FRAME, rays, GROUND_SHADOW);
}

function addSunPatches(decals: MeshBuilder, { room, wall, openings }: WallRun): void {
  const windows = openings.filter(({ kind }) => kind === 'window');
  if (windows.length === 0 || getDotProduct(wall.normal, SUN_TRAVEL) > -0.3) return;
  const trapezoids = splitIntoTrapezoids(getRoomPolygon(room));
  const style = { height: LAYER_HEIGHTS_M.floorDetail, color: parseColor(materials.sunPatch), alpha: 0.42 };
  const projectToFloor = (offsetM: number, heightM: number): Point =>
    convertToRoomPoint(room, offsetPoint(getPointAlongSegment(wall, offsetM), SUN_TRAVEL, heightM));

  for (const opening of windows) {
    const { bottomM, topM } = opening;
    for (const [left, right] of divideRange(convertToRange(opening), PANE_WIDTH_M, 0.08)) {
      const patch = [
        projectToFloor(left, bottomM),
        projectToFloor(right, bottomM),
        projectToFloor(right, topM),
        projectToFloor(left, topM),
      ];
      for (const piece of clipToTrapezoids(patch, trapezoids)) addFlatPolygon(decals, createFrame(room), piece, style);
    }
  }
}

/** Light and shade as translucent polygons, because shadow maps are unreliable on expo-gl. */
export function addWallLighting(decals: MeshBuilder, run: WallRun): void {
  if (run.behind === 'outdoors') addSunPatches(decals, run);
  if (run.behind !== 'floor') addGroundShadow(decals, run);
  addWallShadows(decals, run);
}
