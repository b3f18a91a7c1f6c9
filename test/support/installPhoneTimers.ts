const FRAME_DURATION_MS = 100;

/**
 * Replaces setTimeout with Android's, until jest.restoreAllMocks: a timer fires in the first frame
 * after its time, and an app has no frames while it is suspended or another is in front.
 */
export function installPhoneTimers() {
  const timers = new Set();
  let nowMs = 0;
  jest.spyOn(global, 'setTimeout').mockImplementation((callback, delayMs) => {
    const timer = { callback, dueMs: nowMs + delayMs };
    timers.add(timer);
    return timer;
  });
  jest
    .spyOn(global, 'clearTimeout')
    .mockImplementation(timer => timers.delete(timer));

  return {
    countTimers: () => timers.size,
    suspendApp(durationMs) {
      nowMs += durationMs;
    },
    async runFrames(durationMs) {
      const endMs = nowMs + durationMs;
      await new Promise(setImmediate);
      while (nowMs < endMs) {
        nowMs += FRAME_DURATION_MS;
        for (const timer of [...timers]) {
          if (timer.dueMs <= nowMs && timers.delete(timer)) {
            timer.callback();
          }
        }
        await new Promise(setImmediate);
      }
    },
  };
}
