import assert from 'node:assert';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { createRandom } from '../../dev/sampleData/random';
import { FEATURE_WRITES, writeInputFiles } from '../support/featureWrites';
import { buildProcess } from './buildProcess';
import { hashUserData, recoverServices } from './inspectStorage';

export const FEATURE_NAMES = Object.keys(FEATURE_WRITES);

/** Runs each feature without a kill, after the previous one. Keeps a copy of its starting files. */
async function recordReferenceRuns(runProcess, workDirectory) {
  const rootDirectory = join(workDirectory, 'reference');
  const services = await recoverServices(rootDirectory);
  await insertSampleRecords(services, []);
  await services.database.close();
  const runs = [];
  for (const featureName of FEATURE_NAMES) {
    const startDirectory = join(workDirectory, featureName);
    cpSync(rootDirectory, startDirectory, { recursive: true });
    const reports = await runProcess({ rootDirectory, featureName });
    reports.forEach(({ hash }, index) =>
      assert.notStrictEqual(
        hash,
        reports[index + 1]?.hash,
        `Write ${index} of ${featureName} changes nothing`,
      ),
    );
    runs.push({ featureName, startDirectory, reports });
  }
  return runs;
}

/** Draws the function first, so that a rare call, such as a rename or a sync, is hit often. */
function chooseKillPoint(random, reports) {
  const writeIndex = random.getInteger(0, reports.length - 2);
  const { calledNames } = reports[writeIndex + 1];
  const functionName = random.pickItem([...new Set(calledNames)]);
  const callIndex = random.pickItem(
    [...calledNames.keys()].filter(
      index => calledNames[index] === functionName,
    ),
  );
  return { writeIndex, callIndex };
}

/**
 * Kills killCount processes in the writes of the features in turn. Every row must then be as an
 * uninterrupted run has it before or after that write. Returns the feature of each kill.
 */
export async function runFeatureKills(killCount, seed) {
  const workDirectory = mkdtempSync(join(tmpdir(), 'van-nondh-crash-'));
  const rootDirectory = join(workDirectory, 'app');
  const runBundle = await buildProcess('featureProcess.ts', workDirectory);
  const runProcess = options =>
    runBundle({ ...options, inputDirectory: workDirectory });
  await writeInputFiles(workDirectory);
  const runs = await recordReferenceRuns(runProcess, workDirectory);
  const random = createRandom(seed);
  const interruptedNames = [];
  while (interruptedNames.length < killCount) {
    const { featureName, startDirectory, reports } =
      runs[interruptedNames.length % runs.length];
    const killPoint = chooseKillPoint(random, reports);
    cpSync(startDirectory, rootDirectory, { recursive: true });
    await runProcess({ rootDirectory, featureName, killPoint });
    const services = await recoverServices(rootDirectory);
    const actualHash = await hashUserData(services);
    assert.ok(
      reports
        .slice(killPoint.writeIndex, killPoint.writeIndex + 2)
        .some(({ hash }) => hash === actualHash),
      `seed ${seed}: ${JSON.stringify(killPoint)} of ${featureName} left a partial write in ${rootDirectory}`,
    );
    await services.database.close();
    rmSync(rootDirectory, { recursive: true });
    interruptedNames.push(featureName);
  }
  rmSync(workDirectory, { recursive: true });
  return interruptedNames;
}
