import { z } from 'zod';

import { amountSchema, currencySchema, idSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const renovationIdeaSchema = baseRecordSchema
  .extend({
    roomId: idSchema,
    kind: z.enum(['insulation', 'kitchen', 'bathroom', 'windows']),
    estCost: amountSchema,
    currency: currencySchema,
    status: z.enum(['idea', 'planned', 'done']),
  })
  .meta({ id: 'RenovationIdea' });
