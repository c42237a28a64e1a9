import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/layout/RecordScreen';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { useRecord } from '@/hooks/records';

function RescanScreen({ roomId }: { roomId: string }): ReactElement {
  const roomQuery = useRecord('room', roomId);
  return <RecordScreen query={roomQuery}>{(room) => <ScanScreen rescannedRoom={room} />}</RecordScreen>;
}

export default function ScanRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  return roomId ? <RescanScreen roomId={roomId} /> : <ScanScreen rescannedRoom={null} />;
}
