import { createRandom } from '../../../dev/sampleData/random';
import { toDateTime } from '../../../src/domain/time/dateTime';
import { countRecordsByType } from '../../../src/repositories/records/recordRepository';
import { createSystemAction, SYSTEM_EVENTS } from './actions';
import { createPolicy } from './createPolicy';
import { createStepChecker } from './createStepChecker';
import { OPTIONAL_GOALS, REQUIRED_GOALS } from './goals';
import { assertNoError } from './invariants';
import { layOutScreen, readScreen } from './readScreen';

const STEPS_PER_GOAL = 30;
/** About four times what the required goals usually take. */
const MAX_REQUIRED_STEP_COUNT = 1200;
const INTERRUPTION_PROBABILITY = 0.1;
/** Outlasts the delay of the start-up sweep. */
const LAUNCH_DURATION_MS = 3500;

/**
 * Operates phone until every required goal is reached, every system event has occurred and
 * minStepCount steps are taken. Appends a line for each step to steps. Returns the names of the
 * required goals that it could not reach.
 */
export async function runWalk(phone, { seed, minStepCount, steps }) {
  const random = createRandom(seed);
  const chooseAction = createPolicy(phone, random);
  const openGoals = new Set(REQUIRED_GOALS);
  const openEventNames = new Set(Object.keys(SYSTEM_EVENTS));
  const checkStep = await createStepChecker(phone);

  async function runAction({ description, sendEvents }, note) {
    steps.push(
      `${steps.length} ${toDateTime(new Date())} ${description} (${note})`,
    );
    openEventNames.delete(description);
    await sendEvents();
    return description;
  }

  /** Runs action, at times with a second one before the app is idle. Returns the changed rows. */
  async function runStep(action, note) {
    const descriptions = [await runAction(action, note)];
    if (random.getFraction() < INTERRUPTION_PROBABILITY) {
      const delayMs = random.getInteger(1, 25);
      await phone.advanceClock(delayMs);
      assertNoError(phone, readScreen());
      const nextAction =
        random.getFraction() < 0.5
          ? chooseAction(readScreen(), null)
          : createSystemAction(
              phone,
              random.pickItem(['back', 'back', 'restart']),
            );
      descriptions.push(await runAction(nextAction, `after ${delayMs} ms`));
    }
    const hasRestarted = descriptions.at(-1) === 'restart';
    await phone.waitUntilIdle();
    layOutScreen();
    await phone.advanceClock(hasRestarted ? LAUNCH_DURATION_MS : 600);
    await phone.waitUntilIdle();

    return checkStep(descriptions);
  }

  async function chooseGoal() {
    const laterGoals =
      random.getFraction() < 0.3 ? REQUIRED_GOALS : OPTIONAL_GOALS;
    const goal = random.pickItem(
      openGoals.size > 0 ? [...openGoals] : laterGoals,
    );
    const recordCounts = await countRecordsByType(phone.database);
    return recordCounts[goal.recordType] === 0
      ? REQUIRED_GOALS.find(({ name }) => name === `save ${goal.recordType}`)
      : goal;
  }

  while (
    steps.length < (openGoals.size > 0 ? MAX_REQUIRED_STEP_COUNT : minStepCount)
  ) {
    const goal = await chooseGoal();
    const progress = { route: goal.route, routeIndex: 0 };
    for (let stepIndex = 0; stepIndex < STEPS_PER_GOAL; stepIndex++) {
      const isOnRoute =
        goal.isReached ||
        (progress.routeIndex < goal.route.length &&
          stepIndex < STEPS_PER_GOAL / 2);
      const action = chooseAction(readScreen(), isOnRoute ? progress : null);
      const changes = await runStep(action, goal.name);
      if (changes.some(change => goal.isReached?.(change))) {
        openGoals.delete(goal);
        break;
      }
    }
  }
  for (const eventName of openEventNames) {
    await runStep(createSystemAction(phone, eventName), 'last events');
  }
  return [...openGoals].map(({ name }) => name);
}
