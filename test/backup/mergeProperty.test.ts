import fc from 'fast-check';
import { loadCurrentRevision, deleteRows } from '../../src/database/tables';
import { toDateTime } from '../../src/domain/time/dateTime';
import { writeDraft } from '../../src/repositories/forms/draftRepository';
import {
  listDeletedRows,
  readUserTables,
  writeUserRows,
} from '../../src/repositories/storage/userRowRepository';
import { USER_TABLES } from '../../src/repositories/storage/userTables';
import { listRowFiles } from '../../src/services/backup/restore/verifyArchiveRows';
import { createTestArchive, mergeTestArchive } from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { buildTestDraft } from '../support/recordFixtures';

const phoneIndex = fc.nat(1);
/** One step acts on every table, with its own choice for each. */
const stepArbitrary = fc.record({
  phoneIndex,
  clock: fc.date({
    min: new Date('2001-01-01'),
    max: new Date('2050-01-01'),
    noInvalidDate: true,
  }),
  writes: fc.tuple(
    ...USER_TABLES.map(() =>
      fc.tuple(fc.constantFrom('write', 'write', 'delete', 'skip'), fc.nat(1)),
    ),
  ),
  merge: fc.option(
    fc.record({
      returnsDeletedRows: fc.boolean(),
      conflict: fc.constantFrom('confirm', 'alternative'),
    }),
    { freq: 2 },
  ),
});

const getRowId = ({ archiveName, merge }, index) =>
  `${archiveName}-${merge === 'singleRow' ? 0 : index}`;

/** Returns every row by its id, and checks that each file that it references is intact. */
async function readRows({ database, fileStore }) {
  const rowsById = {};
  await readUserTables(database, async (table, rows) => {
    for (const row of rows) {
      rowsById[row.id] = { table, data: row.data, ancestry: row.ancestry };
      for (const { kind, id } of listRowFiles(table, row)) {
        expect(await fileStore.findIntactPath(kind, id)).not.toBeNull();
      }
    }
  });
  return rowsById;
}

/** The model is independent of ancestry: each version has a number, and the set of those it supersedes. */
async function writeVersion({ services, histories }, table, id, version) {
  const data = {
    [table.idProperty ?? 'id']: id,
    version,
    updatedAt: toDateTime(new Date()),
  };
  for (const [property, kind] of Object.entries(table.files ?? {})) {
    data[property] = await services.fileStore.addFile(kind, path =>
      services.adapters.files.writeText(path, String(version)),
    );
  }
  await writeUserRows(services.database, table, [{ id, data }]);
  histories[id] = [...histories[id], version];
}

async function mergeAndCheck(
  phone,
  otherPhone,
  { returnsDeletedRows, conflict },
  seenOutcomes,
) {
  const localRows = await readRows(phone.services);
  const backupRows = await readRows(otherPhone.services);
  const archivePath = await createTestArchive(otherPhone.services);
  const answers = {
    restoreMode: { choice: 'confirm', returnsDeletedRows },
    conflict,
  };
  const questions = await mergeTestArchive(
    phone.services,
    archivePath,
    answers,
  );
  const mergedRows = await readRows(phone.services);

  function predictOutcome(id) {
    const [local, backup] = [localRows[id], backupRows[id]];
    if (!backup || (local && local.data.version === backup.data.version)) {
      return ['kept', local];
    }
    if (!local) {
      return phone.deletedIds.has(id) && !returnsDeletedRows
        ? ['left deleted']
        : ['added', backup];
    }
    if (
      questions.some(
        question => question.backup?.data.version === backup.data.version,
      )
    ) {
      return ['asked', conflict === 'confirm' ? local : backup];
    }
    const { merge, resolveCopies } = local.table;
    const keptData =
      resolveCopies?.(local.data, backup.data) ??
      (merge !== 'byAncestry' && local.data);
    const winner = [local, backup].find(({ data }) => data === keptData);
    const supersedesRow = ({ histories }, row) =>
      merge === 'byAncestry' && histories[id].includes(row.data.version);
    if (mergedRows[id]?.data.version === local.data.version) {
      return ['kept', supersedesRow(phone, backup) ? local : winner];
    }
    return ['updated', supersedesRow(otherPhone, local) ? backup : winner];
  }

  for (const id of Object.keys({
    ...localRows,
    ...backupRows,
    ...mergedRows,
  })) {
    const [outcome, expectedRow] = predictOutcome(id);
    expect([id, mergedRows[id]?.data]).toEqual([id, expectedRow?.data]);
    expect(id in mergedRows || !(id in localRows)).toBe(true);
    seenOutcomes.add(outcome);
    if (backupRows[id] && expectedRow) {
      phone.histories[id] = [
        ...phone.histories[id],
        ...otherPhone.histories[id],
      ];
    }
  }
  for (const { id } of await listDeletedRows(otherPhone.services.database)) {
    phone.deletedIds.add(id);
  }

  const revision = await loadCurrentRevision(phone.services.database);
  await mergeTestArchive(phone.services, archivePath, answers);
  expect(await readRows(phone.services)).toEqual(mergedRows);
  expect(await loadCurrentRevision(phone.services.database)).toBe(revision);
}

async function openPhone() {
  const services = await openTestServices();
  // A phone without data restores instead of merging.
  await writeDraft(services.database, buildTestDraft('tree'));
  return {
    services,
    histories: new Proxy({}, { get: (histories, id) => histories[id] ?? [] }),
    deletedIds: new Set(),
  };
}

afterEach(() => jest.useRealTimers());

it('loses no version of any table without a question, whatever the clocks say, and changes nothing when repeated', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const seenOutcomes = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 7, maxLength: 7 }),
    async steps => {
      const phones = [await openPhone(), await openPhone()];
      let version = 0;
      for (const step of steps) {
        const phone = phones[step.phoneIndex];
        jest.setSystemTime(step.clock);
        for (const [tableIndex, [action, rowIndex]] of step.writes.entries()) {
          const table = USER_TABLES[tableIndex];
          const id = getRowId(table, rowIndex);
          if (action === 'write') {
            await writeVersion(phone, table, id, ++version);
          } else if (action === 'delete' && phone.histories[id].length > 0) {
            await deleteRows(phone.services.database, table.tableName, [id]);
            phone.deletedIds.add(id);
          }
        }
        await phone.services.fileStore.deleteUnreferencedFiles();
        if (step.merge) {
          await mergeAndCheck(
            phone,
            phones[1 - step.phoneIndex],
            step.merge,
            seenOutcomes,
          );
        }
      }
    },
  );
  await fc.assert(property, {
    seed: 15,
    numRuns: Number(process.env.MERGE_RUN_COUNT ?? 6),
    endOnFailure: true,
  });
  expect([...seenOutcomes].sort()).toEqual([
    'added',
    'asked',
    'kept',
    'left deleted',
    'updated',
  ]);
});
