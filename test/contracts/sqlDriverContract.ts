const DATABASE_NAME = 'contract.db';

async function executeAll(connection, ...statements) {
  for (const statement of statements) {
    await connection.execute(statement, []);
  }
}

async function openWithTable(sql) {
  const connection = await sql.openConnection(DATABASE_NAME);
  await executeAll(
    connection,
    'PRAGMA journal_mode=WAL',
    `CREATE TABLE IF NOT EXISTS items (
       id INTEGER PRIMARY KEY,
       parentId INTEGER REFERENCES items DEFERRABLE INITIALLY DEFERRED
     ) STRICT`,
  );
  return connection;
}

async function selectIds(connection) {
  return (await connection.execute('SELECT id FROM items', [])).map(
    row => row.id,
  );
}

/** `test` is Playwright's or Jest's, adapted to pass sql, files and an empty directory. */
export function defineSqlDriverContract(test, expect) {
  test('binds each value with its SQL type', async ({ sql }) => {
    const connection = await sql.openConnection(DATABASE_NAME);
    for (const [value, type] of [
      [null, 'null'],
      [0, 'integer'],
      [1_800_000_000_000, 'integer'],
      [21.1243, 'real'],
      ['', 'text'],
      ["સાગ 🌳'; DROP TABLE items; --", 'text'],
    ]) {
      const rows = await connection.execute(
        'SELECT ?1 AS value, typeof(?1) AS type',
        [value],
      );
      expect(rows).toEqual([{ value, type }]);
    }
  });

  test('has JSON and WAL, and starts with foreign keys off', async ({
    sql,
  }) => {
    const connection = await openWithTable(sql);
    const rows = await connection.execute(
      "SELECT json_extract(?, '$.a') AS a, * FROM pragma_journal_mode, pragma_foreign_keys",
      ['{"a":1}'],
    );
    expect(rows).toEqual([{ a: 1, journal_mode: 'wal', foreign_keys: 0 }]);
  });

  test("rejects a failed COMMIT with SQLite's message, and can roll it back", async ({
    sql,
  }) => {
    const connection = await openWithTable(sql);
    await executeAll(connection, 'PRAGMA foreign_keys=ON', 'BEGIN');
    expect(
      await connection.execute('INSERT INTO items VALUES (?, ?)', [1, 99]),
    ).toEqual([]);
    await expect(connection.execute('COMMIT', [])).rejects.toThrow(
      'FOREIGN KEY constraint failed',
    );
    await executeAll(
      connection,
      'ROLLBACK',
      'BEGIN',
      'INSERT INTO items (id) VALUES (2)',
      'COMMIT',
    );
    expect(await selectIds(connection)).toEqual([2]);
  });

  test('replaces an earlier connection and keeps only its committed rows', async ({
    sql,
  }) => {
    const first = await openWithTable(sql);
    await executeAll(
      first,
      'INSERT INTO items (id) VALUES (1)',
      'BEGIN',
      'INSERT INTO items (id) VALUES (2)',
    );
    const second = await sql.openConnection(DATABASE_NAME);
    await expect(selectIds(first)).rejects.toThrow('closed');
    await first.close();
    expect(await selectIds(second)).toEqual([1]);
  });

  for (const [method, expectedIds] of [
    ['copyDatabaseFiles', [1]],
    ['moveDatabaseFiles', []],
  ]) {
    test(`${method} writes the database into outputDirectory`, async ({
      sql,
      files,
      directory,
    }) => {
      const connection = await openWithTable(sql);
      await executeAll(connection, 'INSERT INTO items (id) VALUES (1)');
      await connection.close();
      await sql[method](DATABASE_NAME, directory);
      expect(await files.readBase64(`${directory}/${DATABASE_NAME}`, 15)).toBe(
        btoa('SQLite format 3'),
      );
      expect(await selectIds(await openWithTable(sql))).toEqual(expectedIds);
    });
  }
}
