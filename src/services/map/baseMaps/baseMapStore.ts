import { Mutex } from 'async-mutex';
import type { Adapters } from '../../../adapters';
import type { BaseMap } from '../../../domain/map/baseMap';
import {
  BASE_MAPS_ENTRY,
  loadDeviceState,
  writeDeviceState,
} from '../../../repositories/settings/deviceStateRepository';
import { discardPath } from '../../storage/directories';
import { createTileReader, getBaseMapPath, getBaseMapRoot } from './tileReader';

export type BaseMapStore = ReturnType<typeof createBaseMapStore>;

/** Base maps live outside the database and the file store, so no backup or restore touches them. */
export function createBaseMapStore(adapters: Adapters) {
  const { files, preferences } = adapters;
  const { loadTileImages, closeBaseMap } = createTileReader(adapters);
  const mutex = new Mutex();
  const writeList = (baseMaps: BaseMap[]) =>
    writeDeviceState(preferences, BASE_MAPS_ENTRY, baseMaps);

  /** From the bottom to the top. */
  async function listBaseMaps() {
    const baseMaps = await loadDeviceState(preferences, BASE_MAPS_ENTRY);
    // A system backup can restore the list without the files.
    const sizes = await Promise.all(
      baseMaps.map(({ id }) => files.getFileSize(getBaseMapPath(files, id))),
    );
    return baseMaps.filter((_, index) => sizes[index]);
  }

  async function deleteUnlistedFiles() {
    const root = getBaseMapRoot(files);
    for (const name of await files.listDirectory(root)) {
      if (!(await listBaseMaps()).some(({ id }) => name.startsWith(id))) {
        await discardPath(files, `${root}/${name}`);
      }
    }
  }

  function changeList<Result>(
    applyChange: (baseMaps: BaseMap[]) => Promise<Result>,
  ) {
    return mutex.runExclusive(async () =>
      applyChange(await listBaseMaps()).finally(deleteUnlistedFiles),
    );
  }

  return {
    listBaseMaps,
    loadTileImages,
    /** createBaseMap puts its file at getBaseMapPath. When it rejects, the file is removed. */
    addBaseMap: (createBaseMap: (baseMaps: BaseMap[]) => Promise<BaseMap>) =>
      changeList(async baseMaps => {
        const baseMap = await createBaseMap(baseMaps);
        await writeList([...baseMaps, baseMap]);
        return baseMap;
      }),
    setVisibility: (baseMapId: string, isVisible: boolean) =>
      changeList(baseMaps =>
        writeList(
          baseMaps.map(baseMap =>
            baseMap.id === baseMapId ? { ...baseMap, isVisible } : baseMap,
          ),
        ),
      ),
    removeBaseMap: (baseMapId: string) =>
      changeList(async baseMaps => {
        await writeList(baseMaps.filter(({ id }) => id !== baseMapId));
        await closeBaseMap(baseMapId);
      }),
    /** Deletes the files of interrupted imports and removals. */
    sweepFiles: () => mutex.runExclusive(deleteUnlistedFiles),
  };
}
