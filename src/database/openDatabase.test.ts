import { createNodeAdapters } from '../../test/adapters/createNodeAdapters';
import { openTestServices } from '../../test/support/openTestServices';
import { saveTestRecord } from '../../test/support/recordFixtures';
import { MIGRATIONS } from './migrations';
import { DATABASE_NAME } from './openDatabase';

it('opens with WAL, full sync and foreign keys', async () => {
  const { database } = await openTestServices();
  expect(await database.execute('PRAGMA journal_mode')).toEqual([
    { journal_mode: 'wal' },
  ]);
  expect(await database.execute('PRAGMA synchronous')).toEqual([
    { synchronous: 2 },
  ]);
  expect(await database.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

it('refuses a newer database and keeps its records', async () => {
  const services = await openTestServices();
  await saveTestRecord(services, 'tree');
  await services.database.execute('PRAGMA user_version = 999');
  await services.database.close();
  await expect(openTestServices(services.rootDirectory)).rejects.toMatchObject({
    code: 'databaseTooNew',
  });
  const connection = await createNodeAdapters(
    services.rootDirectory,
  ).sql.openConnection(DATABASE_NAME);
  expect(await connection.execute('SELECT id FROM records', [])).toHaveLength(
    1,
  );
  await connection.close();
});

it('applies an appended migration, and still tracks the records', async () => {
  const services = await openTestServices();
  await saveTestRecord(services, 'tree');
  await services.database.close();
  MIGRATIONS.push(['CREATE TABLE appended_rows (id TEXT)']);
  const upgradedServices = await openTestServices(
    services.rootDirectory,
  ).finally(() => MIGRATIONS.pop());
  const { database } = upgradedServices;
  await saveTestRecord(upgradedServices, 'sighting');
  expect(await database.execute('SELECT id FROM appended_rows')).toEqual([]);
  expect(
    await database.execute('SELECT id FROM records JOIN row_states USING (id)'),
  ).toHaveLength(2);
});

it('rolls back a failed COMMIT, so the next transaction can begin', async () => {
  const services = await openTestServices();
  await services.database.execute(
    'CREATE TABLE children (id TEXT REFERENCES records (id))',
  );
  const transaction = services.database.runTransaction(async sql => {
    await sql.execute('PRAGMA defer_foreign_keys = ON');
    await sql.execute("INSERT INTO children VALUES ('missing')");
  });
  await expect(transaction).rejects.toThrow('FOREIGN KEY');
  await saveTestRecord(services, 'tree');
  expect(await services.database.execute('SELECT id FROM children')).toEqual(
    [],
  );
});
