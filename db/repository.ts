import { and, count, eq, isNull } from 'drizzle-orm';

import { getNextUpdatedAt, isNewerVersion } from '@/domain/conflictOrder';
import type { RecordByType, RecordChange, RecordFields, RecordType, SyncedRecord } from '@/types/records';

import { enqueueRecords } from './outbox';
import { createCondition, createOrdering, type RecordQuery } from './recordQuery';
import { readRecords, writeRecords } from './recordRows';
import { outbox, records } from './schema';
import type { Scope, WriteContext } from './scope';

export interface WriteOptions {
  /** The app, not the resident, makes this write. It has no effect on a record that the resident has edited or deleted. */
  isDerived?: boolean;
}

export interface CreateOptions extends WriteOptions {
  /** A fixed id. A record or tombstone with that id is replaced. */
  id?: string;
}

export interface NewRecord<Type extends RecordType> extends CreateOptions {
  fields: RecordFields<Type>;
}

export interface Repository<Type extends RecordType> {
  get(id: string, options?: { includeDeleted?: boolean }): Promise<RecordByType[Type] | null>;
  list(query?: RecordQuery<Type>): Promise<RecordByType[Type][]>;
  count(query?: RecordQuery<Type>): Promise<number>;
  /** Returns the stored record. After a derived write without effect that is the resident's version or tombstone. */
  create(fields: RecordFields<Type>, options?: CreateOptions): Promise<RecordByType[Type]>;
  createMany(newRecords: NewRecord<Type>[]): Promise<RecordByType[Type][]>;
  /** The resident's write to a fixed id, whether or not the record exists. */
  upsert(id: string, fields: RecordFields<Type>): Promise<RecordByType[Type]>;
  /** Applies the fields to the current row. Throws `RecordNotFoundError` for a missing or deleted record. */
  update(id: string, changedFields: Partial<RecordFields<Type>>): Promise<RecordByType[Type]>;
  remove(id: string, options?: WriteOptions): Promise<void>;
  removeMany(ids: string[], options?: WriteOptions): Promise<void>;
  /** Undoes `remove`. */
  restore(id: string): Promise<void>;
  /** Stores a record that the server returned, in place of any pending edit, unless a later one has been pulled. */
  adopt(record: RecordByType[Type]): Promise<void>;
}

export interface RepositorySettings {
  homeId: string;
  hasOutbox: boolean;
  createId(): string;
  /** The device's time, corrected by its offset from the server. */
  getSyncedTimeMs(): number;
}

export class RecordNotFoundError extends Error {
  override readonly name = 'RecordNotFoundError';

  constructor(type: RecordType, id: string) {
    super(`Record ${id} of type ${type} does not exist.`);
  }
}

interface Edit {
  id: string;
  isDerived: boolean;
  /** Returns the fields to write over `current`, or null to leave it. */
  getFields(current: SyncedRecord | undefined, updatedAt: string): object | null;
}

