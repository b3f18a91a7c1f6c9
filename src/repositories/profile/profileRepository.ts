import type { SqlExecutor } from '../../database/database';
import { selectValidRows, upsertRows } from '../../database/tables';
import {
  postingSchema,
  profileSchema,
  type Posting,
  type Profile,
} from '../../domain/profile/profile';
import type { ReportAuthor } from '../../domain/reports/staffBlocks';

/** Returns null when there is no profile or it is damaged. */
export async function loadProfile(sql: SqlExecutor): Promise<Profile | null> {
  const [profile] = await selectValidRows(
    sql,
    profileSchema,
    'SELECT data FROM profiles',
  );
  return profile ?? null;
}

/** Replaces the stored profile, also a damaged one. Needs a transaction. */
export async function writeProfile(
  sql: SqlExecutor,
  profile: Profile,
): Promise<void> {
  await sql.execute('DELETE FROM profiles WHERE id <> ?', [profile.id]);
  await upsertRows(sql, 'profiles', [{ id: profile.id, data: profile }]);
}

/** Returns the postings from the first to the current one. */
export function listPostings(sql: SqlExecutor): Promise<Posting[]> {
  return selectValidRows(
    sql,
    postingSchema,
    "SELECT data FROM postings WHERE json_valid(data) ORDER BY data ->> 'effectiveFrom'",
  );
}

export async function loadAuthor(sql: SqlExecutor): Promise<ReportAuthor> {
  const profile = await loadProfile(sql);
  if (!profile) {
    throw new Error('The table profiles has no valid row');
  }
  return { profile, postings: await listPostings(sql) };
}

export function writePosting(
  sql: SqlExecutor,
  posting: Posting,
): Promise<void> {
  return upsertRows(sql, 'postings', [{ id: posting.id, data: posting }]);
}
