import { parseColor, UP, type Frame, type MeshBuilder } from './mesh';
import { getRangeCenter, getRangeSize, type Part } from './parts';
import { CUT_HEIGHT_M } from './types';

/** One horizontal outline of a rounded solid. `tilt` is the angle of its normals above the horizon, in radians. */
interface Ring {
  height: number;
  insetM: number;
  scale: number;
  tilt: number;
}

const FLOOR_LEVEL_BRIGHTNESS = 0.8;
const BALL_TILTS = [-1.3, -0.7, -0.1, 0.45, 0.95, 1.35];

/** The outward normals of a rounded rectangle's outline, clockwise in plan view, with the corner of each. */
function createOutline(stepsPerCorner: number): { x: number; y: number; cornerX: number; cornerY: number }[] {
  return [0, 1, 2, 3].flatMap((corner) =>
    Array.from({ length: stepsPerCorner + 1 }, (_, step) => {
      const angle = ((corner + step / stepsPerCorner) * Math.PI) / 2;
      return {
        x: Math.cos(angle),
        y: Math.sin(angle),
        cornerX: corner % 3 === 0 ? 1 : -1,
        cornerY: corner < 2 ? 1 : -1,
      };
    }),
  );
}

const SMALL_CORNER_OUTLINE = createOutline(2);
const LARGE_CORNER_OUTLINE = createOutline(4);

/** Ambient occlusion: sides darken towards the floor. */
function getSideBrightness(height: number): number {
  if (height >= CUT_HEIGHT_M) return 1;
  return FLOOR_LEVEL_BRIGHTNESS + ((1 - FLOOR_LEVEL_BRIGHTNESS) * Math.max(0, height)) / CUT_HEIGHT_M;
}

function addBox(builder: MeshBuilder, frame: Frame, part: Part): void {
  const [[left, right], [back, front], [bottom, top]] = [part.x, part.y, part.height];
  const color = parseColor(part.color);
  const topColor = part.topColor ? parseColor(part.topColor) : color;
  const sides = [
    { start: { x: left, y: back }, end: { x: right, y: back }, normal: { x: 0, y: -1, height: 0 } },
    { start: { x: right, y: back }, end: { x: right, y: front }, normal: { x: 1, y: 0, height: 0 } },
    { start: { x: right, y: front }, end: { x: left, y: front }, normal: { x: 0, y: 1, height: 0 } },
    { start: { x: left, y: front }, end: { x: left, y: back }, normal: { x: -1, y: 0, height: 0 } },
  ];
  for (const { start, end, normal } of sides) {
    if (part.hiddenFaces?.ends && normal.x !== 0) continue;
    const addCorner = (x: number, y: number, height: number): number =>
      builder.addVertex(frame, { x, y, height }, normal, color, getSideBrightness(height));
    builder.addFace(frame, [
      addCorner(start.x, start.y, bottom),
      addCorner(end.x, end.y, bottom),
      addCorner(end.x, end.y, top),
      addCorner(start.x, start.y, top),
    ]);
  }
  if (part.hiddenFaces?.top) return;
  builder.addFace(
    frame,
    sides.map(({ start }) => builder.addVertex(frame, { x: start.x, y: start.y, height: top }, UP, topColor)),
  );
}

function addDisc(builder: MeshBuilder, frame: Frame, part: Part): void {
  const color = parseColor(part.color);
  const vertexIndices = LARGE_CORNER_OUTLINE.map((direction) => {
    const x = getRangeCenter(part.x) + (direction.x * getRangeSize(part.x)) / 2;
    const height = getRangeCenter(part.height) - (direction.y * getRangeSize(part.height)) / 2;
    return builder.addVertex(frame, { x, y: part.y[1], height }, { x: 0, y: 1, height: 0 }, color);
  });
  builder.addFace(frame, vertexIndices);
}

