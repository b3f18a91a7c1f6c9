import type {
  BackupProgress,
  BackupResult,
  BackupTask,
} from '../domain/backup/backupTask';
import { createRequiredContext } from './createRequiredContext';

export type BackupTaskName =
  | 'backup-drive'
  | 'backup-file'
  | 'restore-drive'
  | 'restore-file'
  | 'recovery-export';

export type BackupUseCase = (task: BackupTask) => Promise<BackupResult | void>;

export type BackupOutcome = { name: BackupTaskName } & (
  { result: BackupResult } | { error: unknown }
);

/** Runs one task at a time, above the navigator, so that an upload outlives its screen. */
export interface BackupTaskRunner {
  /** The progress of an upload whose panel the user has closed. */
  backgroundProgress: BackupProgress | null;
  /** How the last task ended. Null after a cancellation. */
  outcome: BackupOutcome | null;
  /** Resolves to whether runUseCase succeeded. While another task runs, it shows that one instead. */
  startTask(name: BackupTaskName, runUseCase: BackupUseCase): Promise<boolean>;
  clearOutcome(): void;
}

export const [BackupTaskContext, useBackupTaskRunner] =
  createRequiredContext<BackupTaskRunner>('BackupTaskContext');
