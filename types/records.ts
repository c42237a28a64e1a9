import type { components } from './api';

type Schemas = components['schemas'];

export type Point = Schemas['Point'];
export type WallSegment = Schemas['WallSegment'];
export type Opening = Schemas['Opening'];

export type Home = Schemas['Home'];
export type Room = Schemas['Room'];
export type RoomPhoto = Schemas['RoomPhoto'];
export type Fixture = Schemas['Fixture'];
export type Appliance = Schemas['Appliance'];
export type HomeDocument = Schemas['Document'];
export type Reminder = Schemas['Reminder'];
export type HomeEvent = Schemas['Event'];
export type ChatMessage = Schemas['ChatMessage'];
export type SenderPermission = Schemas['SenderPermission'];
export type InboxMessage = Schemas['InboxMessage'];
export type FixRequest = Schemas['FixRequest'];
export type RenovationIdea = Schemas['RenovationIdea'];
export type FurnitureItem = Schemas['FurnitureItem'];
export type CostLine = Schemas['CostLine'];

/** A record with its type, as push and pull carry it. */
export type RecordChange = Schemas['SyncChange'];
export type RecordType = RecordChange['type'];
export type RecordByType = { [Change in RecordChange as Change['type']]: Change['record'] };

/** The fields that every synced record has. */
export interface SyncedRecord {
  id: string;
  homeId: string;
  updatedAt: string;
  deletedAt: string | null;
  isDerived: boolean;
}

/** A record's own fields, by its type name: `RecordFields<'room'>`. */
export type RecordFields<Type extends RecordType> = Omit<RecordByType[Type], keyof SyncedRecord>;
