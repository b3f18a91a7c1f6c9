import { useEffect } from 'react';
import {
  BACKUP_TASK_LABELS,
  useBackupTaskRunner,
  type BackupTaskName,
} from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import { describeResult } from '../../domain/backup/describeBackup';
import { toAppError, type ErrorCode } from '../../domain/errors';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';

const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'driveNotConfigured',
  'archiveTooNew',
  'archiveTooLarge',
];

interface BackupTaskRowProps {
  name: BackupTaskName;
  subtitle?: string;
  runUseCase(task: BackupTask, isRetry: boolean): Promise<BackupResult | void>;
  onSuccess?(): void;
}

/** A row that starts a task. The outcome appears above it, where the user has just tapped. */
export function BackupTaskRow({
  name,
  subtitle,
  runUseCase,
  onSuccess,
}: BackupTaskRowProps) {
  const context = useFormatContext();
  const { t } = context;
  const { outcome, startTask, clearOutcome } = useBackupTaskRunner();
  const { titleKey, icon } = BACKUP_TASK_LABELS[name];
  useEffect(() => clearOutcome, [clearOutcome]);

  const runTask = (isRetry: boolean) =>
    startTask(
      { name, runUseCase: task => runUseCase(task, isRetry) },
      onSuccess,
    );

  return (
    <>
      {outcome?.name === name && outcome.result && (
        <Banner
          tone={outcome.result.damagedFiles.fileCount > 0 ? 'warning' : 'info'}
          message={describeResult(outcome.result, context)}
          testID="backup-result"
        />
      )}
      {outcome?.name === name && outcome.error && (
        <ErrorBanner error={outcome.error}>
          {!PERMANENT_ERROR_CODES.includes(toAppError(outcome.error).code) && (
            <Button
              label={t('common.retry')}
              variant="secondary"
              onPress={() => runTask(true)}
              testID="backup-retry"
            />
          )}
        </ErrorBanner>
      )}
      <LinkRow
        icon={icon}
        title={t(titleKey)}
        subtitle={subtitle}
        onPress={() => runTask(false)}
        testID={name}
      />
    </>
  );
}
