import { classifyLine, normalizeText, type LineRole } from './receiptKeywords.js';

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
const DECIMAL_AMOUNT = /(?<!\d[.,]?)(\d{1,3}(?:[.,']\d{3})+|\d{1,7})(?: ?[.,] ?|€)(\d{2}|-{1,2}(?!\d))(?![.,]?\d)/g;
// Applied to labelled lines only, since on an item line "2 149,00" is as likely a quantity and a price.
const SPACE_GROUPED_DIGITS = /(?<![\d.,])(\d{1,3}) (?=\d{3}[.,]\d{2}(?!\d))/g;
// Applied to exact text only, since in recognized text it is usually an amount that lost its decimal separator.
const WHOLE_AMOUNT = /[€£$] ?(\d{1,3}(?:[.,]\d{3})+|\d+)$|(?<![\d.,])(\d{1,3}(?:[., ]\d{3})+|\d+) ?(?:€|euros?|eur)$/;

const TOTAL_ROLES: (LineRole | null)[] = ['total', 'finalTotal', 'amountDue'];

export function isTotalRole(role: LineRole | null): boolean {
  return TOTAL_ROLES.includes(role);
}

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

function parseLine(line: string, role: LineRole | null, isExact: boolean): AmountLine | null {
  const withoutOtherNumbers = line.replace(DATE_OR_TIME, '  ').replace(PERCENTAGE, '  ').trim();
  const text = role ? withoutOtherNumbers.replace(SPACE_GROUPED_DIGITS, '$1') : withoutOtherNumbers;
  const matches = [...text.matchAll(DECIMAL_AMOUNT)];
  const amounts = matches.map(([, whole = '', fraction = '']) => parseDigits(whole) * 100 + parseDigits(fraction));
  const wholeAmount = isExact && role && amounts.length === 0 ? WHOLE_AMOUNT.exec(text) : null;
  if (wholeAmount) amounts.push(parseDigits(wholeAmount[0]) * 100);
  const amount = amounts.at(-1);
  if (amount === undefined) return null;
  return { role, amounts, amount, isNegative: /(?<!-)-[€£$]?\d[\d.,]*\D*$|[.,]\d\d-(?!-)/.test(text) };
}

export function parseAmountLines(text: string, isExact: boolean): AmountLine[] {
  const lines = normalizeText(text)
    .split('\n')
    .filter((line) => line.trim() !== '');
  return lines.flatMap((line, index) => {
    const previous = lines[index - 1] ?? '';
    // An amount alone on its line belongs to a label alone on the line above.
    const isLabelAbove = !/[a-z]{4}/.test(line) && !/\d/.test(previous) && previous.length <= 30;
    const role = classifyLine(line) ?? (isLabelAbove ? classifyLine(previous) : null);
    return parseLine(line, role, isExact) ?? [];
  });
}
