import { utf8toString } from '@exodus/bytes/utf8.js';
import type { FileSystem } from '../../adapters/files';
import { AppError } from '../../domain/errors';
import { sumBy } from '../../domain/numbers';
import {
  assertStaffFileLimit,
  getPartPath,
  parseStaffFileRow,
  parseStaffHeader,
  STAFF_HEADER_PATH,
  type StaffFileHeader,
} from '../../domain/staff/staffFile';
import { getMemberId } from '../../domain/staff/staffRecord';
import type { Steps } from '../../domain/tasks/task';
import type { ReceivedCopy } from '../../repositories/staff/staffRecordRepository';
import {
  isZip,
  listPackedEntries,
  unpackEntry,
  type PackedEntry,
} from '../map/zipEntries';
import { readFileBytes } from '../storage/readFileBytes';
import { createStepRunner } from '../tasks/createStepRunner';

/** The zip reader, JSON.parse and the schemas each throw an error of their own kind. */
function* reportDamage<Result>(steps: Steps<Result>): Steps<Result> {
  try {
    return yield* steps;
  } catch (error) {
    throw error instanceof AppError && error.code.startsWith('staffFile')
      ? error
      : new AppError('staffFileDamaged', String(error), {}, error);
  }
}

function* parseJsonEntry(entry: PackedEntry): Steps<unknown> {
  assertStaffFileLimit('entryBytes', entry.sizeBytes);
  return JSON.parse(utf8toString(yield* unpackEntry(entry)));
}

function* parseContents(bytes: Uint8Array) {
  const entries = new Map(
    (isZip(bytes) ? listPackedEntries(bytes) : []).map(entry => [
      entry.path,
      entry,
    ]),
  );
  const headerEntry = entries.get(STAFF_HEADER_PATH);
  if (!headerEntry) {
    throw new AppError(
      'staffFileNotRecognized',
      `The file has no ${STAFF_HEADER_PATH}`,
    );
  }
  const header = parseStaffHeader(yield* parseJsonEntry(headerEntry));
  const parts: PackedEntry[] = [];
  while (parts.length < header.partCount) {
    const part = entries.get(getPartPath(parts.length));
    if (!part) {
      throw new Error(`The file has no ${getPartPath(parts.length)}`);
    }
    parts.push(part);
  }
  assertStaffFileLimit(
    'unpackedBytes',
    sumBy(parts, part => part.sizeBytes),
  );
  return { header, parts };
}

function* parsePart(part: PackedEntry, header: StaffFileHeader) {
  const memberId = getMemberId(header.sender.staffId);
  const copies: ReceivedCopy[] = [];
  for (const row of (yield* parseJsonEntry(part)) as unknown[]) {
    copies.push({ memberId, ...parseStaffFileRow(row, header) });
    yield;
  }
  return copies;
}

/** Checks the header and the sizes. Each of partReaders then unpacks and validates one part. */
export async function readStaffFile(
  files: FileSystem,
  path: string,
  signal?: AbortSignal,
) {
  assertStaffFileLimit('fileBytes', (await files.getFileSize(path)) ?? 0);
  const runSteps = createStepRunner({ signal });
  const bytes = await readFileBytes(files, path, runSteps);
  const { header, parts } = await runSteps(reportDamage(parseContents(bytes)));
  return {
    header,
    partReaders: parts.map(
      part => () => runSteps(reportDamage(parsePart(part, header))),
    ),
  };
}
