export interface ClockSample {
  serverTimeMs: number;
  /** The device's time before the request and after the response. */
  requestTimeMs: number;
  responseTimeMs: number;
}

/**
 * Returns the server's time minus the device's. The server read its clock at some point during the request, so a
 * sample gives only bounds. Keeping the known offset within them ignores slow responses and a suspended app.
 */
export function updateClockOffset(knownOffsetMs: number, sample: ClockSample): number {
  const minOffsetMs = sample.serverTimeMs - sample.responseTimeMs;
  const maxOffsetMs = sample.serverTimeMs - sample.requestTimeMs;
  return Math.min(Math.max(knownOffsetMs, minOffsetMs), maxOffsetMs);
}
