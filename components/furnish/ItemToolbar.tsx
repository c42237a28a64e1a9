import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { shadows, sizes } from '@/config/theme';
import { getFurnitureHeight } from '@/domain/furniture/catalog';
import { getFurnitureName } from '@/domain/furniture/names';
import { getFootprintPolygon } from '@/domain/furniture/placement';
import { clampNumber, getBounds, getBoundsCenter, type Point } from '@/domain/geometry';
import { createProjection } from '@/domain/scene/camera';
import { getFloorPlacement } from '@/domain/scene/contents';
import type { SceneItem, SceneRoom } from '@/domain/scene/types';
import type { CameraController, CameraView } from '@/stores/cameraController';
import type { ItemDragController } from '@/stores/itemDragController';

const GAP = 8;

/** Above the item, or below it where the header leaves no space. */
function getToolbarPosition(
  item: SceneItem,
  room: SceneRoom,
  { pose, viewport, insets }: CameraView,
  width: number,
): Point {
  const corners = getFootprintPolygon({ ...item, ...getFloorPlacement(room, item) });
  const points = [0, getFurnitureHeight(item.kind)].flatMap((height) =>
    corners.map((corner) => ({ ...corner, height })),
  );
  const bounds = getBounds(points.map(createProjection(pose, viewport)));
  const aboveY = bounds.minY - GAP - sizes.target;
  return {
    x: clampNumber(getBoundsCenter(bounds).x - width / 2, GAP, viewport.width - width - GAP),
    y: clampNumber(
      aboveY >= insets.top ? aboveY : bounds.maxY + GAP,
      insets.top,
      viewport.height - insets.bottom - sizes.target - GAP,
    ),
  };
}

interface ItemToolbarProps {
  item: SceneItem;
  room: SceneRoom;
  camera: CameraController;
  drag: ItemDragController;
  onRotate: () => void;
  onRemove: () => void;
}

/** Follows the selected item through a shared value, so that a drag renders nothing. */
export function ItemToolbar({ item, room, camera, drag, onRotate, onRemove }: ItemToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const position = useSharedValue<Point | null>(null);
  const name = getFurnitureName(item.kind);

  useEffect(() => {
    function updatePosition(): void {
      const view = camera.getView();
      if (view && width > 0) position.set(getToolbarPosition(drag.getShownItem(item), room, view, width));
    }
    updatePosition();
    const unsubscribers = [camera.subscribe(updatePosition), drag.subscribe(updatePosition)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [camera, drag, item, room, width, position]);

  const positionStyle = useAnimatedStyle(() => {
    const point = position.get();
    return { opacity: point ? 1 : 0, transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }] };
  });

  return (
    <Animated.View
      style={[{ position: 'absolute', top: 0, left: 0 }, positionStyle]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View className="flex-row items-center rounded-full bg-card pl-4" style={shadows.floating}>
        <Text variant="emphasis" maxFontSizeMultiplier={1.4} className="pr-1">
          {name}
        </Text>
        <IconButton variant="plain" icon="refresh-outline" label={t('furnish.rotate', { name })} onPress={onRotate} />
        <IconButton variant="danger" icon="trash-outline" label={t('furnish.remove', { name })} onPress={onRemove} />
      </View>
    </Animated.View>
  );
}
