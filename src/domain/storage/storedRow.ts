import type { TFunction } from 'i18next';
import type { Messages } from '../../i18n/messages';
import { joinDetails } from '../collections';

/** A batch is one SQL statement's rows, or one data file of an archive. */
export const MAX_BATCH_ROW_COUNT = 1000;
/** A batch ends with the row that reaches this size. */
export const MAX_BATCH_BYTES = 2_000_000;
const BYTES_PER_CODE_UNIT = 2;

/** The content of a row that no schema has checked. */
export type JsonObject = Record<string, unknown>;

/** A row of any table of user data. A write assigns each optional property that is absent. */
export interface StoredRow {
  id: string;
  data: JsonObject;
  /** SQLite's rowid, which gives the insertion order. */
  rowId?: number | null;
  /** The value of the revision counter when the row was last written. */
  revision?: number | null;
  /** The ids of the row's latest versions; see compareAncestry. */
  ancestry?: string | null;
}

/** What users are told about a row that cannot be shown in full. */
export interface RowLabel {
  rowName: keyof Messages['rowNames'];
  /** The name that the user gave it, or an empty string. */
  title: string;
}

export function formatRowLabel(
  { rowName, title }: RowLabel,
  t: TFunction,
): string {
  return joinDetails([t(`rowNames.${rowName}`), title]);
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Never throws: text that is not a JSON object is returned as `unreadableText`. */
export function parseJsonObject(text: string): JsonObject {
  try {
    const value: unknown = JSON.parse(text);
    return isJsonObject(value) ? value : { unreadableText: text };
  } catch {
    return { unreadableText: text };
  }
}

/** Serializes rows, and passes them to processBatch in batches that are bounded by rows and bytes. */
export async function forEachJsonBatch(
  rows: readonly unknown[],
  processBatch: (jsonRows: string[]) => Promise<void>,
): Promise<void> {
  let index = 0;
  while (index < rows.length) {
    const endIndex = Math.min(rows.length, index + MAX_BATCH_ROW_COUNT);
    const jsonRows = [];
    let sizeBytes = 0;
    while (index < endIndex && sizeBytes < MAX_BATCH_BYTES) {
      const json = JSON.stringify(rows[index++]);
      sizeBytes += json.length * BYTES_PER_CODE_UNIT;
      jsonRows.push(json);
    }
    await processBatch(jsonRows);
  }
}
