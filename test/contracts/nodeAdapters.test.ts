import { spawnSync } from 'node:child_process';
import { dirname } from 'node:path';
import { createNodeFileSystem } from '../adapters/createNodeFileSystem';
import { createNodeSqlDriver } from '../adapters/createNodeSqlDriver';
import { createContractTest } from './createContractTest';
import { defineFileSystemContract } from './fileSystemContract';
import { defineSqlDriverContract } from './sqlDriverContract';

const KILLED_WRITER_SCRIPT = `
  const { openSqliteFile } = require('./test/adapters/createNodeSqlDriver.ts');
  openSqliteFile(process.argv[1]).exec(\`
    PRAGMA journal_mode=WAL; PRAGMA cache_size=1; CREATE TABLE items (value);
    INSERT INTO items VALUES ('committed');
    BEGIN; INSERT INTO items VALUES (zeroblob(1000000))\`);
  process.kill(process.pid, 'SIGKILL');`;

const test = createContractTest(rootDirectory => {
  const files = createNodeFileSystem(rootDirectory);
  return { files, sql: createNodeSqlDriver(files) };
});

describe('Node file system', () => defineFileSystemContract(test, expect));

describe('Node SQL driver', () => {
  defineSqlDriverContract(test, expect);

  test('recovers the committed rows of a killed process', async ({
    sql,
    files,
  }) => {
    const { signal } = spawnSync(
      process.execPath,
      [
        '--require',
        'tsx/cjs',
        '--eval',
        KILLED_WRITER_SCRIPT,
        `${files.dataDirectory}/database/a.db`,
      ],
      { cwd: dirname(require.resolve('../../package.json')) },
    );
    expect(signal).toBe('SIGKILL');
    const connection = await sql.openConnection('a.db');
    expect(
      await connection.execute(
        'SELECT * FROM items, pragma_integrity_check',
        [],
      ),
    ).toEqual([{ value: 'committed', integrity_check: 'ok' }]);
  });
});
