import { openTestServices } from '../../test/support/openTestServices';
import {
  insertTestRecords,
  MARCH_2026,
} from '../../test/support/reportFixtures';
import { listCompartments } from './compartmentRepository';
import { countMatchingRecords } from './recordListRepository';

it('treats spellings that differ in digit script, spacing or case as one compartment', async () => {
  const services = await openTestServices();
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
