import type {
  AnswerDetails,
  BackupQuestion,
  BackupTask,
} from '../../domain/backup/backupTask';
import { AppError, toAppError, type ErrorCode } from '../../domain/errors';
import { throwIfCancelled } from '../tasks/cancellation';

/** Asks the user, and ends the task with the code `cancelled` when they decline. */
export async function requestAnswer(
  task: BackupTask,
  question: BackupQuestion,
): Promise<AnswerDetails> {
  const answer = await task.askUser(question);
  if (answer === 'cancel') {
    throw new AppError('cancelled', `Question ${question.kind} was declined`);
  }
  return typeof answer === 'string' ? { choice: answer } : answer;
}

/** Like requestAnswer, and returns whether the user chose `confirm` and not `alternative`. */
export async function requestConfirmation(
  task: BackupTask,
  question: BackupQuestion,
): Promise<boolean> {
  return (await requestAnswer(task, question)).choice === 'confirm';
}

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
