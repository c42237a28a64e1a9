import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';

/** Below this width, four tiles do not fit in one row and wrap in pairs. */
const NARROW_SCREEN_WIDTH = 360;

/** A figure above its label. It shares a `flex-row flex-wrap gap-2` parent with others. */
export function StatTile({ label, value }: { label: string; value: string }): ReactElement {
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={`grow rounded-card bg-inset px-3 py-2.5 ${isNarrowScreen ? 'basis-[45%]' : ''}`}
    >
      <Text variant="subheading">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
