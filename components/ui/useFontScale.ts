import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** In points at the default text size. A 393-point window falls below it at a font scale of about 1.35. */
const MIN_WIDTH_FOR_COLUMNS = 290;

interface FontScale {
  /** The system's text size as body text applies it, from 1 to `MAX_FONT_SCALE`. */
  fontScale: number;
  /** True when two texts no longer fit side by side, so that columns have to stack. */
  isLargeText: boolean;
}

export function useFontScale(): FontScale {
  const window = useWindowDimensions();
  const fontScale = Math.min(Math.max(window.fontScale, 1), MAX_FONT_SCALE);
  return { fontScale, isLargeText: window.width / fontScale < MIN_WIDTH_FOR_COLUMNS };
}
