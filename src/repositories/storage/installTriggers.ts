import type { SqlExecutor } from '../../database/database';
import {
  MAX_VERSION_COUNT,
  VERSION_ID_LENGTH,
} from '../../domain/storage/ancestry';
import { USER_TABLES, type UserTable } from './userTables';

const WRITE_EVENTS = ['INSERT', 'UPDATE', 'DELETE'] as const;
type WriteEvent = (typeof WRITE_EVENTS)[number];

/** A row that returns after every backup has recorded its deletion counts as new. */
const IS_DELETION_BACKED_UP =
  'is_deleted AND revision <= (SELECT min(revision) FROM last_backups WHERE revision > 0)';

function listStateStatements(
  { tableName, merge, recordType }: UserTable,
  event: WriteEvent,
): string[] {
  const isDeleted = event === 'DELETE';
  const row = isDeleted ? 'old' : 'new';
  const versionId =
    merge === 'byAncestry' && !isDeleted
      ? `lower(hex(randomblob(${VERSION_ID_LENGTH / 2})))`
      : "''";
  const maxAncestryLength = MAX_VERSION_COUNT * (VERSION_ID_LENGTH + 1) - 1;
  return [
    'UPDATE revision_counter SET revision = revision + 1',
    `INSERT INTO row_states
    SELECT '${tableName}', ${row}.id, revision, revision, ${isDeleted}, ${versionId} FROM revision_counter WHERE true
    ON CONFLICT DO UPDATE SET revision = excluded.revision, is_deleted = excluded.is_deleted,
      created_revision = iif(${IS_DELETION_BACKED_UP}, excluded.revision, created_revision),
      ancestry = substr(trim(excluded.ancestry || ' ' || ancestry), 1, ${maxAncestryLength})`,
    `INSERT INTO undo_rows
    SELECT undo_id, '${tableName}', ${row}.id, ${recordType ? `${row}.type` : 'NULL'}, ${row}.rowid, revision,
      ${event === 'INSERT' ? 'NULL' : 'old.data'}
    FROM revision_counter WHERE undo_id IS NOT NULL
    ON CONFLICT DO UPDATE SET revision = excluded.revision`,
  ];
}

function listReferenceStatements(
  { tableName, files }: UserTable,
  event: WriteEvent,
): string[] {
  if (!files) {
    return [];
  }
  const removal = `DELETE FROM file_references WHERE table_name = '${tableName}' AND owner_id = old.id`;
  // An id becomes a path, so one with a separator, which only a damaged row has, is skipped.
  const insertions = Object.entries(files).map(
    ([property, kind]) => `INSERT INTO file_references
    SELECT '${tableName}', new.id, value ->> 'id', '${kind}', value ->> 'sizeBytes', value ->> 'sha256'
    FROM json_tree(new.data, '$.${property}')
    WHERE iif(type = 'object', value ->> 'id', NULL) NOT GLOB '*[^A-Za-z0-9_-]*'
    ON CONFLICT DO NOTHING`,
  );
  return {
    INSERT: insertions,
    UPDATE: [removal, ...insertions],
    DELETE: [removal],
  }[event];
}

/**
 * Makes any SQL write to a table of USER_TABLES move the revision counter, and keep the row's
 * state, its file references and a running Undo in step. It replaces the triggers of an earlier version.
 */
export async function installTriggers(sql: SqlExecutor): Promise<void> {
  // The record types share one SQL table, its file properties, and so its triggers.
  const tables = new Map(USER_TABLES.map(table => [table.tableName, table]));
  for (const [tableName, table] of tables) {
    for (const event of WRITE_EVENTS) {
      // The Undo copies the row's references, so it must precede their removal.
      const statements = [
        ...listStateStatements(table, event),
        ...listReferenceStatements(table, event),
      ];
      const triggerName = `track_${tableName}_${event.toLowerCase()}`;
      await sql.execute(`DROP TRIGGER IF EXISTS ${triggerName}`);
      await sql.execute(
        `CREATE TRIGGER ${triggerName} AFTER ${event} ON ${tableName}
        BEGIN ${statements.join(';\n')}; END`,
      );
    }
  }
}
