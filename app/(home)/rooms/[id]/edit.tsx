import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/layout/RecordScreen';
import { EditRoomScreen } from '@/components/rooms/EditRoomScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function EditRoomRoute(): ReactElement {
  return <RecordScreen query={useRouteRecord('room')}>{(room) => <EditRoomScreen room={room} />}</RecordScreen>;
}
