import type { TFunction } from 'i18next';
import { AppError, toAppError } from '../../domain/errors';
import { assertStaffFileLimit } from '../../domain/staff/staffFile';
import { getMemberId } from '../../domain/staff/staffRecord';
import type { TaskControls } from '../../domain/tasks/task';
import type { DateRange } from '../../domain/time/dateRange';
import { loadProfile } from '../../repositories/profile/profileRepository';
import {
  deleteStaffMember,
  writeReceipt,
} from '../../repositories/staff/staffMemberRepository';
import {
  writeReceivedCopies,
  type CopyOutcome,
} from '../../repositories/staff/staffRecordRepository';
import type { AppServices } from '../../services/appServices';
import { readStaffFile } from '../../services/staff/readStaffFile';
import { assertFreeSpace } from '../../services/storage/assertFreeSpace';
import { runInTemporaryDirectory } from '../../services/storage/directories';
import { runUndoableTransaction } from '../../services/storage/undo';
import { throwIfCancelled } from '../../services/tasks/cancellation';

export interface ReceivedFile {
  senderName: string;
  period: DateRange | null;
  counts: Record<CopyOutcome, number>;
}

export type FileOutcome = ReceivedFile | { fileName: string; error: AppError };

export function describeReceivedFile(
  { senderName, counts }: ReceivedFile,
  t: TFunction,
): string {
  const changes = (['added', 'updated', 'deleted'] as const)
    .filter(outcome => counts[outcome] > 0)
    .map(outcome => t(`staff.${outcome}`, { recordCount: counts[outcome] }));
  return `${senderName}: ${changes.join(', ') || t('staff.nothingNew')}`;
}

/** Files the records of the staff file at path under their author: all of them, or none. */
export async function receiveStaffFile(
  { database, adapters }: AppServices,
  path: string,
  { signal, onProgress }: TaskControls = {},
): Promise<ReceivedFile> {
  const { header, partReaders } = await readStaffFile(
    adapters.files,
    path,
    signal,
  );
  const { name, staffId } = header.sender;
  const profile = await loadProfile(database);
  if (profile && getMemberId(profile.staffId) === getMemberId(staffId)) {
    throw new AppError('staffFileOwn', "sender.staffId is the profile's", {
      name,
      staffId,
    });
  }
  const counts = { added: 0, updated: 0, deleted: 0, unchanged: 0 };
  await database.runTransaction(async sql => {
    let rowCount = 0;
    for (const [index, readPart] of partReaders.entries()) {
      onProgress?.(index / partReaders.length);
      const copies = await readPart();
      assertStaffFileLimit('rowCount', (rowCount += copies.length));
      for (const outcome of await writeReceivedCopies(sql, copies)) {
        counts[outcome]++;
      }
    }
    throwIfCancelled(signal);
    await writeReceipt(sql, header);
  });
  return { senderName: name, period: header.period, counts };
}

/** Lets the user pick staff files. One that fails does not stop the others, and a cancel keeps those already filed. */
export function receiveStaffFiles(
  services: AppServices,
  { signal, onProgress }: TaskControls = {},
): Promise<FileOutcome[]> {
  const { documents, files } = services.adapters;
  return runInTemporaryDirectory(files, async outputDirectory => {
    const pickedFiles = await documents.pickFiles({
      kind: 'any',
      maxCount: Infinity,
      outputDirectory,
      beforeCopy: sizeBytes => assertFreeSpace(files, sizeBytes),
    });
    const outcomes: FileOutcome[] = [];
    for (const [index, { fileName, path }] of pickedFiles.entries()) {
      try {
        if (path === null) {
          throw new AppError('incomingUnreadable', 'The file was not copied');
        }
        outcomes.push(
          await receiveStaffFile(services, path, {
            signal,
            onProgress: fraction =>
              onProgress?.((index + fraction) / pickedFiles.length),
          }),
        );
      } catch (error) {
        if (signal?.aborted) {
          break;
        }
        outcomes.push({ fileName, error: toAppError(error) });
      }
    }
    return outcomes;
  });
}

/** Removes all that was received from one person, and returns the id of an Undo. */
export function removeStaffMember(
  { database }: AppServices,
  memberId: string,
): Promise<string> {
  return runUndoableTransaction(database, sql =>
    deleteStaffMember(sql, memberId),
  );
}
