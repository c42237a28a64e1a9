import { z } from 'zod';

import { timestampSchema } from '../../http/fields.js';
import { CURSOR_PATTERN } from './cursor.js';
import { RECORD_SCHEMAS } from './records/index.js';

const MAX_PUSH_RECORDS = 500;
export const MAX_PULL_RECORDS = 1000;
export const MAX_SYNC_BYTES = 5 * 1024 * 1024;

const changeSchema = z
  .union(Object.entries(RECORD_SCHEMAS).map(([type, record]) => z.object({ type: z.literal(type), record })))
  .meta({ id: 'SyncChange' });

/** Only the envelope: each record is validated separately, so that an invalid one is rejected alone. */
export const pushRequestSchema = z
  .object({
    changes: z
      .array(z.object({ type: z.string().max(100), record: z.looseObject({ id: z.string().max(100) }) }))
      .max(MAX_PUSH_RECORDS)
      .meta({ description: 'Each entry is a SyncChange. An entry that is not is rejected alone.' }),
  })
  .meta({ id: 'PushRequest' });

const pushResultSchema = z
  .object({
    id: z.string(),
    status: z.enum(['applied', 'stale', 'rejected']),
    code: z.string().optional().meta({
      description:
        'Why the record was rejected: invalid_record, wrong_home, type_mismatch, file_missing, room_limit or server_owned.',
    }),
    message: z.string().optional(),
    record: z.union(Object.values(RECORD_SCHEMAS)).optional().meta({ description: 'The stored record to adopt.' }),
  })
  .meta({ id: 'PushResult' });

export type PushResult = z.output<typeof pushResultSchema>;

const cursorRangeSchema = z.object({ before: z.string(), after: z.string() }).meta({
  id: 'CursorRange',
  description:
    'A pull from `before` to `after` would return only the records of this push, exactly as they were sent. A client whose cursor equals `before` may replace it with `after`.',
});

export type CursorRange = z.output<typeof cursorRangeSchema>;

export const pushResponseSchema = z
  .object({
    results: z.array(pushResultSchema).meta({ description: 'One result per change, in request order.' }),
    cursorRange: cursorRangeSchema.optional(),
  })
  .meta({ id: 'PushResponse' });

export type PushResponse = z.output<typeof pushResponseSchema>;

export const pullResponseSchema = z
  .object({
    changes: z.array(changeSchema),
    cursor: z.string(),
    epoch: z.string().meta({
      description:
        'Changes when the server was restored from a backup. A cursor of another epoch pulls from the start, and the client pushes everything again.',
    }),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'PullResponse' });

export type PullResponse = z.output<typeof pullResponseSchema>;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(CURSOR_PATTERN, 'Not a cursor')
    .optional()
    .meta({ description: 'The cursor of the previous page. Omit it at first.' }),
});
