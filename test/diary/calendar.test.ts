import { getMonthRange, listWeeks } from '../../src/domain/diary/calendarDates';
import { convertRecordToValues } from '../../src/domain/forms/draft';
import { createFormSchema } from '../../src/domain/forms/formSchema';
import {
  createRepeatedInputs,
  MARK_VALUES,
  tourDiaryDefinition,
} from '../../src/domain/records/tourDiary';
import { createI18n } from '../../src/i18n/createI18n';
import {
  listCalendarDays,
  listDiaryEntries,
} from '../../src/repositories/diary/diaryRepository';
import { undoChange } from '../../src/services/storage/undo';
import { markDates } from '../../src/usecases/diary/markDates';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord, saveTestRecord } from '../support/recordFixtures';

const formSchema = createFormSchema(tourDiaryDefinition, { girthUnit: 'cm' });
let services;
beforeEach(async () => {
  services = await openTestServices();
});

/** 8 to 12 March, as of the 11th. */
async function listStatuses() {
  const dateRange = { startDate: '2026-03-08', endDate: '2026-03-12' };
  const days = await listCalendarDays(
    services.database,
    dateRange,
    '2026-03-11',
  );
  return days.map(({ status }) => status).join(' ');
}

function updateStoredData(expression) {
  return services.database.runTransaction(sql =>
    sql.execute(`UPDATE records SET data = ${expression}`),
  );
}

it.each([
  ['2026-01-31', 1, '2026-02-01', '2026-02-28'],
  ['2024-03-31', -1, '2024-01-28', '2024-03-02'],
  ['2026-12-15', 1, '2026-12-27', '2027-02-06'],
])(
  'lays out the month of %s moved by %i from %s to %s',
  (date, monthOffset, ...expectedDates) => {
    const dates = listWeeks(getMonthRange(date, monthOffset)).flat();
    expect([dates[0], dates.at(-1)]).toEqual(expectedDates);
  },
);

it('marks several dates once, never over a tour, and undoes each change', async () => {
  await saveTestRecord(services, 'tourDiary');
  const dates = ['2026-03-09', '2026-03-10', '2026-03-12'];
  await undoChange(
    services,
    await markDates(services, { dates, dayKind: 'holiday' }),
  );
  expect(await listStatuses()).toBe('missing missing tour missing future');
  await markDates(services, { dates, dayKind: 'leave' });
  const undoId = await markDates(services, { dates, dayKind: 'headquarters' });
  expect(await listStatuses()).toBe(
    'missing headquarters tour missing headquarters',
  );
  expect(
    await listDiaryEntries(services.database, dates[0], dates[2]),
  ).toHaveLength(3);
  await undoChange(services, undoId);
  expect(await listStatuses()).toBe('missing leave tour missing leave');
});

it('changes the kind of a date that has two marks', async () => {
  const date = '2026-03-08';
  for (const dayKind of ['holiday', 'headquarters']) {
    await saveTestRecord(services, 'tourDiary', {
      ...MARK_VALUES,
      date,
      dayKind,
    });
  }
  await markDates(services, { dates: [date], dayKind: 'leave' });
  expect(await listStatuses()).toMatch(/^leave /);
});

it('reads a leave day of version 1 as leave, and lets the form change its kind', async () => {
  await markDates(services, { dates: ['2026-03-08'], dayKind: 'leave' });
  await updateStoredData(`json_remove(data, '$.dayKind')`);
  expect(await listStatuses()).toMatch(/^leave /);
  const [entry] = await listDiaryEntries(services.database, '2026-03-08');
  const values = convertRecordToValues(entry, 'cm');
  expect(formSchema.parse({ date: entry.date, isLeave: true }).dayKind).toBe(
    'leave',
  );
  await saveRecord(services, {
    ...entry,
    fields: formSchema.parse({ ...values, dayKind: 'holiday', isLeave: false }),
  });
  expect(await listStatuses()).toMatch(/^holiday /);
});

it('shows a damaged entry on its date', async () => {
  await saveTestRecord(services, 'tourDiary');
  await updateStoredData(`json_set(data, '$.mode', 7)`);
  expect(await listStatuses()).toBe('missing missing damaged missing future');
});

it('repeats a tour without its work, halt or measured distance', () => {
  const tour = buildTestRecord('tourDiary', {
    distanceKm: 12,
    workDone: 'Fire line',
    nightHaltPlace: 'Kankai',
  });
  const repeatTour = entry =>
    formSchema.parse({ ...createRepeatedInputs(entry), date: '2026-03-11' });
  expect(repeatTour(tour)).toMatchObject({
    startTime: '08:00',
    toPlace: 'Dedakadi',
    distanceKm: 12,
    workDone: '',
    nightHaltPlace: null,
  });
  expect(repeatTour({ ...tour, track: {} }).distanceKm).toBeNull();
});

it.each([
  ['en', '25 days have no entry'],
  ['gu', '25 દિવસની નોંધ બાકી છે'],
])('counts missing days, not a date, in %s', (language, expectedText) => {
  expect(createI18n(language).t('calendar.missingDays', { count: 25 })).toBe(
    expectedText,
  );
});
