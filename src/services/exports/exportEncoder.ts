import type { FieldRecord } from '../../domain/records/record';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Encodes a file piece by piece. Each method returns the content to append to it. */
export interface ExportEncoder {
  encoding: 'utf8' | 'base64';
  encodeStart(): string;
  encodeRecords(records: readonly FieldRecord[]): string;
  encodeEnd(): string;
}
