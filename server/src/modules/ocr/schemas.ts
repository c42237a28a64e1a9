import { z } from 'zod';

import { dateSchema } from '../../http/fields.js';

function isLanguageTag(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

export const ocrRequestSchema = z.object({
  locale: z
    .string()
    .trim()
    .max(100)
    .overwrite((tag) => tag.replaceAll('_', '-'))
    .refine(isLanguageTag, 'Expected a BCP 47 language tag such as en-GB')
    .meta({ description: 'A BCP 47 language tag; it decides the order of day and month', example: 'en-GB' }),
});

export const ocrResponseSchema = z
  .object({ amount: z.number().optional(), date: dateSchema.optional() })
  .meta({ id: 'OcrResponse' });
