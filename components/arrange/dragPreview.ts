import type { Placement } from '@/domain/geometry';

/** Where the dragged room or opening is drawn. It lives in a shared value, so a drag renders nothing. */
export interface DragPreview extends Placement {
  id: string;
  isOverlapping: boolean;
}

/** In points. */
export const DRAG_ACTIVATION_DISTANCE = 4;
