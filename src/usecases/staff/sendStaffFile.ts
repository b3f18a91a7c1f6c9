import { toAppError } from '../../domain/errors';
import { toFileNameSegment } from '../../domain/reports/reportFileName';
import { assertStaffFileLimit } from '../../domain/staff/staffFile';
import type { TaskControls } from '../../domain/tasks/task';
import { loadAuthor } from '../../repositories/profile/profileRepository';
import {
  markRecordsOffered,
  markRecordsSent,
} from '../../repositories/staff/sentRecordRepository';
import type { AppServices } from '../../services/appServices';
import { runOnSnapshot } from '../../services/reports/runOnSnapshot';
import {
  writeStaffEntries,
  type StaffFileRequest,
} from '../../services/staff/writeStaffEntries';
import {
  createTemporaryDirectory,
  runInTemporaryDirectory,
} from '../../services/storage/directories';
import { throwIfCancelled } from '../../services/tasks/cancellation';

async function createStaffFile(
  services: AppServices,
  request: StaffFileRequest & TaskControls,
  assertUnchanged: () => Promise<void>,
) {
  const { database, adapters } = services;
  const { files, zip } = adapters;
  const author = await loadAuthor(database);
  return runInTemporaryDirectory(files, async directory => {
    const result = await writeStaffEntries(
      services,
      directory,
      author,
      request,
    );
    await assertUnchanged();
    const { startDate, endDate } = request.dateRange;
    const name = [author.profile.name, startDate, endDate, 'Van Nondh']
      .map(text => toFileNameSegment(text))
      .join('_');
    // An Android recipient reads the file late, so it stays until the next launch.
    const path = `${await createTemporaryDirectory(files)}/${name}.zip`;
    await zip.createArchive(directory, path, { isCompressed: true });
    assertStaffFileLimit('fileBytes', (await files.getFileSize(path)) ?? 0);
    return { ...result, file: { path, mimeType: 'application/zip' } };
  });
}

/** Shares or saves the staff file of a period. Returns null when the user cancels the system's dialog. */
export async function sendStaffFile(
  services: AppServices,
  request: StaffFileRequest & TaskControls & { delivery: 'share' | 'save' },
): Promise<{ damagedRecordCount: number } | null> {
  const { database, adapters } = services;
  try {
    const { file, periodRecords, extraRecords, damagedRecords } =
      await runOnSnapshot(database, assertUnchanged =>
        createStaffFile(services, request, assertUnchanged),
      );
    throwIfCancelled(request.signal);
    // Android can report a sent file as cancelled, or kill the app while the chat app is open.
    await markRecordsOffered(database, [...periodRecords, ...extraRecords]);
    const isDelivered = await (request.delivery === 'share'
      ? adapters.documents.shareFiles([file])
      : adapters.documents.saveFile(file));
    if (!isDelivered) {
      return null;
    }
    // The correction of an extra record is repeated, in case one file is never opened.
    await markRecordsSent(database, periodRecords);
    return { damagedRecordCount: damagedRecords.size };
  } catch (error) {
    throw toAppError(error, 'staffFileNotSent');
  }
}
