import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../adapters/files';
import type { Database } from '../../database/database';
import { deleteRows } from '../../database/tables';
import { idSchema } from '../../domain/schemas';
import {
  FILE_KINDS,
  getStoredFilePath,
  type FileKind,
} from '../../domain/storage/storedFile';
import {
  deleteUnsyncedFiles,
  insertUnreferencedFiles,
  listUnreferencedFileIds,
  loadReferencedFile,
} from '../../repositories/storage/fileRepository';
import { ensureCurrentStore } from '../../repositories/storage/storeRepository';
import {
  discardPath,
  getStoreDirectory,
  getThumbnailDirectory,
  listStoreFileIds,
} from './directories';
import {
  isFileIntact,
  repairUnsyncedFiles,
  writeDurableFile,
} from './durableFiles';

/** The immutable files of the current store. */
export type FileStore = Awaited<ReturnType<typeof openFileStore>>;

/** Opens the current store, and repairs the files that a power cut has truncated. */
export async function openFileStore(database: Database, files: FileSystem) {
  let storeId = await ensureCurrentStore(database);
  let isDeletionQueued = false;
  const mutex = new Mutex();
  // A new file is unreferenced until its row is written, so the start-up sweep must skip it.
  const addedFileIds = new Set<string>();
  const getDirectory = () => getStoreDirectory(files, storeId);
  const getAccess = () => ({
    sql: database,
    files,
    storeDirectory: getDirectory(),
  });
  const getFilePath = (kind: FileKind, id: string) =>
    getStoredFilePath(getDirectory(), { kind, id });
  const getThumbnailPath = (photoId: string) =>
    `${getThumbnailDirectory(files, storeId)}/${photoId}.jpg`;

  async function removeQueuedFiles(): Promise<void> {
    isDeletionQueued = false;
    const fileIds = await listUnreferencedFileIds(database);
    await deleteUnsyncedFiles(database, fileIds);
    // A damaged row can have named any id, and no file has an invalid one.
    for (const fileId of fileIds.filter(id => idSchema.safeParse(id).success)) {
      await files.removePath(getThumbnailPath(fileId));
      for (const kind of FILE_KINDS) {
        await files.removePath(getFilePath(kind, fileId));
      }
    }
    await deleteRows(database, 'unreferenced_files', fileIds);
  }

  // A repair that fails, as on a full disk, keeps its copy and is repeated later.
  await repairUnsyncedFiles(getAccess(), 0).catch(() => undefined);

  return {
    getStoreId: () => storeId,
    /** Follows a committed activateStore. */
    setStoreId(newStoreId: string) {
      storeId = newStoreId;
    },
    getDirectory,
    getFilePath,
    getThumbnailPath,
    /** Runs action while no file is added or deleted. Take this lock before a transaction. */
    runExclusive: <Result>(action: () => Promise<Result>) =>
      mutex.runExclusive(action),

    /** Returns null when the file is missing or differs from its hash. Decoders accept a truncated JPEG. */
    async findIntactPath(kind: FileKind, fileId: string) {
      const file = await loadReferencedFile(database, fileId);
      const path = getFilePath(kind, fileId);
      // A file without a reference was written a moment ago, and its draft is still pending.
      const isIntact = await (file
        ? isFileIntact(files, getDirectory(), { ...file, kind })
        : files.getFileSize(path));
      return isIntact ? path : null;
    },

    /** Calls writeFile with a new path, and returns the file for a row to reference. Not in a transaction. */
    addFile: (kind: FileKind, writeFile: (path: string) => Promise<void>) =>
      mutex.runExclusive(async () => {
        const id = createUuid();
        addedFileIds.add(id);
        await repairUnsyncedFiles(getAccess()).catch(() => undefined);
        try {
          return await writeDurableFile(getAccess(), { kind, id }, writeFile);
        } catch (error) {
          await discardPath(files, getFilePath(kind, id));
          throw error;
        }
      }),

    /** Returns the ids of the files that a previous launch wrote. */
    async listPreviousFileIds() {
      const fileIds = await listStoreFileIds(files, getDirectory());
      return fileIds.filter(id => !addedFileIds.has(id));
    },

    /**
     * Deletes the files that have lost their last reference, and those of candidateIds that have
     * none. Never rejects.
     */
    async deleteUnreferencedFiles(candidateIds: readonly string[] = []) {
      try {
        if (candidateIds.length > 0) {
          await insertUnreferencedFiles(database, candidateIds);
        }
        // A backup holds the lock for minutes, so only a caller with work to do waits for it.
        const fileIds = await listUnreferencedFileIds(database);
        if (fileIds.length > 0 && !isDeletionQueued) {
          isDeletionQueued = true;
          await mutex.runExclusive(removeQueuedFiles);
        }
      } catch {
        // The caller's commit has succeeded, and the next start-up deletes what is left.
      }
    },
  };
}