function omitUndefined(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

function hasSameValues(current: object, fields: object): boolean {
  return JSON.stringify({ ...current, ...fields }) === JSON.stringify(current);
}

export function createRepository<Type extends RecordType>(
  type: Type,
  scope: Scope,
  settings: RepositorySettings,
): Repository<Type> {
  type Stored = RecordByType[Type];

  async function writeChanges({ orm, reportChange }: WriteContext, changedRecords: Stored[]): Promise<void> {
    await writeRecords(
      orm,
      changedRecords.map((record) => ({ type, record }) as RecordChange),
    );
    reportChange([type], 'local');
  }

  /** Returns the resulting record of each edit that has one. */
  function applyEdits(edits: Edit[]): Promise<Stored[]> {
    return scope.write(async (context) => {
      const ids = edits.map((edit) => edit.id);
      const recordsById = await readRecords<Stored>(context.orm, ids);
      const changedById = new Map<string, Stored>();

      for (const { id, isDerived, getFields } of edits) {
        const current = recordsById.get(id);
        if (isDerived && current && !current.isDerived) continue;
        const updatedAt = getNextUpdatedAt(settings.getSyncedTimeMs(), current);
        const fields = getFields(current, updatedAt);
        if (!fields) continue;
        const record = { ...current, ...fields, id, homeId: settings.homeId, updatedAt, isDerived } as Stored;
        recordsById.set(id, record);
        changedById.set(id, record);
      }

      if (changedById.size > 0) {
        if (settings.hasOutbox) await enqueueRecords(context.orm, [...changedById.keys()]);
        await writeChanges(context, [...changedById.values()]);
      }
      return ids.flatMap<Stored>((id) => recordsById.get(id) ?? []);
    });
  }

  async function applyEdit(edit: Edit): Promise<Stored> {
    const [record] = await applyEdits([edit]);
    if (!record) throw new RecordNotFoundError(type, edit.id);
    return record;
  }

  function toCreateEdit({ fields, id = settings.createId(), isDerived = false }: NewRecord<Type>): Edit {
    const liveFields = { ...omitUndefined(fields), deletedAt: null };
    return {
      id,
      isDerived,
      getFields: (current) => (isDerived && current && hasSameValues(current, liveFields) ? null : liveFields),
    };
  }

  async function removeMany(ids: string[], { isDerived = false }: WriteOptions = {}): Promise<void> {
    const getFields: Edit['getFields'] = (current, updatedAt) =>
      current && current.deletedAt === null ? { deletedAt: updatedAt } : null;
    await applyEdits(ids.map((id) => ({ id, isDerived, getFields })));
  }

  return {
    get: (id, { includeDeleted = false } = {}) =>
      scope.read(async (orm) => {
        const [row] = await orm
          .select({ data: records.data })
          .from(records)
          .where(
            and(eq(records.id, id), eq(records.type, type), includeDeleted ? undefined : isNull(records.deletedAt)),
          );
        return row ? JSON.parse(row.data) : null;
      }),

    list: (query = {}) =>
      scope.read(async (orm) => {
        const rows = await orm
          .select({ data: records.data })
          .from(records)
          .where(createCondition(type, query))
          .orderBy(...createOrdering(query.order))
          .limit(query.limit ?? Number.MAX_SAFE_INTEGER)
          .offset(query.offset ?? 0);
        return rows.map((row) => JSON.parse(row.data));
      }),

    count: (query = {}) =>
      scope.read(async (orm) => {
        const [row] = await orm.select({ rowCount: count() }).from(records).where(createCondition(type, query));
        return row?.rowCount ?? 0;
      }),

    create: (fields, options) => applyEdit(toCreateEdit({ fields, ...options })),
    createMany: (newRecords) => applyEdits(newRecords.map(toCreateEdit)),
    upsert: (id, fields) => applyEdit(toCreateEdit({ fields, id })),

    update: (id, changedFields) =>
      applyEdit({
        id,
        isDerived: false,
        getFields(current) {
          if (!current || current.deletedAt !== null) throw new RecordNotFoundError(type, id);
          const fields = omitUndefined(changedFields);
          // Saving an unchanged form must not beat a real edit from another device.
          return hasSameValues(current, fields) ? null : fields;
        },
      }),

    remove: (id, options) => removeMany([id], options),
    removeMany,

    async restore(id) {
      await applyEdit({
        id,
        isDerived: false,
        getFields: (current) => (current?.deletedAt ? { deletedAt: null } : null),
      });
    },

    adopt: (record) =>
      scope.write(async (context) => {
        const current = (await readRecords<Stored>(context.orm, [record.id])).get(record.id);
        const [entry] = await context.orm
          .delete(outbox)
          .where(eq(outbox.recordId, record.id))
          .returning({ serverData: outbox.serverData });
        const known: Stored | undefined = entry ? (JSON.parse(entry.serverData ?? 'null') ?? undefined) : current;
        await writeChanges(context, [known && isNewerVersion(known, record) ? known : record]);
      }),
  };
}
