import type { NamedRow } from '../../domain/backup/backupTask';
import {
  MAX_NAMED_ROW_COUNT,
  type RowSummary,
} from '../../domain/backup/merge';
import { draftSchema } from '../../domain/forms/draftSchema';
import {
  isDamaged,
  parseStoredRecord,
} from '../../domain/storage/storedRecord';
import type { StoredRow } from '../../domain/storage/storedRow';
import { getRowLabel } from '../../repositories/storage/userRowRepository';
import type { UserTable } from '../../repositories/storage/userTables';

/** Returns the most that users can be told about row. */
export function toNamedRow(table: UserTable, row: StoredRow): NamedRow {
  if (table.recordType) {
    const { record } = parseStoredRecord(table.recordType, row.id, row.data);
    return isDamaged(record) ? getRowLabel(table, row) : record;
  }
  return draftSchema.safeParse(row.data).data ?? getRowLabel(table, row);
}

/** Counts one row of table in summary. loadRow is called only when the row will be named. */
export async function addToSummary(
  { counts, namedRows }: RowSummary,
  table: UserTable,
  loadRow: () => StoredRow | Promise<StoredRow>,
): Promise<void> {
  counts[table.rowName] = (counts[table.rowName] ?? 0) + 1;
  if (namedRows.length < MAX_NAMED_ROW_COUNT) {
    namedRows.push(toNamedRow(table, await loadRow()));
  }
}
