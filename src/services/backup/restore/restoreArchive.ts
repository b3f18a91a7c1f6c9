import { v4 as createUuid } from 'uuid';
import { loadCurrentRevision } from '../../../database/tables';
import { DATA_DIRECTORY_PATH } from '../../../domain/backup/archiveLayout';
import type {
  BackupResult,
  BackupTask,
} from '../../../domain/backup/backupTask';
import { hasUserData } from '../../../repositories/backup/mergeRepository';
import { loadPreferences } from '../../../repositories/settings/preferencesRepository';
import { discardPath, getStoreDirectory } from '../../storage/directories';
import { throwIfCancelled } from '../../tasks/cancellation';
import { requestAnswer } from '../backupTask';
import { mergeBackup } from '../merge/mergeBackup';
import { planMerge, summarizeErasedRows } from '../merge/planMerge';
import { replaceUserData } from './replaceUserData';
import type { RestoreTarget } from './restoreTarget';
import { stageBackup, type RestoreSource } from './stageBackup';
import { stageFiles } from './stageFiles';
import { openUnpackedArchive } from './unpackedArchive';

/** Unpacks source into a new store and checks it. One transaction then merges it or switches to it. */
export async function restoreArchive(
  target: RestoreTarget,
  source: RestoreSource,
  task: BackupTask,
  { canReplace = true } = {},
): Promise<BackupResult> {
  const { adapters, services } = target;
  const { files } = adapters;
  const { overview } = source;
  const hasData = services !== null && (await hasUserData(services.database));
  const local = services ? 'empty' : 'unreadable';
  // With nothing to compare, the user need not wait for a download to be asked.
  if (overview && !hasData) {
    await requestAnswer(task, {
      kind: 'restore',
      archive: overview.summary,
      local,
    });
  }
  const storeId = createUuid();
  const directory = getStoreDirectory(files, storeId);
  await target.registerStore(storeId);
  let areRowsReplaced = false;
  try {
    const backup = await stageBackup(files, source, directory, task);
    const { summary: archive } = backup;
    if (hasData) {
      const plan = await planMerge(services, backup);
      const { choice, returnsDeletedRows } = await requestAnswer(task, {
        kind: 'restoreMode',
        archive,
        preview: plan.preview,
        canReplace,
      });
      if (choice === 'confirm' || !canReplace) {
        plan.returnsDeletedRows = returnsDeletedRows;
        return await mergeBackup(services, plan, task);
      }
      const erased = await summarizeErasedRows(services.database, plan);
      await requestAnswer(task, { kind: 'restore', archive, local: erased });
    } else if (backup.parts[0] !== overview?.headPart) {
      await requestAnswer(task, { kind: 'restore', archive, local });
    }
    const { damagedFiles, usesLocalFiles } = await stageFiles(
      files,
      backup,
      backup.referencedFiles,
      task,
      services?.fileStore.getDirectory(),
    );
    // A rollback cannot bring back a database that recovery has moved, so that commit ignores Cancel.
    const tables = services
      ? backup.tables
      : await openUnpackedArchive(files, directory, backup.tables.manifest);
    const { language } = await loadPreferences(adapters.preferences);
    throwIfCancelled(task.signal);
    await target.commitStore(storeId, async sql => {
      await replaceUserData(sql, tables, language, task);
      // A backup that lacks a file of this phone must not count as complete.
      const revision = usesLocalFiles ? 0 : await loadCurrentRevision(sql);
      await backup.recordRestore(sql, revision);
      areRowsReplaced = true;
    });
    return { kind: 'restored', archive, damagedFiles };
  } finally {
    // A COMMIT that reports an I/O error can still be on disk, so then only start-up may remove the files.
    await discardPath(
      files,
      areRowsReplaced ? `${directory}/${DATA_DIRECTORY_PATH}` : directory,
    );
  }
}
