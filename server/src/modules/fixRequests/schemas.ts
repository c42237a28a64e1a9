import { z } from 'zod';

import { idSchema, timestampSchema } from '../../http/fields.js';
import { messageBodySchema } from '../companies/schemas.js';
import { fixPayloadSchema } from '../sync/records/fixRequest.js';

/** `category`, `serviceType` and `companyId` default to the draft's, and must equal them when given. */
export const sendBodySchema = fixPayloadSchema
  .partial({ category: true, serviceType: true })
  .extend({ companyId: idSchema.optional() });

export type SendBody = z.output<typeof sendBodySchema>;

export const appointmentSchema = timestampSchema.refine(
  (timestamp) => timestamp.startsWith('20'),
  'The year must be from 2000 to 2099',
);

export const replyBodySchema = z.object({ body: messageBodySchema, scheduledAt: appointmentSchema.nullish() });

const photoUrlsSchema = z.array(z.string()).describe('Paths that take the same API key');

export const receivedRequestSchema = fixPayloadSchema
  .extend({
    id: idSchema,
    sentAt: timestampSchema,
    scheduledAt: timestampSchema.nullable().describe('The appointment that the resident confirmed'),
    photoUrls: photoUrlsSchema,
    rooms: z.array(fixPayloadSchema.shape.rooms.element.omit({ id: true }).extend({ photoUrls: photoUrlsSchema })),
  })
  .meta({ id: 'ReceivedFixRequest' });

export type ReceivedRequest = z.output<typeof receivedRequestSchema>;
