import { toAppError, type ErrorCode } from '../../domain/errors';
import { proposeMapping } from '../../domain/imports/columnMapping';
import { readRegister } from '../../domain/imports/readRegister';
import type { ParseResult } from '../../domain/parsing/parseResult';
import type { RecordFields, RecordType } from '../../domain/records/record';
import { createStepRunner } from '../tasks/createStepRunner';
import { readSheets } from './readSheets';

interface ParsedRegister {
  records: RecordFields[];
  /** errorCode is that of the row's first issue. */
  rejectedRows: { rowNumber: number; errorCode: ErrorCode }[];
}

/** Reads a register with the proposed mapping. The content decides the format, whatever the name. */
export async function parseRegisterFile(
  _fileName: string,
  bytes: Uint8Array,
  recordType: RecordType,
): Promise<ParseResult<ParsedRegister>> {
  try {
    const runSteps = createStepRunner();
    const sheets = await readSheets(bytes, runSteps);
    const mapping = proposeMapping(sheets, { type: recordType });
    if (mapping.ambiguousKeys.length > 0) {
      return { ok: false, errorCode: 'registerColumnAmbiguous' };
    }
    const { acceptedRows, rejectedRows, missingNames } = await runSteps(
      readRegister(sheets, mapping),
    );
    if (acceptedRows.length === 0 && missingNames.length > 0) {
      return { ok: false, errorCode: 'registerColumnMissing' };
    }
    return {
      ok: true,
      value: {
        records: acceptedRows.map(({ fields }) => fields),
        rejectedRows: rejectedRows.map(({ rowNumber, issues }) => ({
          rowNumber,
          errorCode: issues[0]?.errorCode ?? 'unknown',
        })),
      },
    };
  } catch (error) {
    return { ok: false, errorCode: toAppError(error).code };
  }
}
