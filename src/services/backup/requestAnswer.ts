import type { Connectivity } from '../../adapters/platform';
import type {
  BackupQuestion,
  BackupTask,
} from '../../domain/backup/backupTask';
import { AppError } from '../../domain/errors';

/** Asks the user, and ends the task with the code `cancelled` when they decline. */
export async function requestAnswer(
  task: BackupTask,
  question: BackupQuestion,
): Promise<'confirm' | 'alternative'> {
  const answer = await task.askUser(question);
  if (answer === 'cancel') {
    throw new AppError('cancelled', `Question ${question.kind} was declined`);
  }
  return answer;
}

export async function confirmMeteredTransfer(
  connectivity: Connectivity,
  task: BackupTask,
  sizeBytes: number,
): Promise<void> {
  if (sizeBytes > 0 && (await connectivity.getState()).isMetered) {
    await requestAnswer(task, { kind: 'mobileData', sizeBytes });
  }
}
