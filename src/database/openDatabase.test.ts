import { createNodeAdapters } from '../../test/adapters/createNodeAdapters';
import { openTestServices } from '../../test/support/openTestServices';
import { saveTestRecord } from '../../test/support/recordFixtures';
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

it('rolls back a failed COMMIT, so the next transaction can begin', async () => {
  const services = await openTestServices();
  const transaction = services.database.runTransaction(async sql => {
    await sql.execute('PRAGMA defer_foreign_keys = ON');
    await sql.execute(
      "INSERT INTO photos VALUES ('photo', 'missing', 0, NULL, NULL, '', 0, '')",
    );
  });
  await expect(transaction).rejects.toThrow('FOREIGN KEY');
  await saveTestRecord(services, 'tree');
  expect(await services.database.execute('SELECT id FROM photos')).toEqual([]);
});
