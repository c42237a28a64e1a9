import { z } from 'zod';

import { defineNullable, idSchema, timestampSchema, titleSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const eventSchema = baseRecordSchema
  .extend({
    roomId: defineNullable(idSchema),
    type: z.enum(['scan', 'document', 'reminderDone', 'fix', 'renovation', 'message']),
    title: titleSchema,
    at: timestampSchema,
    refId: defineNullable(idSchema),
  })
  .meta({ id: 'Event' });
