import { z } from 'zod';

import {
  amountSchema,
  currencySchema,
  dateSchema,
  defineNullable,
  defineText,
  fileUrlSchema,
  idSchema,
  timestampSchema,
  titleSchema,
} from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const documentSchema = baseRecordSchema
  .extend({
    roomId: defineNullable(idSchema),
    applianceId: defineNullable(idSchema),
    title: titleSchema,
    kind: z.enum(['receipt', 'manual', 'contract', 'other']),
    fileUrl: fileUrlSchema,
    fileName: defineText(255).min(1),
    mimeType: titleSchema,
    amount: defineNullable(amountSchema),
    currency: currencySchema,
    date: defineNullable(dateSchema),
    createdAt: defineNullable(timestampSchema),
  })
  .meta({ id: 'Document' });
