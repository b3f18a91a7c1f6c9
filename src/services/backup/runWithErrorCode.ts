import type { BackupTask } from '../../domain/backup/backupTask';
import { toAppError, type ErrorCode } from '../../domain/errors';
import { throwIfCancelled } from '../tasks/cancellation';

/** Converts each failure of action to an AppError; each library reports an abort in its own way. */
export async function runWithErrorCode<Result>(
  fallbackCode: ErrorCode,
  { signal }: BackupTask,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throwIfCancelled(signal);
    throw toAppError(error, fallbackCode);
  }
}
