import { z } from 'zod';

import {
  currencySchema,
  defineNullable,
  defineText,
  idSchema,
  shortTextSchema,
  timestampSchema,
  titleSchema,
} from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const homeSchema = baseRecordSchema
  .extend({
    ownerId: defineNullable(idSchema),
    name: titleSchema,
    addressText: defineText(500),
    lat: defineNullable(z.number().min(-90).max(90)),
    lon: defineNullable(z.number().min(-180).max(180)),
    floors: z.int().min(1).max(10),
    buildYear: defineNullable(z.int().min(1).max(9999)),
    energyLabel: defineNullable(shortTextSchema),
    countryCode: z.string().regex(/^[A-Z]{2}$/),
    currency: currencySchema,
    timeZone: titleSchema,
    tenure: defineNullable(z.enum(['owner', 'tenant'])),
    isChatSharingEnabled: defineNullable(z.boolean()),
    isReceiptRecognitionEnabled: defineNullable(z.boolean()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Home' });
