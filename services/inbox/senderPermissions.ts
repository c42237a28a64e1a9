import type { HomeStores } from '@/db/homeDatabase';
import { hasCompanyAccess } from '@/domain/fix/status';
import { createDerivedId } from '@/domain/ids';
import type { FixRequest } from '@/types/records';

export function getSenderPermissionId(homeId: string, companyId: string): string {
  return createDerivedId(homeId, `senderPermission:${companyId}`);
}

export async function writeSenderPermission(stores: HomeStores, companyId: string, allowed: boolean): Promise<void> {
  const id = getSenderPermissionId(stores.homeId, companyId);
  const previous = await stores.repositories.senderPermission.get(id);
  const permission = await stores.repositories.senderPermission.upsert(id, {
    companyId,
    allowed,
    blockedAt: previous?.blockedAt ?? null,
  });
  // `updatedAt` always increases, which the device's clock does not.
  if (!allowed) await stores.repositories.senderPermission.update(id, { blockedAt: permission.updatedAt });
}

/** Lists the requests that blocking the company would withdraw from it. */
export async function listAccessibleRequests(stores: HomeStores, companyId: string): Promise<FixRequest[]> {
  return (await stores.repositories.fixRequest.list({ where: { companyId } })).filter(hasCompanyAccess);
}
