import {
  mkdirSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import {
  getBaseMapPath,
  getBaseMapRoot,
} from '../../src/services/map/baseMaps/tileReader';
import { moveToKeptDatabases } from '../../src/services/recovery/keptDatabases';
import { measureStorage } from '../../src/services/storage/measureStorage';
import { deleteRemovableFiles } from '../../src/usecases/storage/cleanUpStorage';
import {
  createTestArchive,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';

let services, photos;

beforeEach(async () => {
  services = await openTestServices();
  ({ photos } = await populateUserData(services));
});

const listStores = () => readdirSync(`${services.rootDirectory}/data/stores`);
const measureBytes = async () =>
  (await measureStorage(services)).bytesByCategory;
const readFileHashes = async () => (await readUserData(services)).fileHashes;

it('leaves one store after three restores with a missing photo', async () => {
  rmSync(services.fileStore.getFilePath('photo', photos[0].id));
  const archivePath = await createTestArchive(services);
  for (let index = 0; index < 3; index++) {
    await restoreTestArchive(services, archivePath);
  }
  await restartTestServices(services);
  expect(listStores()).toHaveLength(1);
});

it.each([
  ['truncated', path => truncateSync(path)],
  ['zeroed', path => writeFileSync(path, Buffer.alloc(photos[0].sizeBytes))],
])(
  'repairs from the replaced store a photo that a power cut %s after a restore',
  async (_damage, damageFile) => {
    const expectedHashes = await readFileHashes();
    await restoreTestArchive(services, await createTestArchive(services));
    damageFile(services.fileStore.getFilePath('photo', photos[0].id));
    services = await restartTestServices(services);
    expect(await readFileHashes()).toEqual(expectedHashes);
  },
);

it('measures base maps, leftover stores and recovery files, and removes the last two apart', async () => {
  const archivePath = await createTestArchive(services);
  const expectedHashes = await readFileHashes();
  await services.database.close();
  await moveToKeptDatabases(services.adapters);
  services = await openTestServices(services.rootDirectory);
  await restoreTestArchive(services, archivePath);
  await restoreTestArchive(services, archivePath);
  const { files } = services.adapters;
  mkdirSync(getBaseMapRoot(files));
  writeFileSync(getBaseMapPath(files, 'map'), Buffer.alloc(70));

  const { geometry, recoveryFiles, ...bytes } = await measureBytes();
  expect(bytes).toMatchObject({
    photos: 300,
    baseMaps: 70,
    leftovers: 300 + geometry,
  });
  expect(recoveryFiles).toBeGreaterThan(bytes.leftovers);

  await deleteRemovableFiles(services, 'leftovers');
  expect(await measureBytes()).toMatchObject({ leftovers: 0, recoveryFiles });
  await deleteRemovableFiles(services, 'recoveryFiles');
  expect(await measureBytes()).toMatchObject({
    recoveryFiles: 0,
    baseMaps: 70,
  });
  expect(listStores()).toEqual([services.fileStore.getStoreId()]);
  expect(await readFileHashes()).toEqual(expectedHashes);
});
