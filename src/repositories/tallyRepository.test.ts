import { openTestServices } from '../../test/support/openTestServices';
import {
  buildTestRecord,
  saveTestRecord,
} from '../../test/support/recordFixtures';
import { deleteRecord } from '../usecases/deleteRecord';
import { isTreeNumberDuplicate, loadTallyProgress } from './tallyRepository';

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

it('counts the trees of a tally that still exist, and lists the newest first', async () => {
  const trees = [];
  for (const treeNumber of ['1', '2', '3']) {
    trees.push(await saveTestRecord(services, 'tree', { treeNumber }));
  }
  await saveTestRecord(services, 'tree');
  await deleteRecord(services, trees[1].id);
  expect(
    await loadTallyProgress(
      services.database,
      trees.map(({ id }) => id),
    ),
  ).toEqual({
    treeCount: 2,
    lastTrees: [trees[2], trees[0]],
  });
});
