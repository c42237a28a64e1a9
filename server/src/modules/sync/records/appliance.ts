import { dateSchema, defineNullable, idSchema, shortTextSchema, titleSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const applianceSchema = baseRecordSchema
  .extend({
    roomId: defineNullable(idSchema),
    name: titleSchema,
    brand: defineNullable(shortTextSchema),
    purchaseDate: defineNullable(dateSchema),
    warrantyEnd: defineNullable(dateSchema),
    modelNumber: defineNullable(shortTextSchema),
    serialNumber: defineNullable(shortTextSchema),
  })
  .meta({ id: 'Appliance' });
