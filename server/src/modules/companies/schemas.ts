import { z } from 'zod';

import { emailSchema, idSchema, noteSchema, shortTextSchema } from '../../http/fields.js';

export const companySchema = z
  .object({
    id: idSchema,
    name: shortTextSchema.trim().min(1),
    category: z.enum(['trades', 'cleaning', 'movers', 'housing', 'utility', 'other']),
    isActive: z.boolean().describe('False when its API key is revoked. It then receives no requests.'),
  })
  .meta({ id: 'Company' });

export type Company = z.output<typeof companySchema>;

export const messageBodySchema = noteSchema.trim().min(1);

export const companyMessageSchema = z.object({
  recipientEmail: emailSchema,
  subject: shortTextSchema.trim().min(1),
  body: messageBodySchema,
});
