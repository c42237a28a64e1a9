import { z } from 'zod';

import { defineNullable, idSchema, timestampSchema, titleSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

const MAX_LEAD_MINUTES = 366 * 24 * 60;

export const reminderSchema = baseRecordSchema
  .extend({
    roomId: defineNullable(idSchema),
    title: titleSchema,
    type: z.enum(['bin', 'maintenance', 'appointment', 'other']),
    dueAt: timestampSchema,
    repeat: z.enum(['none', 'weekly', 'biweekly', 'monthly', 'yearly']),
    repeatInterval: z.int().min(1).max(999).default(1),
    leadMinutes: z.int().min(0).max(MAX_LEAD_MINUTES),
    status: z.enum(['open', 'done', 'skipped']),
    seriesId: idSchema,
    seriesStartAt: timestampSchema,
    occurrenceIndex: z.int().min(0),
  })
  .meta({ id: 'Reminder' });
