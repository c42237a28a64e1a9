import { z } from 'zod';

import { defineNullable, fileUrlSchema, idSchema, noteSchema, timestampSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';
import { MAX_ROOMS_PER_HOME } from './room.js';

const MAX_PHOTOS_PER_REQUEST = 50;

export const fixRequestSchema = baseRecordSchema
  .extend({
    roomId: defineNullable(idSchema),
    category: defineNullable(z.enum(['plumbing', 'electrical', 'heating', 'roof', 'other'])),
    serviceType: defineNullable(z.enum(['trades', 'cleaning', 'movers'])),
    description: noteSchema,
    photoUrls: z.array(fileUrlSchema).max(MAX_PHOTOS_PER_REQUEST),
    sharedRoomIds: z.array(idSchema).max(MAX_ROOMS_PER_HOME),
    status: z.enum(['draft', 'sent', 'answered', 'scheduled', 'closed', 'cancelled']),
    companyId: defineNullable(idSchema),
    isAddressShared: z.boolean().default(false),
    isEmailShared: z.boolean().default(false),
    scheduledAt: defineNullable(timestampSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'FixRequest' });
