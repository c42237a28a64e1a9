import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { formatCalendarDate } from '@/domain/dates';
import { getSharedFileName } from '@/domain/homeFile/documentForm';
import { isImage } from '@/domain/media/fileChecks';
import { formatMoney } from '@/domain/money';
import { useUndoableDeletion } from '@/hooks/homeFile/useUndoableDeletion';
import { useFileSharing } from '@/hooks/media/useFileSharing';
import { useRecord } from '@/hooks/records';
import { goBack } from '@/hooks/useFormExit';
import { useRoomName } from '@/hooks/useRoomName';
import { deleteDocument, restoreDocument } from '@/services/homeFile/documents';
import type { HomeDocument } from '@/types/records';

import { ApplianceRow } from './ApplianceRow';
import { DetailList } from './DetailList';
import { DocumentPreview } from './DocumentPreview';
import { RecordMenu } from './RecordMenu';
import { UploadStatus } from './UploadStatus';

export function DocumentDetail({ document }: { document: HomeDocument }): ReactElement {
  const { t } = useTranslation();
  const { id, title, kind, amount, currency, date, createdAt } = document;
  const { isLargeText } = useFontScale();
  const buttonClassName = isLargeText ? 'w-full' : 'flex-1';
  const getRoomName = useRoomName();
  const { data: appliance } = useRecord('appliance', document.applianceId);
  const sharing = useFileSharing({ ...document, fileName: getSharedFileName(document) });
  const deleteWithUndo = useUndoableDeletion({
    message: t('homeFile.document.deleted'),
    remove: deleteDocument,
    restore: restoreDocument,
    onDeleted: goBack,
  });
  const openEditor = (): void => router.push(`/documents/${id}/edit`);

  return (
    <Screen
      title={t(kind === 'other' ? 'homeFile.document.title' : `homeFile.kinds.${kind}`)}
      headerAction={<RecordMenu title={title} onEdit={openEditor} onDelete={() => deleteWithUndo(id)} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <View className={buttonClassName}>
            <Button
              variant={isImage(document) ? 'primary' : 'secondary'}
              icon="share-outline"
              label={t('media.share')}
              isLoading={sharing.isSharing}
              onPress={sharing.share}
            />
          </View>
          {!isImage(document) && (
            <View className={buttonClassName}>
              <Button label={t('homeFile.document.openAction')} isLoading={sharing.isOpening} onPress={sharing.open} />
            </View>
          )}
        </View>
      }
    >
      <DocumentPreview document={document} onOpenPdf={sharing.open} />
      <UploadStatus fileUrl={document.fileUrl} onReplace={openEditor} />
      <View className="gap-0.5">
        <Text role="heading" variant="title" selectable>
          {title}
        </Text>
        <Text color="muted">{getRoomName(document.roomId)}</Text>
      </View>
      <DetailList
        details={[
          { label: t('homeFile.document.amount'), value: amount === null ? null : formatMoney(amount, currency) },
          { label: t('homeFile.document.date'), value: date && formatCalendarDate(date) },
          { label: t('homeFile.document.added'), value: createdAt && format(new Date(createdAt), 'd MMM yyyy') },
        ]}
      />
      {appliance && (
        <Section title={t('homeFile.document.appliance')}>
          <RowGroup>
            <ApplianceRow appliance={appliance} />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
