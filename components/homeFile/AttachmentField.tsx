import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { ImageViewer } from '@/components/media/ImageViewer';
import { SOURCE_ICONS, SourceSheet } from '@/components/media/SourceSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { colors } from '@/config/theme';
import { type AttachedFile, isImage } from '@/domain/media/fileChecks';
import { type DraftRecovery, type ImportSource, useFileImport } from '@/hooks/media/useFileImport';
import { useFileSharing } from '@/hooks/media/useFileSharing';
import { useAction } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';

import { DocumentThumbnail } from './DocumentThumbnail';

const SOURCES = ['camera', 'library', 'file'] as const;

function SourceTiles({ onPick }: { onPick: (source: ImportSource) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      {SOURCES.map((source) => (
        <Pressable
          key={source}
          role="button"
          onPress={() => onPick(source)}
          className="min-h-24 flex-1 items-center justify-center gap-2 rounded-card border border-border bg-card px-1 py-3 active:bg-inset"
        >
          <Icon name={SOURCE_ICONS[source]} size={26} color="primary" />
          <Text variant="control" maxFontSizeMultiplier={1.5} className="text-center">
            {t(`media.sources.${source}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function PreparingCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" className="min-h-24 flex-row items-center justify-center gap-2.5 rounded-card bg-inset">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="secondary">{t('media.preparing')}</Text>
    </View>
  );
}

function AttachedFileRow({ file, onReplace }: { file: AttachedFile; onReplace: () => void }): ReactElement {
  const { t } = useTranslation();
  const { open } = useFileSharing(file);
  const [isViewing, setIsViewing] = useState(false);
  const { isLargeText } = useFontScale();
  const replaceButton = (
    <Button isCompact variant="plain" label={t('homeFile.documentForm.replace')} onPress={onReplace} />
  );
  return (
    <>
      <RowGroup>
        <ListRow
          title={file.fileName}
          subtitle={t('homeFile.documentForm.viewHint')}
          leading={<DocumentThumbnail file={file} />}
          hasChevron={false}
          control={!isLargeText && replaceButton}
          onPress={isImage(file) ? () => setIsViewing(true) : open}
        />
        {isLargeText && replaceButton}
      </RowGroup>
      {isViewing && <ImageViewer title={file.fileName} fileUrls={[file.fileUrl]} onClose={() => setIsViewing(false)} />}
    </>
  );
}

interface AttachmentFieldProps {
  value: AttachedFile | null;
  error?: string;
  recovery: DraftRecovery;
  onChange: (file: AttachedFile) => void;
}

export function AttachmentField({ value, error, recovery, onChange }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { storeSampleReceipt } = useHomeSession().services.receipts;
  const [isReplacing, setIsReplacing] = useState(false);
  const fileImport = useFileImport({ maxCount: 1, recovery, onImported: ([file]) => file && onChange(file) });
  const attachSample = useAction(async () => storeSampleReceipt?.(), { onSuccess: (file) => file && onChange(file) });

  return (
    <Field label={t('homeFile.documentForm.file')} error={fileImport.errorMessage ?? error}>
      {fileImport.isImporting && <PreparingCard />}
      {!fileImport.isImporting &&
        (value ? (
          <AttachedFileRow file={value} onReplace={() => setIsReplacing(true)} />
        ) : (
          <SourceTiles onPick={fileImport.pick} />
        ))}
      {storeSampleReceipt && !value && (
        <Button
          isCompact
          variant="plain"
          icon="receipt-outline"
          label={t('homeFile.documentForm.useSample')}
          onPress={attachSample.run}
        />
      )}
      <SourceSheet
        title={t('homeFile.documentForm.replaceTitle')}
        sources={SOURCES}
        fileImport={fileImport}
        isOpen={isReplacing}
        onClose={() => setIsReplacing(false)}
      />
    </Field>
  );
}
