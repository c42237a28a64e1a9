import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { formatArea, formatDimensions } from '@/domain/numbers';
import type { Room } from '@/types/records';

import { RoomOutline } from './RoomOutline';

export function RoomThumbnail({ room }: { room: Room }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-icon bg-inset">
      <RoomOutline room={room} size={34} />
    </View>
  );
}

export function RoomRow({ room }: { room: Room }): ReactElement {
  return (
    <ListRow
      leading={<RoomThumbnail room={room} />}
      title={room.name}
      subtitle={`${formatDimensions(room.widthM, room.lengthM)} · ${formatArea(room.areaM2)}`}
      trailing={<PendingIcon recordId={room.id} />}
      hasChevron
      onPress={() => router.push(`/rooms/${room.id}`)}
    />
  );
}
