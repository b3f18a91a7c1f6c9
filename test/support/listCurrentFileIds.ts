import { listStoreFileIds } from '../../src/services/storage/directories';

/** Returns the ids of all files in the current store. */
export function listCurrentFileIds({ adapters, fileStore }) {
  return listStoreFileIds(adapters.files, fileStore.getDirectory());
}
