import { loadHomeData } from '../../bench/support/loadHomeData';
import { getTourPeriod } from '../../src/domain/diary/tourTimes';
import { listHomeQueries } from '../../src/hooks/home/homeQueries';
import { listWorkRecords } from '../../src/repositories/diary/diaryRepository';
import {
  countMatchingRecords,
  loadRecordPage,
} from '../../src/repositories/records/recordListRepository';
import { countDayRecords } from '../../src/repositories/sharing/dayRepository';
import { listTallies } from '../../src/repositories/trees/tallyRepository';
import { openTestServices } from '../support/openTestServices';

const PAGE = { limit: 50, after: ['2026-03-01', '09:00:00', 1] };
const TEAK = { type: 'tree', fieldMatch: { name: 'species', value: 'Teak' } };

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

it.each([undefined, { startDate: '2025-04-01', endDate: '2026-03-31' }])(
  'seeks a page of one species without sorting, in the range %j',
  async dateRange => {
    expect(
      await explainQueries(sql =>
        loadRecordPage(sql, { ...TEAK, dateRange }, PAGE),
      ),
    ).toMatch(
      /^SEARCH records USING INDEX records_by_species \(species_key=\? AND type=\? AND .*\)$/,
    );
  },
);

it.each([
  [
    'counts one species',
    sql => countMatchingRecords(sql, TEAK),
    ['COVERING INDEX records_by_species'],
  ],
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
