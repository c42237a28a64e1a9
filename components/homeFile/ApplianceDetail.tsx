import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCalendarDate } from '@/domain/dates';
import { useUndoableDeletion } from '@/hooks/homeFile/useUndoableDeletion';
import { goBack } from '@/hooks/useFormExit';
import { useRoomName } from '@/hooks/useRoomName';
import { deleteAppliance, restoreAppliance } from '@/services/homeFile/appliances';
import type { Appliance } from '@/types/records';

import { getApplianceIcon } from './applianceIcons';
import { DetailList } from './DetailList';
import { DocumentsSection } from './DocumentsSection';
import { openNewDocument } from './navigation';
import { RecordMenu } from './RecordMenu';
import { WarrantyCard } from './WarrantyCard';

export function ApplianceDetail({ appliance }: { appliance: Appliance }): ReactElement {
  const { t } = useTranslation();
  const { id, name, roomId, purchaseDate } = appliance;
  const getRoomName = useRoomName();
  const deleteWithUndo = useUndoableDeletion({
    message: t('homeFile.appliance.deleted'),
    remove: deleteAppliance,
    restore: restoreAppliance,
    onDeleted: goBack,
  });
  const openEditor = (): void => router.push(`/appliances/${id}/edit`);
  const details = [
    { label: t('homeFile.appliance.brand'), value: appliance.brand },
    { label: t('homeFile.appliance.modelNumber'), value: appliance.modelNumber },
    { label: t('homeFile.appliance.serialNumber'), value: appliance.serialNumber },
    { label: t('homeFile.appliance.purchaseDate'), value: purchaseDate && formatCalendarDate(purchaseDate) },
  ];

  return (
    <Screen
      title={t('homeFile.appliance.title')}
      headerAction={<RecordMenu title={name} onEdit={openEditor} onDelete={() => deleteWithUndo(id)} />}
    >
      <View className="flex-row items-center gap-4 py-1">
        <View className="h-[72px] w-[72px] items-center justify-center rounded-tile bg-primary-tint">
          <Icon name={getApplianceIcon(name)} size={34} color="primary" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="title" selectable>
            {name}
          </Text>
          <Text color="muted">{getRoomName(roomId)}</Text>
        </View>
      </View>
      <WarrantyCard appliance={appliance} onAddEnd={openEditor} />
      {details.some(({ value }) => value) && <DetailList details={details} />}
      <DocumentsSection query={{ where: { applianceId: id } }} onAdd={() => openNewDocument(roomId, id)} />
    </Screen>
  );
}
