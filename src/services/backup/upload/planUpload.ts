import { ARCHIVE_SCHEMA_VERSION } from '../../../domain/backup/archiveManifest';
import { findLastBackup } from '../../../domain/backup/backupStatus';
import type { BackupResult } from '../../../domain/backup/backupTask';
import type {
  DriveArchive,
  SupplementLink,
} from '../../../domain/backup/driveArchive';
import {
  findChain,
  getBaseFileId,
  getSequenceNumber,
  groupDriveBackups,
} from '../../../domain/backup/driveBackups';
import {
  hasChangedSince,
  listLastBackups,
  recordExternalChange,
} from '../../../repositories/backup/backupRepository';
import { loadKnownDriveFiles } from '../../../repositories/backup/driveFileRepository';
import { listReferencedFiles } from '../../../repositories/storage/fileRepository';
import {
  listDamagedRows,
  measureLocalData,
} from '../../../repositories/storage/userRowRepository';
import { USER_TABLES } from '../../../repositories/storage/userTables';
import type { AppServices } from '../../appServices';
import { requestConfirmation } from '../backupTask';
import { inspectLocalFiles } from '../damagedFiles';
import type { DriveJob } from '../drive/driveArchives';

/** A smaller archive costs little to send whole, and is then one file to restore. */
const MIN_SUPPLEMENTED_BYTES = 50e6;

export interface UploadOptions {
  /** Resumes an unfinished upload without asking, unless the data has changed since. */
  isContinuing?: boolean;
  minSupplementedBytes?: number;
}

export type UploadJob = DriveJob & UploadOptions & { services: AppServices };

export interface UploadPlan {
  /** The Drive files that the upload makes redundant. */
  replacedFileIds: string[];
  /** Null for a whole archive. */
  supplement: { link: SupplementLink; heldFileIds: ReadonlySet<string> } | null;
}

/** Sorts the backups on Drive by what this phone may do with them. */
export async function classifyBackups({ services, archives }: UploadJob) {
  const { database, fileStore } = services;
  const knownFiles = await loadKnownDriveFiles(database);
  const backups = groupDriveBackups(archives);
  // A kill can separate the end of an upload from its entry in knownFiles.
  const isOwn = ({ storeId }: DriveArchive) =>
    storeId === fileStore.getStoreId();
  return {
    knownFiles,
    replaceableBackups: backups.filter(({ parts }) =>
      parts.every(
        part => knownFiles.get(part.fileId)?.isReplaceable ?? isOwn(part),
      ),
    ),
    /** Each has an intact part that the user has neither merged nor chosen to keep. */
    foreignBackups: backups.filter(({ parts }) =>
      parts.some(
        part => part.isIntact && !isOwn(part) && !knownFiles.has(part.fileId),
      ),
    ),
  };
}

/** Returns what to upload, or the result of the backup when Drive already holds everything. */
export async function planUpload(
  job: UploadJob,
): Promise<UploadPlan | BackupResult> {
  const { services, drive, archives, task } = job;
  const { database, fileStore } = services;
  const { knownFiles, replaceableBackups } = await classifyBackups(job);
  const lastBackup = findLastBackup(await listLastBackups(database), 'drive');
  const chain = findChain(archives, lastBackup?.driveFileId ?? null) ?? [];
  const [head] = chain;
  const heldFileIds = new Set(
    chain.flatMap(({ fileId }) => knownFiles.get(fileId)?.storedFileIds ?? []),
  );
  if (
    head &&
    lastBackup?.revision &&
    !(await hasChangedSince(database, lastBackup.revision))
  ) {
    const lackingFiles = (await listReferencedFiles(database)).filter(
      ({ id }) => !heldFileIds.has(id),
    );
    const { intactFiles, damagedFiles } = await inspectLocalFiles(
      services,
      lackingFiles,
      task,
    );
    // A kill can separate the repair of a file from its recordExternalChange.
    if (intactFiles.length === 0) {
      return { kind: 'unchanged', archive: head.summary, damagedFiles };
    }
    await recordExternalChange(database);
  }

  // A restore reads only the newest tables, so a supplement would also hide a record's valid copy.
  const recordTables = USER_TABLES.filter(({ recordType }) => recordType);
  const keepsPreviousBackups =
    replaceableBackups.length > 0 &&
    (await listDamagedRows(database, recordTables)).length > 0 &&
    (await requestConfirmation(task, { kind: 'damagedLocalRecords' }));
  const wholeBytes = (await measureLocalData(database)).sizeBytes;
  const supplementBytes = (await measureLocalData(database, heldFileIds))
    .sizeBytes;
  const isSupplement =
    !keepsPreviousBackups &&
    head?.storeId === fileStore.getStoreId() &&
    head.schemaVersion === ARCHIVE_SCHEMA_VERSION &&
    wholeBytes > (job.minSupplementedBytes ?? MIN_SUPPLEMENTED_BYTES) &&
    (await requestConfirmation(task, {
      kind: 'supplement',
      supplementBytes,
      wholeBytes,
    }));
  await drive.confirmMeteredTransfer(
    isSupplement ? supplementBytes : wholeBytes,
  );
  const extendedParts = archives.filter(
    part => isSupplement && getBaseFileId(part) === getBaseFileId(head),
  );
  const link = isSupplement && {
    baseFileId: getBaseFileId(head),
    previousFileId: head.fileId,
    sequenceNumber: Math.max(...extendedParts.map(getSequenceNumber)) + 1,
  };
  return {
    replacedFileIds: replaceableBackups
      .flatMap(({ parts }) => parts)
      .filter(part => !keepsPreviousBackups && !extendedParts.includes(part))
      .map(({ fileId }) => fileId),
    supplement: link ? { link, heldFileIds } : null,
  };
}
