import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { HeaderArea } from '@/components/layout/ScreenHeader';
import { AddRoomSheet } from '@/components/rooms/AddRoomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatArea } from '@/domain/numbers';
import { getTotalArea } from '@/domain/rooms/measurements';
import { useHome, useRooms } from '@/hooks/useHome';
import { setPanelPosition } from '@/stores/panelStore';

import { SyncIndicator } from './SyncIndicator';

function showScene(): void {
  Keyboard.dismiss();
  setPanelPosition('lowered');
}

export function HomeHeader({
  isPanelRaised,
  canArrange,
}: {
  isPanelRaised: boolean;
  canArrange: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  const rooms = useRooms();
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const summary =
    rooms.length > 0
      ? t('home.summary', { count: rooms.length, area: formatArea(getTotalArea(rooms)) })
      : home.addressText;
  return (
    <HeaderArea>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          accessibilityHint={t('home.details.title')}
          onPress={() => router.push('/home-details')}
          className="min-h-target flex-1 active:opacity-60"
        >
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {home.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {summary}
          </Text>
        </Pressable>
        <SyncIndicator />
        {isPanelRaised && <IconButton icon="cube-outline" label={t('home.showScene')} onPress={showScene} />}
        {!isPanelRaised && canArrange && (
          <IconButton icon="move-outline" label={t('home.arrange')} onPress={() => router.push('/arrange')} />
        )}
        {!isPanelRaised && (
          <IconButton icon="add" variant="primary" label={t('rooms.add.title')} onPress={() => setIsAddingRoom(true)} />
        )}
      </View>
      <AddRoomSheet isOpen={isAddingRoom} onClose={() => setIsAddingRoom(false)} />
    </HeaderArea>
  );
}
