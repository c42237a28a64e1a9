import { z } from 'zod';

import { dateSchema, defineText, idSchema, shortTextSchema } from '../../http/fields.js';
import { applianceSchema } from '../sync/records/appliance.js';
import { fixtureSchema } from '../sync/records/fixture.js';
import { reminderSchema } from '../sync/records/reminder.js';
import { MAX_ROOMS_PER_HOME, roomSchema } from '../sync/records/room.js';

const MAX_QUESTION_LENGTH = 500;
const MAX_LIST_LENGTH = 100;
const MAX_NOTE_LENGTH = 400;

const countSchema = z.int().min(0);

const homeSummarySchema = z
  .object({
    today: dateSchema,
    countryCode: shortTextSchema,
    buildYear: z.int().nullable(),
    energyLabel: shortTextSchema.nullable(),
    totals: z.object({
      roomCount: countSchema,
      windowCount: countSchema,
      doorCount: countSchema,
      areaM2: z.number().min(0),
      fixtureCount: countSchema,
      applianceCount: countSchema,
    }),
    rooms: z
      .array(
        roomSchema
          .pick({ id: true, name: true, floor: true, widthM: true, lengthM: true, heightM: true, areaM2: true })
          .extend({ windowCount: countSchema, doorCount: countSchema }),
      )
      .max(MAX_ROOMS_PER_HOME),
    fixtures: z
      .array(fixtureSchema.pick({ kind: true, roomId: true }).extend({ note: defineText(MAX_NOTE_LENGTH) }))
      .max(MAX_LIST_LENGTH),
    appliances: z
      .array(applianceSchema.pick({ name: true, brand: true, roomId: true, purchaseDate: true, warrantyEnd: true }))
      .max(MAX_LIST_LENGTH),
    upcomingReminders: z
      .array(
        reminderSchema
          .pick({ title: true, type: true, roomId: true })
          .extend({ date: dateSchema, time: z.iso.time({ precision: -1 }) }),
      )
      .max(MAX_LIST_LENGTH),
  })
  .meta({ id: 'HomeSummary' });

export const chatRequestSchema = z
  .object({ question: defineText(MAX_QUESTION_LENGTH).trim().min(1), summary: homeSummarySchema })
  .meta({ id: 'ChatRequest' });

export const chatResponseSchema = z
  .object({ text: z.string(), roomId: idSchema.optional() })
  .meta({ id: 'ChatResponse' });

export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type ChatResponse = z.infer<typeof chatResponseSchema>;
