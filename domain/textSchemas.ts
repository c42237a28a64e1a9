import { z } from 'zod';

import { t } from '@/i18n';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.tooLong', { maxLength: maxLength.toLocaleString('en-GB') }));
}

/** A required name or title. */
export function createTitleSchema(requiredMessage: string): z.ZodString {
  return createTextSchema(MAX_TITLE_LENGTH).min(1, requiredMessage);
}
