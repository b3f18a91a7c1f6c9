import { readdirSync, readFileSync } from 'node:fs';
import { fakeZipArchiveModule } from '../libraries/fakeZipArchive';
import {
  createTestArchive,
  createTestTask,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
} from '../support/recordFixtures';
import { readZipEntries, writeTestFile, writeZipEntries } from './archiveFiles';

const MANIFEST = 'manifest.json';
const TREES = 'data/trees-0001.json';
const DRAFTS = 'data/drafts-0001.json';

let source, target, archivePath, tree, photos, localData;

beforeEach(async () => {
  source = await openTestServices();
  ({ tree, photos } = await populateUserData(source));
  archivePath = await createTestArchive(source);
  target = await openTestServices();
  for (const type of ['tree', 'sighting', 'rescue']) {
    await saveTestRecord(target, type, { notes: 'local' }, [
      await addTestPhoto(target),
    ]);
  }
  localData = await readUserData(target);
});

const listStores = () => readdirSync(`${target.rootDirectory}/data/stores`);

async function expectRejection(path, code, task) {
  await expect(restoreTestArchive(target, path, task)).rejects.toMatchObject({
    code,
  });
  expect(await readUserData(target)).toEqual(localData);
  expect(listStores()).toHaveLength(1);
}

function modifyArchive(modifyEntries) {
  const entries = readZipEntries(archivePath);
  modifyEntries(entries);
  return writeZipEntries(entries);
}

function corruptPhotoEntry() {
  const bytes = readFileSync(archivePath);
  bytes[
    bytes.indexOf(
      readFileSync(source.fileStore.getFilePath('photo', photos[0].id)),
    )
  ]++;
  return writeTestFile(bytes);
}

it('asks with both contents, replaces everything, and frees the old store at the next launch', async () => {
  const task = createTestTask();
  target.draftWriter.scheduleWrite(buildTestDraft('tree'), () => undefined);
  await restoreTestArchive(target, archivePath, task);
  await target.draftWriter.flushWrites();

  expect(task.questions).toMatchObject([
    { kind: 'restoreMode' },
    {
      kind: 'restore',
      archive: { recordCount: 5, photoCount: 3 },
      local: { recordCount: 3, photoCount: 3 },
    },
  ]);
  expect(await readUserData(target)).toEqual(await readUserData(source));
  await restartTestServices(target);
  expect(listStores()).toEqual([target.fileStore.getStoreId()]);
});

it('keeps the unknown properties of a draft', async () => {
  await restoreTestArchive(
    target,
    modifyArchive(entries => (entries[DRAFTS][0].futureProperty = [1])),
  );
  expect((await readUserData(target)).drafts[0].futureProperty).toEqual([1]);
});

it('changes nothing when the user declines', () =>
  expectRejection(
    archivePath,
    'cancelled',
    createTestTask({ restore: 'cancel' }),
  ));

it.each(['unpacking', 'checking', 'restoring'])(
  'changes nothing when cancelled while %s',
  phase => {
    const task = createTestTask();
    task.onProgress = progress => progress.phase === phase && task.cancelTask();
    return expectRejection(archivePath, 'cancelled', task);
  },
);

it('keeps three local records and their photos when the archive is cut in half', () => {
  const bytes = readFileSync(archivePath);
  return expectRejection(
    writeTestFile(bytes.subarray(0, bytes.length / 2)),
    'archiveDamaged',
  );
});

it.each(['%PDF-1.7', ''])('rejects a file with the content "%s"', content =>
  expectRejection(writeTestFile(content), 'archiveNotRecognized'),
);

it('rejects a zip that has only a manifest', () => {
  const manifest = {
    ...readZipEntries(archivePath)[MANIFEST],
    rowCounts: {},
    photoCount: 0,
  };
  return expectRejection(
    writeZipEntries({ [MANIFEST]: manifest }),
    'archiveDamaged',
  );
});

it('reports a file that the picker could not copy', () =>
  expectRejection(`${archivePath}.missing`, 'archiveUnreadable'));

it("keeps the zip library's error as the cause of a failed extraction", async () => {
  const cause = new Error('Wrong CRC');
  target.adapters.zip.extractEntries = () => Promise.reject(cause);
  await expect(restoreTestArchive(target, archivePath)).rejects.toMatchObject({
    code: 'archiveDamaged',
    cause,
  });
});

