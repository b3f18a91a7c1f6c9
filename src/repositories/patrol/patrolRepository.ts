import type { SqlExecutor } from '../../database/database';
import { selectValidRows } from '../../database/tables';
import type { Patrol } from '../../domain/patrol/patrol';
import {
  storedTrackSchema,
  type StoredTrack,
} from '../../domain/patrol/storedTrack';
import type { TrackPoint } from '../../domain/patrol/track';
import type { DateRange } from '../../domain/time/dateRange';

export async function loadPatrol(
  sql: SqlExecutor,
): Promise<{ patrol: Patrol; finalPoints: TrackPoint[] } | null> {
  const [row] = await sql.execute<{ data: string; points: string | null }>(
    `SELECT data, (SELECT group_concat(data, ',' ORDER BY rowid) FROM patrol_points) AS points
    FROM running_patrol`,
  );
  return row
    ? {
        patrol: JSON.parse(row.data),
        finalPoints: JSON.parse(`[${row.points ?? ''}]`),
      }
    : null;
}

/** Replaces the patrol and appends newPoints to its final points. Needs a transaction. */
export async function writePatrol(
  sql: SqlExecutor,
  patrol: Patrol,
  newPoints: readonly TrackPoint[],
): Promise<void> {
  await sql.execute('INSERT OR REPLACE INTO running_patrol VALUES (1, ?)', [
    JSON.stringify(patrol),
  ]);
  if (newPoints.length > 0) {
    await sql.execute(
      'INSERT INTO patrol_points SELECT value FROM json_each(?)',
      [JSON.stringify(newPoints)],
    );
  }
}

/** Needs a transaction. */
export async function deletePatrol(sql: SqlExecutor): Promise<void> {
  await sql.execute('DELETE FROM running_patrol');
  await sql.execute('DELETE FROM patrol_points');
}

/** Returns the previous night's halt, else the commonest start of recent tours, else ''. */
export async function loadUsualFromPlace(
  sql: SqlExecutor,
  date: string,
): Promise<string> {
  const [row] = await sql.execute<{ place: string | null }>(
    `WITH entries AS (
      SELECT local_date, data ->> 'fromPlace' AS from_place, data ->> 'nightHaltPlace' AS halt_place
      FROM records WHERE type = 'tourDiary' AND local_date <= ?
        AND iif(json_valid(data), data ->> 'fromPlace', '') <> ''
      ORDER BY local_date DESC, local_time DESC LIMIT 20
    )
    SELECT ifnull(
      (SELECT halt_place FROM (SELECT * FROM entries LIMIT 1)
        WHERE halt_place <> '' AND local_date >= date(?, '-1 day')),
      (SELECT from_place FROM entries
        GROUP BY from_place ORDER BY count(*) DESC, max(local_date) DESC)
    ) AS place`,
    [date, date],
  );
  return row?.place ?? '';
}

/** Over a year of daily patrols. More would only thicken the same lines. */
const MAX_TRACK_COUNT = 500;

/** Returns the tracks of the newest diary entries in dateRange, or at any time without it. */
export function listTracks(
  sql: SqlExecutor,
  dateRange: DateRange | null | undefined,
): Promise<StoredTrack[]> {
  // The reference rules out an entry without a track before its JSON is read.
  return selectValidRows(
    sql,
    storedTrackSchema,
    `SELECT data -> 'track' AS data FROM records
    WHERE type = 'tourDiary' AND local_date BETWEEN ? AND ? AND EXISTS (
      SELECT 1 FROM file_references
      WHERE table_name = 'records' AND owner_id = records.id AND kind = 'geometry'
    )
    ORDER BY local_date DESC, local_time DESC LIMIT ${MAX_TRACK_COUNT}`,
    [dateRange?.startDate ?? '', dateRange?.endDate ?? '9999'],
  );
}
