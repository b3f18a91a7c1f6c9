import { getMonotonicTimeMs } from './getMonotonicTimeMs';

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
