import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const COMPACT_WINDOW_HEIGHT = 640;

/** Whether the lowered and half-height panel have room for the essentials only. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_WINDOW_HEIGHT;
}
