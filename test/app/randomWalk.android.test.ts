import { runInThisContext } from 'node:vm';
import { createRandom } from '../../dev/sampleData/random';
import './support/renderApp';
import { runWalk } from './walk/runWalk';
import { startPhone } from './walk/startPhone';

const { WALK_SEED = 1, WALK_SEED_COUNT = 1, WALK_STEPS = 0 } = process.env;
const SEEDS = Array.from(
  { length: Number(WALK_SEED_COUNT) },
  (_, index) => Number(WALK_SEED) + index,
);
const PRINTED_STEP_COUNT = 40;
/** The walk ends by its own limits, however slow the machine is. */
const TIMEOUT_MS = 3_600_000;

// Jest's copy of `process` emits no events.
const realProcess = runInThisContext('process');

let mockRandom;
jest.mock('uuid', () => {
  const uuid = jest.requireActual('uuid');
  const createBytes = () =>
    Uint8Array.from({ length: 16 }, () => mockRandom.getInteger(0, 255));
  return { ...uuid, v4: () => uuid.v4({ random: createBytes() }) };
});

beforeEach(() => jest.useRealTimers());
afterAll(() => jest.useRealTimers());

it.each(SEEDS)(
  'shows no error and keeps counts, lists and files in agreement on the walk of seed %i',
  async seed => {
    mockRandom = createRandom(seed);
    const phone = await startPhone();
    const logRejection = error => phone.loggedErrors.push(error);
    const steps = [];
    realProcess.on('unhandledRejection', logRejection);
    try {
      const options = { seed, minStepCount: Number(WALK_STEPS), steps };
      const unreachedGoals = await runWalk(phone, options);
      expect(unreachedGoals).toEqual([]);
    } catch (error) {
      throw new Error(
        [
          `Replay: WALK_SEED=${seed} WALK_STEPS=${steps.length} npx jest randomWalk`,
          ...steps.slice(-PRINTED_STEP_COUNT),
          `${error.code ?? ''} ${error.stack}`,
        ].join('\n'),
      );
    } finally {
      realProcess.off('unhandledRejection', logRejection);
    }
  },
  TIMEOUT_MS,
);
