import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/Checkbox';
import { Section } from '@/components/ui/Section';
import { formatDimensions } from '@/domain/numbers';
import type { DetectedItem } from '@/domain/scan/detectedItems';
import { getDetectedItemName } from '@/domain/scan/names';

interface DetectedItemListProps {
  items: readonly DetectedItem[];
  excludedIndexes: readonly number[];
  onChange: (excludedIndexes: number[]) => void;
}

export function DetectedItemList({ items, excludedIndexes, onChange }: DetectedItemListProps): ReactElement {
  const { t } = useTranslation();
  const action =
    excludedIndexes.length > 0
      ? { label: t('scan.review.selectAll'), onPress: () => onChange([]) }
      : { label: t('scan.review.selectNone'), onPress: () => onChange(items.map((_, index) => index)) };

  function describeItem({ furniture, appliance }: DetectedItem): string {
    if (!furniture) return t('scan.review.asAppliance');
    if (appliance) return t('scan.review.asBoth');
    return t('scan.review.asFurniture', { size: formatDimensions(furniture.widthM, furniture.depthM) });
  }

  return (
    <Section title={t('scan.review.detected')} action={action}>
      <RowGroup>
        {items.map((item, index) => (
          <CheckRow
            key={index}
            icon={item.appliance ? 'flash-outline' : 'cube-outline'}
            tone={item.appliance ? 'warning' : undefined}
            title={getDetectedItemName(item)}
            subtitle={describeItem(item)}
            isChecked={!excludedIndexes.includes(index)}
            onChange={(isChecked) =>
              onChange(isChecked ? excludedIndexes.filter((other) => other !== index) : [...excludedIndexes, index])
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
