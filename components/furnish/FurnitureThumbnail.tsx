import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/config/theme';
import { drawThumbnail } from '@/domain/furniture/thumbnail';

interface FurnitureThumbnailProps {
  kind: string;
  width: number;
  height: number;
}

export const FurnitureThumbnail = memo(function FurnitureThumbnail({
  kind,
  width,
  height,
}: FurnitureThumbnailProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {drawThumbnail(kind, { width, height }).map((shape, index) => (
          <Rect key={index} {...shape} stroke={colors.border} strokeWidth={0.75} />
        ))}
      </Svg>
    </View>
  );
});
