import type {
  BackupResult,
  BackupTask,
} from '../../../domain/backup/backupTask';
import {
  getStoredFilePath,
  type FileWithKind,
} from '../../../domain/storage/storedFile';
import { recordExternalChange } from '../../../repositories/backup/backupRepository';
import { listReferencedFiles } from '../../../repositories/storage/fileRepository';
import { measureLocalData } from '../../../repositories/storage/userRowRepository';
import { USER_TABLES } from '../../../repositories/storage/userTables';
import type { AppServices } from '../../appServices';
import { prepareOutputPath } from '../../storage/directories';
import { throwIfCancelled } from '../../tasks/cancellation';
import { checkLocalFiles } from '../damagedFiles';
import { stageFiles } from '../restore/stageFiles';
import { listRowFiles } from '../restore/verifyArchiveRows';
import { takesBackupRow, type MergePlan } from './mergePlan';
import { mergeUserData } from './mergeUserData';
import { requestMergeChoices } from './requestMergeChoices';

/** Returns the files of the merged data that the backup names. */
async function listMergedFiles(plan: MergePlan, localFiles: FileWithKind[]) {
  const { tables, referencedFiles } = plan.backup;
  const backupFileIds = new Set(referencedFiles.map(({ id }) => id));
  const filesById = new Map<string, FileWithKind>();
  await tables.readUserTables(
    (table, rows) =>
      rows
        .filter(({ id }) => takesBackupRow(plan, table, id))
        .flatMap(row => listRowFiles(table, row))
        .forEach(file => filesById.set(file.id, file)),
    USER_TABLES.filter(({ files }) => files),
  );
  // The phone's own description comes last, so that no backup overwrites an intact file.
  for (const file of localFiles) {
    if (backupFileIds.has(file.id)) {
      filesById.set(file.id, file);
    }
  }
  return [...filesById.values()];
}

/** Moves the files that the current store lacks into it, and returns those that the backup lacks too. */
async function mergeFiles(
  services: AppServices,
  plan: MergePlan,
  task: BackupTask,
) {
  const { adapters, database, fileStore } = services;
  const { files } = adapters;
  const { backup } = plan;
  const localFiles = await listReferencedFiles(database);
  const mergedFiles = await listMergedFiles(plan, localFiles);
  const { failingFiles } = await checkLocalFiles(services, mergedFiles, task);
  plan.usesLocalFiles = failingFiles.length < mergedFiles.length;
  const { stagedFiles, damagedFiles } = await stageFiles(
    files,
    backup,
    failingFiles,
    task,
  );
  const stagedIds = new Set(stagedFiles.map(({ id }) => id));
  // A repair lasts even when the merge fails, and the last backup can lack that file.
  if (localFiles.some(({ id }) => stagedIds.has(id))) {
    await recordExternalChange(database);
    plan.revision++;
  }
  // Without the commit no row references a new file, so the next start-up deletes it.
  for (const file of stagedFiles) {
    throwIfCancelled(task.signal);
    const stagedPath = getStoredFilePath(backup.tables.directory, file);
    const path = fileStore.getFilePath(file.kind, file.id);
    await prepareOutputPath(files, path);
    await files.moveFile(stagedPath, path);
  }
  return damagedFiles;
}

/** Asks what plan leaves open, merges the files, and then the rows in one transaction. */
export async function mergeBackup(
  services: AppServices,
  plan: MergePlan,
  task: BackupTask,
): Promise<BackupResult> {
  const { database, fileStore } = services;
  const { backup } = plan;
  const choices = await requestMergeChoices(database, plan, task);
  // A file that is found in the store can be unreferenced, so nothing may delete it before the commit.
  const result = await fileStore.runExclusive(async () => {
    const damagedFiles = await mergeFiles(services, plan, task);
    return database.runTransaction(async sql => {
      const revision = await mergeUserData(sql, plan, choices, task);
      await backup.recordRestore(sql, revision);
      const { recordCount, photoCount } = await measureLocalData(sql);
      const archive = { ...backup.summary, recordCount, photoCount };
      return { archive, damagedFiles };
    });
  });
  await fileStore.deleteUnreferencedFiles();
  return { kind: 'merged', ...result };
}
