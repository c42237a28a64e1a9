import { z } from 'zod';

import { describeIssues } from '../../http/errors.js';
import type { Rejection } from './pushRules.js';
import { type Change, isRecordType, RECORD_SCHEMAS } from './records/index.js';

/** Collecting every issue of 500 malformed records would block the event loop for seconds. */
const MAX_COLLECTED_ISSUES = 10_000;

export interface UnvalidatedChange {
  type: string;
  record: { id: string };
}

function createInvalidRecordRejection(message: string): Rejection {
  return { code: 'invalid_record', message };
}

/** Returns a validator for the changes of one push to `homeId`. */
export function createChangeValidator(homeId: string): (change: UnvalidatedChange) => Change | Rejection {
  let issueCount = 0;
  return ({ type, record }) => {
    if (!isRecordType(type)) return createInvalidRecordRejection('type: unknown record type');
    const schema = RECORD_SCHEMAS[type];
    if (issueCount > MAX_COLLECTED_ISSUES && !z.validate(schema, record)) {
      return createInvalidRecordRejection(`record: not a valid ${type}`);
    }
    const result = schema.safeParse(record);
    if (!result.success) {
      issueCount += result.error.issues.length;
      return createInvalidRecordRejection(describeIssues(result.error));
    }
    if (result.data.homeId !== homeId) return { code: 'wrong_home', message: "homeId: not this account's home" };
    if ((type === 'home') !== (result.data.id === homeId)) {
      return createInvalidRecordRejection('id: the home record, and no other, has the id homeId');
    }
    return { type, record: result.data } as Change;
  };
}
