import { randomBytes } from 'node:crypto';
import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import {
  createTestArchive,
  populateUserData,
  restoreTestArchive,
} from '../../../test/support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../../../test/support/openTestServices';
import {
  locateTile,
  PNG_TILE,
  writeTileFile,
} from '../../../test/support/writeTileFile';
import { getBaseMapCamera } from '../../domain/map/baseMap';
import { formatTile, getTileFrame, listTiles } from '../../domain/map/tiles';
import {
  createTileReader,
  getBaseMapRoot,
} from '../../services/map/baseMaps/tileReader';
import { importBaseMap } from './importBaseMap';

const center = { lat: 21.1243, lng: 70.8242 };
const size = { width: 360, height: 640 };
const centerTile = locateTile(center, 14);
const createPath = () => `${createRootDirectory()}/ગીર Beat.MBTiles`;

function importFile(services, path, controls) {
  services.adapters.documents.pickedPaths = [path];
  return importBaseMap(services, controls);
}

async function openWithTiles(tiles, options) {
  const services = await openTestServices();
  const baseMap = await importFile(
    services,
    writeTileFile(createPath(), tiles, options),
  );
  const loadImages = (zoom, viewCenter = center) =>
    services.baseMapStore.loadTileImages(baseMap, {
      ...size,
      center: viewCenter,
      zoom,
    });
  return { services, baseMap, loadImages };
}

const readLabel = ({ uri }) =>
  Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64')
    .subarray(PNG_TILE.length)
    .toString();

const listMapFiles = ({ adapters: { files } }) =>
  files.listDirectory(getBaseMapRoot(files));

it.each([
  { layout: 'table' },
  { layout: 'view' },
  { layout: 'unindexed' },
  { metadata: { scheme: 'xyz' } },
  { metadata: { format: 'jpg', minzoom: '0', bounds: '-180,-85,180,85' } },
])(
  'draws the tile of a point under that point, from a file with %j',
  async options => {
    const { baseMap, loadImages } = await openWithTiles([centerTile], options);
    const images = await loadImages(16.4);
    expect(baseMap.name).toBe('ગીર Beat');
    expect(images.map(readLabel)).toEqual([formatTile(centerTile)]);
    const { left, top, width, height } = getTileFrame(images[0].tile, {
      center,
      zoom: 16,
      width: 0,
      height: 0,
    });
    expect([width, height]).toEqual([1024, 1024]);
    const pixel = locateTile(center, 24);
    expect(Math.abs(left + (pixel.x % 1024))).toBeLessThanOrEqual(1);
    expect(Math.abs(top + (pixel.y % 1024))).toBeLessThanOrEqual(1);
  },
);

it('fills the gaps of a level from a coarser one, which it draws first', async () => {
  const tiles = [locateTile(center, 11), centerTile];
  const { loadImages } = await openWithTiles(tiles);
  expect((await loadImages(14)).map(readLabel)).toEqual(tiles.map(formatTile));
  expect((await loadImages(12)).map(readLabel)).toEqual([formatTile(tiles[0])]);
  expect(await loadImages(14, { lat: 23, lng: 72 })).toEqual([]);
});

it('opens a map of one level on its tiles, and reads none from far out', async () => {
  const { zoom, x, y } = centerTile;
  const { baseMap, loadImages } = await openWithTiles(
    listTiles({ zoom, minX: x - 6, maxX: x + 6, minY: y - 6, maxY: y + 6 }),
  );
  const camera = getBaseMapCamera(baseMap, size);
  expect(await loadImages(camera.zoom, camera.center)).toHaveLength(9);
  expect(await loadImages(8)).toEqual([]);
});

it('keeps the credit of a map as plain text', async () => {
  const attribution = '<a href="https://example.org">&copy; Survey</a> 2024';
  const { baseMap } = await openWithTiles([centerTile], {
    metadata: { attribution },
  });
  expect(baseMap.attribution).toBe('© Survey 2024');
});

