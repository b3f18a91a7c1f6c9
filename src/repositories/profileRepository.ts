import type { SqlExecutor } from '../database/database';
import type { Posting, Profile } from '../domain/profile';
import { selectJsonRows } from './selectJsonRows';

export async function loadProfile(sql: SqlExecutor): Promise<Profile | null> {
  const [profile] = await selectJsonRows<Profile>(
    sql,
    'SELECT data FROM profiles',
  );
  return profile ?? null;
}

export async function writeProfile(
  sql: SqlExecutor,
  profile: Profile,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO profiles (id, data) VALUES (?, ?)',
    [profile.id, JSON.stringify(profile)],
  );
}

/** Returns the postings from the first to the current one. */
export function listPostings(sql: SqlExecutor): Promise<Posting[]> {
  return selectJsonRows<Posting>(
    sql,
    'SELECT data FROM postings ORDER BY effective_from',
  );
}

export async function writePosting(
  sql: SqlExecutor,
  posting: Posting,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO postings (id, effective_from, data) VALUES (?, ?, ?)',
    [posting.id, posting.effectiveFrom, JSON.stringify(posting)],
  );
}
