import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Polygon, Rect } from 'react-native-svg';

import { colors, sceneColors } from '@/config/theme';
import { getFootprintPolygon } from '@/domain/furniture/placement';
import {
  convertToFloorPoint,
  getDistance,
  getMidpoint,
  getPolygonEdges,
  getSegmentDirection,
  rotatePoint,
  subtractPoints,
  type Point,
  type Segment,
} from '@/domain/geometry';
import type { CapturedObject, RoomCapture } from '@/domain/scan/capture';

import type { SampleCapture } from './sampleCaptures';

export const EYE_HEIGHT_M = 1.45;
const NEAR_PLANE_M = 0.05;
const BOARD_THICKNESS_M = 0.05;
const FOCAL_LENGTH = 62;
const OBJECT_COLORS: Record<string, string> = {
  sofa: sceneColors.green,
  television: colors.ink,
  refrigerator: sceneColors.tile,
  stove: sceneColors.wallTop,
  sink: sceneColors.tile,
};

interface Vertex extends Point {
  heightM: number;
}

interface Face {
  vertices: Vertex[];
  color: string;
  /** The opacity of the shade over `color`. */
  shade: number;
  isDetected: boolean;
}

export interface ViewAngles {
  /** Clockwise from the plan's x axis. */
  yawDeg: number;
  /** Positive looks up. */
  pitchDeg: number;
}

function createUprightFace(segment: Segment, bottomM: number, heightM: number): Pick<Face, 'vertices' | 'shade'> {
  const { start, end } = segment;
  return {
    vertices: [
      { ...start, heightM: bottomM },
      { ...end, heightM: bottomM },
      { ...end, heightM: bottomM + heightM },
      { ...start, heightM: bottomM + heightM },
    ],
    shade: 0.08 + 0.1 * Math.abs(getSegmentDirection(segment).y),
  };
}

/** A sofa and a table are a few boxes each, so that they can be recognised. */
function listBoxes(object: CapturedObject): CapturedObject[] {
  const { widthM, depthM, heightM } = object;
  const createBox = (x: number, y: number, size: Partial<CapturedObject>): CapturedObject => ({
    ...object,
    ...convertToFloorPoint(object, { x, y }),
    ...size,
  });
  if (object.category === 'sofa') {
    return [
      createBox(0, -depthM * 0.375, { depthM: depthM / 4 }),
      createBox(0, depthM * 0.125, { depthM: depthM * 0.75, heightM: heightM / 2 }),
    ];
  }
  if (object.category !== 'table') return [object];
  const legs = [-0.4, 0.4].flatMap((x) =>
    [-0.4, 0.4].map((y) => createBox(x * widthM, y * depthM, { widthM: BOARD_THICKNESS_M, depthM: BOARD_THICKNESS_M })),
  );
  return [...legs, createBox(0, 0, { elevationM: heightM - BOARD_THICKNESS_M, heightM: BOARD_THICKNESS_M })];
}

/** From far to near, for the painter's algorithm. */
function listFaces({ capture, viewpoint }: SampleCapture, detected: RoomCapture): Face[] {
  const sortByDistance = <Item,>(items: Item[], getCenter: (item: Item) => Point): Item[] =>
    [...items].sort(
      (first, second) => getDistance(getCenter(second), viewpoint) - getDistance(getCenter(first), viewpoint),
    );
  const floorVertices = (capture.outline ?? []).map((corner) => ({ ...corner, heightM: 0 }));

  return [
    { vertices: floorVertices, color: sceneColors.oak, shade: 0.1, isDetected: false },
    ...capture.walls.map((wall) => ({
      ...createUprightFace(wall, 0, capture.heightM ?? 0),
      color: sceneColors.linen,
      isDetected: detected.walls.includes(wall),
    })),
    ...capture.openings.map((opening) => ({
      ...createUprightFace(opening, opening.sillHeightM, opening.heightM),
      ...(opening.kind === 'window' ? { color: sceneColors.glass, shade: 0 } : { color: sceneColors.wood }),
      isDetected: detected.openings.includes(opening),
    })),
    ...sortByDistance(capture.objects, (object) => object).flatMap((whole) =>
      listBoxes(whole).flatMap((object) => {
        const footprint = getFootprintPolygon(object);
        const topM = object.elevationM + object.heightM;
        const style = {
          color: OBJECT_COLORS[object.category] ?? sceneColors.wood,
          isDetected: detected.objects.includes(whole),
        };
        const sides = sortByDistance(getPolygonEdges(footprint), ({ start, end }) => getMidpoint(start, end)).map(
          (edge) => ({ ...createUprightFace(edge, object.elevationM, object.heightM), ...style }),
        );
        const top = { vertices: footprint.map((corner) => ({ ...corner, heightM: topM })), shade: 0, ...style };
        return topM < EYE_HEIGHT_M ? [...sides, top] : sides;
      }),
    ),
  ];
}

/** Clips the face at the near plane and returns the `points` of its SVG polygon. */
function projectFace({ vertices }: Face, viewpoint: Point, { yawDeg, pitchDeg }: ViewAngles): string {
  const cameraPoints = vertices.map((vertex) => {
    const { x: forward, y: right } = rotatePoint(subtractPoints(vertex, viewpoint), -yawDeg);
    const { x: depth, y: up } = rotatePoint({ x: forward, y: vertex.heightM - EYE_HEIGHT_M }, -pitchDeg);
    return { right, up, depth };
  });
  return cameraPoints
    .flatMap((point, index) => {
      const next = cameraPoints[(index + 1) % cameraPoints.length] ?? point;
      const fraction = (NEAR_PLANE_M - point.depth) / (next.depth - point.depth);
      const crossing = {
        right: point.right + (next.right - point.right) * fraction,
        up: point.up + (next.up - point.up) * fraction,
        depth: NEAR_PLANE_M,
      };
      return [...(point.depth >= NEAR_PLANE_M ? [point] : []), ...(fraction > 0 && fraction < 1 ? [crossing] : [])];
    })
    .map(({ right, up, depth }) => [right, -up].map((value) => ((value * FOCAL_LENGTH) / depth).toFixed(2)).join(','))
    .join(' ');
}

interface SampleRoomPictureProps extends ViewAngles {
  sample: SampleCapture;
  /** The parts of the sample to outline, as RoomPlan does. */
  detected: RoomCapture;
}

/** A perspective drawing that stands in for the camera image. */
export function SampleRoomPicture({ sample, detected, ...angles }: SampleRoomPictureProps): ReactElement {
  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="-70 -70 140 140"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect x={-70} y={-70} width={140} height={140} fill={sceneColors.stone} />
      {listFaces(sample, detected).map((face, index) => {
        const points = projectFace(face, sample.viewpoint, angles);
        if (!points) return null;
        return (
          <G key={index}>
            <Polygon points={points} fill={face.color} />
            <Polygon
              points={points}
              fill={colors.ink}
              fillOpacity={face.shade}
              stroke={face.isDetected ? colors['on-dark'] : 'none'}
              strokeWidth={0.6}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
    </Svg>
  );
}
