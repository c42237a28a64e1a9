import { t } from '@/i18n';

export const MAX_FLOOR_COUNT = 10;

const FLOOR_KEYS = [
  'ground',
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
] as const;

/** "Ground", "First", and so on. */
export function getFloorLabel(floor: number): string {
  return t(`rooms.floors.${FLOOR_KEYS[floor] ?? 'ground'}`);
}

/** "Ground floor", "First floor", and so on. */
export function getFloorName(floor: number): string {
  return t('rooms.floorName', { floor: getFloorLabel(floor) });
}

export function getMinimumFloorCount(rooms: readonly { floor: number }[]): number {
  return Math.max(0, ...rooms.map((room) => room.floor)) + 1;
}

/** The floors to show, which include every occupied floor even if another device lowered `home.floors`. */
export function listFloors(home: { floors: number }, rooms: readonly { floor: number }[]): number[] {
  return Array.from({ length: Math.max(home.floors, getMinimumFloorCount(rooms)) }, (_, floor) => floor);
}
