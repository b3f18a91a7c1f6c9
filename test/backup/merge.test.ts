import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { writeDraft } from '../../src/repositories/forms/draftRepository';
import { loadRecordWithPhotos } from '../../src/repositories/records/recordRepository';
import { createRestoreTarget } from '../../src/services/backup/restore/restoreTarget';
import { addMapOverlay } from '../../src/services/map/overlayStore';
import { endUndo, undoChange } from '../../src/services/storage/undo';
import { backUpToFile } from '../../src/usecases/backup/backUpToFile';
import { restoreFromPath } from '../../src/usecases/backup/restoreFromFile';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  buildTestOverlay,
  createTestArchive,
  createTestTask,
  mergeTestArchive,
  populateUserData,
  readUserData,
  restoreTestArchive,
} from '../support/backupFixtures';
import { damageRow } from '../support/damageRow';
import { openTestServices } from '../support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
} from '../support/recordFixtures';
import { readZipEntries, writeZipEntries } from './archiveFiles';

const VERSION_1_PATH = `${__dirname}/../formats/version1/backup.zip`;

let oldPhone, newPhone, tree;

beforeEach(async () => {
  oldPhone = await openTestServices();
  newPhone = await openTestServices();
  ({ tree } = await populateUserData(oldPhone));
});

const editTree = (phone, notes) =>
  saveRecord(phone, { id: tree.id, type: 'tree', fields: { notes } });
const loadTree = phone => loadRecordWithPhotos(phone.database, tree.id);

async function mergeInto(target, source, answers) {
  return mergeTestArchive(target, await createTestArchive(source), answers);
}

