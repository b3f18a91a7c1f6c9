import type { SqlDriver } from '../adapters/sql';
import { AppError } from '../domain/errors';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

export const DATABASE_NAME = 'van-nondh.db';

// synchronous follows journal_mode, because the phone's SQLite lowers it when WAL is chosen.
const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  // 16 MB holds the search index of 50,000 records, which a restore writes in random order.
  'cache_size = -16000',
];

async function prepareDatabase(database: Database): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version ${currentVersion} exceeds the supported ${MIGRATIONS.length}`,
    );
  }
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.execute(`PRAGMA ${pragma}`);
  }
  for (const [index, statements] of MIGRATIONS.slice(
    currentVersion,
  ).entries()) {
    await database.runTransaction(async sql => {
      for (const statement of statements) {
        await sql.execute(statement);
      }
      await sql.execute(`PRAGMA user_version = ${currentVersion + index + 1}`);
    });
  }
}

/** Opens and migrates the database. On failure its files are closed and left as they are. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = createDatabase(await driver.openConnection(DATABASE_NAME));
  try {
    await prepareDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
