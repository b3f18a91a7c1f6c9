import { loadIncident } from '../../repositories/incidents/incidentRepository';
import type { AppServices } from '../../services/appServices';
import { deleteRecordRows } from '../../services/records/deleteRecordRows';
import { runUndoableTransaction } from '../../services/storage/undo';

/** Deletes the readable claims of an incident with their drafts, and returns the id of the Undo. */
export async function deleteIncident(
  { database, draftWriter }: AppServices,
  incidentId: string,
): Promise<string> {
  await draftWriter.flushWrites();
  return runUndoableTransaction(database, async sql => {
    const incident = await loadIncident(sql, incidentId);
    const claimIds = incident?.claims.map(({ id }) => id) ?? [];
    await deleteRecordRows(sql, claimIds);
  });
}
