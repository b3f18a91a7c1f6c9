import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../adapters/files';
import { AppError, assertAtMost } from '../../domain/errors';
import { MAX_BASE_MAP_BYTES, type BaseMap } from '../../domain/map/baseMap';
import type { TaskControls } from '../../domain/tasks/task';
import type { AppServices } from '../../services/appServices';
import { inspectTileFile } from '../../services/map/baseMaps/inspectTileFile';
import {
  getBaseMapPath,
  getBaseMapRoot,
} from '../../services/map/baseMaps/tileReader';
import { throwIfCancelled } from '../../services/tasks/cancellation';
import { runWithPickedFile } from '../../services/tasks/runWithPickedFile';

function assertBaseMapSize(sizeBytes: number): void {
  assertAtMost('baseMapTooLarge', 'sizeBytes', sizeBytes, MAX_BASE_MAP_BYTES);
}

/** Hashing 2 GB takes a minute, so only files of the same size are compared. */
async function assertNotImported(
  files: FileSystem,
  baseMap: BaseMap,
  baseMaps: BaseMap[],
) {
  const hashBaseMap = ({ id }: BaseMap) =>
    files.hashFile(getBaseMapPath(files, id), 'md5');
  for (const other of baseMaps) {
    if (
      other.sizeBytes === baseMap.sizeBytes &&
      (await hashBaseMap(other)) === (await hashBaseMap(baseMap))
    ) {
      throw new AppError(
        'baseMapDuplicate',
        `The file equals base map ${other.id}`,
        { name: other.name },
      );
    }
  }
}

/** Moves the MBTiles file at path into the app, as a visible base map above the others. */
export async function importBaseMapFile(
  { adapters, baseMapStore }: AppServices,
  { fileName, path }: { fileName: string; path: string },
  { signal }: TaskControls = {},
): Promise<BaseMap> {
  const { files } = adapters;
  const sizeBytes = (await files.getFileSize(path)) ?? 0;
  assertBaseMapSize(sizeBytes);
  return baseMapStore.addBaseMap(async baseMaps => {
    const id = createUuid();
    await files.createDirectory(getBaseMapRoot(files));
    await files.moveFile(path, getBaseMapPath(files, id));
    const baseMap = {
      id,
      name: fileName.replace(/\.mbtiles$/i, '').trim() || fileName,
      isVisible: true,
      sizeBytes,
      ...(await inspectTileFile(adapters, getBaseMapPath(files, id))),
    };
    await assertNotImported(files, baseMap, baseMaps);
    throwIfCancelled(signal);
    return baseMap;
  });
}

/** Lets the user pick the file. Returns null when none is picked. */
export function importBaseMap(
  services: AppServices,
  controls?: TaskControls,
): Promise<BaseMap | null> {
  return runWithPickedFile(services.adapters, {
    unreadableCode: 'overlayUnreadable',
    assertSize: assertBaseMapSize,
    processFile: file => importBaseMapFile(services, file, controls),
  });
}
