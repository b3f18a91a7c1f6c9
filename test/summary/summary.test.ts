import { generateRecords } from '../../dev/sampleData/generateRecords';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import {
  describeRanking,
  describeTotals,
} from '../../src/domain/summary/describeSummary';
import {
  getPairKey,
  listSpellingPairs,
} from '../../src/domain/summary/spellingPairs';
import { createI18n } from '../../src/i18n/createI18n';
import { loadRecordPage } from '../../src/repositories/records/recordListRepository';
import { loadSummary } from '../../src/services/summary/loadSummary';
import { addImportedStaffRecords } from '../../src/usecases/imports/importRegister';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord } from '../support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
  MARCH_2026,
  readPrintedHtml,
} from '../support/reportFixtures';

const context = { t: createI18n('en').t, language: 'en' };
const YEAR_BEFORE = '2025-03-10T09:30:00+05:30';
const LATER_RELEASE = {
  action: 'treated_released',
  status: 'released',
  releasedAt: '2026-04-02T09:00:00+05:30',
};
let services;

beforeEach(async () => {
  services = await openTestServices();
});

function loadTestSummary(scope, today = '2026-06-01') {
  return loadSummary(
    services.database,
    { dateRange: MARCH_2026, ...scope },
    { today, context },
  );
}

/** Returns "label previous current" for each row. */
function formatRanking(summary, grouping, measure) {
  return summary
    .rankRows(grouping, measure)
    .map(row =>
      [row.label, ...Object.values(row.getAmounts(measure))].join(' '),
    );
}

function listTotals({ total }, ...measures) {
  return measures.map(measure => total.getAmounts(measure).current);
}

async function printReport(selection, options) {
  const { files } = await generateTestReport(services, selection, options);
  return readPrintedHtml(files[0]);
}

it('ranks villages against the year before, with incidents, claims and animals apart', async () => {
  await insertTestRecords(services, 'livestockKill', [
    { id: 'a', incidentId: 'a', number: 2, suspectedPredator: 'Lion' },
    {
      id: 'b',
      incidentId: 'a',
      livestockType: 'goat',
      suspectedPredator: 'Lion',
    },
    { village: 'TALALA', suspectedPredator: 'સિંહ' },
    { village: 'Amrutvel' },
    { village: 'Sasan', observedAt: YEAR_BEFORE },
  ]);
  const summary = await loadTestSummary({ type: 'livestockKill' });
  expect(listTotals(summary, 'incidentCount', 'claimCount', 'number')).toEqual([
    3, 4, 5,
  ]);
  expect(formatRanking(summary, 'village', 'incidentCount')).toEqual([
    'Talala 0 2',
    'Amrutvel 0 1',
    'Sasan 1 0',
  ]);
  expect(formatRanking(summary, 'suspectedPredator', 'number')).toEqual([
    'Asiatic lion 0 4',
    'Not recorded 1 1',
  ]);
  expect(formatRanking(summary, 'livestockKind', 'incidentCount')).toEqual([
    'Cow 1 3',
    'Goat 0 1',
  ]);
  expect(
    describeRanking(summary, 'livestockKind', 'incidentCount', context),
  ).toContain('counts it once');
  expect(
    describeRanking(summary, 'village', 'incidentCount', context),
  ).toBeUndefined();
});

it('leaves out the days of last year that this year has not reached', async () => {
  await insertTestRecords(services, 'tree', [
    { id: 'included', observedAt: '2025-03-10T23:59:00+05:30' },
    { observedAt: '2025-03-11T00:00:00+05:30' },
  ]);
  const { months } = await loadTestSummary({ type: 'tree' }, '2026-03-10');
  expect(months).toMatchObject([{ label: 'Mar', detail: '1–10' }]);
  expect(months[0].listRecordIds('previous', 'treeCount')).toEqual([
    'included',
  ]);
});

it('keeps signs out of the animals seen, and out of their records', async () => {
  await insertTestRecords(services, 'sighting', [
    { id: 'direct', count: 3 },
    { id: 'sign', count: 2, evidence: 'pugmark' },
  ]);
  const summary = await loadTestSummary({ type: 'sighting' });
  const [row] = summary.rankRows('species', 'animalCount');
  expect(
    listTotals(summary, 'directCount', 'animalCount', 'signCount'),
  ).toEqual([1, 3, 1]);
  expect(row.listRecordIds('current', 'animalCount')).toEqual(['direct']);
  expect(row.listRecordIds('current', 'signCount')).toEqual(['sign']);
});

it('counts a day of two tours once, and names tours without km', async () => {
  await insertTestRecords(services, 'tourDiary', [
    { distanceKm: 2.5 },
    { distanceKm: 4 },
    { date: '2026-03-11' },
  ]);
  const summary = await loadTestSummary({ type: 'tourDiary' });
  expect(listTotals(summary, 'distanceKm', 'tourDayCount')).toEqual([6.5, 2]);
  expect(describeTotals(summary, context)).toContain(
    '1 tour of 2026 has no km.',
  );
});

it('gives a rescue its status at the end of the period', async () => {
  await insertTestRecords(services, 'rescue', [LATER_RELEASE]);
  const summary = await loadTestSummary({ type: 'rescue' });
  expect(formatRanking(summary, 'status', 'caseCount')).toEqual(['Open 0 1']);
});

