import { openTestServices } from '../../../test/support/openTestServices';
import {
  buildTestRecord,
  saveTestRecord,
} from '../../../test/support/recordFixtures';
import { getDefinition, RECORD_TYPES } from '../../domain/records/record';
import { deleteRecord } from '../../usecases/records/changeRecords';
import { saveRecord } from '../../usecases/records/saveRecord';
import { writeRecords } from '../records/recordRepository';
import {
  listRecentValues,
  listValuesWithPrefix,
  RECENT_VALUE_LIMIT,
} from './searchIndexRepository';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

it('remembers every field that has a history category', async () => {
  for (const type of RECORD_TYPES) {
    for (const { name, historyCategory } of getDefinition(type).fields.filter(
      field => field.historyCategory,
    )) {
      await saveTestRecord(services, type, { [name]: `${type} ${name}` });
      const [lastValue] = await listRecentValues(
        services.database,
        historyCategory,
      );
      expect(lastValue).toBe(`${type} ${name}`);
    }
  }
});

it('lists each value once, the last entered first', async () => {
  for (const species of ['teak', 'Neem', "O'Tree 100%", 'Teak']) {
    await saveTestRecord(services, 'tree', { species });
  }
  expect(await listRecentValues(services.database, 'tree')).toEqual([
    'Teak',
    "O'Tree 100%",
    'Neem',
  ]);
});

it('forgets a value when its last record is corrected or deleted', async () => {
  const { id } = await saveTestRecord(services, 'tourDiary', {
    fromPlace: 'Ssan',
    toPlace: 'Ssan',
  });
  await saveRecord(services, {
    id,
    type: 'tourDiary',
    fields: { fromPlace: 'Sasan', toPlace: 'Sasan' },
  });
  expect(await listRecentValues(services.database, 'place')).toEqual(['Sasan']);
  await deleteRecord(services, id);
  expect(await listRecentValues(services.database, 'place')).toEqual([]);
});

it('keeps a value that another record still holds, until all records are deleted', async () => {
  const { id } = await saveTestRecord(services, 'sighting');
  await saveTestRecord(services, 'rescue');
  await deleteRecord(services, id);
  expect(await listRecentValues(services.database, 'animal')).toEqual([
    'Leopard',
  ]);
  await services.database.execute('DELETE FROM records');
  expect(await listRecentValues(services.database, 'animal')).toEqual([]);
});

it('finds a value beyond the recent ones by its prefix', async () => {
  const { database } = services;
  await saveTestRecord(services, 'livestockKill', { village: 'Talala' });
  const laterKills = Array.from({ length: RECENT_VALUE_LIMIT }, (_, index) =>
    buildTestRecord('livestockKill', { village: `Village ${index}` }),
  );
  await database.runTransaction(sql => writeRecords(sql, laterKills));
  expect(await listRecentValues(database, 'village')).not.toContain('Talala');
  expect(await listValuesWithPrefix(database, 'village', 'tal')).toEqual([
    'Talala',
  ]);
});
