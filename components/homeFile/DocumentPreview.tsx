import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ImageViewer } from '@/components/media/ImageViewer';
import { StoredImage } from '@/components/media/StoredImage';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/config/theme';
import { isImage } from '@/domain/media/fileChecks';
import type { HomeDocument } from '@/types/records';

const LINE_WIDTHS = ['100%', '70%', '90%', '55%', '80%'] as const;

function PdfPreview({ fileName, onOpen }: { fileName: string; onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('homeFile.document.open', { fileName })}
      onPress={() => onOpen()}
      className="items-center gap-3 rounded-tile bg-inset px-page pb-4 pt-6 active:bg-track"
    >
      <View className="h-40 w-32 items-start gap-2.5 rounded-[8px] bg-card p-4" style={shadows.floating}>
        <Tag tone="danger" label={t('homeFile.document.pdf')} />
        {LINE_WIDTHS.map((width) => (
          <View key={width} className="h-1 rounded-full bg-track" style={{ width }} />
        ))}
      </View>
      <Text variant="control" color="secondary" numberOfLines={2} className="max-w-full text-center">
        {fileName}
      </Text>
    </Pressable>
  );
}

export function DocumentPreview({
  document,
  onOpenPdf,
}: {
  document: HomeDocument;
  onOpenPdf: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isViewing, setIsViewing] = useState(false);
  if (!isImage(document)) return <PdfPreview fileName={document.fileName} onOpen={onOpenPdf} />;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('homeFile.document.view')}
        onPress={() => setIsViewing(true)}
        className="active:opacity-80"
      >
        <StoredImage fileUrl={document.fileUrl} className="h-80 rounded-tile" />
        <View
          className="absolute bottom-3 right-3 h-9 w-9 items-center justify-center rounded-full bg-card"
          style={shadows.floating}
        >
          <Icon name="expand-outline" size={18} />
        </View>
      </Pressable>
      {isViewing && (
        <ImageViewer title={document.title} fileUrls={[document.fileUrl]} onClose={() => setIsViewing(false)} />
      )}
    </>
  );
}
