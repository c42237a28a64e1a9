import { useCallback, useEffect, useRef } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getDotProduct, type Point } from '@/domain/geometry';
import { createProjection, getViewerDirection } from '@/domain/scene/camera';
import { layOutLabels } from '@/domain/scene/labelLayout';
import type { SceneLabel } from '@/domain/scene/labels';
import type { CameraController } from '@/stores/cameraController';

export type LabelPositions = SharedValue<Record<string, Point>>;

const EDGE_MARGIN = 6;
const MINIMUM_FACING = 0.15;

/** Keeps the screen positions of `labels` in a shared value, so that a camera move renders no component. */
export function useProjectedPositions(
  camera: CameraController,
  labels: readonly SceneLabel[],
): { positions: LabelPositions; setLabelSize: (id: string, size: LayoutRectangle) => void } {
  const positions = useSharedValue<Record<string, Point>>({});
  const sizes = useRef(new Map<string, LayoutRectangle>());

  const updatePositions = useCallback(() => {
    const view = camera.getView();
    if (!view) return;
    const { pose, viewport, insets } = view;
    const projectPoint = createProjection(pose, viewport);
    const boxes = labels.flatMap(({ id, anchor, wallNormal, fixtureKind }) => {
      const size = sizes.current.get(id);
      if (!size || (wallNormal && getDotProduct(wallNormal, getViewerDirection(pose)) < MINIMUM_FACING)) return [];
      const { x, y } = projectPoint(anchor);
      return [
        { id, anchor: { x, y: fixtureKind ? y - size.height * 0.7 : y }, width: size.width, height: size.height },
      ];
    });
    const area = {
      minX: EDGE_MARGIN,
      maxX: viewport.width - EDGE_MARGIN,
      minY: insets.top,
      maxY: viewport.height - insets.bottom,
    };
    positions.set(layOutLabels(boxes, area));
  }, [camera, labels, positions]);

  useEffect(() => {
    updatePositions();
    return camera.subscribe(updatePositions);
  }, [camera, updatePositions]);

  function setLabelSize(id: string, size: LayoutRectangle): void {
    if (size.width === 0) return;
    sizes.current.set(id, size);
    updatePositions();
  }

  return { positions, setLabelSize };
}
