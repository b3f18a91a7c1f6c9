import { v4 as createUuid } from 'uuid';
import type { Database, SqlExecutor } from '../../database/database';
import { AppError } from '../../domain/errors';
import {
  deleteUndoRows,
  revertUndoRows,
  setRecordingUndoId,
} from '../../repositories/storage/undoRepository';
import type { AppServices } from '../appServices';

/**
 * Runs action in a transaction, and returns the id of an Undo for all its writes to user data.
 * The Undo holds the files of those rows until undoChange, endUndo, a restore or the next launch.
 */
export function runUndoableTransaction(
  database: Database,
  action: (sql: SqlExecutor) => Promise<unknown>,
): Promise<string> {
  return database.runTransaction(async sql => {
    const undoId = createUuid();
    await setRecordingUndoId(sql, undoId);
    await action(sql);
    await setRecordingUndoId(sql, null);
    return undoId;
  });
}

/** Reverts the writes of undoId in one transaction. A row that was written again since is skipped. */
export async function undoChange(
  { database, draftWriter, fileStore }: AppServices,
  undoId: string,
): Promise<void> {
  await draftWriter.flushWrites();
  const isReverted = await database.runTransaction(sql =>
    revertUndoRows(sql, undoId),
  );
  await fileStore.deleteUnreferencedFiles();
  if (!isReverted) {
    throw new AppError('undoExpired', `undoId ${undoId} has no row to revert`);
  }
}

/** Makes the change final, and deletes the files that only its Undo held. */
export async function endUndo(
  { database, fileStore }: AppServices,
  undoId: string,
): Promise<void> {
  await database.runTransaction(sql => deleteUndoRows(sql, undoId));
  await fileStore.deleteUnreferencedFiles();
}
