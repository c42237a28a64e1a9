export function getMedian(values: number[]) {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}
