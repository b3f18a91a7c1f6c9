import {
  assertWithinLimits,
  sumSizeBytes,
} from '../../../domain/backup/archiveLayout';
import {
  assertArchiveValid,
  assertSupportedVersion,
} from '../../../domain/backup/archiveManifest';
import type { DriveBackup } from '../../../domain/backup/driveBackups';
import {
  correctDriveStatus,
  deleteLastDriveBackup,
  loadKnownDriveFiles,
  writeKnownDriveFiles,
} from '../../../repositories/backup/driveFileRepository';
import { discardDownloads } from '../../storage/resumableTransfers';
import { downloadDriveFile } from '../drive/downloadDriveFile';
import type { DriveJob } from '../drive/driveArchives';
import { inspectArchive, type InspectedArchive } from './inspectArchive';
import { restoreArchive } from './restoreArchive';
import type { RestoreTarget } from './restoreTarget';
import type { BackupPart, RestoreSource } from './stageBackup';

type DrivePart = BackupPart & { fileId: string };

/**
 * Restores backup, and downloads each part only when that needs it. The downloads stay after a
 * failure, so that a retry does not pay for them again.
 */
export async function restoreDriveBackup(
  target: RestoreTarget,
  job: DriveJob,
  backup: DriveBackup,
  options?: { canReplace: boolean },
) {
  const { adapters } = target;
  const { files } = adapters;
  const { head, summary } = backup;
  assertArchiveValid(head.isIntact, 'The backup must have an intact part');
  assertSupportedVersion(head.schemaVersion);
  assertWithinLimits(summary.recordCount, head.summary.sizeBytes);
  const md5s = backup.parts.map(({ md5 }) => md5);
  await discardDownloads(files, md5s);
  const parts = backup.parts.map((part, index): DrivePart => {
    const earlierParts = backup.parts.slice(index + 1);
    const followingBytes = sumSizeBytes(earlierParts.map(file => file.summary));
    let archive: InspectedArchive | undefined;
    return {
      fileId: part.fileId,
      openArchive: async () =>
        (archive ??= await inspectArchive(
          adapters,
          await downloadDriveFile(job, files, part, followingBytes),
        )),
    };
  });
  const source: RestoreSource = {
    parts,
    overview: { summary, headPart: parts[backup.parts.indexOf(head)] },
    async recordRestore(sql, { tablePart, revision }) {
      const knownFiles = await loadKnownDriveFiles(sql);
      const isComplete = parts.every(({ damage }) => !damage);
      await writeKnownDriveFiles(
        sql,
        parts.map(part => {
          const knownFile = knownFiles.get(part.fileId);
          return {
            id: part.fileId,
            storedFileIds: part.verifiedFileIds ?? [],
            ...(isComplete && knownFile?.isReplaceable && knownFile),
            ...(isComplete &&
              part === tablePart &&
              revision !== undefined && { revision }),
            // A later attempt may read it, so only the user may delete it.
            isReplaceable: !part.damage,
          };
        }),
      );
      if (!isComplete) {
        await deleteLastDriveBackup(sql);
      }
      await correctDriveStatus(sql, job.archives);
    },
  };
  const result = await restoreArchive(target, source, job.task, options);
  await discardDownloads(files);
  return result;
}
