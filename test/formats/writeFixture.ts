// Usage: npx tsx test/formats/writeFixture.ts test/formats/version<N>
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { mock } from 'node:test';
import { format } from 'prettier';
import { loadPatrol } from '../../src/repositories/patrol/patrolRepository';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  createTestArchive,
  populateUserData,
  readUserData,
} from '../support/backupFixtures';
import {
  FEATURE_WRITE_TIME_MS,
  FEATURE_WRITES,
  RUNNING_PATROL_WRITES,
  runWrites,
  writeInputFiles,
} from '../support/featureWrites';
import { readUserTables } from '../support/inspectUserTables';
import { addOptionalFields } from './addOptionalFields';

const MONTH_END_MS = Date.parse('2026-03-31T18:00:00+05:30');

process.env.TZ = 'Asia/Kolkata';
mock.timers.enable({ apis: ['Date'], now: FEATURE_WRITE_TIME_MS });

async function writeUserData(adapters) {
  const inputDirectory = adapters.files.cacheDirectory;
  const services = {
    ...(await openAppServices(adapters)),
    rootDirectory: inputDirectory,
  };
  await writeInputFiles(inputDirectory);
  await populateUserData(services);
  await runWrites(
    services,
    [...Object.values(FEATURE_WRITES).flat(), ...RUNNING_PATROL_WRITES],
    {
      inputDirectory,
      advanceClock: durationMs => mock.timers.tick(durationMs),
    },
  );
  mock.timers.setTime(MONTH_END_MS);
  await addOptionalFields(services);
  await services.patrolRecorder.close();
  await services.database.close();
}

async function writeFixture(outputDirectory) {
  // Fails when the directory exists, so a released fixture is never replaced.
  mkdirSync(outputDirectory);
  const adapters = createNodeAdapters(outputDirectory);
  await writeUserData(adapters);
  // A launch ends each Undo, and its sweep deletes the files that they held.
  const services = await openAppServices(adapters);
  await services.sweepStorage();
  renameSync(
    await createTestArchive(services),
    `${outputDirectory}/backup.zip`,
  );
  const { overlays, rowStates, recordCounts, preferences } =
    await readUserData(services);
  const expectedData = {
    overlays,
    rowStates,
    recordCounts,
    preferences,
    tables: await readUserTables(services.database),
    runningPatrol: await loadPatrol(services.database),
  };
  writeFileSync(
    `${outputDirectory}/expected.json`,
    await format(JSON.stringify(expectedData), { parser: 'json' }),
  );
  await services.database.close();
  rmSync(adapters.files.cacheDirectory, { recursive: true });
}

writeFixture(resolve(process.argv[2]));