it.each([
  [
    'baseMapUnsupported',
    'text',
    path => writeFileSync(path, '<kml></kml>'.repeat(100)),
  ],
  [
    'baseMapNotRaster',
    'vector tiles',
    path => writeTileFile(path, [{ ...centerTile, data: gzipSync('layer') }]),
  ],
  ['baseMapDamaged', 'no tiles', path => writeTileFile(path, [])],
  [
    'baseMapDamaged',
    'a partial download',
    path => {
      writeTileFile(path, [
        centerTile,
        { zoom: 1, x: 0, y: 0, data: Buffer.alloc(100_000) },
      ]);
      truncateSync(path, statSync(path).size / 2);
    },
  ],
])(
  'reports %s for %s, and keeps nothing',
  async (expectedCode, _, writeFile) => {
    const services = await openTestServices();
    const path = createPath();
    writeFile(path);
    await expect(importFile(services, path)).rejects.toMatchObject({
      code: expectedCode,
    });
    expect(await services.baseMapStore.listBaseMaps()).toEqual([]);
    expect(await listMapFiles(services)).toEqual([]);
  },
);

it('refuses a file of over 2 GB', async () => {
  const services = await openTestServices();
  jest
    .spyOn(services.adapters.files, 'getFileSize')
    .mockResolvedValue(2 ** 31 + 1);
  await expect(
    importFile(services, writeTileFile(createPath(), [centerTile])),
  ).rejects.toMatchObject({
    code: 'baseMapTooLarge',
  });
});

it('refuses the same file twice, and accepts another of the same size', async () => {
  const { services, baseMap } = await openWithTiles([centerTile]);
  await expect(
    importFile(services, writeTileFile(createPath(), [centerTile])),
  ).rejects.toMatchObject({
    code: 'baseMapDuplicate',
    values: { name: baseMap.name },
  });
  const other = await importFile(
    services,
    writeTileFile(createPath(), [locateTile(center, 13)]),
  );
  expect(other.sizeBytes).toBe(baseMap.sizeBytes);
  expect(await services.baseMapStore.listBaseMaps()).toEqual([baseMap, other]);
});

it('frees the file of a removed map, and of an import that was cancelled or killed', async () => {
  const { services, baseMap, loadImages } = await openWithTiles([centerTile]);
  const otherPath = writeTileFile(createPath(), [locateTile(center, 13)]);
  await expect(
    importFile(services, otherPath, { signal: AbortSignal.abort() }),
  ).rejects.toThrow();
  writeFileSync(
    `${getBaseMapRoot(services.adapters.files)}/killed.mbtiles`,
    'x',
  );
  await services.sweepStorage();
  expect(await listMapFiles(services)).toEqual([`${baseMap.id}.mbtiles`]);
  expect(await loadImages(14)).toHaveLength(1);
  await services.baseMapStore.removeBaseMap(baseMap.id);
  expect(await listMapFiles(services)).toEqual([]);
});

it('does not create the file of a removed map again for a late redraw', async () => {
  const { services, baseMap, loadImages } = await openWithTiles([centerTile]);
  await services.baseMapStore.removeBaseMap(baseMap.id);
  expect(await loadImages(14)).toEqual([]);
  expect(await listMapFiles(services)).toEqual([]);
});

it('stays out of a backup, and stays on the phone through a restore', async () => {
  const data = Buffer.concat([PNG_TILE, randomBytes(100_000)]);
  const { services, baseMap } = await openWithTiles([{ ...centerTile, data }]);
  await populateUserData(services);
  const archivePath = await createTestArchive(services);
  expect(statSync(archivePath).size).toBeLessThan(data.length);
  await restoreTestArchive(services, archivePath);
  await services.sweepStorage();
  expect(await services.baseMapStore.listBaseMaps()).toEqual([baseMap]);
});

it('draws a base map after its file has failed to open once', async () => {
  const { services, baseMap } = await openWithTiles([centerTile]);
  const openTileDatabase = jest
    .fn(services.adapters.openTileDatabase)
    .mockRejectedValueOnce(new Error('EMFILE'));
  const reader = createTileReader({ ...services.adapters, openTileDatabase });
  const viewport = { ...size, center, zoom: 14 };
  await reader.loadTileImages(baseMap, viewport);
  expect(await reader.loadTileImages(baseMap, viewport)).toHaveLength(1);
  await reader.closeBaseMap(baseMap.id);
});
