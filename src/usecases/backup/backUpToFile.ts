import type { BackupResult, BackupTask } from '../../domain/backup/backupTask';
import { writeLastBackup } from '../../repositories/backup/backupRepository';
import type { AppServices } from '../../services/appServices';
import { createArchive } from '../../services/backup/archive/createArchive';
import { deliverArchive } from '../../services/backup/archive/deliverArchive';
import { runWithErrorCode } from '../../services/backup/backupTask';

/** Creates an archive, and records it as a backup once the user has saved or shared it. */
export function backUpToFile(
  services: AppServices,
  task: BackupTask,
): Promise<BackupResult> {
  return runWithErrorCode('backupFailed', task, async () => {
    const { archive, revision, damagedFiles } = await deliverArchive(
      services.adapters,
      'van-nondh-backup',
      task,
      archivePath => createArchive(services, archivePath, task),
    );
    await writeLastBackup(services.database, {
      destination: 'file',
      createdAt: archive.createdAt,
      revision,
      driveFileId: null,
    });
    return { kind: 'saved', archive, damagedFiles };
  });
}
