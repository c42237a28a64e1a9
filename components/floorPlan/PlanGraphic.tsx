import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Polygon } from 'react-native-svg';

import { colors, sceneColors } from '@/config/theme';
import {
  convertToScreenPoint,
  mapPlanShape,
  type PlanOpening,
  type PlanShape,
  type Viewport,
} from '@/domain/arrange/planShape';
import {
  clampNumber,
  getDistance,
  getMidpoint,
  getSegmentDirection,
  isPointInPolygon,
  offsetPoint,
  WALL_THICKNESS_M,
  type Point,
  type Segment,
} from '@/domain/geometry';

/** Wider doors slide or fold, and are drawn without a swing. */
const MAX_SWINGING_DOOR_WIDTH_M = 1.2;

export function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

export function getWallWidth(scale: number): number {
  return clampNumber(WALL_THICKNESS_M * scale, 2, 8);
}

function getLineProps({ start, end }: Segment): Record<'x1' | 'y1' | 'x2' | 'y2', number> {
  return { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
}

/** Consecutive walls that meet form one line, which gives their corner a clean joint at any angle. */
function getWallPath(walls: readonly Segment[]): string {
  return walls
    .map(({ start, end }, index) => {
      const previous = walls[index - 1];
      return previous && getDistance(previous.end, start) < 1
        ? `L${formatPoints([end])}`
        : `M${formatPoints([start, end])}`;
    })
    .join(' ');
}

/** The leaf, and the quarter circle that it sweeps into the room. */
function getSwingPath(door: Segment, outline: PlanShape['outline']): string {
  const direction = getSegmentDirection(door);
  const normal = { x: -direction.y, y: direction.x };
  const radius = getDistance(door.start, door.end);
  const side =
    !outline || isPointInPolygon(offsetPoint(getMidpoint(door.start, door.end), normal, radius / 4), outline) ? 1 : -1;
  const tip = offsetPoint(door.start, normal, radius * side);
  return `M${formatPoints([door.start, tip])} A${radius},${radius} 0 0 ${side === 1 ? 0 : 1} ${formatPoints([door.end])}`;
}

/** A dot at `point`, which is in points. */
export function PlanMarker({ point, radius }: { point: Point; radius: number }): ReactElement {
  return (
    <Circle cx={point.x} cy={point.y} r={radius} fill={colors.highlight} stroke={colors.ink} strokeWidth={radius / 4} />
  );
}

interface OpeningGraphicProps {
  /** In points, as is `outline`. */
  opening: PlanOpening;
  outline: PlanShape['outline'];
  scale: number;
  floorColor: string;
}

function OpeningGraphic({ opening, outline, scale, floorColor }: OpeningGraphicProps): ReactElement {
  const line = getLineProps(opening);
  const wallWidth = getWallWidth(scale);
  if (opening.kind === 'window') {
    return (
      <G>
        <Line {...line} stroke={colors.sky} strokeWidth={wallWidth + 0.6} />
        <Line {...line} stroke={colors.card} strokeWidth={wallWidth / 4} />
      </G>
    );
  }
  const isSwinging = getDistance(opening.start, opening.end) <= MAX_SWINGING_DOOR_WIDTH_M * scale;
  return (
    <G>
      <Line {...line} stroke={floorColor} strokeWidth={wallWidth + 1} />
      {opening.kind === 'door' && isSwinging && (
        <Path d={getSwingPath(opening, outline)} fill="none" stroke={colors['control-border']} strokeWidth={1} />
      )}
      {opening.kind === 'door' && !isSwinging && <Line {...line} stroke={colors['control-border']} strokeWidth={1.5} />}
    </G>
  );
}

interface PlanGraphicProps {
  shape: PlanShape;
  viewport: Viewport;
  floorColor?: string;
  wallColor?: string;
}

/** One room in plan view, as the content of an Svg. */
export function PlanGraphic({
  shape,
  viewport,
  floorColor = colors.paper,
  wallColor = sceneColors.wallTop,
}: PlanGraphicProps): ReactElement {
  const { outline, walls, openings, furniture } = mapPlanShape(shape, (point) => convertToScreenPoint(viewport, point));
  return (
    <G>
      {outline && <Polygon points={formatPoints(outline)} fill={floorColor} />}
      {furniture.map((footprint, index) => (
        <Polygon
          key={index}
          points={formatPoints(footprint)}
          fill={colors.card}
          fillOpacity={0.55}
          stroke={colors.border}
          strokeLinejoin="round"
        />
      ))}
      <Path
        d={getWallPath(walls)}
        fill="none"
        stroke={wallColor}
        strokeWidth={getWallWidth(viewport.scale)}
        strokeLinecap="square"
      />
      {openings.map((opening, index) => (
        <OpeningGraphic
          key={index}
          opening={opening}
          outline={outline}
          scale={viewport.scale}
          floorColor={floorColor}
        />
      ))}
    </G>
  );
}
