import type { SyncedRecord } from '@/types/records';

/** The documented conflict order, written independently of the app and the server. Zero is a tie. */
export function compareVersions(left: SyncedRecord, right: SyncedRecord) {
  return Number(right.isDerived) - Number(left.isDerived) || Date.parse(left.updatedAt) - Date.parse(right.updatedAt);
}
