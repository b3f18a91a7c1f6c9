import {
  listConflictQuestions,
  listOverlapQuestions,
  listTimeQuestions,
} from '../../src/domain/diary/diaryQuestions';
import { formatRecordTime } from '../../src/domain/records/formatRecord';
import { createI18n } from '../../src/i18n/createI18n';
import { listDiaryEntries } from '../../src/repositories/diary/diaryRepository';
import { markDates } from '../../src/usecases/diary/markDates';
import { saveDiaryEntry } from '../../src/usecases/diary/saveDiaryEntry';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord } from '../support/recordFixtures';

const context = { t: createI18n('en').t, language: 'en', girthUnit: 'cm' };
const tour = buildTestRecord('tourDiary', {});

it.each([
  ['08:00', '17:00', true, ['33 h 0 min']],
  ['00:30', '04:30', true, ['28 h 0 min']],
  ['18:00', '18:00', false, ['starts and ends at 18:00']],
  ['22:00', '04:00', true, []],
  ['18:00', '18:01', false, []],
])(
  'asks about %s to %s, next day %s: %j',
  (startTime, endTime, endsNextDay, expectedTexts) => {
    const fields = { ...tour, startTime, endTime, endsNextDay };
    const listMessages = savedFields =>
      listTimeQuestions({ fields, savedFields }, false, context).map(
        ({ message }) => message,
      );
    expect(listMessages(null)).toEqual(
      expectedTexts.map(text => expect.stringContaining(text)),
    );
    expect(listMessages(tour)).toEqual(listMessages(null));
    expect(listMessages(fields)).toEqual([]);
  },
);

it('offers to end a long tour on the same day, and shows the next day in its row', () => {
  const fields = { ...tour, endsNextDay: true };
  expect(listTimeQuestions({ fields }, false, context)).toMatchObject([
    { correction: { changes: { endsNextDay: false } } },
  ]);
  expect(formatRecordTime(fields, context)).toBe(
    '10 Mar 2026, 08:00–12:00 (next day)',
  );
});

it('sends a long tour that lists records back to the form, where they follow its end', () => {
  const workDone = 'Sightings (1): Leopard × 1 (Direct sighting)';
  const fields = { ...tour, endsNextDay: true, workDone };
  expect(listTimeQuestions({ fields }, false, context)).toMatchObject([
    { code: 'longTour', correction: null },
  ]);
});

it.each(['leave', 'holiday', 'headquarters'])(
  'offers to remove the %s of a tour’s date',
  async dayKind => {
    const services = await openTestServices();
    const listEntries = () => listDiaryEntries(services.database, tour.date);
    await markDates(services, { dates: [tour.date], dayKind });
    const [{ correction }] = listConflictQuestions(
      { fields: tour },
      await listEntries(),
      context,
    );
    const fields = { ...tour, ...correction.changes };
    const entry = await saveDiaryEntry(services, { ...tour, fields }, context);
    expect(await listEntries()).toEqual([entry]);
    expect(entry).not.toHaveProperty('replacedIds');
  },
);

it('asks about leave on a tour’s date, but not about a second tour or the times of leave', () => {
  const fields = { ...tour, dayKind: 'leave', endTime: tour.startTime };
  expect(listConflictQuestions({ fields }, [tour], context)).toMatchObject([
    { code: 'tourDate' },
  ]);
  expect(listConflictQuestions({ fields: tour }, [tour], context)).toEqual([]);
  expect(listTimeQuestions({ fields }, false, context)).toEqual([]);
});

it.each([
  [{ startTime: '11:00', endTime: '13:00' }, 1],
  [{ startTime: '09:00', endTime: '10:00' }, 1],
  [
    {
      date: '2026-03-09',
      startTime: '22:00',
      endTime: '08:01',
      endsNextDay: true,
    },
    1,
  ],
  [{ startTime: '12:00', endTime: '13:00' }, 0],
  [{ date: '2026-03-11' }, 0],
  [{ dayKind: 'leave' }, 0],
])(
  'beside a tour from 08:00 to 12:00, %j raises %i question',
  (changes, questionCount) => {
    const fields = { ...tour, ...changes };
    const questions = listOverlapQuestions({ fields }, [tour], context);
    expect(questions.map(({ message }) => message)).toEqual(
      Array(questionCount).fill(
        expect.stringContaining('10 Mar 2026, 08:00–12:00'),
      ),
    );
    expect(
      listOverlapQuestions({ fields, savedFields: fields }, [tour], context),
    ).toEqual([]);
  },
);
