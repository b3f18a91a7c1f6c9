import type { SqlExecutor } from '../../database/database';
import { loadCurrentRevision } from '../../database/tables';
import { AppError, toAppError } from '../../domain/errors';

const MAX_ATTEMPT_COUNT = 3;

/**
 * Runs readData again when user data is written meanwhile, so that its result shows one revision.
 * readData must call assertUnchanged after its last read. A transaction would instead hold the
 * one connection, and so block a running patrol, for as long as a PDF prints.
 */
export async function runOnSnapshot<Result>(
  sql: SqlExecutor,
  readData: (assertUnchanged: () => Promise<void>) => Promise<Result>,
): Promise<Result & { revision: number }> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    const revision = await loadCurrentRevision(sql);
    try {
      const result = await readData(async () => {
        if ((await loadCurrentRevision(sql)) !== revision) {
          throw new AppError(
            'reportDataChanged',
            `User data was written after revision ${revision}`,
          );
        }
      });
      return { ...result, revision };
    } catch (error) {
      const isStale = toAppError(error).code === 'reportDataChanged';
      if (!isStale || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
