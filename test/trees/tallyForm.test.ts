import { createLocationInput } from '../../src/domain/location/location';
import { saveTallyHeading } from '../../src/usecases/trees/changeTally';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import { getNorthM, startTally } from './startTally';

const POSITION_QUESTION = 'Is this the position of this tree?';

let tally, firstTree;

function measureTree() {
  tally.typeKeys('girthCm', '80');
  tally.typeKeys('heightM', '9');
}

function saveMeasuredTree() {
  measureTree();
  return tally.saveTree();
}

async function expectSilentSaveAt(expectedNorthM) {
  const { question, tree } = await tally.saveTree();
  expect(tree.id).not.toBe(firstTree.id);
  expect([question, getNorthM(tree)]).toEqual(['', expectedNorthM]);
  return tree;
}

beforeEach(async () => {
  tally = await startTally(services =>
    saveTallyHeading(services, { heading: { id: 'tally', compartment: '20' } }),
  );
  tally.changeField('species', 'Teak');
  tally.changeField('condition', 'dead');
  tally.changeField('treeNumber', '2');
  firstTree = (await saveMeasuredTree()).tree;
});

it('carries species, condition and compartment through a restart, and no measurement or position', async () => {
  const expectedValues = {
    species: 'Teak',
    condition: 'dead',
    compartment: '20',
    treeNumber: '3',
    girthCm: '',
    heightM: '',
    location: createLocationInput(null),
  };
  expect(tally.getValues()).toMatchObject(expectedValues);
  await tally.restartApp();
  await tally.walkNorth(0, 2);
  expect(tally.getValues()).toMatchObject(expectedValues);
});

it.each([
  [
    'a tap on a species',
    () => tally.changeField('species', 'Neem'),
    () => undefined,
  ],
  [
    'a stray key that is erased',
    () => tally.typeKeys('girthCm', '5'),
    () => tally.typeKeys('girthCm', '\b'),
  ],
  [
    'a stray key that is typed over',
    () => tally.typeKeys('girthCm', '5'),
    () => tally.changeField('girthCm', '1'),
  ],
])(
  'takes the time and position of the measurement after %s',
  async (_action, touchForm, tidyForm) => {
    touchForm();
    await tally.walkNorth(55, 60);
    tidyForm();
    measureTree();
    await tally.walkNorth(30, 60);
    expect((await expectSilentSaveAt(55)).observedAt).toContain('T09:01');
  },
);

it('waits for a new fix after a gap of 15 s', async () => {
  tally.receiver.hasSignal = false;
  await tally.walkNorth(33, 15);
  measureTree();
  await tally.walkNorth(0, 18);
  tally.receiver.hasSignal = true;
  await tally.walkNorth(0, 1);
  await expectSilentSaveAt(33);
});

it('asks about a fix that came over 20 s after the girth, also after a restart', async () => {
  tally.receiver.hasSignal = false;
  await tally.walkNorth(33, 15);
  measureTree();
  await tally.walkNorth(30, 20);
  tally.receiver.hasSignal = true;
  await tally.walkNorth(0, 1);
  await tally.restartApp();
  expect((await tally.saveTree()).question).toContain(POSITION_QUESTION);
});

it.each([
  ['erased by key', ['8', '', '9', '90']],
  ['cleared at once', ['', '9', '90']],
  ['typed over', ['9', '90']],
])(
  'asks when a girth that got no fix is %s at the next tree',
  async (_action, girthTexts) => {
    tally.receiver.hasSignal = false;
    await tally.walkNorth(33, 15);
    measureTree();
    await tally.walkNorth(30, 30);
    girthTexts.forEach(text => tally.changeField('girthCm', text));
    tally.receiver.hasSignal = true;
    await tally.walkNorth(0, 1);
    expect((await tally.saveTree()).question).toContain(POSITION_QUESTION);
  },
);

it('lets one Accept cover fixes up to twice as poor, without creeping', async () => {
  const isAsked = [];
  for (const accuracyM of [60, 120, 5, 110, 121, 2000]) {
    tally.receiver.accuracyM = accuracyM;
    await tally.walkNorth(0, 1);
    isAsked.push((await saveMeasuredTree()).question !== '');
  }
  expect(isAsked).toEqual([true, false, false, false, true, true]);
});

it('follows a correction of the last tree, except in what the user has typed', async () => {
  await tally.correctTree(firstTree, { treeNumber: '102', compartment: '21' });
  expect(tally.getValues()).toMatchObject({
    treeNumber: '103',
    compartment: '21',
  });
  measureTree();
  tally.changeField('treeNumber', '500');
  await tally.restartApp();
  await tally.correctTree(firstTree, {
    treeNumber: '7',
    compartment: '22',
    species: 'Neem',
  });
  expect(tally.getValues()).toMatchObject({
    treeNumber: '500',
    compartment: '22',
    species: 'Teak',
  });
});

it('keeps the date and takes no GPS while an earlier tally is copied in', async () => {
  const observedAt = '2027-01-05T10:00:00+05:30';
  tally.changeField('observedAt', observedAt);
  tally.changeField('location', {
    ...createLocationInput(null),
    typedText: '21.5, 70.5',
  });
  expect((await saveMeasuredTree()).tree).toMatchObject({
    observedAt,
    location: { lat: 21.5 },
  });
  await tally.restartApp();
  await tally.walkNorth(0, 2);
  measureTree();
  await tally.walkNorth(0, 2);
  expect(tally.getValues()).toMatchObject({
    observedAt,
    location: createLocationInput(null),
  });
});

it('resumes in metres after the unit is changed', async () => {
  measureTree();
  await tally.restartApp(services =>
    updatePreferences(services, { girthUnit: 'm' }),
  );
  expect(tally.getValues().girthCm).toBe('0.8');
  expect((await tally.saveTree()).tree.girthCm).toBe(80);
  await tally.walkNorth(0, 1);
  tally.typeKeys('girthCm', '1.2');
  tally.typeKeys('heightM', '9');
  expect((await tally.saveTree()).tree.girthCm).toBe(120);
});
