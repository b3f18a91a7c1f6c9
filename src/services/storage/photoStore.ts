import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../adapters/files';
import type { Database } from '../../database/database';
import type { Photo, PhotoOrigin } from '../../domain/photo';
import { selectUnreferencedPhotoIds } from '../../repositories/photoRepository';
import { insertStore, listStoreIds } from '../../repositories/storeRepository';
import { getStoreDirectory, getThumbnailDirectory } from './directories';

const PHOTO_EXTENSION = '.jpg';

/** The photo files of the current store. */
export interface PhotoStore {
  getStoreId(): string;
  /** Follows a committed activateStore. */
  setStoreId(storeId: string): void;
  getPhotoPath(photoId: string): string;
  getThumbnailPath(photoId: string): string;
  /** Calls writeFile with a new path, and returns the photo for a draft or record to reference. */
  addPhoto(
    origin: PhotoOrigin,
    writeFile: (path: string) => Promise<void>,
  ): Promise<Photo>;
  /** Returns the ids of all files, and of those that an earlier launch wrote. */
  listPhotoIds(): Promise<{ allIds: string[]; earlierIds: string[] }>;
  /** Deletes those of photoIds that no record or draft references. Never rejects. */
  deleteUnreferencedPhotos(photoIds: readonly string[]): Promise<void>;
  /** Runs action while no photo file is added or deleted. Take this lock before a transaction. */
  runExclusive<Result>(action: () => Promise<Result>): Promise<Result>;
}

async function ensureCurrentStore(database: Database): Promise<string> {
  const [currentStoreId] = await listStoreIds(database, 'current');
  if (currentStoreId) {
    return currentStoreId;
  }
  const newStoreId = createUuid();
  await insertStore(database, newStoreId, 'current');
  return newStoreId;
}

export async function openPhotoStore(
  database: Database,
  files: FileSystem,
): Promise<PhotoStore> {
  let storeId = await ensureCurrentStore(database);
  const mutex = new Mutex();
  // A new file is unreferenced until its draft is written, so the start-up sweep must skip it.
  const addedPhotoIds = new Set<string>();
  const getPhotoDirectory = () => `${getStoreDirectory(files, storeId)}/photos`;
  const getPhotoPath = (photoId: string) =>
    `${getPhotoDirectory()}/${photoId}${PHOTO_EXTENSION}`;
  const getThumbnailPath = (photoId: string) =>
    `${getThumbnailDirectory(files, storeId)}/${photoId}${PHOTO_EXTENSION}`;

  async function deleteUnreferencedPhotos(
    photoIds: readonly string[],
  ): Promise<void> {
    if (photoIds.length === 0) {
      return;
    }
    try {
      await mutex.runExclusive(async () => {
        for (const photoId of await selectUnreferencedPhotoIds(
          database,
          photoIds,
        )) {
          await files.removePath(getThumbnailPath(photoId));
          await files.removePath(getPhotoPath(photoId));
        }
      });
    } catch {
      // The caller's commit has succeeded, and the next start-up deletes what is left.
    }
  }

  async function addPhoto(
    { lat, lng, takenAt }: PhotoOrigin,
    writeFile: (path: string) => Promise<void>,
  ): Promise<Photo> {
    const id = createUuid();
    addedPhotoIds.add(id);
    try {
      return await mutex.runExclusive(async () => {
        const path = getPhotoPath(id);
        await files.createDirectory(getPhotoDirectory());
        await writeFile(path);
        const sha256 = await files.hashFile(path, 'sha256');
        return {
          id,
          lat,
          lng,
          takenAt,
          sizeBytes: (await files.getFileSize(path)) ?? 0,
          sha256,
        };
      });
    } catch (error) {
      await deleteUnreferencedPhotos([id]);
      throw error;
    }
  }

  async function listPhotoIds() {
    const allIds = (await files.listDirectory(getPhotoDirectory()))
      .filter(fileName => fileName.endsWith(PHOTO_EXTENSION))
      .map(fileName => fileName.slice(0, -PHOTO_EXTENSION.length));
    return { allIds, earlierIds: allIds.filter(id => !addedPhotoIds.has(id)) };
  }

  return {
    getStoreId: () => storeId,
    setStoreId: newStoreId => {
      storeId = newStoreId;
    },
    getPhotoPath,
    getThumbnailPath,
    addPhoto,
    listPhotoIds,
    deleteUnreferencedPhotos,
    runExclusive: action => mutex.runExclusive(action),
  };
}
