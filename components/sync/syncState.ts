import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { SyncFailure, SyncStatus } from '@/services/sync';

export type SyncState = SyncFailure | 'synced' | 'pending' | 'rejected' | 'local';

export const SYNC_STATE_APPEARANCE: Record<SyncState, { icon: IconName; tone: Tone }> = {
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'muted' },
  server: { icon: 'time-outline', tone: 'warning' },
  unauthorized: { icon: 'key-outline', tone: 'warning' },
  storageFull: { icon: 'alert-circle-outline', tone: 'danger' },
  device: { icon: 'time-outline', tone: 'warning' },
  local: { icon: 'phone-portrait-outline', tone: 'muted' },
};

/** The one thing that the resident most needs to know about `status`. */
export function getSyncState(status: SyncStatus): SyncState {
  if (status.failure) return status.failure;
  if (status.lastSyncedAt === null) return status.hasCompletedFirstPull ? 'local' : 'pending';
  if (status.rejectedRecords.length > 0) return 'rejected';
  return status.pendingCount > 0 ? 'pending' : 'synced';
}
