import { z } from 'zod';

import { defineNullable, idSchema, timestampSchema } from '../../../http/fields.js';

const MAX_COORDINATE_M = 10_000;

/** The fields of every synced record. */
export const baseRecordSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  updatedAt: timestampSchema,
  deletedAt: defineNullable(timestampSchema),
  isDerived: z.boolean().default(false),
});

export type BaseRecord = z.output<typeof baseRecordSchema>;

export const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);

export const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema }).meta({ id: 'Point' });
