import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { colors } from '@/config/theme';
import { useFileUri } from '@/hooks/sync';

import { ZoomableImage } from './ZoomableImage';

const EDGE_PADDING = 12;

interface ImageViewerProps {
  fileUrls: readonly string[];
  initialIndex?: number;
  title: string;
  onClose: () => void;
  /** Adds a button that removes the visible photo and closes the viewer. */
  onRemove?: (fileUrl: string) => void;
}

/** A full-screen viewer, which is open while it is mounted. */
export function ImageViewer({ fileUrls, initialIndex = 0, title, onClose, onRemove }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const lastIndex = fileUrls.length - 1;
  const index = Math.max(0, Math.min(requestedIndex, lastIndex));
  const fileUrl = fileUrls[index] ?? null;
  const { data: uri, isError, refetch } = useFileUri(fileUrl);
  const moveBy = (step: number): void => setRequestedIndex(index + step);

  function removePhoto(): void {
    onClose();
    if (fileUrl) onRemove?.(fileUrl);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.root, { paddingTop: insets.top + EDGE_PADDING, paddingBottom: insets.bottom + EDGE_PADDING }]}
      >
        <View className="flex-row items-center gap-3 px-page pb-3">
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text
            variant="subheading"
            color="on-dark"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {title}
          </Text>
          <View className="w-target">
            {onRemove && <IconButton icon="trash-outline" label={t('media.removePhoto')} onPress={removePhoto} />}
          </View>
        </View>
        {uri ? (
          <ZoomableImage key={uri} uri={uri} label={title} onSwipe={moveBy} />
        ) : (
          <View className="flex-1 justify-center px-page">
            {isError ? (
              <Notice
                icon="cloud-offline-outline"
                message={t('media.notDownloaded')}
                action={{ label: t('common.retry'), onPress: () => void refetch() }}
              />
            ) : (
              <ActivityIndicator aria-label={t('common.loading')} color={colors['on-dark']} />
            )}
          </View>
        )}
        <ToastOutlet layer="modal" />
        {lastIndex > 0 && (
          <View className="flex-row items-center justify-center gap-5 pt-3">
            <IconButton
              icon="chevron-back"
              label={t('media.previousPhoto')}
              isDisabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <Text variant="control" color="on-dark">
              {t('media.photoPosition', { number: index + 1, total: fileUrls.length })}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('media.nextPhoto')}
              isDisabled={index === lastIndex}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ink } });
