import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';
import type { RejectedRecord } from '@/services/sync';
import { getRejectionReason } from '@/services/sync/rejectionReasons';
import type { RecordType } from '@/types/records';

const RECORD_ROUTES: Partial<Record<RecordType, (id: string) => Href>> = {
  home: () => '/home-details',
  room: (id) => `/rooms/${id}`,
  fixture: (id) => `/fixtures/${id}`,
  appliance: (id) => `/appliances/${id}`,
  document: (id) => `/documents/${id}`,
  reminder: (id) => `/reminders/${id}`,
  fixRequest: (id) => `/fix/${id}`,
  costLine: () => '/costs',
};

function getRecordName({ record }: RejectedRecord): string | undefined {
  if ('title' in record) return record.title;
  return 'name' in record ? record.name : undefined;
}

export function RejectedRecordCard({ rejected }: { rejected: RejectedRecord }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useHomeSession().services;
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, deletedAt } = rejected.record;
  const retryRecord = useAction(() => sync.retryRecord(id));
  const discardRecord = useAction(() => sync.discardRecord(id));

  const typeName = t(`sync.recordTypes.${rejected.type}`);
  const recordName = getRecordName(rejected);
  const route = deletedAt === null ? RECORD_ROUTES[rejected.type]?.(id) : undefined;

  return (
    <View>
      <RowGroup>
        <ListRow
          title={recordName || typeName}
          subtitle={recordName ? typeName : undefined}
          onPress={route ? () => router.push(route) : undefined}
        />
        <View className="gap-3 p-3.5">
          <Text color="secondary">{getRejectionReason(rejected.code)}</Text>
          <View className="flex-row flex-wrap gap-2">
            <Button
              isCompact
              variant="secondary"
              label={t('common.retry')}
              isLoading={retryRecord.isPending}
              onPress={retryRecord.run}
            />
            <Button
              isCompact
              variant="danger"
              label={t('sync.rejected.discard')}
              onPress={() => setIsConfirming(true)}
            />
          </View>
        </View>
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('sync.rejected.discardTitle')}
        message={t('sync.rejected.discardMessage', { name: recordName || typeName })}
        safeLabel={t('sync.rejected.keep')}
        destructiveLabel={t('sync.rejected.confirmDiscard')}
        onConfirm={discardRecord.run}
      />
    </View>
  );
}
