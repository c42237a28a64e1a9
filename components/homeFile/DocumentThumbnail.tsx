import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Text } from '@/components/ui/Text';
import { type AttachedFile, isImage } from '@/domain/media/fileChecks';

const FRAME_CLASS_NAME = 'h-12 w-10 rounded-[8px] border border-border';

export function DocumentThumbnail({ file }: { file: AttachedFile }): ReactElement {
  const { t } = useTranslation();
  if (isImage(file)) return <StoredImage fileUrl={file.fileUrl} className={FRAME_CLASS_NAME} />;
  return (
    <View aria-hidden className={`justify-between bg-paper px-1.5 pb-1 pt-2 ${FRAME_CLASS_NAME}`}>
      <View className="gap-1">
        <View className="h-0.5 w-full bg-paper-line" />
        <View className="h-0.5 w-2/3 bg-paper-line" />
        <View className="h-0.5 w-5/6 bg-paper-line" />
      </View>
      <Text variant="tag" color="secondary" allowFontScaling={false} numberOfLines={1} className="text-center">
        {t('homeFile.document.pdf')}
      </Text>
    </View>
  );
}
