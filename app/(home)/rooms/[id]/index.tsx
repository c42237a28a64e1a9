import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/layout/RecordScreen';
import { RoomDetailScreen } from '@/components/rooms/RoomDetailScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function RoomDetailRoute(): ReactElement {
  return <RecordScreen query={useRouteRecord('room')}>{(room) => <RoomDetailScreen room={room} />}</RecordScreen>;
}
