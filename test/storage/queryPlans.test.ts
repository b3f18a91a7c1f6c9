import { loadHomeData } from '../../bench/support/loadHomeData';
import { getTourPeriod } from '../../src/domain/diary/tourTimes';
import { listHomeQueries } from '../../src/hooks/home/homeQueries';
import { listWorkRecords } from '../../src/repositories/diary/diaryRepository';
import { loadRecordPage } from '../../src/repositories/records/recordListRepository';
import { countDayRecords } from '../../src/repositories/sharing/dayRepository';
import { listTallies } from '../../src/repositories/trees/tallyRepository';
import { openTestServices } from '../support/openTestServices';

const PAGE = { limit: 50, after: ['2026-03-01', '09:00:00', 1] };

/** Returns the query plans of the statements that runQueries executes, one step on each line. */
async function explainQueries(runQueries) {
  const { database } = await openTestServices();
  const steps = [];
  await runQueries({
    async execute(statement, parameters) {
      steps.push(
        ...(await database.execute(
          `EXPLAIN QUERY PLAN ${statement}`,
          parameters,
        )),
      );
      return database.execute(statement, parameters);
    },
  });
  return steps.map(({ detail }) => detail).join('\n');
}

it.each([
  [
    'counts the records of a day',
    sql => countDayRecords(sql, '2026-03-01'),
    [
      'records_by_time (type=? AND local_date=?)',
      'rescues_by_care_end (care_end_date=?)',
      'rescues_by_shift_date (shift_date=?)',
    ],
  ],
  [
    'lists tallies',
    listTallies,
    [
      'COVERING INDEX trees_by_entry_order (tally_id=?)',
      'COVERING INDEX trees_by_tally (tally_id=?)',
    ],
  ],
  [
    'finds the site visits of a tour',
    sql => listWorkRecords(sql, getTourPeriod({ date: '2026-03-01' })),
    ['claims_by_visit_date (type=? AND <expr>>? AND <expr><?)'],
  ],
  [
    'searches by sound',
    sql => loadRecordPage(sql, { type: 'tree', searchText: 'talala' }, PAGE),
    [
      'search_terms_by_phonetic_key (type=? AND phonetic_key=?)',
      'search_terms_by_phonetic_key (type=? AND phonetic_key>? AND phonetic_key<?)',
      'search_terms_by_consonant_key (type=? AND consonant_key=?)',
    ],
  ],
])('%s by index', async (_name, runQueries, expectedSteps) => {
  const plan = await explainQueries(runQueries);
  expect(plan).not.toMatch(/SCAN (records|search_terms)/);
  for (const step of expectedSteps) {
    expect(plan).toContain(step);
  }
});

it('runs the queries of Home in its benchmark', async () => {
  expect(await explainQueries(loadHomeData)).toBe(
    await explainQueries(sql =>
      Promise.all(listHomeQueries(sql).map(({ queryFn }) => queryFn())),
    ),
  );
});
