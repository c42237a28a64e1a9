import { hasCompanyAccess } from '@/domain/fix/status';
import { useHomeDatabase, usePendingRecordIds, useRecord } from '@/hooks/records';
import { getSenderPermissionId } from '@/services/inbox/senderPermissions';
import type { FixRequest } from '@/types/records';

/** `ending` means that a block has not reached the server yet, so the company can still read the request. */
export type CompanyAccess = 'open' | 'ending' | 'ended';

export function useCompanyAccess(request: FixRequest, companyId: string): CompanyAccess {
  const permissionId = getSenderPermissionId(useHomeDatabase().homeId, companyId);
  const blockedAt = useRecord('senderPermission', permissionId).data?.blockedAt;
  const isPermissionPending = usePendingRecordIds().has(permissionId);

  if (!hasCompanyAccess(request)) return 'ended';
  const wasBlockedAfterSending = Boolean(blockedAt && request.sentAt && blockedAt > request.sentAt);
  return isPermissionPending && wasBlockedAfterSending ? 'ending' : 'open';
}