it('counts and lists the records of each staff member, apart from own records and equal ids', async () => {
  await insertTestRecords(services, 'tourDiary', [{ distanceKm: 100 }]);
  const rows = ['1', '1', '2'].map((staffId, index) => ({
    record: buildTestRecord('tourDiary', { id: `${index % 2}`, distanceKm: 5 }),
    author: {
      name: `Guard ${staffId}`,
      staffId,
      range: 'Sasan',
      beat: 'Dedakadi',
    },
  }));
  await services.database.runTransaction(sql =>
    addImportedStaffRecords(sql, rows),
  );
  const summary = await loadTestSummary({ type: 'tourDiary', source: 'staff' });
  expect(formatRanking(summary, 'person', 'distanceKm')).toEqual([
    'Guard 1 0 10',
    'Guard 2 0 5',
  ]);
  expect(formatRanking(summary, 'beat', 'tourDayCount')).toEqual([
    'Dedakadi 0 2',
  ]);
  expect(
    listTotals(await loadTestSummary({ type: 'tourDiary' }), 'distanceKm'),
  ).toEqual([100]);
  const [, row] = summary.rankRows('person', 'distanceKm');
  const recordIds = row.listRecordIds('current', 'distanceKm');
  const filter = { source: 'staff', recordIds };
  const items = await loadRecordPage(services.database, filter, { limit: 5 });
  expect(items).toMatchObject([{ record: { author: { staffId: '2' } } }]);
});

it('prints a received rescue under its author and its status at the end of the period', async () => {
  await insertTestRecords(services, 'rescue', [{}]);
  const record = buildTestRecord('rescue', LATER_RELEASE);
  const author = { name: 'Guard 1', staffId: '1', range: 'Sasan', beat: '' };
  await services.database.runTransaction(sql =>
    addImportedStaffRecords(sql, [{ record, author }]),
  );
  const printed = await printReport(
    { type: 'rescue', source: 'staff', measure: 'caseCount' },
    { omitsCoordinates: true },
  );
  expect(printed.getRows('By person')).toContain('Guard 1 (1) | 0 | 1 | +1');
  expect(printed.getRows('By status')).toContain('Open | 0 | 1 | +1');
});

it('offers villages that sound alike, and keeps their rows apart', async () => {
  await insertTestRecords(services, 'livestockKill', [
    { id: 'a', village: 'તાલાલા' },
    { id: 'b', observedAt: YEAR_BEFORE },
    { id: 'c' },
    { village: 'Sasan' },
  ]);
  const summary = await loadTestSummary({ type: 'livestockKill' });
  expect(summary.rankRows('village', 'claimCount')).toHaveLength(3);
  expect(listSpellingPairs(summary)).toMatchObject([
    [
      { name: 'Talala', recordIds: ['b', 'c'] },
      { name: 'તાલાલા', recordIds: ['a'] },
    ],
  ]);
  const pairKey = getPairKey([{ name: 'તાલાલા' }, { name: 'TALALA' }]);
  expect(listSpellingPairs(summary, [pairKey])).toEqual([]);
});

it('sums more records than one batch holds', async () => {
  await insertTestRecords(services, 'tree', Array(251).fill({}));
  expect(
    listTotals(await loadTestSummary({ type: 'tree' }), 'treeCount'),
  ).toEqual([251]);
});

it('agrees with the printed registers on seeded records', async () => {
  await insertSampleRecords(
    services,
    generateRecords(300, 7, new Date(2026, 3, 20)),
  );
  const dateRange = { startDate: '2025-08-15', endDate: '2026-03-31' };
  for (const [type, measure, factLabel] of [
    ['livestockKill', 'incidentCount', 'Incidents'],
    ['livestockKill', 'number', 'Number killed'],
    ['tourDiary', 'tourDayCount', 'Days on tour'],
  ]) {
    const summary = await loadTestSummary({ type, dateRange });
    const [total] = listTotals(summary, measure);
    const register = await printReport({ type, dateRange });
    expect(total).toBeGreaterThan(10);
    expect(
      register.getRows('Totals').flatMap(row => row.split(' | ')),
    ).toContain(`${factLabel} / ${total}`);
    expect(
      summary.months.reduce(
        (sum, month) => sum + month.getAmounts(measure).current,
        0,
      ),
    ).toBe(total);
  }
});

it('prints the numbers of the chart as text, escapes names and omits typed coordinates', async () => {
  await insertTestRecords(services, 'livestockKill', [
    { village: '<b>Talala', number: 7 },
    { village: '21.1243, 70.8242', number: 4, observedAt: YEAR_BEFORE },
  ]);
  const printed = await printReport(
    { type: 'livestockKill', measure: 'number' },
    { omitsCoordinates: true },
  );
  expect(
    printed
      .listElements('text')
      .map(text => text.textContent)
      .join(' ')
      .trim(),
  ).toBe('2025 2026 4 7 Mar');
  expect(printed.getRows('By village: Animals killed')).toEqual([
    'Village | 2025 | 2026 | Change',
    '<b>Talala | 0 | 7 | +7',
    `${context.t('reports.redactedText')} | 4 | 0 | −4`,
    'Total | 4 | 7 | +3',
  ]);
});

it('leaves out a damaged record, and names it', async () => {
  await insertTestRecords(services, 'tree', [{ id: 'damaged' }, {}]);
  await services.database.execute(
    "UPDATE records SET data = json_remove(data, '$.girthCm') WHERE id = 'damaged'",
  );
  const report = await generateTestReport(services, {
    type: 'tree',
    measure: 'treeCount',
  });
  const printed = readPrintedHtml(report.files[0]);
  expect(report.damagedRecordCount).toBe(1);
  expect(printed.getRows('Totals')).toContain('Trees | 0 | 1 | +1');
  expect(printed.getRows('Damaged records')).toHaveLength(1);
});
