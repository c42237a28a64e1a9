import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FixtureSection } from '@/components/fixtures/FixtureSection';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { AddRoomSheet } from '@/components/rooms/AddRoomSheet';
import { RoomRow } from '@/components/rooms/RoomRow';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { getCountryOrDefault } from '@/domain/home/countries';
import { listEnergyLabels } from '@/domain/home/energyLabels';
import { formatArea } from '@/domain/numbers';
import { getFloorName, listFloors } from '@/domain/rooms/floors';
import { getTotalArea } from '@/domain/rooms/measurements';
import { useHome, useRooms } from '@/hooks/useHome';
import { useSceneStore } from '@/stores/sceneStore';

function openEditor(): void {
  router.push('/home-details/edit');
}

function FactRow({ title, value }: { title: string; value: string | null }): ReactElement {
  const { t } = useTranslation();
  return <ListRow title={title} subtitle={value ?? t('common.notSet')} onPress={openEditor} />;
}

export function HomeDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  const rooms = useRooms();
  const floors = listFloors(home, rooms);
  const selectFloor = useSceneStore((state) => state.selectFloor);
  const [isAddingRoom, setIsAddingRoom] = useState(false);

  function addRoom(floor: number): void {
    selectFloor(floor);
    setIsAddingRoom(true);
  }

  return (
    <Screen
      title={t('home.details.title')}
      headerAction={<IconButton icon="pencil-outline" label={t('home.details.edit')} onPress={openEditor} />}
    >
      <PageTitle title={home.name} subtitle={home.addressText} />
      <View className="flex-row flex-wrap gap-2">
        <StatTile label={t('rooms.area')} value={formatArea(getTotalArea(rooms))} />
        <StatTile label={t('home.details.rooms', { count: rooms.length })} value={String(rooms.length)} />
        <StatTile label={t('home.details.floors', { count: floors.length })} value={String(floors.length)} />
      </View>
      {floors.map((floor) => (
        <Section key={floor} title={getFloorName(floor)}>
          <RowGroup>
            {rooms
              .filter((room) => room.floor === floor)
              .map((room) => (
                <RoomRow key={room.id} room={room} />
              ))}
            <ListRow
              icon="add"
              title={t('rooms.add.title')}
              titleColor="primary"
              hasChevron={false}
              onPress={() => addRoom(floor)}
            />
          </RowGroup>
        </Section>
      ))}
      <FixtureSection />
      <Section title={t('home.details.about')}>
        <RowGroup>
          <FactRow title={t('home.form.buildYear')} value={home.buildYear === null ? null : String(home.buildYear)} />
          {listEnergyLabels(home.countryCode).length > 0 && (
            <FactRow title={t('home.form.energyLabel')} value={home.energyLabel} />
          )}
          <FactRow title={t('home.form.tenure')} value={home.tenure && t(`home.tenures.${home.tenure}`)} />
          <FactRow
            title={t('home.form.country')}
            value={`${getCountryOrDefault(home.countryCode).name} · ${home.currency}`}
          />
        </RowGroup>
      </Section>
      <AddRoomSheet isOpen={isAddingRoom} onClose={() => setIsAddingRoom(false)} />
    </Screen>
  );
}
