import { SAMPLE_EMAIL } from '@/demo/sampleCompanies';
import type { PayloadSources } from '@/domain/fix/payload';
import { useRecords } from '@/hooks/records';
import { useHome, useRooms } from '@/hooks/useHome';
import { useHomeSession } from '@/hooks/useHomeSession';

/** Everything that a request could share. Null until the room photos are read. */
export function usePayloadSources(): PayloadSources | null {
  const { user } = useHomeSession();
  const home = useHome();
  const rooms = useRooms();
  const { data: roomPhotos } = useRecords('roomPhoto');
  return roomPhotos
    ? { rooms, roomPhotos, address: home.addressText.trim(), email: user?.email ?? SAMPLE_EMAIL }
    : null;
}
