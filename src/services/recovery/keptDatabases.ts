import { v4 as createUuid } from 'uuid';
import type { Adapters } from '../../adapters';
import type { FileSystem } from '../../adapters/files';
import { DATABASE_NAME } from '../../database/openDatabase';
import { getStoreRoot } from '../storage/directories';

/** It lies among the stores, so that one directory holds everything that an export needs. */
export function getKeptDatabaseRoot(files: FileSystem): string {
  return `${getStoreRoot(files)}/kept-databases`;
}

/**
 * Moves the closed database out of the app's way. Its file store stays where it is, because
 * start-up removes only stores that the open database names.
 */
export async function moveToKeptDatabases({
  files,
  sql,
}: Adapters): Promise<void> {
  const directory = `${getKeptDatabaseRoot(files)}/${createUuid()}`;
  await files.createDirectory(directory);
  await sql.moveDatabaseFiles(DATABASE_NAME, directory);
}

export async function hasKeptDatabase(files: FileSystem): Promise<boolean> {
  return (await files.listDirectory(getKeptDatabaseRoot(files))).length > 0;
}
