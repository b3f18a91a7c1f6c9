import { MAX_VERSION_COUNT } from '../../src/domain/storage/ancestry';
import { listStaffMembers } from '../../src/repositories/staff/staffMemberRepository';
import { undoChange } from '../../src/services/storage/undo';
import { addImportedStaffRecords } from '../../src/usecases/imports/importRegister';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  receiveStaffFile,
  removeStaffMember,
} from '../../src/usecases/staff/receiveStaffFiles';
import {
  createTestArchive,
  mergeTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import {
  buildGuardProfile,
  listStaffRecords,
  openPhone,
  sendTestStaffFile,
} from '../support/staffFixtures';

const APRIL_2026 = { startDate: '2026-04-01', endDate: '2026-04-30' };

let guard, officer, tree;
beforeEach(async () => {
  [guard, officer] = [await openPhone(buildGuardProfile(1)), await openPhone()];
  tree = await saveTestRecord(guard, 'tree', { notes: 'first' });
});
afterEach(() => jest.useRealTimers());

function editTree(phone, fields) {
  return saveRecord(phone, { id: tree.id, type: 'tree', fields });
}

function setClock(now) {
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: 1,
    doNotFake: ['nextTick', 'setImmediate'],
  });
}

function listPermutations(items) {
  return items.length === 0
    ? [[]]
    : items.flatMap(item =>
        listPermutations(items.filter(other => other !== item)).map(rest => [
          item,
          ...rest,
        ]),
      );
}

const listNotes = async phone =>
  (await listStaffRecords(phone)).map(({ notes }) => notes);

async function expectNotesInEveryOrder(paths, expectedNotes) {
  for (const permutation of listPermutations(paths)) {
    for (const { id } of await listStaffMembers(officer.database)) {
      await removeStaffMember(officer, id);
    }
    for (const path of [...permutation, permutation[0]]) {
      await receiveStaffFile(officer, path);
    }
    expect(await listNotes(officer)).toEqual(expectedNotes);
  }
}

it('keeps the last edit when the clock runs backwards, also beyond the ancestry', async () => {
  const paths = [await sendTestStaffFile(guard)];
  setClock('2020-01-01');
  for (let index = 0; index <= MAX_VERSION_COUNT; index++) {
    await editTree(guard, { notes: `edit ${index}` });
  }
  paths.push(await sendTestStaffFile(guard));
  setClock('2010-01-01');
  await editTree(guard, { notes: 'last' });
  paths.push(await sendTestStaffFile(guard));
  await expectNotesInEveryOrder(paths, ['last']);
});

it('removes a record only when a file lists it as deleted, and returns it after an Undo', async () => {
  const paths = [
    await sendTestStaffFile(guard),
    await sendTestStaffFile(guard, { dateRange: APRIL_2026 }),
  ];
  await expectNotesInEveryOrder(paths, ['first']);
  const undoId = await deleteRecord(guard, tree.id);
  paths[1] = await sendTestStaffFile(guard, { dateRange: APRIL_2026 });
  await expectNotesInEveryOrder(paths, []);
  await undoChange(guard, undoId);
  paths.push(await sendTestStaffFile(guard));
  await expectNotesInEveryOrder(paths, ['first']);
});

it('sends a correction of a sent record with any period, and no other record outside it', async () => {
  const paths = [await sendTestStaffFile(guard)];
  const observedAt = '2026-02-10T09:30:00+05:30';
  await editTree(guard, { observedAt, notes: 'moved' });
  await saveTestRecord(guard, 'tree', { observedAt, notes: 'never sent' });
  paths.push(await sendTestStaffFile(guard));
  await expectNotesInEveryOrder(paths, ['moved']);
});

