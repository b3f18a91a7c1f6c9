import fc from 'fast-check';
import { getNorthM, startTally } from './startTally';

const TREE_COUNT = 25;
/** A fix is current for 5 s, in which the walker covers 5 m. Trees are at least 25 m apart. */
const TOLERANCE_M = 6;

const rareFlag = fc.constantFrom(true, false, false, false);
const treePlanArbitrary = fc.record({
  distanceM: fc.integer({ min: 25, max: 60 }),
  strayInput: fc.constantFrom(
    'none',
    'species',
    'erasedKey',
    'replacedKey',
    'keptKey',
    'heightKey',
  ),
  /** The signal during each half of the walk, at the tree, and after leaving it. */
  hasGaps: fc.array(rareFlag, { minLength: 4, maxLength: 4 }),
  restartsBefore: rareFlag,
  restartsAfter: rareFlag,
  savesAtNextTree: rareFlag,
  correction: fc.constantFrom(
    'none',
    'none',
    'lastDigit',
    'wholeGirth',
    'savedTree',
  ),
});

const STRAY_INPUTS = {
  none: [],
  species: [tally => tally.changeField('species', 'Neem')],
  erasedKey: [
    tally => tally.typeKeys('girthCm', '7'),
    tally => tally.typeKeys('girthCm', '\b'),
  ],
  replacedKey: [
    tally => tally.typeKeys('girthCm', '7'),
    tally => tally.changeField('girthCm', '1'),
  ],
  keptKey: [tally => tally.typeKeys('girthCm', '1')],
  heightKey: [tally => tally.typeKeys('heightM', '1')],
};

/** Measures and saves one tree. Returns where it really stands, and whether Save asked. */
async function walkToTree(tally, plan, savedTrees) {
  const { receiver } = tally;
  function walkNorth(distanceM, durationS, hasGap) {
    receiver.hasSignal = !hasGap;
    return tally.walkNorth(distanceM, Math.ceil(durationS));
  }
  const [touchForm, tidyForm] = STRAY_INPUTS[plan.strayInput];
  touchForm?.(tally);
  await walkNorth(plan.distanceM / 2, plan.distanceM / 2, plan.hasGaps[0]);
  if (plan.restartsBefore) {
    await tally.restartApp();
  }
  await walkNorth(plan.distanceM / 2, plan.distanceM / 2, plan.hasGaps[1]);
  const expectedNorthM = receiver.northM;
  tidyForm?.(tally);
  tally.typeKeys('girthCm', '80');
  tally.typeKeys('heightM', '9');
  await walkNorth(0, 20, plan.hasGaps[2]);
  if (plan.restartsAfter) {
    await tally.restartApp();
  }
  if (plan.savesAtNextTree) {
    await walkNorth(30, 30, plan.hasGaps[3]);
  }
  if (plan.correction === 'savedTree' && savedTrees.length > 0) {
    await tally.correctTree(savedTrees.at(-1), { girthCm: 95 });
  }
  tally.typeKeys(
    'girthCm',
    { lastDigit: '\b5', wholeGirth: '\b\b\b90' }[plan.correction] ?? '',
  );
  // Without any position the form cannot be saved, so the user waits for one.
  await walkNorth(0, 1, false);
  const { question } = await tally.saveTree();
  return {
    expectedNorthM,
    isAsked: question.includes('position of this tree'),
  };
}

it.each([1, 2, 3, 4, 901, 902, 903, 904])(
  'gives no tree the position of another without asking, with seed %i',
  async seed => {
    const tally = await startTally();
    tally.changeField('species', 'Teak');
    tally.changeField('condition', 'healthy');
    tally.changeField('treeNumber', '1');
    const outcomes = [];
    for (const plan of fc.sample(treePlanArbitrary, {
      seed,
      numRuns: TREE_COUNT,
      unbiased: true,
    })) {
      outcomes.push({
        plan,
        ...(await walkToTree(tally, plan, await tally.listTrees())),
      });
    }

    const trees = await tally.listTrees();
    expect(
      trees.map(({ treeNumber, tallyId }) => [treeNumber, tallyId]),
    ).toEqual(outcomes.map((_outcome, index) => [String(index + 1), 'tally']));
    const silentOutcomes = outcomes
      .map((outcome, index) => ({
        ...outcome,
        actualNorthM: getNorthM(trees[index]),
      }))
      .filter(({ isAsked }) => !isAsked);
    expect(
      silentOutcomes.filter(
        ({ expectedNorthM, actualNorthM }) =>
          Math.abs(actualNorthM - expectedNorthM) > TOLERANCE_M,
      ),
    ).toEqual([]);
    // A form that always asked would pass the check above.
    expect(silentOutcomes.length).toBeGreaterThan(TREE_COUNT / 3);
  },
);
