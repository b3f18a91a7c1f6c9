import { v4 as createUuid } from 'uuid';
import type { Adapters } from '../../../adapters';
import { ARCHIVE_MIME_TYPE } from '../../../domain/backup/archiveLayout';
import type { BackupTask } from '../../../domain/backup/backupTask';
import { toDateTime } from '../../../domain/time/dateTime';
import { discardPath, getTemporaryRoot } from '../../storage/directories';
import { requestAnswer } from '../backupTask';

/** Calls writeArchive with a new path, and offers to save or share that file until one succeeds. */
export async function deliverArchive<Result>(
  { files, documents }: Adapters,
  namePrefix: string,
  task: BackupTask,
  writeArchive: (archivePath: string) => Promise<Result>,
): Promise<Result> {
  const outputRoot = `${getTemporaryRoot(files)}/delivered-archive`;
  const directory = `${outputRoot}/${createUuid()}`;
  const timestamp = toDateTime(new Date())
    .slice(0, 16)
    .replace('T', '-')
    .replace(':', '');
  const fileName = `${namePrefix}-${timestamp}.zip`;
  const file = {
    path: `${directory}/${fileName}`,
    mimeType: ARCHIVE_MIME_TYPE,
  };
  let wasShareOpened = false;
  await files.removePath(outputRoot);
  try {
    await files.createDirectory(directory);
    const result = await writeArchive(file.path);
    const sizeBytes = (await files.getFileSize(file.path)) ?? 0;
    let isDelivered = false;
    while (!isDelivered) {
      const { choice } = await requestAnswer(task, {
        kind: 'deliverFile',
        fileName,
        sizeBytes,
      });
      task.onProgress?.({ phase: 'packing', fraction: 1 });
      if (choice === 'confirm') {
        isDelivered = await documents.saveFile(file);
      } else {
        wasShareOpened = true;
        // Android reports only whether an app was chosen, and that can be wrong either way.
        await documents.shareFiles([file]);
        isDelivered = (await task.askUser({ kind: 'shareSent' })) === 'confirm';
      }
    }
    return result;
  } finally {
    // The recipient of a share reads the file later. The next delivery or start-up removes it.
    if (!wasShareOpened) {
      await discardPath(files, outputRoot);
    }
  }
}
