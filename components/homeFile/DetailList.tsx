import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** Labelled values that can be selected and copied. A detail without a value is omitted. */
export function DetailList({ details }: { details: { label: string; value: string | null }[] }): ReactElement {
  return (
    <RowGroup>
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} className="min-h-field flex-row flex-wrap items-center justify-between gap-x-4 px-3.5 py-3">
            <Text color="muted">{label}</Text>
            <Text variant="row" selectable className="max-w-full">
              {value}
            </Text>
          </View>
        ))}
    </RowGroup>
  );
}
