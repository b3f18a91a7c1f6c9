import { fromByteArray } from 'base64-js';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { RecordType } from '../../domain/records/record';
import { listExportColumns } from '../../domain/reports/exportColumns';
import type { ReportContext } from '../../domain/reports/reportRequest';
import { XML_DECLARATION, type ExportEncoder } from './exportEncoder';
import { buildPackageParts, WORKSHEET_PATH } from './xlsxPackage';
import { createWorksheetEncoder } from './xlsxWorksheet';

/** Worksheet XML is so repetitive that the fastest level already removes most of it. */
const COMPRESSION_LEVEL = 1;

/** Streams a workbook: rows are compressed as they arrive, and none is kept. */
export function createXlsxEncoder(
  type: RecordType,
  context: ReportContext,
): ExportEncoder {
  const worksheet = createWorksheetEncoder(listExportColumns(type, context));
  const worksheetEntry = new ZipDeflate(WORKSHEET_PATH, {
    level: COMPRESSION_LEVEL,
  });
  const pendingChunks: Uint8Array[] = [];
  // With ZipDeflate entries, fflate calls this synchronously.
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  function flushAsBase64(): string {
    const bytes = new Uint8Array(
      pendingChunks.reduce((sum, chunk) => sum + chunk.length, 0),
    );
    let offset = 0;
    for (const chunk of pendingChunks.splice(0)) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return fromByteArray(bytes);
  }

  return {
    encoding: 'base64',
    encodeStart() {
      const parts = buildPackageParts(context.t(`recordTypes.${type}`));
      for (const [path, xml] of Object.entries(parts)) {
        const entry = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
        zip.add(entry);
        entry.push(strToU8(XML_DECLARATION + xml), true);
      }
      zip.add(worksheetEntry);
      worksheetEntry.push(strToU8(worksheet.encodeStart()));
      return flushAsBase64();
    },
    encodeRecords(records) {
      worksheetEntry.push(strToU8(worksheet.encodeRecords(records)));
      return flushAsBase64();
    },
    encodeEnd() {
      worksheetEntry.push(strToU8(worksheet.encodeEnd()), true);
      zip.end();
      return flushAsBase64();
    },
  };
}
