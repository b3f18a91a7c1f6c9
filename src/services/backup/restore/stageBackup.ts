import type { FileSystem } from '../../../adapters/files';
import type { SqlExecutor } from '../../../database/database';
import { isContentDamage } from '../../../domain/backup/archiveManifest';
import type {
  ArchiveSummary,
  BackupTask,
} from '../../../domain/backup/backupTask';
import { AppError, toAppError, type ErrorCode } from '../../../domain/errors';
import { profileSchema } from '../../../domain/profile/profile';
import { countPhotos } from '../../../domain/storage/storedFile';
import type { JsonObject } from '../../../domain/storage/storedRow';
import { extractTables } from './extractTables';
import type { InspectedArchive } from './inspectArchive';
import { verifyArchiveRows } from './verifyArchiveRows';

/** A whole archive or a supplement, with what a restore has found out about it. */
export interface BackupPart {
  /** Downloads it when needed, so call it only for a part that the restore requires. */
  openArchive(): Promise<InspectedArchive>;
  /** Why it cannot be read. */
  damage?: AppError;
  /** The stored files that were extracted from it intact. */
  verifiedFileIds?: string[];
}

/** A file, or one backup on Drive. */
export interface RestoreSource {
  /** The newest first. */
  parts: readonly BackupPart[];
  /** What is known before any part is opened: summary describes the tables of headPart. */
  overview?: { summary: ArchiveSummary; headPart?: BackupPart };
  /** Runs in the restore's transaction. The tables hold every write up to revision, when it is given. */
  recordRestore(
    sql: SqlExecutor,
    outcome: { tablePart: BackupPart; createdAt: string; revision?: number },
  ): Promise<void>;
}

/** A backup whose tables are unpacked and verified. */
export type StagedBackup = Awaited<ReturnType<typeof stageBackup>>;

const TRANSFER_DAMAGE_CODES: ErrorCode[] = [
  'driveHasNoBackup',
  'driveTransferCorrupted',
];

/**
 * Returns the result of readContent, or null after storing in part that it is damaged. Rethrows an
 * error that says nothing about part, such as a lost signal.
 */
export async function readPart<Result>(
  part: BackupPart,
  readContent: () => Promise<Result>,
): Promise<Result | null> {
  try {
    // The zip library reports a passing I/O error as it reports damage, so only a second failure counts.
    return await readContent().catch(error =>
      isContentDamage(error) ? readContent() : Promise.reject(error),
    );
  } catch (error) {
    const damage = toAppError(error);
    if (
      !isContentDamage(damage) &&
      !TRANSFER_DAMAGE_CODES.includes(damage.code)
    ) {
      throw error;
    }
    part.damage = damage;
    return null;
  }
}

/** Unpacks the tables of the newest readable part of source into directory. */
export async function stageBackup(
  files: FileSystem,
  { parts, overview, recordRestore }: RestoreSource,
  directory: string,
  task: BackupTask,
) {
  async function stageTables(tablePart: BackupPart, index: number) {
    const archive = await tablePart.openArchive();
    const { createdAt, sizeBytes } = archive.summary;
    task.onProgress?.({ phase: 'preparing', fraction: 0 });
    const tables = await extractTables(files, archive, directory, task.signal);
    const referencedFiles = await verifyArchiveRows(files, tables, task);
    const profileRows: JsonObject[] = [];
    await tables.readTable('profiles', rows => profileRows.push(...rows));
    const owner = profileSchema.safeParse(profileRows[0]).data;
    return {
      tables,
      referencedFiles,
      owner,
      summary: {
        ...archive.summary,
        photoCount: countPhotos(referencedFiles),
        ownerName: owner?.name,
        sizeBytes: overview?.summary.sizeBytes ?? sizeBytes,
        hasMissingPart: index > 0 || overview?.summary.hasMissingPart,
      },
      /** The part that gave the tables, and then the earlier ones. */
      parts: parts.slice(index),
      recordRestore: (sql: SqlExecutor, revision?: number) =>
        recordRestore(sql, { tablePart, createdAt, revision }),
    };
  }

  for (const [index, part] of parts.entries()) {
    const backup = await readPart(part, () => stageTables(part, index));
    if (backup) {
      return backup;
    }
  }
  throw parts.at(-1)?.damage;
}
