import type { Appliance, Fixture, Home, Reminder, Room } from '@/types/records';

export const MAX_QUESTION_LENGTH = 500;

export interface HomeRecords {
  home: Home;
  rooms: readonly Room[];
  fixtures: readonly Fixture[];
  appliances: readonly Appliance[];
  reminders: readonly Reminder[];
}

export interface ChatAnswer {
  text: string;
  roomId?: string | null;
  fixtureId?: string | null;
}

export type NamedFixtureKind = Exclude<Fixture['kind'], 'other'>;

export type Scope = { kind: 'home' } | { kind: 'floor'; floor: number } | { kind: 'room'; room: Room };

export type Intent =
  | { kind: 'countOpenings'; opening: 'window' | 'door'; scope: Scope }
  | { kind: 'countRooms'; scope: Scope }
  | { kind: 'area'; scope: Scope }
  | { kind: 'largestRoom' }
  | { kind: 'locateFixture'; fixtureKind: NamedFixtureKind; fixtures: Fixture[] }
  | { kind: 'locateRoom'; room: Room }
  | { kind: 'warranty'; appliance: Appliance }
  | { kind: 'nextBinDay' }
  | { kind: 'upcoming' };
