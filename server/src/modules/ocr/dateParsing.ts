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
  'sep(?:tember|tembre|tiembre|t)?|setiembre',
  '[o0][ck]t(?:ober|obre|ubre)?',
  'n[o0]v(?:ember|embre|iembre)?',
  'de[cz](?:ember|embre)?|dic(?:iembre)?',
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));
const MONTH_NAME = `(?:${MONTH_NAMES.join('|')})`;
const MONTH = `(?<month>${MONTH_NAME})(?![a-z])`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th|er|\\.?o(?= de ))?';
const YEAR = '(?<year>(?:19|20)\\d{2}|\\d{2})(?!\\d|[:.,]\\d\\d(?!\\d))';
const SEPARATOR = "(?: del? | of |[ .,/'-]{0,3})";

const NAMED_MONTH_DATES = [
  // In "#4 Mar 19, 2017" neither the first number is the day nor the second the year.
  new RegExp(`(?<!\\d:?|#)${DAY}${SEPARATOR}${MONTH}${SEPARATOR}${YEAR}(?!(?<!\\d{4})[,'.] ?\\d{2,4}(?![\\d:]))`, 'g'),
  // In "Oct01'17" the apostrophe is often recognized as a digit or a letter.
  new RegExp(`(?<![a-z]{2})${MONTH}[ .,/-]{0,2}${DAY}(?:[ .,/'*-]{1,3}|(?<=\\d\\d)[17t](?=\\d\\d ))${YEAR}`, 'g'),
  // "2024-Apr-03". In "3 Apr 2024 May 12" the year belongs to the preceding date.
  new RegExp(
    `(?<![\\d./-]|${MONTH_NAME}\\W{1,2})(?<year>20\\d\\d)[ ./-]${MONTH}[ ./-]${DAY}(?![\\d:]|\\W{1,2}\\d{4})`,
    'g',
  ),
  // "Wed Apr 3 10:15:00 2024"
  new RegExp(`${MONTH} {1,2}${DAY} \\d\\d:\\d\\d:\\d\\d (?:[a-z]{3,4} )?(?<year>20\\d\\d)(?!\\d)`, 'g'),
];
/** A time that is joined to a date, as in "03.04.24/10:15", would make the date part of a longer number. */
const JOINED_TIME_SEPARATOR = /(?<=\d)[/-](?=\d\d?:\d\d)|(?<=\d:\d\d)[/-](?=\d)/g;
const NUMERIC_DATE =
  /(?<!\d[./-]?)(\d{4}|\d{1,2}) ?([./-]|,(?=\d\d\.)) ?(\d{1,2}) ?(\2|(?<=\.\d\d),|(?<=,\d\d)\.) ?((?:19|20)\d{2}|\d{2}|(?<=\d{4}[/-]\d\d?[/-])\d)(?![./-]?\d)/g;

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
  endIndex: number;
  /** True if the date is valid only in another order than the locale's, which a misread digit also causes. */
  isOrderUnexpected: boolean;
}

export interface DateContext {
  order: DateOrder;
  /** YYYY-MM-DD. A later date is in the future. */
  latestDate: string;
}

function getPosition({ index, 0: text }: RegExpExecArray): Pick<DateMatch, 'index' | 'endIndex'> {
  return { index, endIndex: index + text.length };
}

/** Countries with year-first locales also print the year last, so "03/04/24" is in 2024, not 2003. */
function sortByRecentYear(interpretations: DateParts[], latestDate: string): DateParts[] {
  return interpretations
    .filter((parts) => (toIsoDate(parts) ?? '') <= latestDate)
    .sort((first, second) => Number(second.year) - Number(first.year));
}

function parseNumericDate(match: RegExpExecArray, { order, latestDate }: DateContext): DateMatch[] {
  const [, first = '', separator, second = '', , third = ''] = match;
  const dayFirst = { day: first, month: second, year: third };
  const monthFirst = { month: first, day: second, year: third };
  const yearFirst = { year: first, month: second, day: third };
  let interpretations: DateParts[] = [dayFirst, monthFirst];
  if (first.length === 4) interpretations = [yearFirst];
  else if (order === 'yearFirst' && third.length === 2)
    interpretations = sortByRecentYear([yearFirst, dayFirst, monthFirst], latestDate);
  else if (order === 'monthFirst' && separator !== '.') interpretations = [monthFirst, dayFirst];
  const dates = interpretations.map(toIsoDate);
  const date = dates.find((value) => value !== null);
  return date ? [{ date, ...getPosition(match), isOrderUnexpected: dates[0] === null }] : [];
}

function parseNamedMonthDate(match: RegExpExecArray): DateMatch[] {
  const { day = '', month = '', year = '' } = match.groups ?? {};
  const date = toIsoDate({ day, month: MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1, year });
  return date ? [{ date, ...getPosition(match), isOrderUnexpected: false }] : [];
}

/** Returns the valid dates of a normalized line from left to right. */
export function findDates(line: string, context: DateContext): DateMatch[] {
  const text = line.replace(JOINED_TIME_SEPARATOR, ' ');
  return [
    ...[...text.matchAll(NUMERIC_DATE)].flatMap((match) => parseNumericDate(match, context)),
    ...NAMED_MONTH_DATES.flatMap((pattern) => [...text.matchAll(pattern)].flatMap(parseNamedMonthDate)),
  ].sort((first, second) => first.index - second.index);
}
