// React Native provides this global, and its type definitions omit it.
declare const performance: { now(): number };

/** Unaffected by changes to the phone's clock. It pauses while the phone sleeps. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}

/**
 * Returns a function that is true once durationMs has passed on either clock. The monotonic
 * clock pauses while the phone sleeps, and the wall clock can be set back.
 */
export function createDeadline(durationMs: number): () => boolean {
  const monotonicEndMs = getMonotonicTimeMs() + durationMs;
  const wallClockEndMs = Date.now() + durationMs;
  return () =>
    getMonotonicTimeMs() >= monotonicEndMs || Date.now() >= wallClockEndMs;
}
