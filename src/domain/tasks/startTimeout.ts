const TICK_COUNT = 10;

/**
 * Calls onTimeout once the app has run for timeoutMs, and returns a function that cancels it. One
 * timer would fire as soon as a suspended app resumes; in a chain, a suspension ends only one tick.
 */
export function startTimeout(
  onTimeout: () => void,
  timeoutMs: number,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function startTick(tickNumber: number) {
    timer = setTimeout(
      tickNumber < TICK_COUNT ? () => startTick(tickNumber + 1) : onTimeout,
      timeoutMs / TICK_COUNT,
    );
  }
  startTick(1);
  return () => clearTimeout(timer);
}
