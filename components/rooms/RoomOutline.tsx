import type { ReactElement } from 'react';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';

import { colors, sceneColors } from '@/config/theme';
import { getRoomPolygon, getRoomWalls, offsetPoint, type Point, type RoomShape } from '@/domain/geometry';
import type { Opening } from '@/types/records';

const MARGIN_FRACTION = 0.14;

interface RoomOutlineProps {
  room: RoomShape & { openings: readonly Opening[] };
  /** The side of the square drawing, in points. */
  size: number;
  pin?: Point | null;
}

/** The square of room coordinates that the drawing shows. */
export function getOutlineViewport({ widthM, lengthM }: RoomShape): Point & { sideM: number } {
  const sideM = Math.max(widthM, lengthM) * (1 + 2 * MARGIN_FRACTION);
  return { x: (widthM - sideM) / 2, y: (lengthM - sideM) / 2, sideM };
}

/** A room's plan with its windows and doors. */
export function RoomOutline({ room, size, pin }: RoomOutlineProps): ReactElement {
  const { x, y, sideM } = getOutlineViewport(room);
  const metresPerPoint = sideM / size;
  const strokeWidth = Math.max(1.5, size / 45) * metresPerPoint;
  const walls = getRoomWalls(room);
  const points = getRoomPolygon(room).map((corner) => `${corner.x},${corner.y}`);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${x} ${y} ${sideM} ${sideM}`}>
      <Polygon
        points={points.join(' ')}
        fill={sceneColors.linen}
        stroke={sceneColors.wallTop}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
      {room.openings.map((opening) => {
        const direction = walls[opening.wallIndex]?.direction ?? { x: 1, y: 0 };
        const start = offsetPoint(opening, direction, -opening.widthM / 2);
        const end = offsetPoint(opening, direction, opening.widthM / 2);
        const stroke = opening.kind === 'window' ? colors.sky : sceneColors.linen;
        return (
          <Line
            key={opening.id}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={stroke}
            strokeWidth={strokeWidth * 1.15}
          />
        );
      })}
      {pin && (
        <Circle
          cx={pin.x}
          cy={pin.y}
          r={9 * metresPerPoint}
          fill={colors.highlight}
          stroke={colors.ink}
          strokeWidth={2 * metresPerPoint}
        />
      )}
    </Svg>
  );
}
