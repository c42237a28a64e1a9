import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RenovateScreen } from '@/components/renovate/RenovateScreen';
import { RENOVATION_KINDS } from '@/domain/renovation/plan';

export default function RenovateRoute(): ReactElement {
  const { roomId, kind } = useLocalSearchParams<{ roomId?: string; kind?: string }>();
  return (
    <RenovateScreen initialRoomId={roomId} initialKind={RENOVATION_KINDS.find((candidate) => candidate === kind)} />
  );
}
