import type { Queryable } from '../../db/database.js';
import { inboxMessagePushRule, senderPermissionPushRule } from '../companies/pushRules.js';
import { fixRequestPushRule } from '../fixRequests/pushRule.js';
import type { RecordByType, RecordType } from './records/index.js';

export interface Rejection {
  code: string;
  message: string;
}

export interface PushRule<Record> {
  /**
   * Runs before the conflict order, for a record that differs from `stored`.
   * The result of a rejection carries `stored`, which the client adopts.
   */
  findRejection?(incoming: Record, stored: Record | undefined): Rejection | undefined;
  /** Runs in the push's transaction, under the home's lock, after a changed record was stored. */
  handleStored?(transaction: Queryable, record: Record, previous: Record | undefined): Promise<void>;
}

export const PUSH_RULES: { [Type in RecordType]?: PushRule<RecordByType[Type]> } = {
  fixRequest: fixRequestPushRule,
  inboxMessage: inboxMessagePushRule,
  senderPermission: senderPermissionPushRule,
};
