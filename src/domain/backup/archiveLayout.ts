import type { ZipEntry } from '../../adapters/backup';
import { AppError, assertAtMost } from '../errors';
import { sumBy } from '../numbers';
import type { RecordType } from '../records/record';
import { parseFileId } from '../storage/storedFile';

export const MANIFEST_PATH = 'manifest.json';
export const DATA_DIRECTORY_PATH = 'data';
export const ARCHIVE_MIME_TYPE = 'application/zip';

const MAX_RECORD_COUNT = 200_000;
const MAX_ARCHIVE_BYTES = 20e9;
/** Version 1 put 1,000 rows of any size in one file, which stay below this. */
export const MAX_FILE_BYTES = 256e6;

export const RECORD_TABLES = {
  tree: 'trees',
  tourDiary: 'tourDiaryEntries',
  sighting: 'sightings',
  livestockKill: 'livestockKills',
  rescue: 'rescues',
} as const satisfies Record<RecordType, string>;

const DATA_PATH_PATTERN = /^data\/(\w+)-\d{4,6}\.json$/;
const MANIFEST_PATH_PATTERN = /^([^./][^/]*\/)*manifest\.json$/;
const SYSTEM_FILE_PATTERN =
  /^__MACOSX\/|(^|\/)(\.DS_Store|\._[^/]*|Thumbs\.db|desktop\.ini)$/i;

export function getDataEntryPath(archiveName: string, fileNumber: number) {
  return `${DATA_DIRECTORY_PATH}/${archiveName}-${String(fileNumber).padStart(4, '0')}.json`;
}

export function sumSizeBytes(items: readonly { sizeBytes: number }[]): number {
  return sumBy(items, item => item.sizeBytes);
}

/** Undoes what zipping again on a computer adds: enclosing directories and the system's own files. */
export function normalizeEntries(zipEntries: readonly ZipEntry[]) {
  const ownEntries = zipEntries.filter(
    ({ path }) => !SYSTEM_FILE_PATTERN.test(path),
  );
  const manifestPath =
    ownEntries.find(({ path }) => MANIFEST_PATH_PATTERN.test(path))?.path ?? '';
  const prefix = manifestPath.slice(0, -MANIFEST_PATH.length);
  const rootPrefix = ownEntries.every(({ path }) => path.startsWith(prefix))
    ? prefix
    : '';
  return {
    rootPrefix,
    isRepacked: rootPrefix !== '' || ownEntries.length < zipEntries.length,
    /** Their paths are relative to rootPrefix. */
    entries: ownEntries.map(({ path, sizeBytes }) => ({
      path: path.slice(rootPrefix.length),
      sizeBytes,
    })),
  };
}

export function assertWithinLimits(recordCount: number, sizeBytes: number) {
  assertAtMost('archiveTooLarge', 'recordCount', recordCount, MAX_RECORD_COUNT);
  assertAtMost('archiveTooLarge', 'sizeBytes', sizeBytes, MAX_ARCHIVE_BYTES);
}

export function assertJsonEntrySize({ path, sizeBytes }: ZipEntry): void {
  assertAtMost('archiveTooLarge', path, sizeBytes, MAX_FILE_BYTES);
}

function rejectEntry({ path }: ZipEntry): never {
  const entryPath = path.slice(0, 80);
  throw new AppError(
    'archiveUnexpectedEntry',
    `Entry ${entryPath} is outside the archive layout`,
    { entryPath },
  );
}

/** Throws when the path of entry can lead out of the directory that it is joined to. */
export function assertContainedPath(entry: ZipEntry): void {
  if (entry.path.split('/').includes('..')) {
    rejectEntry(entry);
  }
}

/** Throws unless each entry is the manifest, a data file of archiveNames or a stored file, and occurs once. */
export function assertArchiveLayout(
  entries: readonly ZipEntry[],
  archiveNames: readonly string[],
): void {
  for (const entry of entries) {
    const archiveName = DATA_PATH_PATTERN.exec(entry.path)?.[1] ?? '';
    if (entry.path === MANIFEST_PATH || archiveNames.includes(archiveName)) {
      assertJsonEntrySize(entry);
    } else if (!parseFileId(entry.path)) {
      rejectEntry(entry);
    }
  }
  if (new Set(entries.map(({ path }) => path)).size < entries.length) {
    throw new AppError('archiveDamaged', 'Entry paths must be unique');
  }
}
