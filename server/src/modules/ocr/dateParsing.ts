export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

interface DateParts {
  year: string;
  month: string | number;
  day: string;
}

/** Names and abbreviations in English, German, Dutch, French and Spanish, by month. */
const MONTH_NAMES = [
  'jan(?:uary|uar|uari|vier|v)?|janner|ene(?:ro)?',
  'feb(?:ruary|ruar|ruari|rero|r)?|fev(?:rier|r)?',
  'mar(?:ch|z|s|zo)?|maerz|mrz|maart|mrt',
  'apr(?:il)?|avr(?:il)?|abr(?:il)?',
  'ma[yi]|mayo|mei',
  'ju[nm](?:e|i|io)?|juin',
  'ju[l1i](?:y|i|io)?|juil(?:let|l)?',
  'aug(?:ust|ustus)?|aout?|ago(?:sto)?',
  'sep(?:tember|tembre|tiembre|t)?',
  '[o0][ck]t(?:ober|obre|ubre)?',
  'n[o0]v(?:ember|embre|iembre)?',
  'de[cz](?:ember|embre)?|dic(?:iembre)?',
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));
const MONTH = `(?<month>${MONTH_NAMES.join('|')})(?![a-z])`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th|er)?';
const YEAR = '(?<year>(?:19|20)\\d{2}|\\d{2})(?!\\d|[:.,]\\d\\d(?!\\d))';
const SEPARATOR = "(?: del? |[ .,/'-]{0,3})";

const NAMED_MONTH_DATES = [
  // In "#4 Mar 19, 2017" neither the first number is the day nor the second the year.
  new RegExp(`(?<!\\d:?|#)${DAY}${SEPARATOR}${MONTH}${SEPARATOR}${YEAR}(?!(?<!\\d{4})[,'.] ?\\d{2,4}(?![\\d:]))`, 'g'),
  // In "Oct01'17" the apostrophe is often recognized as a digit or a letter.
  new RegExp(`(?<![a-z]{2})${MONTH}[ .,/-]{0,2}${DAY}(?:[ .,/'*-]{1,3}|(?<=\\d\\d)[17t](?=\\d\\d ))${YEAR}`, 'g'),
];
const NUMERIC_DATE =
  /(?<!\d[./-]?)(\d{4}|\d{1,2}) ?([./-]|,(?=\d\d\.)) ?(\d{1,2}) ?(\2|(?<=\.\d\d),|(?<=,\d\d)\.) ?((?:19|20)\d{2}|\d{2})(?![./-]?\d)/g;

export function getDateOrder(locale: string): DateOrder {
  const parts = new Intl.DateTimeFormat(locale).formatToParts(0);
  const first = parts.find(({ type }) => ['day', 'month', 'year'].includes(type))?.type;
  if (first === 'year') return 'yearFirst';
  return first === 'month' ? 'monthFirst' : 'dayFirst';
}

function toIsoDate(parts: DateParts): string | null {
  const year = Number(parts.year) + (parts.year.length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(year, Number(parts.month) - 1, Number(parts.day)));
  const isValid = date.getUTCFullYear() === year && date.getUTCMonth() === Number(parts.month) - 1;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

export interface DateMatch {
  /** YYYY-MM-DD. */
  date: string;
  index: number;
  /** True if the date is valid only in another order than the locale's, which a misread digit also causes. */
  isOrderUnexpected: boolean;
}

function parseNumericDate(match: RegExpExecArray, order: DateOrder): DateMatch[] {
  const [, first = '', separator, second = '', , third = ''] = match;
  const dayFirst = { day: first, month: second, year: third };
  const monthFirst = { month: first, day: second, year: third };
  const yearFirst = { year: first, month: second, day: third };
  let interpretations = [dayFirst, monthFirst];
  if (first.length === 4 || (order === 'yearFirst' && third.length === 2)) interpretations = [yearFirst];
  else if (order === 'monthFirst' && separator !== '.') interpretations = [monthFirst, dayFirst];
  const dates = interpretations.map(toIsoDate);
  const date = dates.find((value) => value !== null);
  return date ? [{ date, index: match.index, isOrderUnexpected: dates[0] === null }] : [];
}

function parseNamedMonthDate({ groups = {}, index }: RegExpExecArray): DateMatch[] {
  const { day = '', month = '', year = '' } = groups;
  const date = toIsoDate({ day, month: MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1, year });
  return date ? [{ date, index, isOrderUnexpected: false }] : [];
}

/** Returns the valid dates of a normalized line from left to right. */
export function findDates(line: string, order: DateOrder): DateMatch[] {
  return [
    ...[...line.matchAll(NUMERIC_DATE)].flatMap((match) => parseNumericDate(match, order)),
    ...NAMED_MONTH_DATES.flatMap((pattern) => [...line.matchAll(pattern)].flatMap(parseNamedMonthDate)),
  ].sort((first, second) => first.index - second.index);
}