describe('a new phone with its own profile', () => {
  const setUpProfile = changes =>
    saveProfile(newPhone, {
      details: { ...SAMPLE_PROFILE, range: 'તાલાળા', ...changes },
    });

  it("keeps its week and its preferences, and gains the backup's years and postings", async () => {
    await setUpProfile();
    const record = await saveTestRecord(newPhone, 'sighting');
    const { profile, preferences } = await readUserData(newPhone);
    expect(await mergeInto(newPhone, oldPhone)).toMatchObject([
      {
        archive: { ownerName: SAMPLE_PROFILE.name },
        preview: { added: { counts: { record: 5, draft: 1, mapOverlay: 1 } } },
      },
    ]);
    const { records, postings, overlays, fileHashes } =
      await readUserData(oldPhone);
    expect(await readUserData(newPhone)).toMatchObject({
      records: expect.arrayContaining([
        ...records,
        expect.objectContaining(record),
      ]),
      profile,
      preferences,
      postings,
      overlays,
      fileHashes,
    });
  });

  it('asks once for the date of a transfer, which the old phone then takes over', async () => {
    await setUpProfile({ range: 'Jasadhar' });
    const transfer = { choice: 'confirm', transferDate: '2026-09-01' };
    expect((await mergeInto(newPhone, oldPhone, { transfer }))[1].kind).toBe(
      'transfer',
    );
    expect(await mergeInto(newPhone, oldPhone)).toHaveLength(1);
    expect(await mergeInto(oldPhone, newPhone)).toHaveLength(1);
    for (const phone of [newPhone, oldPhone]) {
      expect(await readUserData(phone)).toMatchObject({
        profile: { range: 'Jasadhar' },
        postings: [
          { effectiveFrom: null },
          { effectiveFrom: '2026-02-01' },
          { effectiveFrom: '2026-09-01', range: 'Jasadhar' },
        ],
      });
    }
  });

  it('asks about a transfer back to a former posting, and keeps it', async () => {
    const { range } = SAMPLE_PROFILE;
    await setUpProfile({ range });
    const transfer = { choice: 'confirm', transferDate: '2026-09-01' };
    await mergeInto(newPhone, oldPhone, { transfer });
    expect(await readUserData(newPhone)).toMatchObject({
      profile: { range },
      postings: [
        { range },
        { range: 'તાલાળા' },
        { range, effectiveFrom: '2026-09-01' },
      ],
    });
  });

  it("takes the backup's posting when there was no transfer", async () => {
    await setUpProfile({ range: 'Talala' });
    await mergeInto(newPhone, oldPhone);
    expect(await readUserData(newPhone)).toMatchObject({
      profile: { range: 'તાલાળા' },
      postings: (await readUserData(oldPhone)).postings,
    });
  });

  it('merges nothing of another staff ID unless the user says that it is their own', async () => {
    await setUpProfile({ staffId: 'other' });
    const localData = await readUserData(newPhone);
    await expect(
      mergeInto(newPhone, oldPhone, { otherOwner: 'cancel' }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(await readUserData(newPhone)).toEqual(localData);
  });
});

describe('two phones with the same records', () => {
  beforeEach(() => mergeInto(newPhone, oldPhone));

  it.each([
    ['confirm', 'new phone'],
    ['alternative', 'old phone'],
  ])(
    'ask once about a record that both changed, and agree after %s',
    async (conflict, expectedNotes) => {
      await editTree(oldPhone, 'old phone');
      await editTree(newPhone, 'new phone');
      expect(
        (await mergeInto(newPhone, oldPhone, { conflict }))[1],
      ).toMatchObject({
        local: { data: { notes: 'new phone' } },
        backup: { data: { notes: 'old phone' } },
      });
      expect(await mergeInto(newPhone, oldPhone)).toHaveLength(1);
      expect(await mergeInto(oldPhone, newPhone)).toHaveLength(1);
      for (const phone of [newPhone, oldPhone]) {
        expect((await loadTree(phone)).record.notes).toBe(expectedNotes);
      }
    },
  );

  it('return a deleted record with its photos only on request, and delete nothing', async () => {
    const expectedData = await readUserData(oldPhone);
    const undoId = await deleteRecord(newPhone, tree.id);
    await mergeInto(oldPhone, newPhone);
    expect(await readUserData(oldPhone)).toEqual(expectedData);

    const [{ preview }] = await mergeInto(newPhone, oldPhone);
    expect(preview.deleted.namedRows).toEqual([tree]);
    expect(await loadTree(newPhone)).toBeNull();
    await expect(undoChange(newPhone, undoId)).rejects.toMatchObject({
      code: 'undoExpired',
    });
    const restoreMode = { choice: 'confirm', returnsDeletedRows: true };
    await mergeInto(newPhone, oldPhone, { restoreMode });
    expect(await readUserData(newPhone)).toEqual(expectedData);
  });

  it('return the photos of a deleted record whose Undo expires during the merge', async () => {
    const undoId = await deleteRecord(newPhone, tree.id);
    await saveTestRecord(oldPhone, 'tree', {}, [await addTestPhoto(oldPhone)]);
    const task = createTestTask({
      restoreMode: { choice: 'confirm', returnsDeletedRows: true },
    });
    let expiry;
    task.onProgress = ({ phase }) => {
      expiry ??= phase === 'unpacking' ? endUndo(newPhone, undoId) : undefined;
    };
    await restoreTestArchive(newPhone, await createTestArchive(oldPhone), task);
    await expect(expiry).resolves.toBeUndefined();
    expect(await readUserData(newPhone)).toEqual(await readUserData(oldPhone));
  });

  it('keep a valid row against a damaged later copy, and ask only about a record', async () => {
    const { records, overlays } = await readUserData(newPhone);
    await oldPhone.database.execute(
      "UPDATE records SET data = '{}' WHERE type = 'tree'",
    );
    await oldPhone.database.execute("UPDATE map_overlays SET data = '{}'");
    const questions = await mergeInto(newPhone, oldPhone);
    expect(await readUserData(newPhone)).toMatchObject({ records, overlays });
    expect(questions.at(-1)).toMatchObject({ conflictCount: 1 });
    expect(await mergeInto(newPhone, oldPhone)).toHaveLength(1);
  });

  it('name before a replacement the record that the backup holds damaged', async () => {
    await editTree(newPhone, 'edited');
    await mergeInto(oldPhone, newPhone);
    await damageRow(
      oldPhone.database,
      "UPDATE records SET data = '{' WHERE type = 'tree'",
    );
    const task = createTestTask();
    await restoreTestArchive(newPhone, await createTestArchive(oldPhone), task);
    expect(task.questions[1].local.erased.namedRows).toMatchObject([
      { id: tree.id },
    ]);
  });

  it('overwrite no edit that is saved while the question is open', async () => {
    await editTree(oldPhone, 'old phone');
    const task = createTestTask();
    task.askUser = () => editTree(newPhone, 'late').then(() => 'confirm');
    await expect(
      restoreFromPath(
        createRestoreTarget(newPhone),
        await createTestArchive(oldPhone),
        task,
      ),
    ).rejects.toMatchObject({ code: 'restoreFailed' });
    expect((await loadTree(newPhone)).record.notes).toBe('late');
  });

  it('name before a replacement what is in no backup', async () => {
    await saveTestRecord(newPhone, 'rescue');
    await backUpToFile(newPhone, createTestTask());
    await editTree(newPhone, 'unsaved');
    await addMapOverlay(newPhone, buildTestOverlay('Beat 4'));
    await writeDraft(newPhone.database, buildTestDraft('sighting'));
    const task = createTestTask();
    await restoreTestArchive(newPhone, await createTestArchive(oldPhone), task);
    expect(task.questions[1].local).toMatchObject({
      erased: {
        namedRows: [
          { recordType: 'sighting' },
          { title: 'Beat 4' },
          { notes: 'unsaved' },
        ],
      },
      otherBackupRowCount: 1,
    });
  });
});

it('asks only about the version 1 rows that differ, and applies one choice to all', async () => {
  await restoreTestArchive(newPhone, VERSION_1_PATH);
  const entries = readZipEntries(VERSION_1_PATH);
  for (const name of ['trees', 'rescues']) {
    entries[`data/${name}-0001.json`][0].notes = 'changed';
  }
  const questions = await mergeTestArchive(newPhone, writeZipEntries(entries), {
    conflict: { choice: 'alternative', appliesToAll: true },
  });
  expect(questions).toMatchObject([{}, { conflictCount: 2 }]);
  const { records } = await readUserData(newPhone);
  expect(records.filter(({ notes }) => notes === 'changed')).toHaveLength(2);
});

it.each([
  ['merging', 'confirm'],
  ['replacing', 'alternative'],
])(
  'brings every file of a version 1 backup by %s, its map file too',
  async (_mode, restoreMode) => {
    await saveTestRecord(newPhone, 'sighting');
    const task = createTestTask({ restoreMode, damagedArchiveFiles: 'cancel' });
    await restoreTestArchive(newPhone, VERSION_1_PATH, task);
    const { overlays, fileHashes } = await readUserData(newPhone);
    expect(overlays).toMatchObject([
      { geoJson: { type: 'FeatureCollection' } },
    ]);
    expect(fileHashes.filter(Boolean)).toHaveLength(3);
  },
);
