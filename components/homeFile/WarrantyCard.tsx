import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCalendarDate } from '@/domain/dates';
import { getRemainingFraction } from '@/domain/homeFile/warranty';
import { useWarrantyStatus } from '@/hooks/homeFile/useWarrantyStatus';
import type { Appliance } from '@/types/records';

import { WarrantyTag } from './WarrantyTag';

export function WarrantyCard({ appliance, onAddEnd }: { appliance: Appliance; onAddEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { purchaseDate, warrantyEnd } = appliance;
  const status = useWarrantyStatus(warrantyEnd);

  if (warrantyEnd === null) {
    return (
      <RowGroup>
        <ListRow
          icon="shield-outline"
          title={t('homeFile.warranty.unknown')}
          subtitle={t('homeFile.warranty.addEnd')}
          onPress={onAddEnd}
        />
      </RowGroup>
    );
  }

  const isActive = 'remainingDayCount' in status;
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text color="muted">{t('homeFile.warranty.title')}</Text>
        <WarrantyTag warrantyEnd={warrantyEnd} />
      </View>
      <Text variant="heading">
        {t(isActive ? 'homeFile.warranty.until' : 'homeFile.warranty.endedOn', {
          date: formatCalendarDate(warrantyEnd),
        })}
      </Text>
      {isActive && purchaseDate && (
        <View className="py-1">
          <ProgressBar
            label={t('homeFile.warranty.remaining')}
            fraction={getRemainingFraction(purchaseDate, warrantyEnd, status.remainingDayCount)}
          />
        </View>
      )}
    </Card>
  );
}
