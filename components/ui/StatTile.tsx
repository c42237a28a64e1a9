import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A figure above its label. It shares a `flex-row flex-wrap gap-2` parent with others. */
export function StatTile({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="grow rounded-card bg-inset px-3 py-2.5">
      <Text variant="subheading">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
