import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** A reproducible sequence of choices for `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** From 0 up to, and excluding, `limit`. */
  function nextInteger(limit: number) {
    return createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % limit;
  }

  return {
    nextInteger,
    nextChance: (percent: number) => nextInteger(100) < percent,
    pickItem: <Item>(items: Item[]): Item | undefined => items[nextInteger(items.length)],
  };
}
