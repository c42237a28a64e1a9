import { z } from 'zod';

import { defineNullable, idSchema, timestampSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const senderPermissionSchema = baseRecordSchema
  .extend({
    companyId: idSchema,
    allowed: z.boolean(),
    /** The latest block. It reports a block that the resident made and lifted between two syncs. */
    blockedAt: defineNullable(timestampSchema),
  })
  .meta({ id: 'SenderPermission' });
