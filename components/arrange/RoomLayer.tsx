import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import { formatPoints, PlanGraphic } from '@/components/floorPlan/PlanGraphic';
import { Text } from '@/components/ui/Text';
import { colors, sceneColors } from '@/config/theme';
import { convertToScreenPoint, type PlanShape, type Viewport } from '@/domain/arrange/planShape';
import { getRoomCenter } from '@/domain/arrange/snapping';
import { getInteriorPoint, getRoomPolygon } from '@/domain/geometry';
import { formatArea } from '@/domain/numbers';
import type { Room } from '@/types/records';

import type { DragPreview } from './dragPreview';
import { PlacedLayer } from './PlacedLayer';

/** In points. The margin holds the outer half of the walls. */
const MARGIN = 8;
const LABEL_HEIGHT = 56;
const MIN_NAME_SPACE = 30;
const MIN_LABEL_WIDTH = 44;
const MIN_AREA_SPACE = 52;

interface RoomLayerProps {
  room: Room;
  shape: PlanShape;
  viewport: Viewport;
  preview: SharedValue<DragPreview | null>;
  isSelected: boolean;
}

export function RoomLayer({ room, shape, viewport, preview, isSelected }: RoomLayerProps): ReactElement {
  const { id, rotationDeg } = room;
  const { scale } = viewport;
  const size = { width: room.widthM * scale + 2 * MARGIN, height: room.lengthM * scale + 2 * MARGIN };
  const roomViewport = { scale, offset: { x: MARGIN, y: MARGIN } };
  const outline = getRoomPolygon(room).map((corner) => convertToScreenPoint(roomViewport, corner));
  const labelCenter = convertToScreenPoint(roomViewport, getInteriorPoint(getRoomPolygon(room)));
  const isSideways = Math.round(rotationDeg / 90) % 2 !== 0;
  const labelWidth = (isSideways ? room.lengthM : room.widthM) * scale - MARGIN;
  const labelSpace = Math.min(room.widthM, room.lengthM) * scale;

  const overlapStyle = useAnimatedStyle(() => {
    const dragged = preview.get();
    return { opacity: dragged?.id === id && dragged.isOverlapping ? 1 : 0 };
  });
  const uprightStyle = useAnimatedStyle(() => {
    const dragged = preview.get();
    return { transform: [{ rotate: `${-(dragged?.id === id ? dragged.rotationDeg : rotationDeg)}deg` }] };
  });

  return (
    <PlacedLayer
      id={id}
      placement={{ ...getRoomCenter(room), rotationDeg }}
      size={size}
      viewport={viewport}
      preview={preview}
    >
      <Svg {...size}>
        <PlanGraphic
          shape={shape}
          viewport={roomViewport}
          floorColor={isSelected ? sceneColors.focusedFloor : colors.paper}
          wallColor={isSelected ? colors.primary : sceneColors.wallTop}
        />
      </Svg>
      {isSelected && (
        <Animated.View style={[StyleSheet.absoluteFill, overlapStyle]}>
          <Svg {...size}>
            <Polygon
              points={formatPoints(outline)}
              fill={colors['danger-tint']}
              fillOpacity={0.85}
              stroke={colors.danger}
              strokeWidth={3}
            />
          </Svg>
        </Animated.View>
      )}
      {labelSpace >= MIN_NAME_SPACE && labelWidth >= MIN_LABEL_WIDTH && (
        <Animated.View
          style={[
            styles.label,
            { width: labelWidth, left: labelCenter.x - labelWidth / 2, top: labelCenter.y - LABEL_HEIGHT / 2 },
            uprightStyle,
          ]}
        >
          <Text variant="emphasis" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {room.name}
          </Text>
          {labelSpace >= MIN_AREA_SPACE && (
            <Text variant="tab" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {formatArea(room.areaM2)}
            </Text>
          )}
        </Animated.View>
      )}
    </PlacedLayer>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: LABEL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
