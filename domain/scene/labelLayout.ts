import { clampNumber, doBoundsOverlap, type Bounds, type Point } from '@/domain/geometry';

export interface LabelBox {
  id: string;
  /** The screen position for the centre of the label. */
  anchor: Point;
  width: number;
  height: number;
}

const GAP = 3;
/** Displacements to try, in label widths and heights. */
const DISPLACEMENTS = [
  { x: 0, y: 0 },
  { x: 0, y: 0.5 },
  { x: 0, y: -0.5 },
  { x: 0.3, y: 0 },
  { x: -0.3, y: 0 },
  { x: 0, y: 1.15 },
  { x: 0, y: -1.15 },
];

/**
 * Returns the top-left corner of each label that fits in `area` without overlapping another.
 * Earlier labels take priority; a label whose anchor is outside `area` or that finds no space is omitted.
 */
export function layOutLabels(labels: readonly LabelBox[], area: Bounds): Record<string, Point> {
  const positions: Record<string, Point> = {};
  const occupied: Bounds[] = [];
  for (const { id, anchor, width, height } of labels) {
    const isAnchorVisible =
      anchor.x >= area.minX && anchor.x <= area.maxX && anchor.y >= area.minY && anchor.y <= area.maxY;
    if (!isAnchorVisible || height > area.maxY - area.minY) continue;
    for (const displacement of DISPLACEMENTS) {
      const minX = clampNumber(anchor.x + (displacement.x - 0.5) * width, area.minX, area.maxX - width);
      const minY = clampNumber(anchor.y + (displacement.y - 0.5) * height, area.minY, area.maxY - height);
      const bounds = { minX, minY, maxX: minX + width, maxY: minY + height };
      if (occupied.some((other) => doBoundsOverlap(bounds, other, GAP))) continue;
      occupied.push(bounds);
      positions[id] = { x: minX, y: minY };
      break;
    }
  }
  return positions;
}
