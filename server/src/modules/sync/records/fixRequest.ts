import { z } from 'zod';

import {
  defineNullable,
  emailSchema,
  fileUrlSchema,
  idSchema,
  noteSchema,
  timestampSchema,
  titleSchema,
} from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';
import { MAX_ROOMS_PER_HOME } from './room.js';

const MAX_PHOTOS_PER_REQUEST = 50;
const MAX_PHOTOS_PER_ROOM = 500;

const fixCategorySchema = z.enum(['plumbing', 'electrical', 'heating', 'roof', 'other']);
const serviceTypeSchema = z.enum(['trades', 'cleaning', 'movers']);

/** Everything that the resident chose to share. */
export const fixPayloadSchema = z.object({
  category: fixCategorySchema,
  serviceType: serviceTypeSchema,
  description: noteSchema,
  photoUrls: z.array(fileUrlSchema).max(MAX_PHOTOS_PER_REQUEST),
  rooms: z
    .array(
      z.object({
        id: idSchema,
        name: titleSchema,
        widthM: z.number().positive(),
        lengthM: z.number().positive(),
        photoUrls: z.array(fileUrlSchema).max(MAX_PHOTOS_PER_ROOM),
      }),
    )
    .max(MAX_ROOMS_PER_HOME),
  address: noteSchema.optional(),
  email: emailSchema.optional(),
});

export type FixPayload = z.output<typeof fixPayloadSchema>;

export function getPayloadPhotoUrls(payload: FixPayload): string[] {
  return [...payload.photoUrls, ...payload.rooms.flatMap((room) => room.photoUrls)];
}

export const fixRequestSchema = baseRecordSchema
  .extend({
    roomId: defineNullable(idSchema),
    category: defineNullable(fixCategorySchema),
    serviceType: defineNullable(serviceTypeSchema),
    description: noteSchema,
    photoUrls: z.array(fileUrlSchema).max(MAX_PHOTOS_PER_REQUEST),
    sharedRoomIds: z.array(idSchema).max(MAX_ROOMS_PER_HOME),
    status: z.enum(['draft', 'sent', 'answered', 'scheduled', 'closed', 'cancelled']),
    companyId: defineNullable(idSchema),
    isAddressShared: z.boolean().default(false),
    isEmailShared: z.boolean().default(false),
    scheduledAt: defineNullable(timestampSchema),
    createdAt: timestampSchema,
    sentAt: defineNullable(timestampSchema),
    sentPayload: defineNullable(fixPayloadSchema),
    accessEndedAt: defineNullable(timestampSchema),
  })
  .meta({ id: 'FixRequest' });

export type FixRequest = z.output<typeof fixRequestSchema>;
