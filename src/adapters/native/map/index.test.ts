import { mkdirSync } from 'node:fs';
import Config from 'react-native-config';
import {
  fakeDisk,
  fakeReactNativeFs,
} from '../../../../test/libraries/fakeFileLibraries';
import { createRootDirectory } from '../../../../test/support/openTestServices';
import { writeTileFile } from '../../../../test/support/writeTileFile';
import { inspectTileFile } from '../../../services/map/baseMaps/inspectTileFile';
import { GoogleTileMap } from './GoogleTileMap';
import { createNativeMapAdapters } from './index';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-compass-heading', () => ({}));
jest.mock('../createNativeFileSystem', () => ({ DATA_DIRECTORY_NAME: 'data' }));
jest.mock('react-native-nitro-sqlite', () =>
  require('../../../../test/libraries/fakeNitroSqlite'),
);

it('offers no tile map without an API key', () => {
  const adapters = createNativeMapAdapters({});
  expect(adapters.getTileMap()).toBeNull();
  Config.GOOGLE_MAPS_API_KEY_IOS = 'test-key';
  expect(adapters.getTileMap()).toBe(GoogleTileMap);
});

it('reads the tiles of a file that an earlier JavaScript context left open', async () => {
  fakeDisk.rootDirectory = createRootDirectory();
  const dataDirectory = `${fakeReactNativeFs.DocumentDirectoryPath}/data`;
  mkdirSync(`${dataDirectory}/maps`, { recursive: true });
  const path = writeTileFile(`${dataDirectory}/maps/beat.mbtiles`, [
    { zoom: 2, x: 2, y: 1 },
  ]);
  const adapters = createNativeMapAdapters({ files: { dataDirectory } });
  await adapters.openTileDatabase(path);
  expect(await inspectTileFile(adapters, path)).toMatchObject({
    levels: [{ zoom: 2, minX: 2, minY: 1 }],
  });
});
