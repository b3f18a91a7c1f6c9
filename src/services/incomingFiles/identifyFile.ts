import { fromBase64 } from '@exodus/bytes/base64.js';
import { strFromU8 } from 'fflate';
import type { Adapters } from '../../adapters';
import {
  MANIFEST_PATH,
  normalizeEntries,
} from '../../domain/backup/archiveLayout';
import { AppError } from '../../domain/errors';
import { STAFF_HEADER_PATH } from '../../domain/staff/staffFile';
import { isRegisterFile } from '../imports/readSheets';
import { isMapFile, MAP_HEADER_BYTES } from '../map/mapFormats';
import { isZip } from '../map/zipEntries';

const SQLITE_SIGNATURE = 'SQLite format 3\0';

/** Goes by the content, because chat apps change or drop a file's name and type. */
export async function identifyFile(
  { files, zip }: Adapters,
  path: string,
): Promise<'staffFile' | 'backup' | 'baseMap' | 'mapOverlay' | 'register'> {
  if (!(await files.getFileSize(path))) {
    throw new AppError('incomingEmpty', 'The file has 0 bytes');
  }
  const header = fromBase64(await files.readBase64(path, MAP_HEADER_BYTES));
  const entries = isZip(header)
    ? await zip.listEntries(path).catch(error => {
        throw new AppError('incomingEmpty', String(error), {}, error);
      })
    : [];
  const entryPaths = entries.map(entry => entry.path);
  if (entryPaths.includes(STAFF_HEADER_PATH)) {
    return 'staffFile';
  }
  if (
    normalizeEntries(entries).entries.some(
      entry => entry.path === MANIFEST_PATH,
    )
  ) {
    return 'backup';
  }
  if (strFromU8(header, true).startsWith(SQLITE_SIGNATURE)) {
    return 'baseMap';
  }
  if (isMapFile(header, entryPaths)) {
    return 'mapOverlay';
  }
  // Last, because any delimited text passes.
  if (isRegisterFile(header, entryPaths)) {
    return 'register';
  }
  throw new AppError('incomingNotRecognized', 'The file has no known format');
}
