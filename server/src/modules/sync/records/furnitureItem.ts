import { z } from 'zod';

import { idSchema, titleSchema } from '../../../http/fields.js';
import { baseRecordSchema, coordinateSchema } from './common.js';

const sizeSchema = z.number().positive().max(50);

export const furnitureItemSchema = baseRecordSchema
  .extend({
    roomId: idSchema,
    kind: titleSchema,
    widthM: sizeSchema,
    depthM: sizeSchema,
    x: coordinateSchema,
    y: coordinateSchema,
    rotationDeg: z.int().min(-360).max(360),
  })
  .meta({ id: 'FurnitureItem' });
