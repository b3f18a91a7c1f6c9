import type { MergePreview } from '../../../domain/backup/merge';
import type { StoredRow } from '../../../domain/storage/storedRow';
import {
  USER_TABLES,
  type UserTable,
} from '../../../repositories/storage/userTables';
import type { StagedBackup } from '../restore/stageBackup';

/** A `combined` row gets data that differs from both copies. */
export type RowOutcome = keyof MergePreview | 'same' | 'localWins' | 'combined';

export interface RowReference {
  table: UserTable;
  id: string;
}

/** Holds ids and no data, so its size does not depend on that of the rows. */
export interface MergePlan {
  backup: StagedBackup;
  /** The plan is valid while the revision counter has this value. */
  revision: number;
  /** The outcome of each row of the backup. */
  outcomes: Map<UserTable, Map<string, RowOutcome>>;
  preview: MergePreview;
  /** The rows of this phone whose present state the backup lacks. */
  localOnlyRows: (RowReference & { revision: number })[];
  returnsDeletedRows?: boolean;
  /** The phone has some files of the backup, whose own copies were therefore not checked. */
  usesLocalFiles?: boolean;
}

/** Returns whether the backup's copy of a row is written. */
export function takesBackupRow(plan: MergePlan, table: UserTable, id: string) {
  const outcome = plan.outcomes.get(table)?.get(id);
  return outcome === 'deleted'
    ? Boolean(plan.returnsDeletedRows)
    : outcome === 'added' || outcome === 'updated';
}

/** Passes on the backup's rows that have outcome, and reads no table that has none. */
export function forEachRowWithOutcome(
  { backup, outcomes }: MergePlan,
  outcome: RowOutcome,
  processRow: (table: UserTable, row: StoredRow) => Promise<void>,
): Promise<void> {
  const tables = USER_TABLES.filter(table =>
    new Set(outcomes.get(table)?.values()).has(outcome),
  );
  return backup.tables.readUserTables(async (table, rows) => {
    for (const row of rows) {
      if (outcomes.get(table)?.get(row.id) === outcome) {
        await processRow(table, row);
      }
    }
  }, tables);
}
