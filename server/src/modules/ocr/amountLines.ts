import { classifyLine, hasTaxKeyword, normalizeText, type LineRole } from './receiptKeywords.js';

/** A line with at least one amount. Amounts are in hundredths and unsigned. */
export interface AmountLine {
  role: LineRole | null;
  amounts: number[];
  /** The rightmost amount. */
  amount: number;
  isNegative: boolean;
}

const DATE_OR_TIME = /\d{1,4}([./-])\d{1,2}\1\d{2,4}|\d{1,2}:\d{2}/g;
const PERCENTAGE = /(?<![\d.,])\d{1,2}(?:[.,]\d{1,3})? ?%/g;
const DECIMAL_AMOUNT =
  /(?<!\d[.,]?)(\d{1,3}(?:,\d\d)*(?:[.,']\d{3})+|\d{1,7})(?: ?[.,] ?|€)(\d{2}|-{1,2}(?!\d))(?![.,]?\d)/g;
// Applied to labelled lines only, since on an item line "2 149,00" is as likely a quantity and a price.
const SPACE_GROUPED_DIGITS = /(?<![\d.,])\d{1,3}(?: \d{3}){1,3}(?=[.,]\d{2}(?!\d))/g;
const CURRENCY = '(?:\\p{Sc}|(?<![a-z])(?:euros?|eur|gbp|usd|chf|cad|aud|nzd|sek|nok|dkk|kr|pln|czk|huf|jpy)\\.?)';
const SHORT_NUMBER = "(?<![\\d.,])(\\d{1,3}(?:[.,' ]\\d{3}){1,3}|\\d+)(?:[.,](\\d))?";
// Fewer than two decimals. Applied to exact text only, since in recognized text a separator or digit was usually lost.
const SHORT_AMOUNTS = [`${CURRENCY} ?${SHORT_NUMBER}$`, `${SHORT_NUMBER} ?${CURRENCY}$`].map(
  (source) => new RegExp(source, 'u'),
);
/** A minus sign before or after the amount, or the accounting notations "(20.00)" and "20.00 CR". */
const NEGATIVE_AMOUNT = /(?<!-)-(?:[€£$] ?)?\d[\d.,]*\D*$|[.,]\d\d(?:-(?!-)| ?cr$)|^\D*\([€£$]? ?\d[\d.,]*\)$/;

const TOTAL_ROLES: (LineRole | null)[] = ['total', 'finalTotal', 'amountDue'];

export function isTotalRole(role: LineRole | null): boolean {
  return TOTAL_ROLES.includes(role);
}

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

function findDecimalAmounts(text: string): { amount: number; endIndex: number }[] {
  return [...text.matchAll(DECIMAL_AMOUNT)].map((match) => {
    const [matchedText, whole = '', fraction = ''] = match;
    return { amount: parseDigits(whole) * 100 + parseDigits(fraction), endIndex: match.index + matchedText.length };
  });
}

function findShortAmounts(text: string): number[] {
  const [, whole, tenths = ''] = SHORT_AMOUNTS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return whole ? [parseDigits(whole) * 100 + parseDigits(tenths) * 10] : [];
}

function removeOtherNumbers(line: string): string {
  return line.replace(DATE_OR_TIME, '  ').replace(PERCENTAGE, '  ').trim();
}

function joinDigitGroups(text: string): string {
  return text.replace(SPACE_GROUPED_DIGITS, (digits) => digits.replaceAll(' ', ''));
}

/** Removes the included tax or the converted amount that follows a total, as in "Total 45.00 (incl. VAT 7.50)". */
function removeTotalAnnotation(line: string): string {
  const text = joinDigitGroups(removeOtherNumbers(line));
  const [first, ...others] = findDecimalAmounts(text);
  if (!first || others.length === 0) return line;
  const [total, annotation] = [text.slice(0, first.endIndex), text.slice(first.endIndex)];
  const isIncludedTax = hasTaxKeyword(annotation) && others.every(({ amount }) => amount < first.amount);
  const isParenthesized = /^\D{0,6}\([^)]*\)$/.test(annotation);
  return isTotalRole(classifyLine(total)) && (isIncludedTax || isParenthesized) ? total : line;
}

function parseLine(line: string, role: LineRole | null, isExact: boolean): AmountLine | null {
  const text = role ? joinDigitGroups(removeOtherNumbers(line)) : removeOtherNumbers(line);
  const amounts = findDecimalAmounts(text).map(({ amount }) => amount);
  if (isExact && role && amounts.length === 0) amounts.push(...findShortAmounts(text));
  const amount = amounts.at(-1);
  if (amount === undefined) return null;
  return { role, amounts, amount, isNegative: NEGATIVE_AMOUNT.test(text) };
}

export function parseAmountLines(text: string, isExact: boolean): AmountLine[] {
  const lines = normalizeText(text)
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map(removeTotalAnnotation);
  return lines.flatMap((line, index) => {
    const previous = lines[index - 1] ?? '';
    // An amount alone on its line belongs to a label alone on the line above.
    const isLabelAbove = !/[a-z]{4}/.test(line.replace(/euros?/g, '')) && !/\d/.test(previous) && previous.length <= 30;
    const role = classifyLine(line) ?? (isLabelAbove ? classifyLine(previous) : null);
    return parseLine(line, role, isExact) ?? [];
  });
}