it('sends a correction after a share that Android reported as cancelled', async () => {
  const { documents } = guard.adapters;
  const { shareFiles } = documents;
  documents.shareFiles = files => shareFiles(files).then(() => false);
  const paths = [await sendTestStaffFile(guard)];
  await editTree(guard, { notes: 'corrected' });
  // This share was really cancelled, so the officer never opens its file.
  await sendTestStaffFile(guard);
  paths.push(await sendTestStaffFile(guard, { dateRange: APRIL_2026 }));
  await expectNotesInEveryOrder(paths, ['corrected']);
});

it.each([
  ['replace', restoreTestArchive],
  [
    'merge',
    (phone, archivePath) =>
      mergeTestArchive(phone, archivePath, {
        restoreMode: { choice: 'confirm', returnsDeletedRows: true },
      }),
  ],
])(
  'returns a deleted record after a %s, in a file of another period',
  async (_mode, restoreArchive) => {
    const archivePath = await createTestArchive(guard);
    const paths = [await sendTestStaffFile(guard)];
    await deleteRecord(guard, tree.id);
    paths.push(await sendTestStaffFile(guard, { dateRange: APRIL_2026 }));
    await restoreArchive(guard, archivePath);
    paths.push(await sendTestStaffFile(guard, { dateRange: APRIL_2026 }));
    await expectNotesInEveryOrder(paths, ['first']);
  },
);

describe('after a restore of an older backup onto a new phone with a wrong clock', () => {
  let newPhone, oldPhonePath;
  beforeEach(async () => {
    const archivePath = await createTestArchive(guard);
    for (const notes of ['second', 'third', 'old phone']) {
      await editTree(guard, { notes });
    }
    oldPhonePath = await sendTestStaffFile(guard);
    setClock('2010-01-01');
    newPhone = await openTestServices();
    await restoreTestArchive(newPhone, archivePath);
  });

  it('ignores the restored copy, and takes an edit of it', async () => {
    const paths = [oldPhonePath, await sendTestStaffFile(newPhone)];
    await expectNotesInEveryOrder(paths, ['old phone']);
    await editTree(newPhone, { notes: 'new phone' });
    paths.push(await sendTestStaffFile(newPhone));
    await expectNotesInEveryOrder(paths, ['new phone']);
  });

  it('takes a deletion of the restored copy', async () => {
    const paths = [oldPhonePath, await sendTestStaffFile(newPhone)];
    await deleteRecord(newPhone, tree.id);
    paths.push(await sendTestStaffFile(newPhone));
    await expectNotesInEveryOrder(paths, []);
  });
});

it('replaces a row of a spreadsheet, and is never replaced by one', async () => {
  const author = { name: 'Guard 1', staffId: 'g-૧', range: '', beat: '' };
  const importRow = () =>
    addImportedStaffRecords(officer.database, [
      { record: { ...tree, notes: 'spreadsheet' }, author },
    ]);
  expect(await importRow()).toBe(1);
  await receiveStaffFile(officer, await sendTestStaffFile(guard));
  expect(await importRow()).toBe(0);
  expect(await listNotes(officer)).toEqual(['first']);
});

it('backs up received records, and merges the newer copy without a question', async () => {
  await receiveStaffFile(officer, await sendTestStaffFile(guard));
  const olderArchive = await createTestArchive(officer);
  const otherPhone = await openTestServices();
  await restoreTestArchive(otherPhone, olderArchive);
  expect(await listStaffRecords(otherPhone)).toEqual(
    await listStaffRecords(officer),
  );

  await editTree(guard, { notes: 'second' });
  await receiveStaffFile(officer, await sendTestStaffFile(guard));
  for (const [phone, archivePath] of [
    [otherPhone, await createTestArchive(officer)],
    [officer, olderArchive],
  ]) {
    const questions = await mergeTestArchive(phone, archivePath);
    expect(questions.map(({ kind }) => kind)).not.toContain('conflict');
    expect(await listNotes(phone)).toEqual(['second']);
    expect(await listStaffMembers(phone.database)).toMatchObject([
      { name: 'Guard 1' },
    ]);
  }
});
