import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

const MIN_HEIGHT_FOR_ILLUSTRATION = 250;

interface EmptyFloorProps {
  insets: { top: number; bottom: number };
  hasOtherRooms: boolean;
}

export function EmptyFloor({ insets, hasOtherRooms }: EmptyFloorProps): ReactElement {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  return (
    <View
      className="absolute inset-x-0"
      style={insets}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <ScrollView contentContainerClassName="grow items-center justify-center gap-4 px-page py-2">
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <Illustration icon="add" />}
        <Text variant="subheading" className="text-center">
          {t(hasOtherRooms ? 'home.emptyFloor' : 'home.empty')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button isCompact label={t('rooms.add.scan')} onPress={() => router.push('/scan')} />
          <Button
            isCompact
            variant="secondary"
            label={t('rooms.add.manual')}
            onPress={() => router.push('/rooms/new')}
          />
        </View>
      </ScrollView>
    </View>
  );
}
