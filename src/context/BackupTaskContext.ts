import type {
  BackupAnswer,
  BackupProgress,
  BackupQuestion,
  BackupResult,
  BackupTask,
  QuestionOfKind,
} from '../domain/backup/backupTask';
import { createRequiredContext } from './createRequiredContext';

export const BACKUP_TASK_LABELS = {
  'backup-drive': {
    titleKey: 'backup.backUpToDrive',
    icon: 'cloud-upload-outline',
  },
  'backup-file': { titleKey: 'backup.backUpToFile', icon: 'archive-outline' },
  'restore-drive': {
    titleKey: 'backup.restoreFromDrive',
    icon: 'cloud-download-outline',
  },
  'restore-file': {
    titleKey: 'backup.restoreFromFile',
    icon: 'folder-open-outline',
  },
  'recovery-export': {
    titleKey: 'recovery.exportFiles',
    icon: 'medkit-outline',
  },
} as const;

export type BackupTaskName = keyof typeof BACKUP_TASK_LABELS;

export interface BackupRequest {
  name: BackupTaskName;
  runUseCase(task: BackupTask): Promise<BackupResult | void>;
}

export type QuestionProps<Kind extends BackupQuestion['kind']> =
  QuestionOfKind<Kind> & { onAnswer(answer: BackupAnswer): void };

/** Has either result or error. */
interface BackupOutcome {
  name: BackupTaskName;
  result: BackupResult | void;
  error: Error | null;
}

/** Runs one task at a time, above the navigator, so that an upload outlives its screen. */
interface BackupTaskRunner {
  /** The progress of an upload whose panel the user has closed. */
  backgroundProgress: BackupProgress | null;
  /** How the last task ended. Null after a cancellation. */
  outcome: BackupOutcome | null;
  /** While another task runs, it shows that one instead. */
  startTask(request: BackupRequest, onSuccess?: () => void): void;
  clearOutcome(): void;
}

export const [BackupTaskContext, useBackupTaskRunner] =
  createRequiredContext<BackupTaskRunner>('BackupTaskContext');
