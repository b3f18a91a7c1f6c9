import {
  buildTestRecord,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { createLocationInput } from '../geo/location';
import {
  createNextTreeValues,
  extendTally,
  incrementTreeNumber,
} from './tally';

it.each([
  ['9', '10'],
  ['A-009', 'A-010'],
  ['099', '100'],
  ['૧૨', '13'],
  ['12/7', '12/8'],
  ['7B', '8B'],
  ['12345678901234567890', '12345678901234567891'],
  ['A', ''],
  ['', ''],
])('advances tree number "%s" to "%s"', (treeNumber, expectedNumber) => {
  expect(incrementTreeNumber(treeNumber)).toBe(expectedNumber);
});

it('carries species and compartment to the next tree, and no measurement or location', () => {
  const tree = buildTestRecord('tree', {
    compartment: '12',
    treeNumber: '4',
    notes: 'Forked',
  });
  expect(createNextTreeValues(tree, extendTally(undefined, tree, {}))).toEqual({
    species: 'Teak',
    compartment: '12',
    treeNumber: '5',
    location: createLocationInput(null),
  });
});

it('keeps poor accuracy accepted after a tree with a good fix', () => {
  const poorFixTree = buildTestRecord('tree', {
    location: { ...TEST_LOCATION, accuracyM: 80 },
  });
  const goodFixTree = buildTestRecord('tree');
  expect(
    extendTally(extendTally(undefined, poorFixTree, {}), goodFixTree, {}),
  ).toEqual({
    recordIds: [poorFixTree.id, goodFixTree.id],
    isAccuracyAccepted: true,
  });
});
