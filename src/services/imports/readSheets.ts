import { AppError, toAppError } from '../../domain/errors';
import { assertRegisterSize, type Sheet } from '../../domain/imports/sheet';
import type { Steps } from '../../domain/tasks/task';
import { WORKBOOK_PATH } from '../exports/xlsxPackage';
import { decodeDocument, decodeHeader } from '../map/mapFormats';
import { isZip, listPackedEntries } from '../map/zipEntries';
import type { ProgressRange, StepRunner } from '../tasks/createStepRunner';
import { readCsv } from './readCsv';
import { readXls } from './readXls';
import { readXlsx } from './readXlsx';

const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** The main part of an .ods and of an .xlsb file. */
const OTHER_WORKBOOK_PATHS = ['content.xml', 'xl/workbook.bin'];
const MARKUP_TABLE_PATTERN =
  /^\s*(<[?!][^>]*>\s*)*<(html|head|meta|style|div|table|Workbook)\b/i;
const NOT_CSV_PATTERN = /^\s*([<{]|\[\s*[[{]|%PDF)|\0/;

/** The content selects the reader, because chat apps change or drop a file's extension. */
function detectFormat(bytes: Uint8Array, entryPaths?: readonly string[]) {
  const header = decodeHeader(bytes);
  if (isZip(bytes) && header.includes('\0')) {
    const paths =
      entryPaths ?? listPackedEntries(bytes).map(({ path }) => path);
    if (paths.includes(WORKBOOK_PATH)) {
      return 'xlsx';
    }
    return paths.some(path => OTHER_WORKBOOK_PATHS.includes(path))
      ? 'binary'
      : null;
  }
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return 'binary';
  }
  if (MARKUP_TABLE_PATTERN.test(header)) {
    return 'markup';
  }
  return NOT_CSV_PATTERN.test(header) ? null : 'csv';
}

/**
 * Returns whether bytes is a workbook or delimited text. The first MAP_HEADER_BYTES suffice,
 * except for a zip archive without entryPaths.
 */
export function isRegisterFile(
  bytes: Uint8Array,
  entryPaths?: readonly string[],
): boolean {
  try {
    const format = detectFormat(bytes, entryPaths);
    return format === 'csv'
      ? /[,;\t|].*[\r\n]/.test(decodeHeader(bytes))
      : format !== null;
  } catch {
    return false;
  }
}

async function selectReader(
  bytes: Uint8Array,
  runSteps: StepRunner,
): Promise<Steps<Sheet[]>> {
  const format = detectFormat(bytes);
  if (format === null) {
    throw new AppError(
      'registerUnsupported',
      'The file is neither a workbook nor text',
    );
  }
  if (format === 'xlsx') {
    return readXlsx(listPackedEntries(bytes));
  }
  if (format === 'csv') {
    return readCsv(await runSteps(decodeDocument(bytes)));
  }
  // Metro's inline requires load SheetJS, the app's largest library, only at this call.
  return readXls(
    format === 'binary' ? bytes : await runSteps(decodeDocument(bytes)),
  );
}

/** Returns the sheets of a register that have rows; at least one. */
export async function readSheets(
  bytes: Uint8Array,
  runSteps: StepRunner,
  range?: ProgressRange,
): Promise<Sheet[]> {
  assertRegisterSize(bytes.length);
  let sheets: Sheet[];
  try {
    sheets = await runSteps(await selectReader(bytes, runSteps), range);
  } catch (cause) {
    const { code, message } = toAppError(cause);
    if (code === 'cancelled' || code.startsWith('register')) {
      throw cause;
    }
    const isLocked = /password|encrypt/i.test(message);
    throw new AppError(
      isLocked ? 'registerLocked' : 'registerDamaged',
      message,
      {},
      cause,
    );
  }
  if (!sheets.some(({ rows }) => rows.length > 0)) {
    throw new AppError('registerEmpty', 'No sheet has a row');
  }
  return sheets.filter(({ rows }) => rows.length > 0);
}
