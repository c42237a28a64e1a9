import { and, asc, desc, eq, gte, isNull, lt, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getSearchTerms } from '@/domain/searchText';
import type { RecordByType, RecordType } from '@/types/records';

import { getIndexedField } from './recordRegistry';
import { toSqlSet } from './recordRows';
import { records } from './schema';

type Scalar = string | number | boolean | null;

/** A field must equal the value, or one of the values of an array. */
export type FieldFilter<Stored> = {
  [Field in keyof Stored as Stored[Field] extends Scalar ? Field : never]?:
    Stored[Field] | readonly Exclude<Stored[Field], boolean | null>[];
};

export interface RecordQuery<Type extends RecordType> {
  /** Null selects "Whole home": records without a room, or whose room has been deleted. */
  roomId?: string | null;
  /** Every word must occur in the type's search fields, ignoring letter case and accents. */
  search?: string;
  where?: FieldFilter<RecordByType[Type]>;
  /** Inclusive lower bound of the sort key, which `recordRegistry.ts` defines. Instants are ISO strings in UTC. */
  from?: string;
  /** Exclusive upper bound of the sort key. */
  before?: string;
  /** By sort key, then id. The default is ascending. */
  order?: 'asc' | 'desc';
  limit?: number;
  offset?: number;
}

function createRoomCondition(roomId: string | null): SQL | undefined {
  if (roomId !== null) return eq(records.roomId, roomId);
  const liveRoomIds = sql`(select id from ${records} where type = 'room' and deleted_at is null)`;
  return or(isNull(records.roomId), sql`${records.roomId} not in ${liveRoomIds}`);
}

function selectField(type: RecordType, field: string): SQLWrapper {
  if (field === 'id') return records.id;
  if (field === 'roomId') return records.roomId;
  return field === getIndexedField(type) ? records.fieldValue : sql`${records.data} ->> ${`$.${field}`}`;
}

function createFieldCondition(storedValue: SQLWrapper, value: unknown): SQL | undefined {
  if (value === undefined) return undefined;
  if (value === null) return isNull(storedValue);
  if (Array.isArray(value)) return sql`${storedValue} in ${toSqlSet(value)}`;
  return eq(storedValue, typeof value === 'boolean' ? Number(value) : value);
}

export function createCondition<Type extends RecordType>(type: Type, query: RecordQuery<Type>): SQL | undefined {
  return and(
    eq(records.type, type),
    isNull(records.deletedAt),
    query.roomId === undefined ? undefined : createRoomCondition(query.roomId),
    query.from === undefined ? undefined : gte(records.sortKey, query.from),
    query.before === undefined ? undefined : lt(records.sortKey, query.before),
    ...getSearchTerms(query.search ?? '').map((term) => sql`instr(${records.searchText}, ${term}) > 0`),
    ...Object.entries(query.where ?? {}).map(([field, value]) => createFieldCondition(selectField(type, field), value)),
  );
}

export function createOrdering(order: 'asc' | 'desc' = 'asc'): SQL[] {
  const direction = order === 'asc' ? asc : desc;
  return [direction(records.sortKey), direction(records.id)];
}
