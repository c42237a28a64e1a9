import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pointerStyles } from '@/components/ui/styles';
import { Text } from '@/components/ui/Text';
import { layOutLengthLabels, LENGTH_LABEL_SIZE } from '@/domain/arrange/lengthLabels';
import type { PlanShape, Viewport } from '@/domain/arrange/planShape';
import { formatLength } from '@/domain/numbers';

const { width, height } = LENGTH_LABEL_SIZE;

/** The lengths of a plan's outer walls, over its Svg. They are part of the drawing and do not scale with text. */
export function WallLengths({ shape, viewport }: { shape: PlanShape; viewport: Viewport }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, pointerStyles.none]}>
      {layOutLengthLabels(shape, viewport).map(({ x, y, lengthM }, index) => (
        <Text
          key={index}
          variant="tag"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="absolute text-center"
          style={{ left: x - width / 2, top: y - height / 2, width }}
        >
          {formatLength(lengthM)}
        </Text>
      ))}
    </View>
  );
}
