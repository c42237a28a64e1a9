import { z } from 'zod';

import { amountSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const costLineSchema = baseRecordSchema
  .extend({
    category: z.enum(['energy', 'water', 'taxes', 'insurance', 'mortgageRent', 'other']),
    billedAmount: amountSchema,
    billingPeriod: z.enum(['month', 'quarter', 'year']),
    monthlyAmount: amountSchema,
    isEstimate: z.boolean(),
  })
  .meta({ id: 'CostLine' });