function getRings(part: Part, radiusM: number): Ring[] {
  const [bottom, top] = part.height;
  if (part.shape === 'ball') {
    return BALL_TILTS.map((tilt) => {
      const height = getRangeCenter(part.height) + (Math.sin(tilt) * (top - bottom)) / 2;
      return { height, insetM: 0, scale: Math.cos(tilt), tilt };
    });
  }
  const bottomRing = { height: bottom, insetM: 0, scale: 1, tilt: 0 };
  if (part.shape === 'cylinder') return [bottomRing, { height: top, insetM: 0, scale: part.topScale ?? 1, tilt: 0 }];
  const edgeRadiusM = Math.min(radiusM, (top - bottom) / 2, 0.08);
  return [
    bottomRing,
    { height: top - edgeRadiusM, insetM: 0, scale: 1, tilt: 0.1 },
    { height: top - edgeRadiusM * 0.3, insetM: edgeRadiusM * 0.3, scale: 1, tilt: Math.PI / 4 },
    { height: top, insetM: edgeRadiusM, scale: 1, tilt: Math.PI / 2 },
  ];
}

/** Cylinders and balls have the largest corner radius that their size allows. */
export function getCornerRadius(part: Part): number {
  if (part.shape === 'box') return 0;
  return Math.min(part.radiusM ?? Infinity, getRangeSize(part.x) / 2, getRangeSize(part.y) / 2);
}

function addRoundedSolid(builder: MeshBuilder, frame: Frame, part: Part): void {
  const radiusM = getCornerRadius(part);
  const outline = radiusM > 0.1 ? LARGE_CORNER_OUTLINE : SMALL_CORNER_OUTLINE;
  const [centerX, centerY] = [getRangeCenter(part.x), getRangeCenter(part.y)];
  const [cornerOffsetX, cornerOffsetY] = [getRangeSize(part.x) / 2 - radiusM, getRangeSize(part.y) / 2 - radiusM];
  const color = parseColor(part.color);

  const addRing = ({ height, insetM, scale, tilt }: Ring, isCap: boolean): number[] => {
    const [horizontal, vertical] = [Math.cos(tilt), Math.sin(tilt)];
    const brightness = isCap ? 1 : getSideBrightness(height) * (1 - vertical * vertical) + vertical * vertical;
    return outline.map(({ x, y, cornerX, cornerY }) => {
      const point = {
        x: centerX + (cornerX * cornerOffsetX + x * (radiusM - insetM)) * scale,
        y: centerY + (cornerY * cornerOffsetY + y * (radiusM - insetM)) * scale,
        height,
      };
      const normal = isCap ? UP : { x: x * horizontal, y: y * horizontal, height: vertical };
      return builder.addVertex(frame, point, normal, color, brightness);
    });
  };

  const rings = getRings(part, radiusM);
  let lowerRing: number[] = [];
  for (const ring of rings) {
    const upperRing = addRing(ring, false);
    for (let index = 0; index < lowerRing.length; index += 1) {
      const next = (index + 1) % outline.length;
      builder.addFace(frame, [
        lowerRing[index] ?? 0,
        lowerRing[next] ?? 0,
        upperRing[next] ?? 0,
        upperRing[index] ?? 0,
      ]);
    }
    lowerRing = upperRing;
  }
  const topRing = rings.at(-1);
  builder.addFace(frame, topRing && part.shape === 'cylinder' ? addRing(topRing, true) : lowerRing);
}

/** Solids have no bottom face, because the camera stays above the floor. */
export function addParts(builder: MeshBuilder, frame: Frame, parts: readonly Part[]): void {
  for (const part of parts) {
    if (getRangeSize(part.x) <= 0 || getRangeSize(part.y) <= 0 || getRangeSize(part.height) <= 0) continue;
    if (part.shape === 'box') addBox(builder, frame, part);
    else if (part.shape === 'disc') addDisc(builder, frame, part);
    else addRoundedSolid(builder, frame, part);
  }
}
