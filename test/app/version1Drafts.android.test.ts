import { subDays } from 'date-fns/subDays';
import { cpSync } from 'node:fs';
import { DATABASE_NAME } from '../../src/database/openDatabase';
import { toLocalDate } from '../../src/domain/time/dateTime';
import { listDrafts } from '../../src/repositories/forms/draftRepository';
import { loadValidRecord } from '../../src/repositories/records/recordRepository';
import { createAppRuntime } from '../../src/services/appRuntime';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { readUserData, restoreTestArchive } from '../support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';
import {
  expectView,
  findView,
  mountApp,
  pressViews,
} from './support/renderApp';

/** Written by version 1 at 10:00 on that day. */
const ARCHIVE_PATH = `${__dirname}/../fixtures/backups/version1-drafts.zip`;
const UPGRADE_TIME = new Date('2026-03-12T10:20:00+05:30');

/** What saving every draft adds or changes, by record id. */
const EXPECTED_CHANGES = {
  'tally-draft': {
    girthCm: 125,
    heightM: 14,
    compartment: '૧૨',
    treeNumber: '9',
    tallyId: 'tally-draft',
  },
  'tree-edit': { heightM: 21, photos: [{}, {}] },
  'running-tour': {
    startTime: '10:00',
    endTime: expect.stringMatching(/^10:2/),
  },
  'leave-edit': { workDone: 'CL', dayKind: 'leave' },
  'sighting-draft': {
    species: 'સિંહ',
    count: 5,
    adults: 2,
    young: 2,
    evidence: 'pugmark',
    photos: [{}],
  },
  'sighting-edit': { notes: 'near water' },
  'kill-edit': { number: 2, witnessNames: 'Witness 1' },
  'kill-b': { photos: [{}, {}] },
  'linked-kill-draft': {
    ownerName: 'Owner 3',
    number: 3,
    compensationStatus: 'not_applied',
    incidentId: 'kill-b',
    photos: [{}, {}],
  },
  'died-edit': { notes: 'post-mortem done' },
  'closed-edit': { notes: 'returned' },
  'release-draft': {
    action: 'treated_released',
    status: 'released',
    releasedAt: '2026-03-12T10:00:00+05:30',
    releaseLocation: { lat: 21.2 },
  },
  'rescue-draft': { species: 'Python', reason: 'conflict', status: 'open' },
};

afterEach(() => jest.useRealTimers());

it('resumes and saves each kind of version 1 draft, and changes no other value', async () => {
  jest.useFakeTimers({
    now: UPGRADE_TIME,
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'setImmediate',
      'queueMicrotask',
      'setTimeout',
      'clearTimeout',
    ],
  });
  const restoredServices = await openTestServices();
  await restoreTestArchive(restoredServices, ARCHIVE_PATH);
  const { records, drafts } = await readUserData(restoredServices);
  expect(drafts).toHaveLength(12);

  const runtime = createAppRuntime(restoredServices.adapters);
  mountApp(runtime);
  await pressViews('open-drafts');
  for (const { recordId } of drafts) {
    await pressViews('draft-resume');
    await pressViews(
      ...(recordId === 'running-tour' ? ['tour-end'] : []),
      'record-save',
    );
    await expectView(/^(record-detail|tally)$/);
    await pressViews('header-back');
  }

  const { database } = await runtime.openServices(jest.fn());
  expect(await listDrafts(database)).toEqual([]);
  const expectedById = { ...EXPECTED_CHANGES };
  for (const record of records) {
    expectedById[record.id] = {
      ...record,
      updatedAt: expect.any(String),
      photos: record.photos.map(({ sha256 }) => ({ sha256 })),
      ...EXPECTED_CHANGES[record.id],
    };
  }
  const actualById = {};
  for (const id in expectedById) {
    const { record, photos } = await loadValidRecord(database, id);
    actualById[id] = { ...record, photos };
  }
  expect(actualById).toMatchObject(expectedById);
});

const START_DATE = toLocalDate(subDays(new Date(), 1));

/** What "Start tour" stored in version 1. */
const VERSION_1_DRAFT = {
  recordId: 'tour',
  recordType: 'tourDiary',
  values: {
    date: START_DATE,
    startTime: '23:59',
    endTime: '',
    endsNextDay: false,
    fromPlace: 'Sasan',
    toPlace: 'Dedakadi',
    mode: 'foot',
    distanceKm: '',
    purpose: 'Night patrolling',
    workDone: '',
    location: {
      location: null,
      typedText: '',
      isAutomatic: false,
      isAccuracyAccepted: false,
    },
    nightHaltPlace: '',
    isHolidayDuty: false,
    isLeave: false,
  },
  girthUnit: 'cm',
  photos: [],
  createdAt: `${START_DATE}T23:59:00+05:30`,
};

it('ends and saves a tour that has run since the day before the upgrade', async () => {
  const rootDirectory = createRootDirectory();
  cpSync(`${__dirname}/../formats/version1/data`, `${rootDirectory}/data`, {
    recursive: true,
  });
  const adapters = createNodeAdapters(rootDirectory);
  const connection = await adapters.sql.openConnection(DATABASE_NAME);
  await connection.execute('DELETE FROM drafts', []);
  await connection.execute(
    'INSERT INTO drafts (record_id, data) VALUES (?, ?)',
    ['tour', JSON.stringify(VERSION_1_DRAFT)],
  );
  await connection.close();

  const runtime = createAppRuntime(adapters);
  mountApp(runtime);
  expect(await findView('open-drafts')).toHaveTextContent(
    /On tour since 23:59/,
  );
  await pressViews('open-drafts', 'tour-end', 'record-save');
  await expectView('record-detail');
  const { database } = await runtime.openServices(jest.fn());
  expect((await loadValidRecord(database, 'tour')).record).toMatchObject({
    date: START_DATE,
    startTime: '23:59',
    endsNextDay: true,
  });
});
