// React Native provides this global, and its type definitions omit it.
declare const performance: { now(): number };

/** Unaffected by changes to the phone's clock. It pauses while the phone sleeps. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
