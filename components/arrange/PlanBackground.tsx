import type { ReactElement } from 'react';
import Svg, { Path, Polygon } from 'react-native-svg';

import { formatPoints } from '@/components/floorPlan/PlanGraphic';
import type { Size } from '@/components/floorPlan/useLayoutSize';
import { colors } from '@/config/theme';
import { convertToScreenPoint, type Viewport } from '@/domain/arrange/planShape';
import { getPlacedPolygon, type PlacedRoom } from '@/domain/geometry';

/** In points. */
const MIN_GRID_SPACING = 12;

function listGridPositions(offset: number, spacing: number, length: number): number[] {
  const firstPosition = offset % spacing;
  return Array.from({ length: Math.ceil(length / spacing) + 1 }, (_, index) => firstPosition + index * spacing);
}

interface PlanBackgroundProps {
  size: Size;
  viewport: Viewport;
  guides: readonly PlacedRoom[];
}

/** A one-metre grid, and the floor below in dashed lines. */
export function PlanBackground({ size: { width, height }, viewport, guides }: PlanBackgroundProps): ReactElement {
  const spacing = viewport.scale * Math.ceil(MIN_GRID_SPACING / viewport.scale);
  const gridLines = [
    ...listGridPositions(viewport.offset.x, spacing, width).map((x) => `M${x},0 V${height}`),
    ...listGridPositions(viewport.offset.y, spacing, height).map((y) => `M0,${y} H${width}`),
  ];
  return (
    <Svg width={width} height={height}>
      <Path d={gridLines.join(' ')} stroke={colors.border} strokeWidth={0.5} />
      {guides.map((guide, index) => (
        <Polygon
          key={index}
          points={formatPoints(getPlacedPolygon(guide).map((corner) => convertToScreenPoint(viewport, corner)))}
          fill={colors.track}
          fillOpacity={0.5}
          stroke={colors['control-border']}
          strokeDasharray="5 4"
        />
      ))}
    </Svg>
  );
}
