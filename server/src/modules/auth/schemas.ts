import { z } from 'zod';

import { emailSchema, idSchema } from '../../http/fields.js';

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().trim().max(20) })
  .meta({ id: 'VerifyRequest' });

const userSchema = z.object({ id: idSchema, email: z.string(), homeId: idSchema }).meta({ id: 'User' });

export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
