import type { Database } from '../../../database/database';
import { deleteRows } from '../../../database/tables';
import type { BackupTask } from '../../../domain/backup/backupTask';
import type { DriveArchive } from '../../../domain/backup/driveArchive';
import {
  DRIVE_FILE_FIELDS,
  parseDriveArchive,
} from '../../../domain/backup/driveArchive';
import type { DriveBackup } from '../../../domain/backup/driveBackups';
import {
  correctDriveStatus,
  deleteLastDriveBackup,
} from '../../../repositories/backup/driveFileRepository';
import type { DriveClient } from './driveClient';
import { isNotFound } from './driveErrors';

/** What each step of a backup to Drive or a restore from it works with. */
export interface DriveJob {
  drive: DriveClient;
  /** Drive's whole list, from before the transfer. */
  archives: readonly DriveArchive[];
  task: BackupTask;
}

/** Returns the archives in the app folder, and corrects the backup status in database by them. */
export async function listDriveArchives(
  drive: DriveClient,
  database: Database | undefined,
): Promise<DriveArchive[]> {
  const listUrl = `${drive.apiUrl}/drive/v3/files?spaces=appDataFolder&fields=nextPageToken,files(${DRIVE_FILE_FIELDS})`;
  const archives: DriveArchive[] = [];
  let pageToken: string | undefined;
  // A page can be empty and still have a successor.
  do {
    const url = pageToken
      ? `${listUrl}&pageToken=${encodeURIComponent(pageToken)}`
      : listUrl;
    const { body } = await drive.sendWithRetries({ method: 'GET', url });
    const page: { files?: unknown[]; nextPageToken?: string } =
      JSON.parse(body);
    archives.push(...(page.files ?? []).map(parseDriveArchive));
    pageToken = page.nextPageToken;
  } while (pageToken);
  if (database) {
    await correctDriveStatus(database, archives);
  }
  return archives;
}

export function getDriveFileUrl(
  { apiUrl }: DriveClient,
  fileId: string,
): string {
  return `${apiUrl}/drive/v3/files/${encodeURIComponent(fileId)}`;
}

/** Succeeds when the file is already gone. */
export async function deleteDriveFile(
  drive: DriveClient,
  fileId: string,
): Promise<void> {
  try {
    const url = getDriveFileUrl(drive, fileId);
    await drive.sendWithRetries({ method: 'DELETE', url });
  } catch (error) {
    if (!isNotFound(error)) {
      throw error;
    }
  }
}

/** Deletes the newest part first, so that an interruption leaves a backup that can be restored. */
export async function deleteDriveBackup(
  drive: DriveClient,
  { parts }: DriveBackup,
  database: Database | undefined,
): Promise<void> {
  for (const { fileId } of parts) {
    // The answer to the request can be lost, so the status stops relying on the file before it.
    if (database) {
      await deleteLastDriveBackup(database, fileId);
    }
    await deleteDriveFile(drive, fileId);
    if (database) {
      await deleteRows(database, 'drive_files', [fileId]);
    }
  }
}
