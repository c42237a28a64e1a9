import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { durationsMs } from '@/config/theme';
import { useFileUri } from '@/hooks/sync';

interface StoredImageProps {
  fileUrl: string;
  /** Sets the size and the corners. */
  className: string;
  contentFit?: 'cover' | 'contain';
  /** Omit it when a surrounding control has the label. */
  label?: string;
}

export function StoredImage({ fileUrl, className, contentFit = 'cover', label = '' }: StoredImageProps): ReactElement {
  const { data: uri, isError } = useFileUri(fileUrl);
  return (
    <View className={`items-center justify-center overflow-hidden bg-inset ${className}`}>
      <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} color="control-border" />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={fileUrl}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          // A disk cache would keep a copy after the home's files have been erased.
          cachePolicy="memory"
          transition={durationsMs.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
