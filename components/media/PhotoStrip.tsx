import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, ScrollView } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/config/theme';
import type { FileImport } from '@/hooks/media/useFileImport';

import { ImageViewer } from './ImageViewer';
import { SourceSheet } from './SourceSheet';
import { StoredImage } from './StoredImage';

interface PhotoStripProps {
  title: string;
  fileUrls: readonly string[];
  /** Shows the tile that adds photos. */
  addition?: { fileImport: FileImport; isAvailable: boolean };
  onRemove?: (fileUrl: string) => void;
}

/** A row of thumbnails that open the viewer. Without `addition` and `onRemove` it is read-only. */
export function PhotoStrip({ title, fileUrls, addition, onRemove }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const isImporting = addition?.fileImport.isImporting ?? false;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-page grow-0"
        contentContainerClassName="gap-2.5 px-page"
      >
        {addition?.isAvailable && (
          <Pressable
            role="button"
            aria-label={t('media.addPhoto')}
            aria-busy={isImporting}
            disabled={isImporting}
            onPress={() => setIsChoosingSource(true)}
            className="h-24 w-24 items-center justify-center gap-1 rounded-card border border-dashed border-primary-outline bg-card active:bg-inset"
          >
            {isImporting ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name="camera-outline" size={24} color="primary" />
            )}
            <Text variant="control" color="primary" maxFontSizeMultiplier={1.3} className="text-center">
              {t(isImporting ? 'media.preparing' : 'media.addPhoto')}
            </Text>
          </Pressable>
        )}
        {fileUrls.map((fileUrl, index) => (
          <Pressable
            key={fileUrl}
            role="button"
            aria-label={t('media.viewPhoto', { number: index + 1, total: fileUrls.length })}
            onPress={() => setViewedIndex(index)}
            className="active:opacity-70"
          >
            <StoredImage fileUrl={fileUrl} className="h-24 w-24 rounded-card border border-border" />
          </Pressable>
        ))}
      </ScrollView>
      {addition && (
        <SourceSheet
          title={t('media.addPhotoTitle')}
          sources={['camera', 'library']}
          fileImport={addition.fileImport}
          isOpen={isChoosingSource}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
      {viewedIndex !== null && (
        <ImageViewer
          title={title}
          fileUrls={fileUrls}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
          onRemove={onRemove}
        />
      )}
    </>
  );
}
