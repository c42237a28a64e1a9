import { z } from 'zod';

import { t } from '@/i18n';

import { type AmountError, formatMoney, getFractionDigitCount, MAX_AMOUNT, parseAmount } from './money';

function describeAmountError(error: AmountError, currency: string): string {
  const digitCount = getFractionDigitCount(currency);
  if (error === 'tooManyDecimals' && digitCount === 0) return t('homeFile.amountErrors.noDecimals', { currency });
  const maximum = formatMoney(MAX_AMOUNT, currency, { decimals: 'never' });
  return t(`homeFile.amountErrors.${error}`, { digitCount, maximum });
}

/** Validates the text of an amount field. Empty text gives null. */
export function createOptionalAmountSchema(currency: string): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const { amount, error } = parseAmount(text, currency);
    if (error === undefined) return amount;
    if (error !== 'empty') context.addIssue({ code: 'custom', message: describeAmountError(error, currency) });
    return null;
  });
}

export function createAmountSchema(currency: string): z.ZodType<number, string> {
  return createOptionalAmountSchema(currency).pipe(z.number({ error: describeAmountError('empty', currency) }));
}
