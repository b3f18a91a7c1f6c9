import { randomBytes } from 'node:crypto';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { READ_BYTES } from '../../src/services/storage/readFileBytes';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';

const bytes = randomBytes(5000);
let services, photo, path;

beforeEach(async () => {
  services = await openTestServices();
  photo = await addTestPhoto(services, bytes);
  await saveTestRecord(services, 'tree', {}, [photo]);
  path = services.fileStore.getFilePath('photo', photo.id);
});
afterEach(() => jest.restoreAllMocks());

function advanceClock(minutes) {
  const timeMs = Date.now() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

const listCopies = () =>
  services.database.execute('SELECT id FROM unsynced_files');

it.each([
  ['cut short', () => truncateSync(path, 100)],
  ['zeroed', () => writeFileSync(path, Buffer.alloc(bytes.length))],
  ['lost with its directory', () => rmSync(dirname(path), { recursive: true })],
])(
  'makes a new photo whole that was %s, also twice and days later',
  async (_damage, damageFile) => {
    for (const minutes of [3000, 1]) {
      damageFile();
      advanceClock(minutes);
      services = await restartTestServices(services);
      expect(readFileSync(path).equals(bytes)).toBe(true);
    }
  },
);

it('keeps the copy over a quick restart, and until the file is surely on the disk', async () => {
  services = await restartTestServices(services);
  expect(await listCopies()).toEqual([{ id: photo.id }]);
  advanceClock(6);
  const { id } = await addTestPhoto(services);
  expect(await listCopies()).toEqual([{ id }]);
});

it.each([
  ['several rows', async () => {}],
  [
    'one row',
    async (id, base64) => {
      const { execute } = services.database;
      await execute('DELETE FROM unsynced_files WHERE id <> ?', [id]);
      await execute('UPDATE unsynced_files SET base64 = ?', [base64]);
    },
  ],
])(
  'repairs a large file from a copy in %s, and later deletes all of it',
  async (_, changeCopy) => {
    const largeBytes = randomBytes(2 * READ_BYTES + 1);
    const largePhoto = await addTestPhoto(services, largeBytes);
    await saveTestRecord(services, 'tree', {}, [largePhoto]);
    await changeCopy(largePhoto.id, largeBytes.toString('base64'));
    const largePath = services.fileStore.getFilePath('photo', largePhoto.id);
    truncateSync(largePath, 100);
    services = await restartTestServices(services);
    expect(readFileSync(largePath).equals(largeBytes)).toBe(true);
    advanceClock(6);
    services = await restartTestServices(services);
    expect(await listCopies()).toEqual([]);
  },
);

it('opens when the repair fails, and repairs at the next launch', async () => {
  truncateSync(path, 100);
  advanceClock(6);
  await services.database.close();
  const adapters = createNodeAdapters(services.rootDirectory);
  jest
    .spyOn(adapters.files, 'writeBase64')
    .mockRejectedValue(new Error('ENOSPC'));
  await restartTestServices(
    await openTestServices(services.rootDirectory, adapters),
  );
  expect(readFileSync(path).equals(bytes)).toBe(true);
});
