import type { SqlDriver } from '../adapters/sql';
import { AppError } from '../domain/errors';
import { createDatabase, type Database, type SqlExecutor } from './database';
import { MIGRATIONS } from './migrations';

export const DATABASE_NAME = 'van-nondh.db';

// synchronous follows journal_mode, because the phone's SQLite lowers it when WAL is chosen.
const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Without it, the row that an INSERT OR REPLACE deletes fires no trigger.
  'recursive_triggers = ON',
  'temp_store = MEMORY',
  // 16 MB holds the search index of 50,000 records, which a restore writes in random order.
  'cache_size = -16000',
];

interface OpenOptions {
  /** Runs last in the transaction of a migration. sourceVersion is 0 for a new database. */
  completeMigration(sql: SqlExecutor, sourceVersion: number): Promise<void>;
  /** Called before the migration of an existing database, and not for a new one. */
  onUpgradeStart?(): void;
  /** Called whenever a statement finds the file corrupt. */
  onDamage?(): void;
}

async function prepareDatabase(
  database: Database,
  { completeMigration, onUpgradeStart }: OpenOptions,
): Promise<void> {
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
  if (currentVersion < MIGRATIONS.length) {
    if (currentVersion > 0) {
      onUpgradeStart?.();
    }
    await database.runTransaction(async sql => {
      for (const step of MIGRATIONS.slice(currentVersion).flat()) {
        await (typeof step === 'string' ? sql.execute(step) : step(sql));
      }
      await completeMigration(sql, currentVersion);
      await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}

/** Opens the database, and migrates it in one transaction. On failure its files are closed and left as they are. */
export async function openDatabase(
  driver: SqlDriver,
  options: OpenOptions,
): Promise<Database> {
  const connection = await driver.openConnection(DATABASE_NAME);
  const database = createDatabase(connection, options.onDamage);
  try {
    await prepareDatabase(database, options);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
