import { z } from 'zod';

import { defineNullable, idSchema, noteSchema, timestampSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const chatMessageSchema = baseRecordSchema
  .extend({
    role: z.enum(['user', 'assistant']),
    text: noteSchema,
    roomRef: defineNullable(idSchema),
    fixtureRef: defineNullable(idSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ChatMessage' });
