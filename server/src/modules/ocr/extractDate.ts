import type { RecognizedText } from '../../adapters/textRecognizer.js';
import { selectCandidate, type FieldResult } from './candidateSelection.js';
import { findDates, getDateOrder, type DateContext, type DateMatch } from './dateParsing.js';
import { normalizeText } from './receiptKeywords.js';

const OTHER_DATE_LABEL = new RegExp(
  [
    '\\bdue\\b|until|valid|expir|\\bexp\\b|\\bby\\W*(?:[a-z]+day\\W*)?$|before|return|warranty|deliver|period|since|\\bnext\\b',
    'birth|geburt|geboorte|naissance|nacimiento|sort code|\\bversion',
    'fallig|\\bbis\\b|gultig|liefer(?!ant)|leistungs|zeitraum|zahlungsziel|garantie|\\bseit\\b',
    'verval|geldig|t/m|\\btot\\b|lever(?!ancier)|uiterlijk|\\bvoor\\b',
    'echeance|jusqu|valable|livraison|limite\\b|\\bavant\\b',
    'venc|hasta|caduc|entrega|\\bantes\\b',
  ].join('|'),
);
const ISSUE_DATE_LABEL =
  /(?:invoice|issue|purchase|receipt|bill) date|date (?:of (?:issue|invoice|purchase|sale)|issued|paid|de (?:la )?factur|d'emission|d'achat)|(?:rechnungs|beleg|kauf|factuur|aankoop)(?:datum|-\W*(?:und |en )?[a-z]+datum)|fecha (?:de )?(?:la )?(?:factura|emision|compra|expedicion)/;
const DATE_LABEL = /date|datum|fecha/;
const TIME = /\d ?[:h] ?\d\d/;
const RANGE_SEPARATOR = /^ *(?:-|to|au|al?) *$/;
const MIN_YEAR = 1990;
const MILLISECONDS_PER_DAY = 86_400_000;

function scoreLabel(label: string, line: string): number {
  if (ISSUE_DATE_LABEL.test(label)) return 4;
  if (OTHER_DATE_LABEL.test(label.slice(-30))) return 0;
  return DATE_LABEL.test(label) || TIME.test(line) ? 2 : 1;
}

/** Returns the text that precedes each date. The end of a range has the prefix of its start. */
function listPrefixes(line: string, matches: DateMatch[]): string[] {
  const prefixes: string[] = [];
  for (const [matchIndex, { index }] of matches.entries()) {
    const text = line.slice(matches[matchIndex - 1]?.endIndex ?? 0, index);
    // A date label in a column of its own is not qualified by the column before it.
    const lastCell = text.trim().split(/ {2,}/).at(-1) ?? '';
    if (RANGE_SEPARATOR.test(text)) prefixes.push(prefixes.at(-1) ?? '');
    else prefixes.push(DATE_LABEL.test(lastCell) ? lastCell : text);
  }
  return prefixes;
}

function scorePass(text: string, context: DateContext): Map<string, number> {
  const scores = new Map<string, number>();
  const lines = normalizeText(text).split('\n');
  for (const [lineIndex, line] of lines.entries()) {
    const matches = findDates(line, context);
    const prefixes = listPrefixes(line, matches);
    const previous = lines[lineIndex - 1] ?? '';
    // In a table the labels stand in the row above, in the order of their dates.
    const headings = /\d/.test(previous)
      ? []
      : previous.split(/ {2,}/).filter((cell) => DATE_LABEL.test(cell) || OTHER_DATE_LABEL.test(cell));
    for (const [matchIndex, { date, isOrderUnexpected }] of matches.entries()) {
      if (date > context.latestDate || Number(date.slice(0, 4)) < MIN_YEAR) continue;
      const prefix = prefixes[matchIndex] ?? '';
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
    for (const [date, score] of scorePass(text, { order, latestDate }))
      scores.set(date, (scores.get(date) ?? 0) + score);
  }
  // No arithmetic verifies a date, so confidence takes two passes that agree.
  const result = selectCandidate(scores, { minScore: 0.9, minMargin: 0.5 * passes.length, confidentMargin: 3 });
  return { ...result, isConfident: result.isConfident && passes.length > 1 };
}
