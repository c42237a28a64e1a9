import type { RecognizedText } from '../../adapters/textRecognizer.js';
import { selectCandidate, type FieldResult } from './candidateSelection.js';
import { findDates, getDateOrder, type DateOrder } from './dateParsing.js';
import { normalizeText } from './receiptKeywords.js';

const OTHER_DATE_LABEL = new RegExp(
  [
    '\\bdue\\b|until|valid|expir|\\bexp\\b|\\bby\\b|before|return|warranty|deliver|period|since|\\bnext\\b',
    'fallig|\\bbis\\b|gultig|liefer|leistungs|zeitraum|zahlungsziel|garantie|\\bseit\\b',
    'verval|geldig|t/m|\\btot\\b|lever|uiterlijk|\\bvoor\\b',
    'echeance|jusqu|valable|livraison|limite|avant',
    'venc|hasta|caduc|entrega|antes',
  ].join('|'),
);
const ISSUE_DATE_LABEL =
  /(?:invoice|issue|purchase|receipt|bill) date|date (?:of issue|issued|paid|de (?:la )?factur|d'emission|d'achat)|(?:rechnungs|beleg|kauf|factuur|aankoop)datum|fecha (?:de )?(?:la )?(?:factura|emision|compra|expedicion)/;
const DATE_LABEL = /date|datum|fecha/;
const TIME = /\d ?[:h] ?\d\d/;
const MIN_YEAR = 1990;
const MILLISECONDS_PER_DAY = 86_400_000;

function scoreLabel(label: string, line: string): number {
  if (ISSUE_DATE_LABEL.test(label)) return 4;
  if (OTHER_DATE_LABEL.test(label.slice(-30))) return 0;
  return DATE_LABEL.test(label) || TIME.test(line) ? 2 : 1;
}

function scorePass(text: string, order: DateOrder, latestDate: string): Map<string, number> {
  const scores = new Map<string, number>();
  const lines = normalizeText(text).split('\n');
  for (const [lineIndex, line] of lines.entries()) {
    const matches = findDates(line, order);
    const previous = lines[lineIndex - 1] ?? '';
    // In a table the labels stand in the row above, in the order of their dates.
    const headings = /\d/.test(previous)
      ? []
      : previous.split(/ {2,}/).filter((cell) => DATE_LABEL.test(cell) || OTHER_DATE_LABEL.test(cell));
    for (const [matchIndex, { date, index, isOrderUnexpected }] of matches.entries()) {
      if (date > latestDate || Number(date.slice(0, 4)) < MIN_YEAR) continue;
      const prefix = line.slice(matches[matchIndex - 1]?.index ?? 0, index);
      const label = /[a-z]{3}/.test(prefix) ? prefix : (headings[matchIndex] ?? '');
      const score = scoreLabel(label, line) * (isOrderUnexpected ? 0.6 : 1);
      const earlierScore = scores.get(date);
      // Of equally labelled dates, the first is usually the document's own.
      if (score > 0)
        scores.set(date, earlierScore ? Math.max(earlierScore, score) + 0.5 : score + (scores.size === 0 ? 0.5 : 0));
    }
  }
  return scores;
}

/** Returns the purchase date as YYYY-MM-DD. `locale` decides the order of day and month where both are valid. */
export function extractDate(passes: RecognizedText[], locale: string, now: Date): FieldResult<string> {
  const order = getDateOrder(locale);
  // The resident's time zone may be a day ahead of UTC.
  const latestDate = new Date(now.getTime() + MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
  const scores = new Map<string, number>();
  for (const { text } of passes) {
    for (const [date, score] of scorePass(text, order, latestDate)) scores.set(date, (scores.get(date) ?? 0) + score);
  }
  // No arithmetic verifies a date, so confidence takes two passes that agree.
  const result = selectCandidate(scores, { minScore: 0.9, minMargin: 0.5 * passes.length, confidentMargin: 3 });
  return { ...result, isConfident: result.isConfident && passes.length > 1 };
}
