import type { FormatContext } from '../formatContext';
import { formatDateTime } from '../time/formatDate';
import type { ArchiveSummary } from './backupTask';

const OVERDUE_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

export const BACKUP_DESTINATIONS = ['drive', 'file'] as const;
export type BackupDestination = (typeof BACKUP_DESTINATIONS)[number];

export interface LastBackup {
  destination: BackupDestination;
  createdAt: string;
  /** The archive holds every write up to this revision. With 0, its content is unknown. */
  revision: number;
  /** The whole archive or supplement that has the tables. */
  driveFileId: string | null;
}

export interface BackupChanges {
  /** The records that the backup does not hold in their present state. */
  changedRecordCount: number;
  /** True when any user data differs from the backup, also by a deletion. */
  hasChanges: boolean;
}

/** Its own changes are those since the most complete backup. */
export interface BackupStatus extends BackupChanges {
  /** The most complete backup comes first. */
  lastBackups: (LastBackup & BackupChanges)[];
  pendingArchive: ArchiveSummary | null;
}

export function findLastBackup<Backup extends LastBackup>(
  lastBackups: readonly Backup[],
  destination: BackupDestination,
): Backup | undefined {
  return lastBackups.find(backup => backup.destination === destination);
}

export function isBackupOverdue(
  { lastBackups: [lastBackup], hasChanges }: BackupStatus,
  now: Date,
): boolean {
  if (!lastBackup?.revision) {
    return hasChanges;
  }
  // A backup dated in the future was made with a wrong clock, and must not silence the reminder.
  return (
    hasChanges &&
    Math.abs(now.getTime() - Date.parse(lastBackup.createdAt)) >=
      OVERDUE_AFTER_MS
  );
}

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
  { lastBackups, changedRecordCount: count, hasChanges }: BackupStatus,
  { t }: FormatContext,
): string {
  if (lastBackups.length === 0) {
    return count === 0
      ? t(hasChanges ? 'backup.unprotectedFiles' : 'backup.nothingToBackUp')
      : t('backup.unprotectedCount', { count });
  }
  if (count > 0) {
    return t('backup.changedCount', { count });
  }
  return t(hasChanges ? 'backup.hasChanges' : 'backup.upToDate');
}

/** Says what the last backup at destination lacks, or returns null when describeChanges covers it. */
export function describeDestinationLag(
  status: BackupStatus,
  destination: BackupDestination,
  { t }: FormatContext,
): string | null {
  const backup = findLastBackup(status.lastBackups, destination);
  if (
    !backup ||
    (backup.changedRecordCount === status.changedRecordCount &&
      backup.hasChanges === status.hasChanges)
  ) {
    return null;
  }
  if (backup.revision === 0) {
    return t('backup.contentUnknown');
  }
  return backup.changedRecordCount > 0
    ? t('backup.lacksRecords', { count: backup.changedRecordCount })
    : t('backup.lacksChanges');
}
