import { openTestServices } from '../../test/support/openTestServices';
import { saveTestRecord } from '../../test/support/recordFixtures';
import { markLeave } from '../usecases/markLeave';
import { listDatesWithoutDiaryEntry } from './diaryDateRepository';

const dateRange = { startDate: '2024-02-27', endDate: '2024-03-02' };

it.each([
  ['2024-06-01', ['2024-02-27', '2024-02-29', '2024-03-02']],
  ['2024-02-29', ['2024-02-27', '2024-02-29']],
  ['2024-02-26', []],
])(
  'lists the dates up to %s with neither a tour nor leave',
  async (today, expectedDates) => {
    const services = await openTestServices();
    await saveTestRecord(services, 'tourDiary', { date: '2024-02-28' });
    await saveTestRecord(services, 'tree', {
      observedAt: '2024-02-29T10:00:00+05:30',
    });
    await markLeave(services, '2024-03-01');
    expect(
      await listDatesWithoutDiaryEntry(services.database, dateRange, today),
    ).toEqual(expectedDates);
  },
);
