import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(condition: () => Value | Promise<Value>, timeoutMs = 90_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await condition();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Not true within ${timeoutMs} ms: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
