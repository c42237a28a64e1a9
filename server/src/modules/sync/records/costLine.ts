import { z } from 'zod';

import { amountSchema, defineNullable, shortTextSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const costLineSchema = baseRecordSchema
  .extend({
    category: z.enum(['energy', 'water', 'taxes', 'insurance', 'mortgageRent', 'other']),
    label: defineNullable(shortTextSchema),
    billedAmount: amountSchema,
    billingPeriod: z.enum(['month', 'quarter', 'year']),
    monthlyAmount: amountSchema,
    isEstimate: z.boolean(),
  })
  .meta({ id: 'CostLine' });