it('rejects an entry that leaves only its enclosing directories, which the zip library allows', () => {
  target.adapters.zip.extractEntries = (path, entryPaths, directory) =>
    fakeZipArchiveModule.unzip(path, directory, 'UTF-8', entryPaths);
  return expectRejection(
    writeZipEntries({
      [`a/b/c/${MANIFEST}/../../../../data/stores`]: 1,
      [`a/b/c/${MANIFEST}`]: readZipEntries(archivePath)[MANIFEST],
    }),
    'archiveUnexpectedEntry',
  );
});

it('checks the free space before unpacking', () => {
  target.adapters.files.getFreeBytes = async () => 1000;
  return expectRejection(archivePath, 'backupNeedsStorage');
});

it.each([
  ['no manifest', 'archiveNotRecognized', entries => delete entries[MANIFEST]],
  [
    'another application',
    'archiveNotRecognized',
    entries => (entries[MANIFEST].application = 'other'),
  ],
  [
    'a newer version and layout',
    'archiveTooNew',
    entries =>
      Object.assign(entries, {
        [MANIFEST]: { application: 'van-nondh', schemaVersion: 3 },
        'audio/a.m4a': 1,
      }),
  ],
  [
    '200,001 trees',
    'archiveTooLarge',
    entries => (entries[MANIFEST].rowCounts.trees = 200_001),
  ],
  [
    'an entry above its root',
    'archiveUnexpectedEntry',
    entries => (entries['photos/../../a.jpg'] = 1),
  ],
  [
    'an absolute entry',
    'archiveUnexpectedEntry',
    entries => (entries['/photos/a.jpg'] = 1),
  ],
  [
    'an unknown table',
    'archiveUnexpectedEntry',
    entries => (entries['data/nests-0001.json'] = []),
  ],
  ['a missing data file', 'archiveDamaged', entries => delete entries[DRAFTS]],
  [
    'uncounted rows',
    'archiveDamaged',
    entries => delete entries[MANIFEST].rowCounts.sightings,
  ],
  [
    'malformed JSON',
    'archiveDamaged',
    entries => (entries[TREES] = Buffer.from('[{')),
  ],
  [
    'a value out of range',
    'archiveDamaged',
    entries => (entries[TREES][0].girthCm = 2001),
  ],
  [
    'a repeated record id',
    'archiveDamaged',
    entries => (entries['data/rescues-0001.json'][0].id = tree.id),
  ],
  [
    'a repeated photo id',
    'archiveDamaged',
    entries => entries[TREES][0].photos.fill(photos[0]),
  ],
  [
    'a malformed draft',
    'archiveDamaged',
    entries => (entries[DRAFTS][0].values.species = 5),
  ],
])('rejects an archive with %s', (_defect, code, modifyEntries) =>
  expectRejection(modifyArchive(modifyEntries), code),
);

describe.each([
  ['a wrong CRC', corruptPhotoEntry],
  [
    'no entry',
    () =>
      modifyArchive(entries => delete entries[`photos/${photos[0].id}.jpg`]),
  ],
  [
    'other bytes',
    () =>
      modifyArchive(entries => entries[`photos/${photos[0].id}.jpg`].fill(0)),
  ],
])('a photo with %s', (_defect, createDamagedArchive) => {
  it('is named, and all else is restored after a confirmation', async () => {
    const path = createDamagedArchive();
    await expectRejection(
      path,
      'cancelled',
      createTestTask({ damagedArchiveFiles: 'cancel' }),
    );
    const task = createTestTask();
    await restoreTestArchive(target, path, task);

    expect(task.questions.at(-1).damagedFiles).toEqual({
      fileCount: 1,
      areAllPhotos: true,
      owners: [tree],
      ownerCount: 1,
    });
    const [actualData, expectedData] = await Promise.all(
      [target, source].map(readUserData),
    );
    expect(actualData.fileHashes.shift()).not.toBe(
      expectedData.fileHashes.shift(),
    );
    expect(actualData).toEqual(expectedData);
  });

  it('is taken from the phone when its own copy is intact', async () => {
    const expectedData = await readUserData(source);
    const { damagedFiles } = await restoreTestArchive(
      source,
      createDamagedArchive(),
    );
    expect(damagedFiles.fileCount).toBe(0);
    expect(await readUserData(source)).toEqual(expectedData);
  });
});
