/** The second midnight starts a new month. */
const START_TIME_MS = Date.parse('2027-01-30T08:00:00+05:30');
/** Longer than any chain of renders and zero timers between two adapter calls. */
const IDLE_TICK_COUNT = 20;
const IDLE_TICK_DURATION_MS = 250;
const MAX_BUSY_DURATION_MS = 60_000;

/**
 * Starts Jest's fake clock, on which each adapter call takes 1 ms. The order of events therefore
 * does not depend on the machine's speed, and a step can interrupt the work of the previous one.
 */
export function createScheduler() {
  jest.useFakeTimers({
    now: START_TIME_MS,
    doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
  // React's scheduler holds this object, and would otherwise slice renders by real time.
  performance.now = () => Date.now() - START_TIME_MS;
  const runningCalls = new Set();
  let idleTickCount = 0;

  async function runTick(durationMs) {
    idleTickCount++;
    jest.advanceTimersByTime(durationMs);
    // zip.js works in real time, during which the clock must not advance.
    await Promise.allSettled(runningCalls);
    runningCalls.clear();
    await new Promise(setImmediate);
  }

  function delayCall(runCall) {
    idleTickCount = 0;
    return new Promise(resolve =>
      setTimeout(() => {
        const promise = runCall();
        runningCalls.add(promise);
        resolve(promise);
      }, 1),
    );
  }

  return {
    /** Every method of adapter must be asynchronous, and must not wait for a delayed method. */
    delayMethods: adapter =>
      Object.fromEntries(
        Object.entries(adapter).map(([name, member]) => [
          name,
          typeof member === 'function'
            ? (...values) => delayCall(async () => member(...values))
            : member,
        ]),
      ),
    async advanceClock(durationMs) {
      const endMs = Date.now() + durationMs;
      idleTickCount = 0;
      while (Date.now() < endMs) {
        const tickMs =
          idleTickCount < IDLE_TICK_COUNT ? 1 : IDLE_TICK_DURATION_MS;
        await runTick(Math.min(tickMs, endMs - Date.now()));
      }
    },
    async waitUntilIdle() {
      const deadlineMs = Date.now() + MAX_BUSY_DURATION_MS;
      idleTickCount = 0;
      while (idleTickCount < IDLE_TICK_COUNT) {
        if (Date.now() > deadlineMs) {
          throw new Error(
            `The app called adapters for ${MAX_BUSY_DURATION_MS} ms without a pause`,
          );
        }
        await runTick(1);
      }
    },
  };
}
