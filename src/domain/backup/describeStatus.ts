import type { FormatContext } from '../formatContext';
import { formatDateTime } from '../time/formatDate';
import {
  findLastBackup,
  type BackupDestination,
  type BackupStatus,
} from './backupStatus';

export function formatLastBackupTime(
  { lastBackups }: BackupStatus,
  destination: BackupDestination,
  { t, language }: FormatContext,
): string {
  const lastBackup = findLastBackup(lastBackups, destination);
  return lastBackup
    ? formatDateTime(lastBackup.createdAt, language)
    : t('backup.never');
}

export function describeChanges(
  { lastBackups, changedRecordCount: count }: BackupStatus,
  { t }: FormatContext,
): string {
  if (lastBackups.length === 0) {
    return count === 0
      ? t('backup.nothingToBackUp')
      : t('backup.unprotectedCount', { count });
  }
  return count === 0
    ? t('backup.upToDate')
    : t('backup.changedCount', { count });
}
