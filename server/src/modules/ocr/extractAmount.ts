import type { RecognizedText } from '../../adapters/textRecognizer.js';
import { parseAmountLines } from './amountLines.js';
import { selectCandidate, type FieldResult } from './candidateSelection.js';
import { collectTotalEvidence, type Evidence } from './totalEvidence.js';

const EVIDENCE_WEIGHTS: Record<Evidence, number> = {
  label: 2,
  weakLabel: 1,
  payment: 2,
  change: 3,
  sum: 2,
  itemSum: 1.5,
  taxSplit: 1,
  superseded: -5,
  refund: -5,
};
const ARITHMETIC_EVIDENCE: Evidence[] = ['change', 'sum', 'itemSum', 'taxSplit'];
/** Passes read the same pixels, so a repeated observation counts for less than the first. */
const REPEAT_WEIGHT = 0.5;

/** Returns the amount paid, including tax and charges. It is always an amount that a pass has read. */
export function extractAmount(passes: RecognizedText[]): FieldResult<number> {
  const linesByPass = passes.map(({ text, isExact }) => parseAmountLines(text, isExact));
  const evidenceByPass = linesByPass.map(collectTotalEvidence);
  const scores = new Map<number, number>();
  for (const amount of new Set(linesByPass.flat().flatMap(({ amounts }) => amounts))) {
    const observations = evidenceByPass.flatMap((evidence) => [...(evidence.get(amount) ?? [])]);
    const score = observations.reduce(
      (sum, kind, index) => sum + EVIDENCE_WEIGHTS[kind] * (observations.indexOf(kind) === index ? 1 : REPEAT_WEIGHT),
      0,
    );
    const isOnlyComputed = observations.every((kind) => ARITHMETIC_EVIDENCE.includes(kind));
    scores.set(amount, isOnlyComputed ? score * 0.75 : score);
  }
  const { value, isConfident } = selectCandidate(scores, { minScore: 3, minMargin: 1.5, confidentMargin: 4.5 });
  return { value: value === undefined ? undefined : value / 100, isConfident };
}
