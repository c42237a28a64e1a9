import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { colors } from '@/config/theme';
import { LENGTH_LABEL_SIZE } from '@/domain/arrange/lengthLabels';
import { convertToScreenPoint, fitViewport, type PlanShape } from '@/domain/arrange/planShape';
import { getBounds, type Point } from '@/domain/geometry';

import { PlanGraphic, PlanMarker } from './PlanGraphic';
import { useLayoutSize } from './useLayoutSize';
import { WallLengths } from './WallLengths';

const MAX_SCALE = 70;
const PADDING = { x: LENGTH_LABEL_SIZE.width + 6, y: LENGTH_LABEL_SIZE.height + 10 };

interface PlanPreviewProps {
  label: string;
  shape: PlanShape;
  /** Drawn faintly, without measurements. */
  contextShapes?: readonly PlanShape[];
  markers?: readonly Point[];
}

/** A measured plan that fills its parent. */
export function PlanPreview({ label, shape, contextShapes = [], markers = [] }: PlanPreviewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const points = [shape, ...contextShapes].flatMap(({ walls }) => walls.flatMap(({ start, end }) => [start, end]));
  const hasContent = points.length + markers.length > 0;
  const viewport =
    size && hasContent ? fitViewport(getBounds([...points, ...markers]), size, PADDING, MAX_SCALE) : null;

  return (
    <View accessible role="img" aria-label={label} className="flex-1" onLayout={handleLayout}>
      {size && viewport && (
        <View className="absolute inset-0">
          <Svg width={size.width} height={size.height}>
            {contextShapes.map((contextShape, index) => (
              <PlanGraphic
                key={index}
                shape={contextShape}
                viewport={viewport}
                floorColor={colors.inset}
                wallColor={colors.sage}
              />
            ))}
            <PlanGraphic shape={shape} viewport={viewport} />
            {markers.map((marker, index) => (
              <PlanMarker key={index} point={convertToScreenPoint(viewport, marker)} radius={4.5} />
            ))}
          </Svg>
          <WallLengths shape={shape} viewport={viewport} />
        </View>
      )}
    </View>
  );
}
