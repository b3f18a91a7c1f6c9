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
