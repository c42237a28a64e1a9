import { z } from 'zod';

import { defineNullable, idSchema, noteSchema, timestampSchema, titleSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const inboxMessageSchema = baseRecordSchema
  .extend({
    companyId: idSchema,
    subject: titleSchema,
    body: noteSchema,
    receivedAt: timestampSchema,
    read: z.boolean(),
    fixRequestId: defineNullable(idSchema),
    scheduledAt: defineNullable(timestampSchema),
  })
  .meta({ id: 'InboxMessage' });
