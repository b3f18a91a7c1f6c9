import { readFileSync, writeFileSync } from 'node:fs';
import { openTestServices } from '../../../test/support/openTestServices';
import { saveTestRecord } from '../../../test/support/recordFixtures';
import { DATABASE_NAME } from '../../database/openDatabase';
import { getTourPeriod } from '../../domain/diary/tourTimes';
import { mergeWorkSummary } from '../../domain/diary/summarizeWork';
import { MARK_VALUES } from '../../domain/records/tourDiary';
import { createI18n } from '../../i18n/createI18n';
import { markDates } from '../../usecases/diary/markDates';
import { deleteRecord } from '../../usecases/records/changeRecords';
import {
  summarizeMissingDates,
  listWorkRecords,
  loadLastTour,
} from './diaryRepository';

const context = { t: createI18n('en').t, language: 'en', girthUnit: 'cm' };
let services;
beforeEach(async () => {
  services = await openTestServices();
});

async function summarizeTour(values) {
  const records = await listWorkRecords(
    services.database,
    getTourPeriod(values),
  );
  return mergeWorkSummary('', records, context).split('\n');
}

it('finds the last tour of a date, past a leave day and a backdated entry', async () => {
  expect(await loadLastTour(services.database, '2026-03-12')).toBeNull();
  await saveTestRecord(services, 'tourDiary', {
    date: '2026-03-10',
    toPlace: 'Dedakadi',
  });
  await saveTestRecord(services, 'tourDiary', {
    ...MARK_VALUES,
    date: '2026-03-11',
    isLeave: true,
  });
  await saveTestRecord(services, 'tourDiary', {
    date: '2026-03-01',
    toPlace: 'Talala',
  });
  for (const [date, toPlace] of [
    ['2026-03-12', 'Dedakadi'],
    ['2026-03-09', 'Talala'],
    ['2026-02-01', 'Talala'],
  ]) {
    expect(await loadLastTour(services.database, date)).toMatchObject({
      toPlace,
    });
  }
});

it('summarises a day, adding up the names of one species but not a similar name', async () => {
  for (const species of ['Teek', 'Teak', 'સાગ', 'sag']) {
    await saveTestRecord(services, 'tree', { species });
  }
  await saveTestRecord(services, 'tree', {
    observedAt: '2026-03-11T00:00:00+05:30',
  });
  await saveTestRecord(services, 'tourDiary');
  await saveTestRecord(services, 'sighting');
  await saveTestRecord(services, 'sighting', {
    evidence: 'pugmark',
    observedAt: '2026-03-10T23:59:59+05:30',
  });
  expect(await summarizeTour({ date: '2026-03-10' })).toEqual([
    'Trees measured (4): Teak × 3; Teek × 1',
    'Sightings (2): Leopard × 1 (Direct sighting); Leopard × 1 (Pugmark)',
  ]);
});

it('includes the next day up to the end of a night tour', async () => {
  await saveTestRecord(services, 'rescue', {
    rescuedAt: '2026-03-11T04:00:30+05:30',
  });
  await saveTestRecord(services, 'sighting', {
    observedAt: '2026-03-11T04:01:00+05:30',
  });
  expect(
    await summarizeTour({
      date: '2026-03-10',
      endTime: '04:00',
      endsNextDay: true,
    }),
  ).toEqual(['Rescues (1): Leopard (Fell into a well)']);
});

it.each([
  ['2024-02-27', '2024-06-01', { dateCount: 3, firstDate: '2024-02-27' }],
  ['2024-02-27', '2024-02-29', { dateCount: 2, firstDate: '2024-02-27' }],
  ['2024-02-28', '2024-06-01', { dateCount: 2, firstDate: '2024-02-29' }],
  ['0001-01-01', '2024-06-01', { dateCount: 738_945, firstDate: '0001-01-01' }],
  ['2024-02-28', '2024-02-28', null],
  ['2024-02-27', '2024-02-26', null],
])(
  'counts the dates from %s up to %s with neither a tour nor leave',
  async (startDate, today, expectedSummary) => {
    const dateRange = { startDate, endDate: '2024-03-02' };
    await saveTestRecord(services, 'tourDiary', { date: '2024-02-28' });
    await saveTestRecord(services, 'tree', {
      observedAt: '2024-02-29T10:00:00+05:30',
    });
    await markDates(services, { dates: ['2024-03-01'], dayKind: 'leave' });
    expect(
      await summarizeMissingDates(services.database, dateRange, today),
    ).toEqual(expectedSummary);
  },
);

describe('site visits long after the attack', () => {
  let claims;

  async function listVisitedOwners() {
    const records = await listWorkRecords(
      services.database,
      getTourPeriod({ date: '2026-09-02' }),
    );
    return records.map(({ ownerName }) => ownerName);
  }

  beforeEach(async () => {
    claims = [];
    for (const day of ['01', '02', '02', '03']) {
      claims.push(
        await saveTestRecord(services, 'livestockKill', {
          ownerName: `Owner ${claims.length}`,
          visitedAt: `2026-09-${day}T10:00:00+05:30`,
        }),
      );
    }
  });

  it('are found with and without their index', async () => {
    expect(await listVisitedOwners()).toEqual(['Owner 1', 'Owner 2']);
    await services.database.execute('DROP INDEX claims_by_visit_date');
    expect(await listVisitedOwners()).toEqual(['Owner 1', 'Owner 2']);
  });

  it('are found before and after the deletion of one that was damaged on disk', async () => {
    const path = `${services.adapters.files.dataDirectory}/database/${DATABASE_NAME}`;
    await services.database.close();
    const content = readFileSync(path, 'latin1');
    writeFileSync(
      path,
      content.replaceAll(':"Owner 1"', ':{Owner 1"'),
      'latin1',
    );
    services = await openTestServices(services.rootDirectory);
    expect(await listVisitedOwners()).toEqual(['Owner 2']);
    await deleteRecord(services, claims[1].id);
    expect(await listVisitedOwners()).toEqual(['Owner 2']);
    expect(
      await services.database.execute('SELECT id FROM records'),
    ).toHaveLength(3);
  });
});
