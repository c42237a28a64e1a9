import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getFloorLabel, getFloorName } from '@/domain/rooms/floors';
import { findLargestRoom, type RoomChoice } from '@/hooks/scene/useRoomChoice';
import { useRooms } from '@/hooks/useHome';

/** The floor and its rooms. The room that the screen opened with comes first, so that it is in view. */
export function RoomChips({ room, floorRooms, selectRoom }: RoomChoice): ReactElement {
  const { t } = useTranslation();
  const rooms = useRooms();
  const [isChoosingFloor, setIsChoosingFloor] = useState(false);
  const [firstRoomId, setFirstRoomId] = useState(room.id);
  const floors = [...new Set(rooms.map(({ floor }) => floor))];
  const orderedRooms = [...floorRooms].sort(
    (first, second) => Number(second.id === firstRoomId) - Number(first.id === firstRoomId),
  );

  function selectFloor(floor: number): void {
    const { id } = findLargestRoom(rooms, floor) ?? room;
    setFirstRoomId(id);
    selectRoom(id);
  }

  return (
    <View className="w-full max-w-content self-center px-page pb-2">
      <ChipRow>
        {floors.length > 1 && (
          <Chip
            label={getFloorLabel(room.floor)}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosingFloor(true)}
          />
        )}
        {orderedRooms.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === room.id} onPress={() => selectRoom(id)} />
        ))}
      </ChipRow>
      <OptionSheet
        isOpen={isChoosingFloor}
        onClose={() => setIsChoosingFloor(false)}
        title={t('furnish.chooseFloor')}
        options={floors.map((floor) => ({ value: floor, label: getFloorName(floor) }))}
        value={room.floor}
        onChange={selectFloor}
      />
    </View>
  );
}
