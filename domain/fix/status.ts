import type { FixRequest } from '@/types/records';

export type FixStatus = FixRequest['status'];

const NEXT_STATUSES: Record<FixStatus, readonly FixStatus[]> = {
  draft: ['sent'],
  sent: ['answered', 'cancelled'],
  answered: ['scheduled'],
  scheduled: ['closed'],
  closed: [],
  cancelled: [],
};

export function canChangeStatus(currentStatus: FixStatus, nextStatus: FixStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function isFinished(status: FixStatus): boolean {
  return NEXT_STATUSES[status].length === 0;
}

/** Whether the company can read the request, as of the last sync. */
export function hasCompanyAccess(request: Pick<FixRequest, 'status' | 'accessEndedAt'>): boolean {
  return request.status !== 'draft' && !isFinished(request.status) && request.accessEndedAt === null;
}
