import { readFileSync } from 'node:fs';
import { MARK_VALUES } from '../../src/domain/records/tourDiary';
import { listDiaryEntries } from '../../src/repositories/diary/diaryRepository';
import {
  advanceClock,
  endTestPatrol,
  savePatrolDraft,
  startTestPatrol,
  travelRoute,
} from '../patrol/patrolFixtures';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
  readPrintedHtml,
} from '../support/reportFixtures';

// Today is 3 February 2027.
const DIARY = {
  type: 'tourDiary',
  dateRange: { startDate: '2027-01-28', endDate: '2027-02-28' },
};

async function printDiary(services, selection = DIARY) {
  return readPrintedHtml(
    (await generateTestReport(services, selection)).files[0],
  );
}

it('has a line for every date up to today, and counts each date as one kind', async () => {
  const services = await openTestServices();
  await insertTestRecords(services, 'tourDiary', [
    { date: '2027-01-29', ...MARK_VALUES, isLeave: true },
    { date: '2027-01-29' },
    { date: '2027-01-30', ...MARK_VALUES, dayKind: 'headquarters' },
    { date: '2027-01-31', ...MARK_VALUES, dayKind: 'holiday' },
    { date: '2027-02-02', distanceKm: 0 },
  ]);
  const { sections, getRows } = await printDiary(services);
  expect(
    sections[1].rows.slice(1).map(row => row.replace(/\/2027.*\|/, '')),
  ).toEqual([
    '– | 28/01 No entry',
    '1 | 29/01 Leave',
    '2 | 29/01 Patrolling',
    '3 | 30/01 At headquarters',
    '4 | 31/01 Weekly off or holiday',
    '– | 01/02 No entry',
    '5 | 02/02 Patrolling',
    '– | 03/02 No entry',
  ]);
  expect(getRows('Totals').flatMap(row => row.split(' | '))).toEqual([
    'Days on tour / 2',
    'Days at headquarters / 1',
    'Weekly offs and holidays / 1',
    'Days of leave / 0',
    'Night halts / 0',
    'Days of holiday duty / 0',
    'Tours with no km / 1',
    'Days with no entry / 3',
  ]);

  const [{ id }] = await listDiaryEntries(services.database, '2027-02-02');
  const { html } = await printDiary(services, { ...DIARY, recordIds: [id] });
  expect(html).not.toMatch(/no entry/i);
});

it('states the measured and the corrected km, gaps and mock fixes in every format', async () => {
  const services = await startTestPatrol();
  await insertTestRecords(services, 'tourDiary', []);
  await travelRoute(services, 'foot', 10);
  advanceClock(10);
  await travelRoute(services, 'foot', 5, reading => ({
    ...reading,
    isMocked: true,
  }));
  const draft = await endTestPatrol(services);
  const { id } = await savePatrolDraft(services, draft, { distanceKm: '7.5' });
  const { files } = await generateTestReport(services, DIARY, {
    format: 'csv',
  });
  for (const text of [
    readFileSync(files[0].path, 'utf8'),
    (await printDiary(services)).html,
    (await printDiary(services, { type: 'tourDiary', recordId: id })).html,
  ]) {
    expect(text).toMatch(
      new RegExp(
        `GPS distance \\(km\\).*${draft.values.distanceKm}.*Corrected`,
        's',
      ),
    );
    expect(text).toMatch(
      /Corrected by hand to 7\.5 km\. 1 gap without GPS, of 10 min\..* A mock location app/,
    );
  }
});

it('prints a tour without times on its date, and says that its hours are not counted', async () => {
  const services = await openTestServices();
  const times = { date: '2027-01-28', startTime: '', endTime: '' };
  await insertTestRecords(services, 'tourDiary', [times]);
  const { sections, getRows } = await printDiary(services);
  expect(sections[1].rows[1]).toContain(
    '28/01/2027 / Thursday | Sasan | Dedakadi |',
  );
  expect(getRows('Totals').join()).toContain('Tours with no times / 1');
  expect(getRows('Hours')[1]).toBe('On foot | 1 | – | –');
  expect(() => buildTestRecord('tourDiary', { startTime: '' })).toThrow(
    'startTime',
  );
});

it('prints more than a year without an entry as one line', async () => {
  const services = await openTestServices();
  await insertTestRecords(services, 'tourDiary', [
    { date: '2027-02-01' },
    { date: '2027-02-10' },
  ]);
  const { sections, getRows } = await printDiary(services, {
    ...DIARY,
    dateRange: { startDate: '0001-01-01', endDate: '9999-12-31' },
  });
  expect(
    sections[1].rows.slice(1).map(row => row.replace(/\/2027.*\|/, '')),
  ).toEqual([
    '– | 01/01/0001 – / 31/01 No entry',
    '1 | 01/02 Patrolling',
    '– | 02/02 No entry',
    '– | 03/02 No entry',
    '2 | 10/02 Patrolling',
  ]);
  expect(getRows('Totals').join()).toContain('Days with no entry / 740014');
});

it('counts the time that tours share once, and says so', async () => {
  const services = await openTestServices();
  await insertTestRecords(services, 'tourDiary', [
    { date: '2027-01-30', startTime: '08:00', endTime: '12:00' },
    { date: '2027-01-30', startTime: '10:00', endTime: '10:30' },
    { date: '2027-01-30', startTime: '11:00', endTime: '13:00' },
    {
      date: '2027-01-29',
      startTime: '22:00',
      endTime: '09:00',
      endsNextDay: true,
    },
  ]);
  const { html, getRows } = await printDiary(services);
  expect(getRows('Hours and distance')).toContain(
    'On foot | 4 | 15 h 0 min | –',
  );
  expect(html).toContain('Tours overlap by 2 h 30 min.');
});
