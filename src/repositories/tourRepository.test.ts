import { openTestServices } from '../../test/support/openTestServices';
import { saveTestRecord } from '../../test/support/recordFixtures';
import { getTourPeriod } from '../domain/forms/tourTimes';
import { summarizeWork } from '../domain/records/summarizeWork';
import { LEAVE_VALUES } from '../domain/records/tourDiary';
import { createI18n } from '../i18n/createI18n';
import { listWorkRecords, loadLastToPlace } from './tourRepository';

const context = { t: createI18n('en').t, language: 'en', girthUnit: 'cm' };
let services;
beforeEach(async () => {
  services = await openTestServices();
});

async function summarizeTour(values) {
  return summarizeWork(
    await listWorkRecords(services.database, getTourPeriod(values)),
    context,
  );
}

it('takes the last place from the latest tour, past a leave day and a backdated entry', async () => {
  expect(await loadLastToPlace(services.database)).toBe('');
  await saveTestRecord(services, 'tourDiary', {
    date: '2026-03-10',
    toPlace: 'Dedakadi',
  });
  await saveTestRecord(services, 'tourDiary', {
    ...LEAVE_VALUES,
    date: '2026-03-11',
    isLeave: true,
  });
  await saveTestRecord(services, 'tourDiary', {
    date: '2026-03-01',
    toPlace: 'Talala',
  });
  expect(await loadLastToPlace(services.database)).toBe('Dedakadi');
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
