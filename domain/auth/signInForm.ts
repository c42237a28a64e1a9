import { z } from 'zod';

import { t } from '@/i18n';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email(t('auth.errors.invalidEmail')).max(MAX_EMAIL_LENGTH, t('auth.errors.invalidEmail'))),
});

/** The digits of a typed or pasted code, such as "123 456" or "Your code is 123456. It expires in 10 minutes." */
export function extractCode(text: string): string {
  const completeCode = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/.exec(text);
  return completeCode ? `${completeCode[1]}${completeCode[2]}` : text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
