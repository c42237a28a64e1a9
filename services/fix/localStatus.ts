import type { HomeStores } from '@/db/homeDatabase';
import { canChangeStatus, type FixStatus } from '@/domain/fix/status';
import type { FixRequest, RecordFields } from '@/types/records';

import { recordRequestHistory } from './history';

/** The changes that a resident makes to a sent request. */
export type StatusChange = { status: 'scheduled'; scheduledAt: string } | { status: 'cancelled' | 'closed' };

/** Applies the status rules to a request that no server holds. */
export async function changeStatusLocally(
  stores: HomeStores,
  id: string,
  change: Partial<RecordFields<'fixRequest'>> & { status: FixStatus },
): Promise<FixRequest> {
  const request = await stores.repositories.fixRequest.get(id);
  if (request && !canChangeStatus(request.status, change.status)) {
    throw new Error(`Fix request ${id} cannot change from ${request.status} to ${change.status}.`);
  }
  const changedRequest = await stores.repositories.fixRequest.update(id, change);
  await recordRequestHistory(stores, changedRequest);
  return changedRequest;
}
