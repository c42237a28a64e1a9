import { materials } from '@/config/sceneTheme';
import { getBounds, getRoomArea, getRoomPolygon } from '@/domain/geometry';

import { clipToTrapezoids, splitIntoTrapezoids } from './convexPieces';
import { addFlatPolygon, createRectangle, LAYER_HEIGHTS_M, type FlatStyle } from './decals';
import type { FloorFinish } from './floorFinishes';
import { createFrame, MeshBuilder, parseColor, type MeshData } from './mesh';
import { createRange, type Range } from './parts';
import type { SceneRoom } from './types';

const JOINT_WIDTH_M = 0.018;
/** Above this area the planks grow with the room, which bounds the vertex count. */
const FULL_DETAIL_AREA_M2 = 60;

/** A repeatable value in [0, 1) for a plank, so that a rebuilt floor looks the same. */
function hashCell(row: number, column: number): number {
  const value = Math.sin(row * 127.1 + column * 311.7 + 1.3) * 43758.5453;
  return value - Math.floor(value);
}

/** Adds the planks or tiles of `room` to `solids`, and their joints to `decals`. */
export function addFloor(solids: MeshBuilder, decals: MeshBuilder, room: SceneRoom, finish: FloorFinish): void {
  const frame = createFrame(room);
  const polygon = getRoomPolygon(room);
  const trapezoids = splitIntoTrapezoids(polygon);
  const { minX, minY, maxX, maxY } = getBounds(polygon);
  const scale = Math.max(1, Math.sqrt(getRoomArea(room) / FULL_DETAIL_AREA_M2));
  const [lengthM, widthM] = [finish.lengthM * scale, finish.widthM * scale];
  const color = parseColor(finish.color);
  const jointStyle = {
    height: LAYER_HEIGHTS_M.floorDetail,
    color: parseColor(materials.floorJoint),
    alpha: finish.jointAlpha,
  };

  const addRectangle = (builder: MeshBuilder, x: Range, y: Range, style: FlatStyle): void => {
    for (const piece of clipToTrapezoids(createRectangle(x, y), trapezoids))
      addFlatPolygon(builder, frame, piece, style);
  };

  for (let row = 0; minY + row * widthM < maxY; row += 1) {
    const y: Range = [minY + row * widthM, minY + (row + 1) * widthM];
    const startX = minX - (finish.isStaggered ? ((row * 0.38) % 1) * lengthM : 0);
    addRectangle(decals, [minX, maxX], createRange(y[1], JOINT_WIDTH_M * scale), jointStyle);
    for (let column = 0; startX + column * lengthM < maxX; column += 1) {
      const x: Range = [startX + column * lengthM, startX + (column + 1) * lengthM];
      addRectangle(solids, x, y, {
        height: 0,
        color,
        brightness: 1 + (hashCell(row, column) - 0.5) * finish.variation,
      });
      addRectangle(decals, createRange(x[1], JOINT_WIDTH_M * scale), y, jointStyle);
    }
  }
}

/** A translucent tint over the floor of the focused room. */
export function buildFloorHighlight(room: SceneRoom): MeshData {
  const builder = new MeshBuilder();
  const style = { height: LAYER_HEIGHTS_M.highlight, color: parseColor(materials.focusedFloor), alpha: 0.88 };
  for (const trapezoid of splitIntoTrapezoids(getRoomPolygon(room))) {
    addFlatPolygon(builder, createFrame(room), trapezoid, style);
  }
  return builder.build();
}
