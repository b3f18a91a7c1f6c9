import { toAppError, type ErrorCode } from '../../../domain/errors';
import { throwIfCancelled } from '../../tasks/cancellation';

/** The user has already waited long for a timeout, so it gets a single retry. */
const MAX_RETRY_COUNTS: Partial<Record<ErrorCode, number>> = {
  driveUnreachable: 5,
  driveBusy: 5,
  driveTimeout: 1,
};

function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(endWait, delayMs);
    function endWait() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endWait);
      resolve();
    }
    signal?.addEventListener('abort', endWait);
  });
}

/** Repeats operation after a transient failure, with a jittered delay that doubles each time. */
export async function retryWithBackoff<Result>(
  firstDelayMs: number,
  signal: AbortSignal | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await operation();
    } catch (error) {
      throwIfCancelled(signal);
      const { code } = toAppError(error);
      if (retryCount >= (MAX_RETRY_COUNTS[code] ?? 0)) {
        throw error;
      }
      // Behind another Android app a delay lasts until the return, so the first reconnection has none.
      if (retryCount > 0 || code === 'driveBusy') {
        await waitForDelay(
          firstDelayMs * (2 ** retryCount + Math.random()),
          signal,
        );
      }
    }
  }
}
