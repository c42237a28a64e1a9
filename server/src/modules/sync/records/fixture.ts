import { z } from 'zod';

import { defineNullable, fileUrlSchema, idSchema, noteSchema } from '../../../http/fields.js';
import { baseRecordSchema, pointSchema } from './common.js';

export const fixtureSchema = baseRecordSchema
  .extend({
    roomId: defineNullable(idSchema),
    kind: z.enum(['waterMain', 'fuseBox', 'meter', 'boiler', 'other']),
    note: noteSchema,
    // A nullable reference to a named component generates an unusable type, so the shape is inlined.
    position: defineNullable(z.object(pointSchema.shape)),
    photoUrl: defineNullable(fileUrlSchema),
  })
  .meta({ id: 'Fixture' });
