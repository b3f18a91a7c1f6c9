import { openTestServices } from '../../../test/support/openTestServices';
import {
  buildTestRecord,
  saveTestRecord,
} from '../../../test/support/recordFixtures';
import {
  insertTestRecords,
  MARCH_2026,
} from '../../../test/support/reportFixtures';
import { countMatchingRecords } from '../records/recordListRepository';
import { isTreeNumberDuplicate, listCompartments } from './treeRepository';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

const isDuplicate = fields =>
  isTreeNumberDuplicate(services.database, buildTestRecord('tree', fields));

it.each([
  ['12', 'A-7', true],
  ['૧૨', 'a-૭', true],
  ['१२', 'A - 7\u200B', true],
  ['12', 'A-70', false],
  ['13', 'A-7', false],
  [null, 'A-7', false],
  ['12', null, false],
])(
  'compartment %p, number %p is a duplicate: %p',
  async (compartment, treeNumber, expected) => {
    await saveTestRecord(services, 'tree', {
      compartment: '૧૨',
      treeNumber: 'A-7',
    });
    await saveTestRecord(services, 'tree', { compartment: '12' });
    expect(await isDuplicate({ compartment, treeNumber })).toBe(expected);
  },
);

it('compares trees without a compartment within one day', async () => {
  await saveTestRecord(services, 'tree', { treeNumber: '1' });
  expect(await isDuplicate({ treeNumber: '1' })).toBe(true);
  expect(
    await isDuplicate({
      treeNumber: '1',
      observedAt: '2026-03-11T09:00:00+05:30',
    }),
  ).toBe(false);
});

it('asks about an edited tree only when its number changes', async () => {
  const saveTree = treeNumber =>
    saveTestRecord(services, 'tree', { compartment: '12', treeNumber });
  await saveTree('1');
  await saveTree('2');
  const tree = await saveTree('2');
  expect(await isDuplicate({ ...tree, girthCm: 90 })).toBe(false);
  expect(await isDuplicate({ ...tree, treeNumber: '1' })).toBe(true);
});

it('treats spellings that differ in digit script, spacing or case as one compartment', async () => {
  const { database } = services;
  await insertTestRecords(
    services,
    'tree',
    ['૧૨', '12', '12 ', '2', '120', '12 a', '12A', null].map(compartment => ({
      compartment,
    })),
  );
  const countTrees = compartment =>
    countMatchingRecords(database, { type: 'tree', compartment });
  expect(await listCompartments(database, MARCH_2026)).toEqual([
    '2',
    '12',
    '12A',
    '120',
  ]);
  expect(await Promise.all(['12', '૧૨', '12a', '7'].map(countTrees))).toEqual([
    3, 3, 2, 0,
  ]);
});
