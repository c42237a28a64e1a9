import type { Database, Queryable } from '../../db/database.js';
import { HttpError } from '../../http/errors.js';
import type { User } from '../auth/schemas.js';
import { findCompany } from '../companies/repository.js';
import { withHomeLock } from '../sync/homeLock.js';
import type { FixRequest } from '../sync/records/fixRequest.js';
import { getRecord, writeServerRecord } from '../sync/repository.js';
import { createGrant, revokeGrant } from './grants.js';
import { checkPayload, createMismatchError } from './payloadChecks.js';
import type { SendBody } from './schemas.js';

const REQUIRED_STATUSES = { cancelled: 'sent', scheduled: 'answered', closed: 'scheduled' } as const;

function withRequest(
  database: Database,
  homeId: string,
  id: string,
  run: (transaction: Queryable, request: FixRequest) => Promise<FixRequest>,
): Promise<FixRequest> {
  return withHomeLock(database, homeId, async (transaction) => {
    const request = await getRecord(transaction, homeId, 'fixRequest', id);
    if (!request || request.deletedAt !== null)
      throw new HttpError(404, 'fix_request_not_found', 'No such fix request');
    return run(transaction, request);
  });
}

function checkStatusChange({ status }: FixRequest, nextStatus: keyof typeof REQUIRED_STATUSES): void {
  if (status === REQUIRED_STATUSES[nextStatus]) return;
  const message = `Only a request that is ${REQUIRED_STATUSES[nextStatus]} can become ${nextStatus}; this one is ${status}`;
  throw new HttpError(409, 'invalid_status', message);
}

/** Freezes `body` as the request's payload. A request that was sent already is returned unchanged. */
export function sendRequest(database: Database, resident: User, id: string, body: SendBody): Promise<FixRequest> {
  return withRequest(database, resident.homeId, id, async (transaction, draft) => {
    if (draft.status !== 'draft') return draft;
    const { category, serviceType, companyId } = draft;
    if (category === null || serviceType === null || companyId === null) {
      throw new HttpError(400, 'incomplete_request', 'The draft needs category, serviceType and companyId');
    }
    // Another device may have changed the draft since the preview.
    for (const field of ['category', 'serviceType', 'companyId'] as const) {
      if ((body[field] ?? draft[field]) !== draft[field]) throw createMismatchError(`${field}: differs from the draft`);
    }
    const company = await findCompany(transaction, companyId);
    if (!company?.isActive || company.category !== serviceType) {
      throw new HttpError(400, 'company_unavailable', `Company ${companyId} takes no ${serviceType} requests`);
    }

    const { companyId: _companyId, ...content } = body;
    const sentPayload = { ...content, category, serviceType };
    await checkPayload(transaction, sentPayload, draft, resident);
    await createGrant(transaction, draft, companyId);
    return writeServerRecord(transaction, 'fixRequest', {
      ...draft,
      description: sentPayload.description,
      photoUrls: sentPayload.photoUrls,
      status: 'sent',
      sentAt: new Date().toISOString(),
      sentPayload,
      isDerived: false,
    });
  });
}

/** Repeating it with the same date changes nothing. */
export function scheduleRequest(database: Database, homeId: string, id: string, date: Date): Promise<FixRequest> {
  const scheduledAt = date.toISOString();
  return withRequest(database, homeId, id, async (transaction, request) => {
    if (request.status === 'scheduled' && request.scheduledAt === scheduledAt) return request;
    checkStatusChange(request, 'scheduled');
    return writeServerRecord(transaction, 'fixRequest', { ...request, status: 'scheduled', scheduledAt });
  });
}

/** Also ends the company's access. Repeating it changes nothing. */
export function finishRequest(
  database: Database,
  homeId: string,
  id: string,
  status: 'cancelled' | 'closed',
): Promise<FixRequest> {
  return withRequest(database, homeId, id, async (transaction, request) => {
    if (request.status === status) return request;
    checkStatusChange(request, status);
    return revokeGrant(transaction, { ...request, status });
  });
}
