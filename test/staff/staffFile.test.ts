import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { addSampleRoutes } from '../../dev/patrol/addSampleRoutes';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { getMemberId } from '../../src/domain/staff/staffRecord';
import { toLocalDate } from '../../src/domain/time/dateTime';
import { countMatchingRecords } from '../../src/repositories/records/recordListRepository';
import {
  listMembersWithDuplicates,
  listStaffMembers,
} from '../../src/repositories/staff/staffMemberRepository';
import { undoChange } from '../../src/services/storage/undo';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import {
  receiveStaffFile,
  receiveStaffFiles,
  removeStaffMember,
} from '../../src/usecases/staff/receiveStaffFiles';
import { readUserData } from '../support/backupFixtures';
import {
  addTestPhoto,
  buildTestRecord,
  saveTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../support/recordFixtures';
import {
  buildGuardProfile,
  listStaffRecords,
  openPhone,
  sendTestStaffFile,
} from '../support/staffFixtures';

let guard, officer, tree;
beforeEach(async () => {
  [guard, officer] = [await openPhone(buildGuardProfile(1)), await openPhone()];
  tree = await saveTestRecord(guard, 'tree', { notes: 'સાગ "ક્ષેત્ર"\n🌳' }, [
    await addTestPhoto(guard),
  ]);
});

function readEntryTexts(path) {
  return Object.fromEntries(
    Object.entries(unzipSync(readFileSync(path))).map(([name, bytes]) => [
      name,
      strFromU8(bytes),
    ]),
  );
}

function writeTestFile(bytes) {
  const path = `${officer.rootDirectory}/${randomUUID()}`;
  writeFileSync(path, bytes);
  return path;
}

/** Returns the guard's file with headerChanges, and with laterParts after its valid part. */
async function buildEditedFile(headerChanges, laterParts = []) {
  const texts = readEntryTexts(await sendTestStaffFile(guard));
  const header = {
    ...JSON.parse(texts['staff.json']),
    partCount: 1 + laterParts.length,
    ...headerChanges,
  };
  texts['staff.json'] = JSON.stringify(header);
  laterParts.forEach((text, index) => (texts[`part-${index + 2}.json`] = text));
  return zipSync(
    Object.fromEntries(
      Object.entries(texts).map(([name, text]) => [name, strToU8(text)]),
    ),
    { level: 0 },
  );
}

it('carries every field of each type, but no photo or route, and leaves the own data alone', async () => {
  const records = RECORD_TYPES.map(type => buildTestRecord(type));
  await addSampleRoutes(guard, records, 1, 1);
  expect(records.some(({ track }) => track)).toBe(true);
  await insertSampleRecords(guard, records);
  const ownData = await readUserData(officer);
  const path = await sendTestStaffFile(guard);

  expect(await receiveStaffFile(officer, path)).toMatchObject({
    senderName: 'Guard 1',
    counts: { added: 6 },
  });
  expect(await receiveStaffFile(officer, path)).toMatchObject({
    counts: { added: 0, unchanged: 6 },
  });
  const author = {
    name: 'Guard 1',
    staffId: 'G-1',
    range: 'Sasan',
    beat: 'Beat 1',
  };
  expect(await listStaffRecords(officer)).toEqual(
    expect.arrayContaining(
      [tree, ...records].map(record => ({
        ...record,
        author,
        track: undefined,
        photos: undefined,
      })),
    ),
  );
  expect(readEntryTexts(path)['part-1.json']).not.toMatch(/sha256/);
  const fieldMatch = { name: 'village', value: 'talala' };
  expect(
    await countMatchingRecords(officer.database, {
      type: 'livestockKill',
      source: 'staff',
      fieldMatch,
    }),
  ).toBe(1);
  expect(await readUserData(officer)).toEqual(ownData);
  expect(await officer.database.execute('SELECT * FROM map_cells')).toEqual([]);
});

it('holds no coordinates when the location is left out', async () => {
  await insertSampleRecords(guard, [
    ...RECORD_TYPES.map(type =>
      buildTestRecord(type, {
        location: TEST_LOCATION,
        notes: 'At 21.1243, 70.8242',
      }),
    ),
    buildTestRecord('rescue', {
      action: 'treated_released',
      releasedAt: TEST_DATE_TIME,
      releaseLocation: TEST_LOCATION,
      events: [
        { kind: 'released', dateTime: TEST_DATE_TIME, location: TEST_LOCATION },
      ],
    }),
  ]);
  const path = await sendTestStaffFile(guard, { omitsCoordinates: true });
  expect(readEntryTexts(path)['part-1.json']).not.toMatch(/21\.12|70\.82/);
  expect((await receiveStaffFile(officer, path)).counts.added).toBe(7);

  const locatedPath = await sendTestStaffFile(guard);
  expect((await receiveStaffFile(officer, locatedPath)).counts.updated).toBe(7);
  expect((await receiveStaffFile(officer, path)).counts.updated).toBe(0);
});

it('files a record under the beat of its date, and counts no date to come as sent', async () => {
  const details = { ...buildGuardProfile(1), beat: 'New beat' };
  await saveProfile(guard, { details, transferDate: '2026-03-20' });
  const dateRange = { startDate: '2000-01-01', endDate: '2099-12-31' };
  await receiveStaffFile(
    officer,
    await sendTestStaffFile(guard, { dateRange }),
  );
  expect(await listStaffRecords(officer)).toMatchObject([
    { author: { beat: 'Beat 1' } },
  ]);
  const endDate = [toLocalDate(new Date()), '2026-03-10'].sort()[1];
  expect(await listStaffMembers(officer.database)).toMatchObject([
    { beat: 'New beat', periods: [{ ...dateRange, endDate }] },
  ]);
});

it('names the same records under two staff IDs, and changes or removes only those of one', async () => {
  await receiveStaffFile(officer, await sendTestStaffFile(guard));
  await saveProfile(guard, {
    details: { ...buildGuardProfile(1), staffId: 'G-2' },
  });
  await receiveStaffFile(officer, await sendTestStaffFile(guard));
  expect(await listMembersWithDuplicates(officer.database)).toHaveLength(2);

  const undoId = await removeStaffMember(officer, getMemberId('G-1'));
  expect(await listStaffMembers(officer.database)).toMatchObject([
    { staffId: 'G-2' },
  ]);
  expect(await listMembersWithDuplicates(officer.database)).toEqual([]);
  await undoChange(officer, undoId);

  await deleteRecord(guard, tree.id);
  await receiveStaffFile(officer, await sendTestStaffFile(guard));
  expect(await listStaffRecords(officer)).toMatchObject([
    { author: { staffId: 'G-1' } },
  ]);
});

it('refuses each bad file whole with its reason, and still opens the good one', async () => {
  const validBytes = Buffer.from(await buildEditedFile());
  const invalidRow = { record: { ...tree, girthCm: 'wide' }, versions: '' };
  const cases = [
    ['staffFileNotRecognized', ''],
    ['staffFileNotRecognized', zipSync({ 'manifest.json': strToU8('{}') })],
    ['staffFileDamaged', validBytes.subarray(0, -30)],
    [
      'staffFileDamaged',
      Buffer.from(
        validBytes.toString('latin1').replace('Teak', 'Teek'),
        'latin1',
      ),
    ],
    ['staffFileDamaged', await buildEditedFile({ partCount: 2 ** 40 })],
    ['staffFileDamaged', await buildEditedFile({}, ['{}'])],
    [
      'staffFileDamaged',
      await buildEditedFile({}, [JSON.stringify([invalidRow])]),
    ],
    [
      'staffFileDamaged',
      await buildEditedFile({
        sender: { name: 'a'.repeat(201), staffId: '1' },
      }),
    ],
    ['staffFileTooLarge', await buildEditedFile({}, [' '.repeat(4e6 + 1)])],
    ['staffFileTooNew', await buildEditedFile({ formatVersion: 2, sender: 1 })],
    ['staffFileOwn', readFileSync(await sendTestStaffFile(officer))],
  ];
  const otherGuard = await openPhone(buildGuardProfile(2));
  officer.adapters.documents.pickedPaths = [
    ...cases.map(([, bytes]) => writeTestFile(bytes)),
    `${officer.rootDirectory}/missing`,
    await sendTestStaffFile(otherGuard),
  ];
  const outcomes = await receiveStaffFiles(officer);
  expect(
    outcomes.map(({ error, senderName }) => error?.code ?? senderName),
  ).toEqual([...cases.map(([code]) => code), 'incomingUnreadable', 'Guard 2']);
  expect(await listStaffRecords(officer)).toEqual([]);
  expect(await listStaffMembers(officer.database)).toHaveLength(1);
});
