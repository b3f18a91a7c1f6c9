import fc from 'fast-check';
import { cpSync } from 'node:fs';
import { USER_TABLE_NAMES } from '../../src/repositories/storage/userTables';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { backUpToFile } from '../../src/usecases/backup/backUpToFile';
import {
  createTestTask,
  mergeTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import { damageRow } from '../support/damageRow';
import { createRootDirectory } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import { writeTestFile } from './archiveFiles';
import { restoreTestDrive, setUpFakeDrive } from './setUpFakeDrive';

const TEXTS = ['', 'a b', 'a/b', '{', '{}', 'null', '[1]', 'x'.repeat(300)];
const NUMBERS = [-1, 0, 2 ** 31, 1e12];
const VALUES_BY_COLUMN_TYPE = {
  TEXT: TEXTS,
  INTEGER: NUMBERS,
  REAL: NUMBERS,
  ANY: [...TEXTS, ...NUMBERS, null],
};
const JSON_VALUES = [
  ...VALUES_BY_COLUMN_TYPE.ANY,
  ...[undefined, true, '\ud800', [], [null], {}, { id: 7 }],
];

const drive = setUpFakeDrive();

/** Opens a phone that has rows in every table of user data, a backup, and an unfinished upload. */
async function openPopulatedPhone() {
  drive.account = drive.server.createAccount();
  const rootDirectory = createRootDirectory();
  cpSync(`${__dirname}/../formats/version2/data`, `${rootDirectory}/data`, {
    recursive: true,
  });
  const phone = await drive.openInstall(rootDirectory);
  await backUpToDrive(phone, createTestTask());
  await saveTestRecord(phone, 'sighting');
  const task = createTestTask();
  task.onProgress = ({ phase }) => phase === 'uploading' && task.cancelTask();
  await expect(backUpToDrive(phone, task)).rejects.toThrow();
  return phone;
}

/** Returns text with one nested value replaced. */
function damageJson(text, pickItem) {
  const root = JSON.parse(text);
  const slots = [];
  JSON.stringify(root, function collectSlot(key, value) {
    slots.push([this, key]);
    return value;
  });
  const [owner, key] = pickItem(slots);
  owner[key] = pickItem(JSON_VALUES);
  return JSON.stringify(root);
}

/** Damages one column of one row of tableName, and returns that row as it was. */
async function damageTable(database, tableName, pickItem, log) {
  const rows = await database.execute(`SELECT * FROM ${tableName}`);
  if (rows.length === 0) {
    return null;
  }
  const row = pickItem(rows);
  const columns = await database.execute(`PRAGMA table_info(${tableName})`);
  // Most columns of `records` are derived, and would crowd out those that a backup reads.
  const readColumns = columns.filter(({ name }) =>
    ['id', 'type', 'data'].includes(name),
  );
  const { name, type } = pickItem(
    readColumns.length > 0 ? pickItem([columns, readColumns]) : columns,
  );
  const value =
    name === 'data' && pickItem([true, true, true, false])
      ? damageJson(row.data, pickItem)
      : pickItem(VALUES_BY_COLUMN_TYPE[type]);
  log(`${tableName}.${name} = ${value}`);
  await damageRow(
    database,
    `UPDATE OR IGNORE ${tableName} SET ${name} = ?
    WHERE (${Object.keys(row)}) IS (${Object.keys(row).fill('?')})`,
    [value, ...Object.values(row)],
  );
  return row;
}

async function readTables({ database }, damagedIds) {
  const tables = {};
  for (const tableName of USER_TABLE_NAMES) {
    const rows = await database.execute(
      `SELECT id, data FROM ${tableName} ORDER BY id`,
    );
    tables[tableName] = rows.map(({ id, data }) =>
      id === damagedIds[tableName] || TEXTS.includes(id)
        ? id
        : JSON.parse(data),
    );
  }
  return tables;
}

it('backs up and restores every row, whatever one row of each table holds', async () => {
  const property = fc.asyncProperty(
    fc.gen(),
    fc.context(),
    async (generate, context) => {
      const pickItem = items =>
        items[generate(() => fc.noBias(fc.nat(items.length - 1)))];
      const phone = await openPopulatedPhone();
      const { database, adapters } = phone;
      const damagedIds = {};
      for (const { name } of await database.execute(
        "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
      )) {
        const log = line => context.log(line);
        const row = await damageTable(database, name, pickItem, log);
        damagedIds[name] = row?.id;
      }

      await backUpToFile(phone, createTestTask());
      const [{ content }] = adapters.documents.savedFiles;
      const newPhone = await drive.openInstall();
      await restoreTestArchive(newPhone, writeTestFile(content));
      expect(await readTables(newPhone, damagedIds)).toEqual(
        await readTables(phone, damagedIds),
      );

      const { archive } = await backUpToDrive(
        phone,
        createTestTask({
          pendingUpload: pickItem(['confirm', 'alternative']),
        }),
      );
      await mergeTestArchive(phone, writeTestFile(content));
      expect(await restoreTestDrive(newPhone)).toMatchObject({
        kind: 'restored',
        archive: { sizeBytes: archive.sizeBytes },
      });
    },
  );
  await fc.assert(property, {
    seed: 12,
    numRuns: Number(process.env.DAMAGE_RUN_COUNT ?? 12),
    endOnFailure: true,
  });
}, 600_000);
