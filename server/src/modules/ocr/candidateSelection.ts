export interface FieldResult<Value> {
  value: Value | undefined;
  /** True if a further recognition pass is unlikely to change the value. */
  isConfident: boolean;
}

export interface SelectionThresholds {
  minScore: number;
  /** Required lead over the runner-up. */
  minMargin: number;
  confidentMargin: number;
}

/** Returns the best candidate, or no value if it is weak or contested: an empty field is better than a wrong one. */
export function selectCandidate<Value>(
  scores: Map<Value, number>,
  thresholds: SelectionThresholds,
): FieldResult<Value> {
  const [best, runnerUp] = [...scores].sort((first, second) => second[1] - first[1]);
  if (!best) return { value: undefined, isConfident: false };
  const [value, score] = best;
  const margin = score - Math.max(0, runnerUp?.[1] ?? 0);
  if (score < thresholds.minScore || margin < thresholds.minMargin) return { value: undefined, isConfident: false };
  return { value, isConfident: margin >= thresholds.confidentMargin };
}
