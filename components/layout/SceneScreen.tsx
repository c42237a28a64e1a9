import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { pointerStyles } from '@/components/ui/styles';

import { Backdrop } from './Backdrop';
import { ScreenToastOutlet } from './ScreenToastOutlet';

export interface SceneFrame {
  /** The height of the whole screen and of the header at its top. */
  height: number;
  headerHeight: number;
}

interface SceneScreenProps {
  header: ReactNode;
  renderScene: (frame: SceneFrame) => ReactNode;
  /** The panel and other controls over the scene. */
  renderOverlay: (frame: SceneFrame) => ReactNode;
}

const ESTIMATED_HEADER_HEIGHT = 110;

/** A screen filled by a 3D view that never resizes, with a header and an overlay above it. */
export function SceneScreen({ header, renderScene, renderOverlay }: SceneScreenProps): ReactElement {
  const window = useWindowDimensions();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const [measuredHeaderHeight, setMeasuredHeaderHeight] = useState(0);
  // A screen that another one covers may report a height of zero.
  const frame = {
    height: measuredHeight || window.height,
    headerHeight: measuredHeaderHeight || ESTIMATED_HEADER_HEIGHT,
  };
  return (
    <View className="flex-1 overflow-hidden" onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}>
      <Backdrop />
      <View style={StyleSheet.absoluteFill}>{renderScene(frame)}</View>
      <View
        style={pointerStyles.boxNone}
        onLayout={(event) => setMeasuredHeaderHeight(event.nativeEvent.layout.height)}
      >
        {header}
      </View>
      {renderOverlay(frame)}
      <ScreenToastOutlet layer="scene" />
    </View>
  );
}
