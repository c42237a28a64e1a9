import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArrangeScreen } from '@/components/arrange/ArrangeScreen';

export default function ArrangeRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  return <ArrangeScreen initialRoomId={roomId} />;
}
