import { populateUserData } from '../../test/support/backupFixtures';
import { openTestServices } from '../../test/support/openTestServices';
import { deleteAllUserData } from './archiveRepository';

it('empties every derived table and leaves the schema as it was', async () => {
  const services = await openTestServices();
  const { database } = services;
  const readSchema = () =>
    database.execute('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
  await populateUserData(services);
  const expectedSchema = await readSchema();

  await database.runTransaction(deleteAllUserData);

  const filledTables = [];
  for (const { name } of expectedSchema.filter(
    ({ type }) => type === 'table',
  )) {
    if ((await database.execute(`SELECT 1 FROM ${name}`)).length > 0) {
      filledTables.push(name);
    }
  }
  expect(filledTables).toEqual([
    'history_fields',
    'revision_counter',
    'stores',
  ]);
  expect(await readSchema()).toEqual(expectedSchema);
});
