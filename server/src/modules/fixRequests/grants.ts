import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Database, Queryable } from '../../db/database.js';
import { withHomeLock } from '../sync/homeLock.js';
import type { FixPayload, FixRequest } from '../sync/records/fixRequest.js';
import { getRecord, writeServerRecord } from '../sync/repository.js';
import { records } from '../sync/tables.js';
import { fixRequestGrants } from './tables.js';

export const GRANT_PAGE_SIZE = 100;

export interface Grant {
  id: string;
  request: FixRequest & { sentAt: string; sentPayload: FixPayload };
}

async function selectGrants(database: Queryable, condition: SQL | undefined, offset = 0): Promise<Grant[]> {
  const rows = await database
    .select({ id: fixRequestGrants.id, request: records.data })
    .from(fixRequestGrants)
    .innerJoin(records, and(eq(records.homeId, fixRequestGrants.homeId), eq(records.id, fixRequestGrants.fixRequestId)))
    .where(condition)
    .orderBy(desc(fixRequestGrants.createdAt), desc(fixRequestGrants.id))
    .limit(GRANT_PAGE_SIZE)
    .offset(offset);
  return rows as Grant[];
}

export function listGrants(database: Queryable, companyId: string, offset: number): Promise<Grant[]> {
  return selectGrants(database, eq(fixRequestGrants.companyId, companyId), offset);
}

export async function findGrant(database: Queryable, companyId: string, id: string): Promise<Grant | undefined> {
  const [grant] = await selectGrants(
    database,
    and(eq(fixRequestGrants.companyId, companyId), eq(fixRequestGrants.id, id)),
  );
  return grant;
}

export async function createGrant(transaction: Queryable, request: FixRequest, companyId: string): Promise<void> {
  await transaction.insert(fixRequestGrants).values({ homeId: request.homeId, fixRequestId: request.id, companyId });
}

/** Ends the company's access and stores `request` with the time of that. Call it under the home's lock. */
export async function revokeGrant(transaction: Queryable, request: FixRequest): Promise<FixRequest> {
  await transaction
    .delete(fixRequestGrants)
    .where(and(eq(fixRequestGrants.homeId, request.homeId), eq(fixRequestGrants.fixRequestId, request.id)));
  const accessEndedAt = request.accessEndedAt ?? new Date().toISOString();
  return writeServerRecord(transaction, 'fixRequest', { ...request, accessEndedAt });
}

/** Ends the company's access to every request of the home. Call it under the home's lock. */
export async function revokeGrants(transaction: Queryable, homeId: string, companyId: string): Promise<void> {
  const grants = await transaction
    .select()
    .from(fixRequestGrants)
    .where(and(eq(fixRequestGrants.homeId, homeId), eq(fixRequestGrants.companyId, companyId)));
  for (const grant of grants) {
    const request = await getRecord(transaction, homeId, 'fixRequest', grant.fixRequestId);
    if (request) await revokeGrant(transaction, request);
  }
}

export async function revokeAllGrants(database: Database): Promise<void> {
  const pairs = await database
    .selectDistinct({ homeId: fixRequestGrants.homeId, companyId: fixRequestGrants.companyId })
    .from(fixRequestGrants);
  for (const { homeId, companyId } of pairs) {
    await withHomeLock(database, homeId, (transaction) => revokeGrants(transaction, homeId, companyId));
  }
}
