import type { ArchiveSummary, DamagedPhotos } from './backupTask';

const OVERDUE_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

export const BACKUP_DESTINATIONS = ['drive', 'file'] as const;
export type BackupDestination = (typeof BACKUP_DESTINATIONS)[number];

export interface LastBackup {
  destination: BackupDestination;
  createdAt: string;
  /** The archive holds every record write up to this revision. */
  revision: number;
  /** The Drive file that this install wrote or restored. */
  driveFileId: string | null;
}

/** An archive whose upload can be continued. */
export interface PendingUpload {
  /** The entry of the resumable directory that holds the archive. */
  directoryName: string;
  archive: ArchiveSummary;
  damagedPhotos: DamagedPhotos;
  revision: number;
  md5: string;
  /** The Drive files that are deleted once the upload has been verified. */
  replacedFileIds: string[];
  session: { url: string; accountEmail: string } | null;
}

export interface BackupStatus {
  /** The most complete backup comes first. */
  lastBackups: LastBackup[];
  /** The records that no backup holds in their present state. */
  changedRecordCount: number;
  pendingArchive: ArchiveSummary | null;
}

export function findLastBackup(
  lastBackups: readonly LastBackup[],
  destination: BackupDestination,
): LastBackup | undefined {
  return lastBackups.find(backup => backup.destination === destination);
}

export function isBackupOverdue(
  { lastBackups: [lastBackup], changedRecordCount }: BackupStatus,
  now: Date,
): boolean {
  if (changedRecordCount === 0) {
    return false;
  }
  // A backup dated in the future was made with a wrong clock, and must not silence the reminder.
  return (
    !lastBackup ||
    Math.abs(now.getTime() - Date.parse(lastBackup.createdAt)) >=
      OVERDUE_AFTER_MS
  );
}
