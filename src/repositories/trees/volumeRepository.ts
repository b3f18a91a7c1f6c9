import type { SqlExecutor } from '../../database/database';
import { selectValidRows, upsertRows } from '../../database/tables';
import {
  DEFAULT_FORM_FACTOR,
  tallyMethodsSchema,
  volumeSettingsSchema,
  volumeTableSchema,
  type VolumeMethods,
} from '../../domain/trees/volume';

export async function loadVolumeMethods(
  sql: SqlExecutor,
): Promise<VolumeMethods> {
  const tables = await selectValidRows(
    sql,
    volumeTableSchema,
    'SELECT data FROM volume_tables ORDER BY rowid',
  );
  const [settings] = await selectValidRows(
    sql,
    volumeSettingsSchema,
    'SELECT data FROM volume_settings',
  );
  return {
    tables: tables.sort(
      (first, second) =>
        Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
    ),
    formFactor: settings?.formFactor ?? DEFAULT_FORM_FACTOR,
  };
}

/** Returns undefined until the tally has had a statement. */
export async function loadPinnedMethods(
  sql: SqlExecutor,
  tallyId: string,
): Promise<VolumeMethods | undefined> {
  const [methods] = await selectValidRows(
    sql,
    tallyMethodsSchema,
    'SELECT data FROM tally_methods WHERE id = ?',
    [tallyId],
  );
  return methods;
}

/** Copies every table, because a tree of another species can join the tally later. */
export async function pinCurrentMethods(
  sql: SqlExecutor,
  id: string,
): Promise<void> {
  const data = { id, ...(await loadVolumeMethods(sql)) };
  await upsertRows(sql, 'tally_methods', [{ id, data }]);
}
