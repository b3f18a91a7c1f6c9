import { AppError } from '../../domain/errors';

/** A global of React Native that its types omit. Node and Safari lack it. */
declare const requestIdleCallback: ((callback: () => void) => void) | undefined;

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'signal was aborted');
  }
}

export function isCancellation(error: unknown): boolean {
  return error instanceof AppError && error.code === 'cancelled';
}

/** Lets pending touches and renders run between two batches of long work, then checks signal. */
export async function yieldToUi(signal?: AbortSignal): Promise<void> {
  await new Promise<void>(resolve => {
    // React Native runs setImmediate as a microtask, which does not return to the event loop.
    const timer = setTimeout(resolve, 0);
    // While another app is in front, Android fires no timer but still runs idle callbacks.
    if (typeof requestIdleCallback === 'function') {
      requestIdleCallback(() => {
        clearTimeout(timer);
        resolve();
      });
    }
  });
  throwIfCancelled(signal);
}
