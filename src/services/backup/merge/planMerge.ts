import isDeepEqual from 'fast-deep-equal';
import type { SqlExecutor } from '../../../database/database';
import { loadCurrentRevision } from '../../../database/tables';
import type { ReplacedData } from '../../../domain/backup/backupTask';
import { createRowSummary } from '../../../domain/backup/merge';
import { compareAncestry } from '../../../domain/storage/ancestry';
import {
  parseJsonObject,
  type StoredRow,
} from '../../../domain/storage/storedRow';
import { listLastBackups } from '../../../repositories/backup/backupRepository';
import {
  listRowRevisions,
  loadAncestries,
  loadRowTexts,
  loadUserRow,
} from '../../../repositories/backup/mergeRepository';
import { measureLocalData } from '../../../repositories/storage/userRowRepository';
import {
  USER_TABLES,
  type UserTable,
} from '../../../repositories/storage/userTables';
import type { AppServices } from '../../appServices';
import { addToSummary } from '../namedRows';
import type { StagedBackup } from '../restore/stageBackup';
import type { MergePlan, RowOutcome } from './mergePlan';

const OUTCOMES_BY_RELATION = {
  same: 'same',
  descendant: 'localWins',
  ancestor: 'updated',
} as const;

/** localText is the data of this phone's copy, and is undefined when that was deleted. */
function compareCopies(
  table: UserTable,
  backupRow: StoredRow,
  localAncestry: string,
  localText: string | undefined,
): RowOutcome {
  const relation = compareAncestry(localAncestry, backupRow.ancestry ?? '');
  if (localText === undefined) {
    if (table.rowName !== 'posting' || backupRow.data.effectiveFrom !== null) {
      return 'deleted';
    }
    // Only a merge deletes a first posting, as a duplicate. It returns when it was edited since.
    return relation === 'same' || relation === 'descendant' ? 'same' : 'added';
  }
  // Most rows are unchanged, and then need neither parsing nor validation.
  const isUnchanged = localText === JSON.stringify(backupRow.data);
  const localData = isUnchanged ? backupRow.data : parseJsonObject(localText);
  if (!isUnchanged) {
    const isLocalValid = table.schema.safeParse(localData).success;
    const isBackupValid = table.schema.safeParse(backupRow.data).success;
    const isLocalCurrent = relation === 'same' || relation === 'descendant';
    // Only a record is still shown when it is damaged, so only then can the user compare the copies.
    if (
      isLocalValid &&
      !isBackupValid &&
      (isLocalCurrent || !table.recordType)
    ) {
      return 'localWins';
    }
    if (isLocalValid !== isBackupValid && table.recordType) {
      return 'conflicting';
    }
  }
  if (relation !== 'diverged') {
    return OUTCOMES_BY_RELATION[relation];
  }
  if (isDeepEqual(localData, backupRow.data)) {
    return 'same';
  }
  const keptData =
    table.resolveCopies?.(localData, backupRow.data) ??
    (table.merge === 'byAncestry' ? 'ask' : localData);
  if (keptData === 'ask') {
    return 'conflicting';
  }
  if (isDeepEqual(keptData, localData)) {
    return 'localWins';
  }
  return isDeepEqual(keptData, backupRow.data) ? 'updated' : 'combined';
}

/**
 * Returns whether the record of a backup's draft was saved or deleted after that backup. Edit
 * would open such a draft in place of the record. The record tables must be in plan already.
 */
async function isDraftSuperseded(
  sql: SqlExecutor,
  recordId: string,
  plan: MergePlan,
): Promise<boolean> {
  const [outcome] = [...plan.outcomes].flatMap(
    ([{ recordType }, outcomes]) =>
      (recordType && outcomes.get(recordId)) ?? [],
  );
  return outcome
    ? outcome === 'localWins' || outcome === 'deleted'
    : (await loadAncestries(sql, 'records', [recordId])).size > 0;
}

async function planTable(
  sql: SqlExecutor,
  table: UserTable,
  plan: MergePlan,
): Promise<void> {
  const outcomes = new Map<string, RowOutcome>();
  const localRows = await listRowRevisions(sql, table);

  async function classifyRow(
    row: StoredRow,
    localAncestry?: string,
    localText?: string,
  ): Promise<RowOutcome> {
    const isStored = localText !== undefined;
    if (table.merge === 'singleRow' && localRows.length > 0 && !isStored) {
      return 'localWins';
    }
    if (isStored || localAncestry !== undefined) {
      return compareCopies(table, row, localAncestry ?? '', localText);
    }
    return table.rowName === 'draft' &&
      (await isDraftSuperseded(sql, row.id, plan))
      ? 'deleted'
      : 'added';
  }

  async function planRows(rows: StoredRow[]) {
    const ids = rows.map(({ id }) => id);
    const ancestries = await loadAncestries(sql, table.tableName, ids);
    const localTexts = await loadRowTexts(sql, table.tableName, ids);
    for (const row of rows) {
      const { id } = row;
      const outcome = await classifyRow(
        row,
        ancestries.get(id),
        localTexts.get(id),
      );
      outcomes.set(id, outcome);
      if (outcome !== 'same' && outcome !== 'localWins') {
        const summary =
          plan.preview[outcome === 'combined' ? 'updated' : outcome];
        await addToSummary(summary, table, () => row);
      }
    }
  }

  await plan.backup.tables.readUserTables((_, rows) => planRows(rows), [table]);
  plan.outcomes.set(table, outcomes);
  for (const { id, revision } of localRows) {
    const outcome = outcomes.get(id);
    if (outcome !== 'same' && outcome !== 'updated') {
      plan.localOnlyRows.push({ table, id, revision });
    }
  }
}

/** Compares each row of backup with this phone's, by the rules of USER_TABLES. Writes nothing. */
export async function planMerge(
  { database, draftWriter }: AppServices,
  backup: StagedBackup,
): Promise<MergePlan> {
  await draftWriter.flushWrites();
  const plan: MergePlan = {
    backup,
    revision: await loadCurrentRevision(database),
    outcomes: new Map(),
    preview: {
      added: createRowSummary(),
      updated: createRowSummary(),
      conflicting: createRowSummary(),
      deleted: createRowSummary(),
    },
    localOnlyRows: [],
  };
  for (const table of USER_TABLES) {
    await planTable(database, table, plan);
  }
  return plan;
}

/** Returns what replacing would erase: the rows that are in no backup, the latest first. */
export async function summarizeErasedRows(
  sql: SqlExecutor,
  { localOnlyRows }: MergePlan,
): Promise<ReplacedData> {
  const [lastBackup] = await listLastBackups(sql);
  const erasedRows = localOnlyRows
    .filter(({ revision }) => revision > (lastBackup?.revision ?? 0))
    .sort((first, second) => second.revision - first.revision);
  const erased = createRowSummary();
  for (const { table, id } of erasedRows) {
    await addToSummary(erased, table, () => loadUserRow(sql, table, id));
  }
  return {
    ...(await measureLocalData(sql)),
    erased,
    otherBackupRowCount: localOnlyRows.length - erasedRows.length,
  };
}
