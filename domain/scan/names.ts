import { getFurnitureName } from '@/domain/furniture/names';
import { getUnusedName } from '@/domain/rooms/roomForm';
import { t } from '@/i18n';
import type { Room } from '@/types/records';

import type { RoomCapture } from './capture';
import { listDetectedItems, type ApplianceCategory, type DetectedItem } from './detectedItems';

const ROOM_TYPES = ['livingRoom', 'kitchen', 'diningRoom', 'bedroom', 'bathroom'] as const;

export function getApplianceName(category: ApplianceCategory): string {
  return t(`scan.appliances.${category}`);
}

export function getDetectedItemName({ appliance, furniture }: DetectedItem): string {
  return appliance ? getApplianceName(appliance) : getFurnitureName(furniture?.kind ?? '');
}

/** RoomPlan's room type, numbered when the home already has that name. Empty when the type is unknown or mixed. */
export function suggestRoomName(sectionLabels: readonly string[], rooms: readonly Room[]): string {
  const [roomType, otherType] = ROOM_TYPES.filter((type) => sectionLabels.includes(type));
  return roomType && !otherType ? getUnusedName(t(`rooms.names.${roomType}`), rooms) : '';
}

/** One name for each thing in the capture, in the order in which the caption prefers them. */
function listDetectionNames(capture: RoomCapture): string[] {
  return [
    ...[...capture.openings, ...capture.passages].map(({ kind }) => t(`scan.parts.${kind}`)),
    ...listDetectedItems(capture).map(getDetectedItemName),
    ...capture.walls.map(() => t('scan.parts.wall')),
  ];
}

/** The name of something that `next` has more of than `previous`, or null. */
export function findNewDetection(previous: RoomCapture, next: RoomCapture): string | null {
  const [previousNames, nextNames] = [listDetectionNames(previous), listDetectionNames(next)];
  const countName = (names: string[], name: string): number => names.filter((other) => other === name).length;
  return nextNames.find((name) => countName(nextNames, name) > countName(previousNames, name)) ?? null;
}
