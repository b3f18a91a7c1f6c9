import type { FileSystem } from '../../adapters/files';

/** Removes everything but `photos/` from a store: a backup or restore puts its rows beside it. */
export async function removeArchiveRows(
  files: FileSystem,
  storeDirectory: string,
): Promise<void> {
  for (const name of await files.listDirectory(storeDirectory)) {
    if (name !== 'photos') {
      await files.removePath(`${storeDirectory}/${name}`);
    }
  }
}
