import { z } from 'zod';

const MAX_TITLE_LENGTH = 200;
const MAX_NOTE_LENGTH = 10_000;
const MAX_EMAIL_LENGTH = 254;
const MAX_AMOUNT = 1e12;

/** PostgreSQL's text type and JSON operators accept neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function defineText(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Text must not contain NUL or an unpaired surrogate');
}

/** A field that a request may omit and that a response always carries. */
export function defineNullable<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.uuid().toLowerCase();
export const shortTextSchema = defineText(MAX_TITLE_LENGTH);
export const titleSchema = shortTextSchema.min(1);
export const noteSchema = defineText(MAX_NOTE_LENGTH);
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true }).max(40);
export const amountSchema = z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email({ pattern: z.regexes.html5Email }));
export const fileUrlSchema = z.string().regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
