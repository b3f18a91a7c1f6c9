import { generateRecords } from '../../../dev/sampleData/generateRecords';
import { insertSampleRecords } from '../../../dev/sampleData/insertSampleRecords';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  buildTestRecord,
  saveTestRecord,
} from '../../../test/support/recordFixtures';
import { createTermLister } from '../../domain/search/searchTerms';
import { listBigrams } from '../../domain/search/similarTerms';
import { deleteRecord } from '../../usecases/records/changeRecords';
import { saveRecord } from '../../usecases/records/saveRecord';
import { isTreeNumberDuplicate } from '../trees/treeRepository';
import { countMatchingRecords, loadRecordPage } from './recordListRepository';
import { countRecordsByType } from './recordRepository';

async function searchNotes({ database }, searchText) {
  const items = await loadRecordPage(
    database,
    { type: 'tree', searchText },
    { limit: 50 },
  );
  return items.map(({ record }) => record.notes);
}

it.each([
  ['TEAK', ['river bank']],
  ['સાગ', ['river bank']],
  ['tectona', ['river bank']],
  ['rivr', ['river bank']],
  ['bnak', ['river bank']],
  ['tektonna', ['river bank']],
  ['132', []],
  ['વડ', ['દીપડો જોયો']],
  ['દીપ\u200Dડો', ['દીપડો જોયો']],
  ['દિપડો', ['દીપડો જોયો']],
  ['dead', ['દીપડો જોયો']],
  ['teak bank', ['river bank']],
  ['teak જોયો', []],
  ['૧૨૩', ['river bank']],
  ['124', []],
  ["'; DROP TABLE records; --", []],
])('search for "%s" finds %j', async (searchText, expectedNotes) => {
  const services = await openTestServices();
  await saveTestRecord(services, 'tree', {
    species: 'sag',
    notes: 'river bank',
    treeNumber: '123',
  });
  await saveTestRecord(services, 'tree', {
    species: 'વડ',
    notes: 'દીપડો જોયો',
    condition: 'dead',
  });
  await saveTestRecord(services, 'sighting', { notes: 'rivr' });
  expect(await searchNotes(services, searchText)).toEqual(expectedNotes);
});

it('finds the same records as a scan for rare, frequent and common words', async () => {
  const services = await openTestServices();
  const trees = generateRecords(5000, 3)
    .filter(({ type }) => type === 'tree')
    .map(tree => ({ ...tree, notes: `${tree.notes} plot` }));
  await insertSampleRecords(services, trees);
  const listRecordTerms = createTermLister();
  const entries = trees
    .map(tree => ({ notes: tree.notes, terms: listRecordTerms(tree) }))
    .reverse();
  for (const searchText of [
    '17',
    'dead',
    'plot',
    'p',
    'plot p',
    'plot 17',
    'dead teak p',
  ]) {
    const expectedNotes = entries
      .filter(({ terms }) =>
        searchText
          .split(' ')
          .every(word => terms.some(term => term.startsWith(word))),
      )
      .map(({ notes }) => notes);
    expect(expectedNotes).not.toHaveLength(0);
    expect(await searchNotes(services, searchText)).toEqual(
      expectedNotes.slice(0, 50),
    );
  }
});

it('keeps no search term of edited or deleted text', async () => {
  const services = await openTestServices();
  const { id } = await saveTestRecord(services, 'tree', { notes: 'lightning' });
  await saveRecord(services, { id, type: 'tree', fields: { notes: 'hollow' } });
  expect(await searchNotes(services, 'lightning')).toEqual([]);
  expect(await searchNotes(services, 'hollow')).toEqual(['hollow']);
  await deleteRecord(services, id);
  expect(
    await services.database.execute(
      'SELECT term FROM search_terms UNION SELECT bigram FROM term_bigrams',
    ),
  ).toEqual([]);
});

it('indexes exactly the terms of an edited record, each with its bigrams', async () => {
  const services = await openTestServices();
  const { id } = await saveTestRecord(services, 'tree', {
    notes: 'ban banana',
  });
  const fields = { notes: `banana વડ 12a ${'x'.repeat(31)}yz` };
  const record = await saveRecord(services, { id, type: 'tree', fields });
  const rows = await services.database.execute(
    `SELECT term, (SELECT json_group_array(bigram ORDER BY bigram) FROM term_bigrams WHERE term_id = id) AS bigrams
    FROM search_terms ORDER BY term`,
  );
  expect(rows.map(({ term, bigrams }) => [term, JSON.parse(bigrams)])).toEqual(
    createTermLister()(record)
      .sort()
      .map(term => [term, listBigrams(term).sort()]),
  );
});

it.each(['newestFirst', 'oldestFirst'])(
  'pages through equal times %s without gaps or repeats',
  async order => {
    const services = await openTestServices();
    const records = Array.from({ length: 25 }, () => buildTestRecord('tree'));
    await insertSampleRecords(services, records);
    const items = [];
    for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
      items.push(
        ...(await loadRecordPage(
          services.database,
          { type: 'tree' },
          { limit: 10, order, after: items.at(-1)?.cursor },
        )),
      );
    }
    expect(items.map(({ record }) => record)).toEqual(
      order === 'oldestFirst' ? records : records.reverse(),
    );
  },
);

it('filters by the date at entry, whatever its offset', async () => {
  const services = await openTestServices();
  for (const observedAt of [
    '2026-03-01T00:15:00+05:30',
    '2026-03-31T23:59:00-03:00',
    '2026-04-01T00:00:00+05:30',
  ]) {
    await saveTestRecord(services, 'tree', { observedAt });
  }
  const dateRange = { startDate: '2026-03-01', endDate: '2026-03-31' };
  expect(
    await countMatchingRecords(services.database, { type: 'tree', dateRange }),
  ).toBe(2);
});

it('keeps the counts right through inserts, edits and deletes', async () => {
  const services = await openTestServices();
  const records = generateRecords(20, 1);
  await insertSampleRecords(services, records);
  await saveRecord(services, {
    id: records[0].id,
    type: 'tree',
    fields: { notes: 'Edited' },
  });
  await deleteRecord(services, records[1].id);
  expect(await countRecordsByType(services.database)).toEqual({
    tree: 8,
    tourDiary: 3,
    sighting: 4,
    livestockKill: 2,
    rescue: 2,
  });
});

it('files an edited tree under its new compartment and number', async () => {
  const services = await openTestServices();
  const { database } = services;
  const oldFields = { compartment: '12', treeNumber: '1' };
  const newFields = { compartment: '13', treeNumber: '2' };
  const { id } = await saveTestRecord(services, 'tree', oldFields);
  await saveRecord(services, { id, type: 'tree', fields: newFields });
  for (const [fields, expectedCount] of [
    [oldFields, 0],
    [newFields, 1],
  ]) {
    expect(
      await countMatchingRecords(database, {
        type: 'tree',
        compartment: fields.compartment,
      }),
    ).toBe(expectedCount);
    expect(
      await isTreeNumberDuplicate(database, buildTestRecord('tree', fields)),
    ).toBe(expectedCount > 0);
  }
});
