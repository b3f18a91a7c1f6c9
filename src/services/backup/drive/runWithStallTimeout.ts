import { AppError, toAppError } from '../../../domain/errors';
import { startTimeout } from '../../../domain/tasks/startTimeout';
import { throwIfCancelled } from '../../tasks/cancellation';

/**
 * Runs a network operation, and aborts it when signal does or when it has not called
 * reportActivity for timeoutMs. A slow transfer that still moves never times out.
 */
export async function runWithStallTimeout<Result>(
  timeoutMs: number,
  signal: AbortSignal | undefined,
  operation: (
    operationSignal: AbortSignal,
    reportActivity: () => void,
  ) => Promise<Result>,
): Promise<Result> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  let cancelTimeout = startTimeout(abortOperation, timeoutMs);
  function reportActivity() {
    cancelTimeout();
    cancelTimeout = startTimeout(abortOperation, timeoutMs);
  }
  signal?.addEventListener('abort', abortOperation);
  try {
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(
          new AppError(
            'driveTimeout',
            `No activity for timeoutMs ${timeoutMs}`,
          ),
        ),
      );
      operation(controller.signal, reportActivity).then(resolve, reject);
    });
  } catch (error) {
    throwIfCancelled(signal);
    throw toAppError(error, 'driveUnreachable');
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abortOperation);
  }
}
