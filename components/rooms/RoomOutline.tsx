import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { PlanGraphic, PlanMarker } from '@/components/floorPlan/PlanGraphic';
import { sceneColors } from '@/config/theme';
import { convertToScreenPoint, createRoomPlanShape, fitViewport, type Viewport } from '@/domain/arrange/planShape';
import { getBounds, getRoomPolygon, type Point, type RoomShape } from '@/domain/geometry';
import type { Opening } from '@/types/records';

const MARGIN_FRACTION = 0.11;

interface RoomOutlineProps {
  room: RoomShape & { openings: readonly Opening[] };
  /** The side of the square drawing, in points. */
  size: number;
  pin?: Point | null;
}

export function getOutlineViewport(room: RoomShape, size: number): Viewport {
  const padding = { x: size * MARGIN_FRACTION, y: size * MARGIN_FRACTION };
  return fitViewport(getBounds(getRoomPolygon(room)), { width: size, height: size }, padding, Infinity);
}

/** A room's plan with its windows and doors. */
export function RoomOutline({ room, size, pin }: RoomOutlineProps): ReactElement {
  const viewport = getOutlineViewport(room, size);
  return (
    <Svg aria-hidden width={size} height={size}>
      <PlanGraphic shape={createRoomPlanShape(room, [])} viewport={viewport} floorColor={sceneColors.linen} />
      {pin && <PlanMarker point={convertToScreenPoint(viewport, pin)} radius={9} />}
    </Svg>
  );
}
