import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { shadows } from '@/config/theme';

interface ZoomButtonsProps {
  /** Null at the limit. */
  onZoomIn: (() => void) | null;
  onZoomOut: (() => void) | null;
}

export function ZoomButtons({ onZoomIn, onZoomOut }: ZoomButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  if (!onZoomIn && !onZoomOut) return null;
  return (
    <View className="absolute bottom-2.5 right-1.5 flex-col-reverse rounded-full bg-card" style={shadows.floating}>
      <IconButton
        variant="plain"
        icon="remove"
        label={t('arrange.zoomOut')}
        isDisabled={!onZoomOut}
        onPress={() => onZoomOut?.()}
      />
      <IconButton
        variant="plain"
        icon="add"
        label={t('arrange.zoomIn')}
        isDisabled={!onZoomIn}
        onPress={() => onZoomIn?.()}
      />
    </View>
  );
}
