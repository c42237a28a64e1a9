import type { ScannedRoom } from '@/domain/scan/capture';
import { listDetectedItems, type DetectedItem } from '@/domain/scan/detectedItems';
import { omitKnownItems } from '@/domain/scan/review';
import { useRecords } from '@/hooks/records';

/** The detected items that the room lacks. `roomId` is null for a new room. */
export function useOfferedItems(scanned: ScannedRoom, roomId: string | null): DetectedItem[] {
  const options = { enabled: roomId !== null };
  const { data: furniture } = useRecords('furnitureItem', { roomId }, options);
  const { data: appliances } = useRecords('appliance', { roomId }, options);
  const items = listDetectedItems(scanned);
  if (roomId === null) return items;
  if (!furniture || !appliances) return [];
  return omitKnownItems(
    items,
    furniture.map(({ kind }) => kind),
    appliances.map(({ name }) => name),
  );
}
