import { openTestServices } from '../../../test/support/openTestServices';
import { saveTestRecord } from '../../../test/support/recordFixtures';
import { shiftDate } from '../../domain/diary/calendarDates';
import {
  BATCH_LENGTH,
  listMatchingIds,
  readRecordBatches,
} from './recordListRepository';

async function saveRecords(type, name, values) {
  const services = await openTestServices();
  const ids = [];
  for (const value of values) {
    ids.push((await saveTestRecord(services, type, { [name]: value })).id);
  }
  return { database: services.database, ids };
}

it.each([
  [
    'livestockKill',
    'village',
    'talala',
    ['Talala', 'TALALA'],
    ['Talala Gir', 'તાલાલા'],
  ],
  ['livestockKill', 'suspectedPredator', '', [''], ['Lion']],
  ['sighting', 'species', 'સિંહ', ['Lion', 'સાવજ'], ['Leopard']],
  ['tree', 'compartment', '12 a', ['12A', '૧૨ A'], ['12', null]],
])(
  'matches the %s field %s to %p as totals do',
  async (type, name, value, matchingValues, otherValues) => {
    const { database, ids } = await saveRecords(type, name, [
      ...matchingValues,
      ...otherValues,
    ]);
    expect(
      await listMatchingIds(database, { type, fieldMatch: { name, value } }),
    ).toEqual(ids.slice(0, matchingValues.length));
  },
);

it('reads selected ids oldest first across pages, past a missing id', async () => {
  const dates = Array.from(
    { length: BATCH_LENGTH + 2 },
    (_, index) => `${shiftDate('2026-03-01', -index)}T09:00:00+05:30`,
  );
  const { database, ids } = await saveRecords('tree', 'observedAt', dates);
  const recordIds = ['missing', ...ids.slice(0, -1)];
  const batches = [];
  await readRecordBatches(
    database,
    { type: 'tree', recordIds },
    new Map(),
    records => batches.push(records.map(({ id }) => id)),
  );
  expect(batches).toEqual([ids.slice(1, -1).reverse(), [ids[0]]]);
});
