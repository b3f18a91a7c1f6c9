import type { ZipEntry } from '../../adapters/backup';
import { AppError } from '../errors';
import type { RecordType } from '../records/record';

export const MANIFEST_PATH = 'manifest.json';
export const DATA_DIRECTORY_PATH = 'data';
export const PHOTO_DIRECTORY_PATH = 'photos';
export const ARCHIVE_MIME_TYPE = 'application/zip';
export const MAX_ROWS_PER_FILE = 1000;

const MAX_RECORD_COUNT = 200_000;
const MAX_ARCHIVE_BYTES = 20e9;
/** A JSON file is read whole. 1,000 rows with every text field at its limit stay below this. */
const MAX_JSON_FILE_BYTES = 256e6;

export const RECORD_TABLES = {
  tree: 'trees',
  tourDiary: 'tourDiaryEntries',
  sighting: 'sightings',
  livestockKill: 'livestockKills',
  rescue: 'rescues',
} as const satisfies Record<RecordType, string>;

/** A table follows those that it references. */
export const ARCHIVE_TABLES = [
  'profiles',
  'postings',
  ...Object.values(RECORD_TABLES),
  'photos',
  'drafts',
  'mapOverlays',
  'preferences',
  'backupMeta',
] as const;
export type ArchiveTable = (typeof ARCHIVE_TABLES)[number];

const DATA_PATH_PATTERN = new RegExp(
  `^data/(${ARCHIVE_TABLES.join('|')})-\\d{4,6}\\.json$`,
);
const PHOTO_PATH_PATTERN = /^photos\/[\w-]{1,64}\.jpg$/;

export function getDataEntryPath(table: ArchiveTable, fileNumber: number) {
  return `${DATA_DIRECTORY_PATH}/${table}-${String(fileNumber).padStart(4, '0')}.json`;
}

export function getPhotoEntryPath(photoId: string): string {
  return `${PHOTO_DIRECTORY_PATH}/${photoId}.jpg`;
}

export function isPhotoEntryPath(path: string): boolean {
  return PHOTO_PATH_PATTERN.test(path);
}

export function sumEntryBytes(entries: readonly ZipEntry[]): number {
  return entries.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function assertWithinLimits(recordCount: number, sizeBytes: number) {
  if (recordCount > MAX_RECORD_COUNT || sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new AppError(
      'archiveTooLarge',
      `recordCount ${recordCount} exceeds ${MAX_RECORD_COUNT}, or sizeBytes ${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES}`,
    );
  }
}

export function assertJsonEntrySize({ path, sizeBytes }: ZipEntry): void {
  if (sizeBytes > MAX_JSON_FILE_BYTES) {
    throw new AppError(
      'archiveTooLarge',
      `${path} must have at most ${MAX_JSON_FILE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
}

/** Throws unless each entry is the manifest, a data file or a photo, and occurs once. */
export function assertArchiveLayout(entries: readonly ZipEntry[]): void {
  for (const entry of entries) {
    if (entry.path === MANIFEST_PATH || DATA_PATH_PATTERN.test(entry.path)) {
      assertJsonEntrySize(entry);
    } else if (!isPhotoEntryPath(entry.path)) {
      const entryPath = entry.path.slice(0, 80);
      throw new AppError(
        'archiveUnexpectedEntry',
        `Entry ${entryPath} is outside the archive layout`,
        { entryPath },
      );
    }
  }
  if (new Set(entries.map(({ path }) => path)).size < entries.length) {
    throw new AppError('archiveDamaged', 'Entry paths must be unique');
  }
}
