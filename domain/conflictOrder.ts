export interface RecordVersion {
  updatedAt: string;
  isDerived: boolean;
}

/** A resident's write beats a derived one; then the later `updatedAt` wins. False for a tie, which the server decides. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.isDerived !== current.isDerived) return current.isDerived;
  return Date.parse(candidate.updatedAt) > Date.parse(current.updatedAt);
}

/** An edit is always later than the version it replaces, even when another device's clock ran ahead. */
export function getNextUpdatedAt(nowMs: number, previous: RecordVersion | undefined): string {
  return new Date(previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs).toISOString();
}
