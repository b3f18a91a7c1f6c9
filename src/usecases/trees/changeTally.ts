import type { SqlExecutor } from '../../database/database';
import { deleteRows, upsertRows } from '../../database/tables';
import {
  tallyHeadingSchema,
  type TallyHeading,
} from '../../domain/trees/tally';
import { readTallyState } from '../../domain/trees/tallyDraft';
import { listDrafts } from '../../repositories/forms/draftRepository';
import { deleteInputDrafts } from '../../repositories/forms/inputDraftRepository';
import { selectRecords } from '../../repositories/records/recordRepository';
import type { AppServices } from '../../services/appServices';
import { applyRecordInputs } from '../../services/records/applyRecordInputs';
import { deleteRecordRows } from '../../services/records/deleteRecordRows';
import { runUndoableTransaction } from '../../services/storage/undo';

interface HeadingChange {
  heading: TallyHeading;
  /** Gives heading.compartment to every tree of the tally. */
  replacesCompartments: boolean;
}

async function replaceCompartments(
  sql: SqlExecutor,
  { id, compartment }: TallyHeading,
): Promise<void> {
  const fields = { compartment: compartment || null };
  const trees = await selectRecords(sql, 'WHERE tally_id = ?', [id]);
  await applyRecordInputs(
    sql,
    trees.map(tree => ({ id: tree.id, type: tree.type, fields })),
  );
}

/** Returns the id of an Undo when it changes trees, and otherwise null. */
export async function saveTallyHeading(
  { database, draftWriter }: AppServices,
  { heading, replacesCompartments }: HeadingChange,
): Promise<string | null> {
  const data = tallyHeadingSchema.parse(heading);
  const writeHeading = (sql: SqlExecutor) =>
    upsertRows(sql, 'tallies', [{ id: data.id, data }]);
  if (!replacesCompartments) {
    await writeHeading(database);
    return null;
  }
  await draftWriter.flushWrites();
  return runUndoableTransaction(database, async sql => {
    await writeHeading(sql);
    await replaceCompartments(sql, data);
  });
}

/** Deletes a tally with its trees and drafts, and returns the id of the Undo. */
export async function deleteTally(
  { database, draftWriter }: AppServices,
  tallyId: string,
): Promise<string> {
  await draftWriter.flushWrites();
  return runUndoableTransaction(database, async sql => {
    const trees = await sql.execute<{ id: string }>(
      'SELECT id FROM records WHERE tally_id = ?',
      [tallyId],
    );
    const treeIds = trees.map(({ id }) => id);
    const nextTreeIds = (await listDrafts(sql))
      .filter(draft => readTallyState(draft)?.id === tallyId)
      .map(({ recordId }) => recordId);
    await deleteRecordRows(sql, [...treeIds, ...nextTreeIds]);
    await deleteRows(sql, 'tallies', [tallyId]);
    await deleteRows(sql, 'tally_methods', [tallyId]);
    await deleteInputDrafts(sql, [tallyId]);
  });
}
