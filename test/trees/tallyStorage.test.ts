import fs from 'node:fs';
import { DATABASE_NAME } from '../../src/database/openDatabase';
import { searchTallies } from '../../src/domain/trees/searchTallies';
import { readTallyState } from '../../src/domain/trees/tallyDraft';
import {
  listDrafts,
  loadDraft,
  writeDraft,
} from '../../src/repositories/forms/draftRepository';
import {
  countRecordsByType,
  loadValidRecord,
} from '../../src/repositories/records/recordRepository';
import {
  listTallies,
  listTallyVillages,
  loadTally,
  loadTallyDetails,
  loadTallyProgress,
} from '../../src/repositories/trees/tallyRepository';
import { undoChange } from '../../src/services/storage/undo';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import {
  deleteTally,
  saveTallyHeading,
} from '../../src/usecases/trees/changeTally';
import {
  saveFormFactor,
  saveVolumeTable,
} from '../../src/usecases/trees/changeVolumeMethods';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  createTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
} from '../support/recordFixtures';

const HEADING = {
  id: 'a',
  compartment: '20',
  village: 'તાલાલા',
  surveyNumber: '45/2',
  applicant: 'Test Applicant',
};

let services, database;
beforeEach(async () => {
  services = await openTestServices();
  database = services.database;
  await saveTallyHeading(services, { heading: HEADING });
});

const saveTree = (fields = {}, photos = []) =>
  saveTestRecord(
    services,
    'tree',
    { tallyId: 'a', compartment: '20', ...fields },
    photos,
  );

it('counts the trees of a tally that still exist, and lists the newest first', async () => {
  const trees = [await saveTree(), await saveTree(), await saveTree()];
  await saveTestRecord(services, 'tree');
  await deleteRecord(services, trees[1].id);
  expect(await loadTallyProgress(database, 'a')).toMatchObject({
    tally: { treeCount: 2 },
    lastTrees: [trees[2], trees[0]],
  });
});

it('lists tallies with the compartments and dates of their trees, and finds them in either script', async () => {
  await saveTree({ compartment: '૨૧' });
  await saveTree({ tallyId: 'b', compartment: null });
  await saveTree({
    compartment: '21',
    observedAt: '2026-03-12T09:00:00+05:30',
  });
  await saveTree({
    compartment: '22',
    observedAt: '2026-03-11T09:00:00+05:30',
  });
  await saveTallyHeading(services, { heading: { id: 'c', compartment: '7' } });
  const tallies = await listTallies(database);
  expect(tallies).toMatchObject([
    { id: 'c', compartments: ['7'], treeCount: 0, dateRange: null },
    {
      id: 'a',
      compartments: ['21', '22'],
      treeCount: 3,
      dateRange: { startDate: '2026-03-10', endDate: '2026-03-12' },
    },
    { id: 'b', compartments: [], treeCount: 1, village: '' },
  ]);
  expect(await listTallies(database, 2)).toEqual(tallies.slice(0, 2));
  await database.execute('DROP INDEX trees_by_entry_order');
  expect(await listTallies(database)).toEqual(tallies);
  expect(await listTallyVillages(database)).toEqual(['તાલાલા']);
  const findIds = text =>
    searchTallies(tallies, text)
      .map(({ id }) => id)
      .join('');
  expect(['', 'Talala', '૪૫/૨', 'applic', '7', 'Sasan'].map(findIds)).toEqual([
    'cab',
    'a',
    'a',
    'a',
    'c',
    '',
  ]);
});

it('corrects the compartment of all its trees and of no other, with Undo', async () => {
  const photos = [await addTestPhoto(services)];
  const tree = await saveTree({}, photos);
  await saveTree({ compartment: '2' });
  await saveTree({ tallyId: 'b' });
  const undoId = await saveTallyHeading(services, {
    heading: { ...HEADING, compartment: '21' },
    replacesCompartments: true,
  });
  const listCompartments = async () =>
    (await listTallies(database)).map(({ compartments }) => compartments);
  expect(await listCompartments()).toEqual([['20'], ['21']]);
  expect(await loadValidRecord(database, tree.id)).toEqual({
    record: { ...tree, compartment: '21', updatedAt: expect.any(String) },
    photos,
  });
  await undoChange(services, undoId);
  expect(await listCompartments()).toEqual([['20'], ['20', '2']]);
});

it('deletes a tally with its trees and its draft, with Undo', async () => {
  await saveTree();
  await saveTestRecord(services, 'tree');
  await writeDraft(database, buildTestDraft('tree', { tally: { id: 'a' } }));
  const expectedTallies = await listTallies(database);
  const undoId = await deleteTally(services, 'a');
  expect([await listTallies(database), await listDrafts(database)]).toEqual([
    [],
    [],
  ]);
  expect((await countRecordsByType(database)).tree).toBe(1);
  await undoChange(services, undoId);
  expect(await listTallies(database)).toEqual(expectedTallies);
  expect(await listDrafts(database)).toHaveLength(1);
});

it('restores the heading, the volume tables and the form factor from a backup', async () => {
  await saveTree();
  await saveFormFactor(services, 0.5);
  await saveVolumeTable(services, {
    id: 'teak',
    species: 'Teak',
    source: 'Plan',
    classes: [{ minGirthCm: 30, volumeM3: 2 }],
  });
  const target = await openTestServices();
  await restoreTestArchive(target, await createTestArchive(services));
  expect(await loadTallyDetails(target.database, 'a')).toMatchObject({
    tally: { village: 'તાલાલા', treeCount: 1 },
    totals: { formFactor: 0.5, fromTables: { volumeM3: 2 } },
  });
});

it('makes a tally of the trees that a version 1 draft lists', async () => {
  const rootDirectory = createRootDirectory();
  fs.cpSync(`${__dirname}/../formats/version1/data`, `${rootDirectory}/data`, {
    recursive: true,
  });
  const connection =
    await createNodeAdapters(rootDirectory).sql.openConnection(DATABASE_NAME);
  const [{ id }] = await connection.execute(
    "SELECT id FROM records WHERE type = 'tree'",
    [],
  );
  const draft = buildTestDraft('tree', {
    tally: { recordIds: [id, 'deleted'], isAccuracyAccepted: true },
  });
  await connection.execute(
    'UPDATE drafts SET record_id = ?, data = ? WHERE rowid = (SELECT min(rowid) FROM drafts)',
    [draft.recordId, JSON.stringify(draft)],
  );
  await connection.close();

  const sql = (await openTestServices(rootDirectory)).database;
  const state = readTallyState(await loadDraft(sql, draft.recordId));
  expect(state.acceptedAccuracyM).toBe(50);
  expect(await loadTally(sql, state.id)).toMatchObject({ treeCount: 1 });
});
