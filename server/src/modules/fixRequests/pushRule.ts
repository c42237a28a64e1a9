import type { PushRule } from '../sync/pushRules.js';
import type { FixRequest } from '../sync/records/fixRequest.js';

function isDraft({ status, sentAt, sentPayload, scheduledAt, accessEndedAt }: FixRequest): boolean {
  return status === 'draft' && [sentAt, sentPayload, scheduledAt, accessEndedAt].every((value) => value === null);
}

export const fixRequestPushRule: PushRule<FixRequest> = {
  findRejection(incoming, stored) {
    if (isDraft(incoming) && (!stored || isDraft(stored))) return undefined;
    return { code: 'server_owned', message: 'Push accepts only drafts; a sent request changes through /fix-requests' };
  },
};
