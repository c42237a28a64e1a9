/** An interval along a wall, measured from the wall's start. */
export interface Span {
  startM: number;
  endM: number;
}

const MINIMUM_SPAN_M = 0.001;

export function getSpanLength({ startM, endM }: Span): number {
  return endM - startM;
}

export function getSpanCenter({ startM, endM }: Span): number {
  return (startM + endM) / 2;
}

export function createCenteredSpan(centerM: number, lengthM: number): Span {
  return { startM: centerM - lengthM / 2, endM: centerM + lengthM / 2 };
}

export function intersectSpans(first: Span, second: Span): Span | null {
  const span = { startM: Math.max(first.startM, second.startM), endM: Math.min(first.endM, second.endM) };
  return getSpanLength(span) > MINIMUM_SPAN_M ? span : null;
}

/** The parts of `span` that none of `removedSpans` covers, in ascending order. */
export function subtractSpans(span: Span, removedSpans: readonly Span[]): Span[] {
  const remainingSpans: Span[] = [];
  let startM = span.startM;
  for (const removed of [...removedSpans].sort((first, second) => first.startM - second.startM)) {
    remainingSpans.push({ startM, endM: Math.min(removed.startM, span.endM) });
    startM = Math.max(startM, removed.endM);
  }
  remainingSpans.push({ startM, endM: span.endM });
  return remainingSpans.filter((remaining) => getSpanLength(remaining) > MINIMUM_SPAN_M);
}
