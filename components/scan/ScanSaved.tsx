import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ControlPanel } from '@/components/floorPlan/ControlPanel';
import { Backdrop } from '@/components/layout/Backdrop';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { HomeScene } from '@/components/scene/HomeScene';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatArea } from '@/domain/numbers';
import { getFloorName } from '@/domain/rooms/floors';
import { useRecords } from '@/hooks/records';
import { goBack } from '@/hooks/useFormExit';
import { useRooms } from '@/hooks/useHome';
import type { Room } from '@/types/records';

const NO_INSETS = { top: 0, bottom: 0 };

interface ScanSavedProps {
  title: string;
  room: Room;
  /** Whether the next room can share this one's coordinate frame. */
  isTracking: boolean;
  onScanNext: () => void;
}

/** The floor in 3D with its new room, between two rooms of a walk. */
export function ScanSaved({ title, room, isTracking, onScanNext }: ScanSavedProps): ReactElement {
  const { t } = useTranslation();
  const floorRooms = useRooms().filter(({ floor }) => floor === room.floor);
  const { data: furniture = [] } = useRecords('furnitureItem');
  return (
    <View className="flex-1 bg-background">
      <Backdrop />
      <ScreenHeader title={title} />
      <View className="flex-1">
        {floorRooms.length > 0 && (
          <HomeScene
            rooms={floorRooms}
            furniture={furniture}
            insets={NO_INSETS}
            labels="rooms"
            accessibilityLabel={getFloorName(room.floor)}
          />
        )}
      </View>
      <ControlPanel maxHeight="60%">
        <View className="gap-1">
          <Text role="heading" variant="title" numberOfLines={2}>
            {t('scan.saved.title', { name: room.name })}
          </Text>
          <Text variant="caption" color="muted">{`${getFloorName(room.floor)} · ${formatArea(room.areaM2)}`}</Text>
        </View>
        <Text color="secondary">{t(isTracking ? 'scan.saved.walkAdvice' : 'scan.saved.arrangeAdvice')}</Text>
        <Button icon="scan-outline" label={t('scan.saved.next')} onPress={onScanNext} />
        <Button variant="secondary" label={t('scan.saved.done')} onPress={goBack} />
      </ControlPanel>
    </View>
  );
}
