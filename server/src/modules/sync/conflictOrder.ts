import type { BaseRecord } from './records/common.js';

/** The order of keys is not part of the content. */
function serializeWithSortedKeys(record: BaseRecord): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)))
      : value,
  );
}

function compareContent(left: BaseRecord, right: BaseRecord): number {
  const [leftJson, rightJson] = [serializeWithSortedKeys(left), serializeWithSortedKeys(right)];
  if (leftJson === rightJson) return 0;
  return leftJson > rightJson ? 1 : -1;
}

/**
 * A total order on the versions of a record: positive if `left` wins, 0 only if both are identical.
 * A resident's write beats a derived one, then the later `updatedAt` wins, then a deletion, then the content decides.
 */
export function compareVersions(left: BaseRecord, right: BaseRecord): number {
  return (
    Number(right.isDerived) - Number(left.isDerived) ||
    Date.parse(left.updatedAt) - Date.parse(right.updatedAt) ||
    Number(left.deletedAt !== null) - Number(right.deletedAt !== null) ||
    compareContent(left, right)
  );
}
