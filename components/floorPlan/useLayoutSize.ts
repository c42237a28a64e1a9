import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that takes the returned `onLayout`; null until it is laid out. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [size, ({ nativeEvent: { layout } }) => setSize(layout.width > 0 && layout.height > 0 ? layout : null)];
}
