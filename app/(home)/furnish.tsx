import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FurnishScreen } from '@/components/furnish/FurnishScreen';

export default function FurnishRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  return <FurnishScreen initialRoomId={roomId} />;
}
