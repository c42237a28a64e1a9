export const MAX_AMOUNT = 999_999_999;

/** ISO 4217 exponents other than 2. A table, because Hermes reads its Intl data from the operating system. */
const CURRENCIES_WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const CURRENCIES_WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getFractionDigitCount(currency: string): number {
  if (CURRENCIES_WITHOUT_DECIMALS.includes(currency)) return 0;
  return CURRENCIES_WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

function convertToMinorUnits(amount: number, currency: string): number {
  // 15 significant digits discard the binary representation error, so 1.005 rounds to 101 and not to 100.
  return Math.round(Number((amount * 10 ** getFractionDigitCount(currency)).toPrecision(15)));
}

function convertFromMinorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getFractionDigitCount(currency);
}

export function roundAmount(amount: number, currency: string): number {
  return convertFromMinorUnits(convertToMinorUnits(amount, currency), currency);
}

export function sumAmounts(amounts: readonly number[], currency: string): number {
  const minorUnits = amounts.reduce((sum, amount) => sum + convertToMinorUnits(amount, currency), 0);
  return convertFromMinorUnits(minorUnits, currency);
}

export interface Money {
  amount: number;
  currency: string;
}

/** One total for each currency, in order of first occurrence, because amounts are never converted. */
export function sumByCurrency(values: readonly Money[]): Money[] {
  return [...new Set(values.map(({ currency }) => currency))].map((currency) => {
    const amounts = values.filter((value) => value.currency === currency).map(({ amount }) => amount);
    return { currency, amount: sumAmounts(amounts, currency) };
  });
}

interface MoneyFormatOptions {
  /** `auto` omits the decimals of a whole amount; `never` rounds to a whole amount. Default: `always`. */
  decimals?: 'always' | 'auto' | 'never';
  /** Default: the device's locale. */
  locale?: string;
}

/** Constructing an Intl.NumberFormat is a native call in Hermes, and a list formats an amount in every row. */
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, digitCount: number, locale?: string): Intl.NumberFormat {
  const cacheKey = `${currency}/${digitCount}/${locale}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function formatMoney(amount: number, currency: string, options: MoneyFormatOptions = {}): string {
  const { decimals = 'always', locale } = options;
  const roundedAmount = roundAmount(amount, currency);
  const isWhole = decimals === 'never' || (decimals === 'auto' && Number.isInteger(roundedAmount));
  return getFormatter(currency, isWhole ? 0 : getFractionDigitCount(currency), locale).format(roundedAmount);
}

export function getCurrencySymbol(currency: string, locale?: string): string {
  return getFormatter(currency, 0, locale)
    .format(0)
    .replace(/[\p{Nd}\s]/gu, '');
}

function getDecimalSeparator(locale?: string): string {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Returns the text of an input field that `parseAmount` reads back as `amount`. */
export function formatAmountInput(amount: number, currency: string, locale?: string): string {
  return roundAmount(amount, currency)
    .toFixed(getFractionDigitCount(currency))
    .replace('.', getDecimalSeparator(locale));
}

export type AmountError = 'empty' | 'invalid' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';
export type ParsedAmount = { amount: number; error?: undefined } | { amount?: undefined; error: AmountError };

/** Digits, plain or in groups of three (two in the Indian system) with one kind of separator. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3})$/;
const CURRENCY_MARK = String.raw`(?:[a-z]{0,2}\p{Sc}|kr\.?|zł|kč|fr\.?|euros?|円)`;

function removeCurrencyMarks(text: string, currency: string): string {
  const mark = `(?:${currency}|${CURRENCY_MARK})`;
  return text.replace(new RegExp(`^${mark} ?| ?${mark}$`, 'giu'), '').replace(/[.,][-–]$/, '');
}

function createParsedAmount(integerPart: string, fractionPart: string, currency: string): ParsedAmount {
  if (!INTEGER_PATTERN.test(integerPart)) return { error: 'invalid' };
  if (fractionPart.replace(/0+$/, '').length > getFractionDigitCount(currency)) return { error: 'tooManyDecimals' };
  const amount = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  return amount > MAX_AMOUNT ? { error: 'tooLarge' } : { amount };
}

/** Resolves "1,234" and "1.234", where the only separator can be a decimal or a group separator. */
function parseThreeDigitSuffix(text: string, currency: string, locale?: string): ParsedAmount {
  const [integerPart = '', suffix = ''] = text.split(/[.,]/);
  const digitCount = getFractionDigitCount(currency);
  const hasDecimalSeparator = text.includes(getDecimalSeparator(locale));
  if (digitCount === 0 || (digitCount === 2 && !hasDecimalSeparator)) return createParsedAmount(text, '', currency);
  if (digitCount === 3 && hasDecimalSeparator) return createParsedAmount(integerPart, suffix, currency);
  return { error: 'ambiguous' };
}

/** Parses a non-negative amount with either decimal separator, optional grouping and an optional currency mark. */
export function parseAmount(input: string, currency: string, locale?: string): ParsedAmount {
  const normalizedInput = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (normalizedInput === '') return { error: 'empty' };
  if (/^\D*[-−].*\d/.test(normalizedInput)) return { error: 'negative' };

  const text = removeCurrencyMarks(normalizedInput, currency);
  if (!/\d/.test(text)) return { error: 'invalid' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return parseThreeDigitSuffix(text, currency, locale);
  if (INTEGER_PATTERN.test(text)) return createParsedAmount(text, '', currency);

  const [, integerPart = '', separator, fractionPart = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (separator === undefined || integerPart.includes(separator)) return { error: 'invalid' };
  return createParsedAmount(integerPart, fractionPart, currency);
}
