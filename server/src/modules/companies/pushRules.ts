import { isDeepStrictEqual } from 'node:util';

import { revokeGrants } from '../fixRequests/grants.js';
import type { PushRule } from '../sync/pushRules.js';
import type { RecordByType } from '../sync/records/index.js';

type SenderPermission = RecordByType['senderPermission'];

export const inboxMessagePushRule: PushRule<RecordByType['inboxMessage']> = {
  findRejection(incoming, stored) {
    if (stored && isDeepStrictEqual({ ...incoming, read: stored.read, updatedAt: stored.updatedAt }, stored))
      return undefined;
    return { code: 'server_owned', message: 'Push cannot create a message, and can change only its field read' };
  },
};

function getBlockedAtMs(permission: SenderPermission | undefined): number {
  return permission?.blockedAt ? Date.parse(permission.blockedAt) : 0;
}

export const senderPermissionPushRule: PushRule<SenderPermission> = {
  async handleStored(transaction, permission, previous) {
    const isBlocked = !permission.allowed || permission.deletedAt !== null;
    if (isBlocked || getBlockedAtMs(permission) > getBlockedAtMs(previous)) {
      await revokeGrants(transaction, permission.homeId, permission.companyId);
    }
  },
};
