import { z } from 'zod';

import { defineNullable, fileUrlSchema, idSchema, titleSchema } from '../../../http/fields.js';
import { baseRecordSchema, coordinateSchema, pointSchema } from './common.js';

export const MAX_ROOMS_PER_HOME = 200;
const MAX_OPENINGS_PER_ROOM = 50;
const MAX_WALLS_PER_ROOM = 500;

const dimensionSchema = z.number().min(0.5).max(50);
const openingSizeSchema = z.number().positive().max(100);

const openingSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['window', 'door', 'passage']),
    widthM: openingSizeSchema,
    heightM: openingSizeSchema,
    x: coordinateSchema,
    y: coordinateSchema,
    wallIndex: z.int().min(0),
    sillHeightM: z.number().min(0).max(50),
  })
  .meta({ id: 'Opening' });

const wallSegmentSchema = z.object({ start: pointSchema, end: pointSchema }).meta({ id: 'WallSegment' });

export const roomSchema = baseRecordSchema
  .extend({
    name: titleSchema,
    floor: z.int().min(0).max(9),
    widthM: dimensionSchema,
    lengthM: dimensionSchema,
    heightM: defineNullable(dimensionSchema),
    areaM2: z.number().min(0).max(2500),
    meshFile: defineNullable(fileUrlSchema),
    source: z.enum(['scan', 'manual']),
    x: coordinateSchema,
    y: coordinateSchema,
    rotationDeg: z.number().min(-360).max(360),
    floorPolygon: defineNullable(z.array(pointSchema).min(3).max(MAX_WALLS_PER_ROOM)),
    innerWalls: defineNullable(z.array(wallSegmentSchema).max(MAX_WALLS_PER_ROOM)),
    openings: z.array(openingSchema).max(MAX_OPENINGS_PER_ROOM),
  })
  .meta({ id: 'Room' });
