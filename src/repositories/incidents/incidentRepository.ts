import type { SqlExecutor } from '../../database/database';
import {
  deduplicatePhotos,
  type Claim,
  type Incident,
} from '../../domain/incidents/incident';
import {
  isDamaged,
  type DamagedRecord,
  type RecordWithPhotos,
} from '../../domain/storage/storedRecord';
import { selectStoredRecords } from '../records/recordRepository';

/** Returns the claims of the incidents, in the order of entry. */
export function listIncidentRecords(
  sql: SqlExecutor,
  incidentIds: readonly string[],
) {
  return selectStoredRecords(
    sql,
    `INDEXED BY claims_by_incident
    WHERE incident_id IN (SELECT value FROM json_each(?)) AND incident_id IS NOT NULL ORDER BY row_id`,
    [JSON.stringify(incidentIds)],
  ) as Promise<RecordWithPhotos<Claim | DamagedRecord>[]>;
}

/** Returns null when the incident has no claim that can be read. */
export async function loadIncident(
  sql: SqlExecutor,
  incidentId: string,
): Promise<Incident | null> {
  const entries = await listIncidentRecords(sql, [incidentId]);
  const records = entries.map(({ record }) => record);
  const [firstClaim, ...otherClaims] = records.flatMap(record =>
    isDamaged(record) ? [] : record,
  );
  return firstClaim
    ? {
        claims: [firstClaim, ...otherClaims],
        photos: deduplicatePhotos(
          entries.flatMap(({ record, photos }) =>
            isDamaged(record) ? [] : photos,
          ),
        ),
        damagedRecords: records.filter(isDamaged),
      }
    : null;
}
