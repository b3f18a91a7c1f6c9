import fc from 'fast-check';
import assert from 'node:assert';
import { cpSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { createRandom } from '../../dev/sampleData/random';
import { findLastBackup } from '../../src/domain/backup/backupStatus';
import { loadBackupStatus } from '../../src/repositories/backup/backupRepository';
import { createRestoreTarget } from '../../src/services/backup/restore/restoreTarget';
import { getStoreRoot } from '../../src/services/storage/directories';
import { restoreFromDrive } from '../../src/usecases/backup/restoreFromDrive';
import { createTestArchive, createTestTask } from '../support/backupFixtures';
import { startFakeDrive } from '../support/startFakeDrive';
import { buildProcess } from './buildProcess';
import { readState, recoverServices } from './inspectStorage';
import { FILE_FUNCTION_NAMES, SQLITE_FUNCTION_NAMES } from './killOnCall';
import { actionArbitrary, EMPTY_STATE, predictState } from './model';
import { runAction } from './runAction';

/** Enough actions that the process always reaches its kill point. */
const ACTION_COUNT = 400;
const CALL_GROUPS = [
  { functionNames: SQLITE_FUNCTION_NAMES, maxCallIndex: 600 },
  { functionNames: FILE_FUNCTION_NAMES, maxCallIndex: 80 },
];

/** The kills take turns: anywhere, in a merge, anywhere, in an upload. */
const TARGETED_KINDS = [undefined, 'merge', undefined, 'upload'];
/** A targeted kill counts few actions, so it must come sooner. */
const TARGETED_CALL_SHARE = 0.25;

async function createFirstArchive(rootDirectory, archivePath, seed) {
  const services = await recoverServices(rootDirectory);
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

/** Inspects a copy, so that the next process has to recover from the crash itself. */
async function readRecoveredState(rootDirectory, drive, account) {
  const copyDirectory = `${rootDirectory}-copy`;
  cpSync(rootDirectory, copyDirectory, { recursive: true });
  const services = await recoverServices(copyDirectory);
  const state = await readState(services);
  const { lastBackups, pendingArchive } = await loadBackupStatus(
    services.database,
  );
  let actualDriveState = null;
  if (account.files.size > 0) {
    drive.connectAdapters(services.adapters, account);
    // Without its own photos, the phone cannot fill a gap in the backup.
    rmSync(getStoreRoot(services.adapters.files), {
      recursive: true,
      force: true,
    });
    await restoreFromDrive(createRestoreTarget(services), createTestTask());
    actualDriveState = await readState(services);
  }
  await services.database.close();
  rmSync(copyDirectory, { recursive: true });
  // An upload that the app shows as unfinished may have arrived, beside the last backup.
  const isDriveCurrent =
    !pendingArchive &&
    findLastBackup(lastBackups, 'drive')?.hasChanges === false;
  return { actualState: state, actualDriveState, isDriveCurrent };
}

async function killProcesses(killCount, seed, drive) {
  const workDirectory = mkdtempSync(join(tmpdir(), 'van-nondh-crash-'));
  const [rootDirectory, archivePath] = [
    join(workDirectory, 'app'),
    join(workDirectory, 'backup.zip'),
  ];
  const runProcess = await buildProcess('crashingProcess.ts', workDirectory);
  const random = createRandom(seed);
  const archivedState = await createFirstArchive(
    rootDirectory,
    archivePath,
    seed,
  );
  const applyAction = (state, action) =>
    predictState(state, action, archivedState);
  const account = drive.createAccount();
  const interruptedKinds = [];
  let driveState = null;
  let state = archivedState;
  while (interruptedKinds.length < killCount) {
    const actionKind =
      TARGETED_KINDS[interruptedKinds.length % TARGETED_KINDS.length];
    const actions = fc
      .sample(actionArbitrary, {
        seed: random.getInteger(0, 1e9),
        numRuns: ACTION_COUNT,
      })
      .flatMap(action =>
        actionKind ? [action, { kind: actionKind }] : action,
      );
    const { functionNames, maxCallIndex } = random.pickItem(CALL_GROUPS);
    const killPoint = {
      functionNames,
      actionKind,
      callIndex: random.getInteger(
        0,
        maxCallIndex * (actionKind ? TARGETED_CALL_SHARE : 1),
      ),
    };
    const { length: acknowledgedCount } = await runProcess({
      rootDirectory,
      archivePath,
      drive: { apiUrl: drive.apiUrl, accountName: account.name },
      actions,
      killPoint,
    });
    let acknowledgedState = state;
    for (const action of actions.slice(0, acknowledgedCount)) {
      acknowledgedState = applyAction(acknowledgedState, action);
      driveState = action.kind === 'upload' ? acknowledgedState : driveState;
    }
    const action = actions[acknowledgedCount];
    const { actualState, actualDriveState, isDriveCurrent } =
      await readRecoveredState(rootDirectory, drive, account);
    assert.ok(
      [acknowledgedState, applyAction(acknowledgedState, action)].some(
        expectedState => isDeepStrictEqual(actualState, expectedState),
      ),
      `seed ${seed}, kill ${interruptedKinds.length}: ${JSON.stringify({ acknowledgedState, action, actualState })}`,
    );
    const expectedDriveStates = isDriveCurrent
      ? [actualState]
      : [driveState, action.kind === 'upload' && actualState];
    assert.ok(
      expectedDriveStates.some(expectedState =>
        isDeepStrictEqual(actualDriveState, expectedState),
      ),
      `seed ${seed}, kill ${interruptedKinds.length}: ${JSON.stringify({ expectedDriveStates, actualDriveState })}`,
    );
    driveState = actualDriveState;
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

/** Kills killCount processes in turn on one set of files and one Drive. Returns the kind of each interrupted action. */
export async function runKillSeries(killCount, seed) {
  const drive = await startFakeDrive();
  return killProcesses(killCount, seed, drive).finally(drive.stopServer);
}
