import fc from 'fast-check';
import assert from 'node:assert';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { createRandom } from '../../dev/sampleData/random';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { createTestArchive } from '../support/backupFixtures';
import { assertCleanStorage, readState } from './inspectStorage';
import { actionArbitrary, EMPTY_STATE, predictState } from './model';
import { runAction } from './runAction';

/** Enough actions that the process always reaches its kill point. */
const ACTION_COUNT = 100;
/** SQLite makes most calls, so file operations are drawn apart to get half of the kills. */
const CALL_GROUPS = [
  {
    functionNames: ['writeSync', 'fsyncSync', 'ftruncateSync'],
    maxCallIndex: 600,
  },
  {
    functionNames: [
      'writeFileSync',
      'copyFileSync',
      'renameSync',
      'mkdirSync',
      'rmSync',
    ],
    maxCallIndex: 80,
  },
];

async function createFirstArchive(rootDirectory, archivePath, seed) {
  const services = await openAppServices(createNodeAdapters(rootDirectory));
  let state = EMPTY_STATE;
  for (const action of fc
    .sample(actionArbitrary, { seed, numRuns: 20 })
    .filter(({ text }) => text)) {
    await runAction(services, action);
    state = predictState(state, action);
  }
  renameSync(await createTestArchive(services), archivePath);
  await services.database.close();
  return state;
}

/** Returns the number of actions that the process acknowledged before it was killed. */
function runCrashingProcess(options) {
  const nodeArguments = [
    '--require',
    'tsx/cjs',
    join(__dirname, 'crashingProcess.ts'),
    JSON.stringify(options),
  ];
  return new Promise((resolve, reject) =>
    execFile(process.execPath, nodeArguments, (error, stdout, stderr) =>
      error?.signal === 'SIGKILL'
        ? resolve(stdout.length)
        : reject(new Error(`The process ended without SIGKILL: ${stderr}`)),
    ),
  );
}

/** Inspects a copy, so that the next process has to recover from the crash itself. */
async function readRecoveredState(rootDirectory) {
  const copyDirectory = `${rootDirectory}-copy`;
  cpSync(rootDirectory, copyDirectory, { recursive: true });
  const services = await openAppServices(createNodeAdapters(copyDirectory));
  await services.sweepStorage();
  await assertCleanStorage(services);
  const state = await readState(services);
  await services.database.close();
  rmSync(copyDirectory, { recursive: true });
  return state;
}

/** Kills killCount processes in turn on one set of files. Returns the kind of each interrupted action. */
export async function runKillSeries(killCount, seed) {
  const workDirectory = mkdtempSync(join(tmpdir(), 'van-nondh-crash-'));
  const [rootDirectory, archivePath] = [
    join(workDirectory, 'app'),
    join(workDirectory, 'backup.zip'),
  ];
  const random = createRandom(seed);
  const archivedState = await createFirstArchive(
    rootDirectory,
    archivePath,
    seed,
  );
  const applyAction = (state, action) =>
    predictState(state, action, archivedState);
  const interruptedKinds = [];
  let state = archivedState;
  while (interruptedKinds.length < killCount) {
    const actions = fc.sample(actionArbitrary, {
      seed: random.getInteger(0, 1e9),
      numRuns: ACTION_COUNT,
    });
    const { functionNames, maxCallIndex } = random.pickItem(CALL_GROUPS);
    const killPoint = {
      functionNames,
      callIndex: random.getInteger(0, maxCallIndex),
    };
    const acknowledgedCount = await runCrashingProcess({
      rootDirectory,
      archivePath,
      actions,
      killPoint,
    });
    const acknowledgedState = actions
      .slice(0, acknowledgedCount)
      .reduce(applyAction, state);
    const action = actions[acknowledgedCount];
    const actualState = await readRecoveredState(rootDirectory);
    assert.ok(
      [acknowledgedState, applyAction(acknowledgedState, action)].some(
        expectedState => isDeepStrictEqual(actualState, expectedState),
      ),
      `seed ${seed}, kill ${interruptedKinds.length}: ${JSON.stringify({ acknowledgedState, action, actualState })}`,
    );
    interruptedKinds.push(
      action.kind === 'save' && acknowledgedState.records[action.id]
        ? 'edit'
        : action.kind,
    );
    state = actualState;
  }
  rmSync(workDirectory, { recursive: true });
  return interruptedKinds;
}
