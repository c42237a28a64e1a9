import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FixtureSection } from '@/components/fixtures/FixtureSection';
import { RoomFileSections } from '@/components/homeFile/RoomFileSections';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { RowGroup } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { getFurnitureName } from '@/domain/furniture/names';
import { formatArea, formatDimensions, formatLength } from '@/domain/numbers';
import { getFloorName } from '@/domain/rooms/floors';
import { countOpenings } from '@/domain/rooms/measurements';
import type { FurnitureItem, Room } from '@/types/records';

function summarizeFurniture(furniture: readonly FurnitureItem[]): string {
  const names = furniture.map((item) => getFurnitureName(item.kind));
  return [...new Set(names)]
    .sort()
    .map((name) => ({ name, count: names.filter((other) => other === name).length }))
    .map(({ name, count }) => (count > 1 ? `${name} × ${count}` : name))
    .join(', ');
}

/** The content of Room detail's panel. */
export function RoomSummary({ room, furniture }: { room: Room; furniture: readonly FurnitureItem[] }): ReactElement {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const openForRoom = (pathname: string) => (): void => router.push({ pathname, params: { roomId: room.id } });
  const windowCount = countOpenings(room, 'window');
  const doorCount = countOpenings(room, 'door');
  const facts = [
    getFloorName(room.floor),
    formatDimensions(room.widthM, room.lengthM),
    t(`rooms.sources.${room.source}`),
  ];
  return (
    <ScrollView>
      <View className="gap-4 px-page pt-0.5" style={{ paddingBottom: bottomPadding }}>
        <View className="gap-3">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text role="heading" variant="title">
                {room.name}
              </Text>
              <Text variant="caption" color="muted">
                {facts.join(' · ')}
              </Text>
            </View>
            <PendingIcon recordId={room.id} />
          </View>
          <View className="flex-row flex-wrap gap-2">
            <StatTile label={t('rooms.area')} value={formatArea(room.areaM2)} />
            {room.heightM !== null && <StatTile label={t('rooms.height')} value={formatLength(room.heightM)} />}
            <StatTile label={t('rooms.stats.windows', { count: windowCount })} value={String(windowCount)} />
            <StatTile label={t('rooms.stats.doors', { count: doorCount })} value={String(doorCount)} />
          </View>
          <ChipRow>
            <Chip icon="scan-outline" label={t('rooms.actions.rescan')} onPress={openForRoom('/scan')} />
            <Chip
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => router.push(`/rooms/${room.id}/edit`)}
            />
            <Chip icon="bed-outline" label={t('home.more.furnish')} onPress={openForRoom('/furnish')} />
            <Chip icon="build-outline" label={t('home.more.fix')} onPress={openForRoom('/fix/new')} />
            <Chip icon="color-wand-outline" label={t('home.more.renovate')} onPress={openForRoom('/renovate')} />
          </ChipRow>
        </View>
        <RoomFileSections roomId={room.id} />
        <FixtureSection roomId={room.id} />
        <Section title={t('rooms.furniture')}>
          <RowGroup>
            <ListRow
              icon="bed-outline"
              title={t('rooms.furnitureCount', { count: furniture.length })}
              subtitle={summarizeFurniture(furniture)}
              onPress={openForRoom('/furnish')}
            />
          </RowGroup>
        </Section>
      </View>
    </ScrollView>
  );
}
