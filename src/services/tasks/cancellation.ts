import { AppError } from '../../domain/errors';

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
  // React Native runs setImmediate as a microtask, so only a timer returns to the event loop.
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  throwIfCancelled(signal);
}
