import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/config/theme';

const FADE_HEIGHT = 26;
const OVERHANG = 16;

/** Fades a zoomed model out under the header, so that the header's text stays readable. */
export function TopFade({ height }: { height: number }): ReactElement {
  const gradientId = useId();
  const totalHeight = height + OVERHANG;
  return (
    <View
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: totalHeight, pointerEvents: 'none' }}
      aria-hidden
    >
      <Svg width="100%" height={totalHeight}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={Math.max(0, 1 - FADE_HEIGHT / totalHeight)}
              stopColor={colors['backdrop-top']}
              stopOpacity={1}
            />
            <Stop offset={1} stopColor={colors['backdrop-top']} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={totalHeight} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
