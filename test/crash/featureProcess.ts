// Runs the writes of one feature with a fixed clock and fixed ids, so that every run stores the
// same rows. Reports its state at the start and after each write.
import { mock } from 'node:test';
import { v5 as createNamedUuid } from 'uuid';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  FEATURE_WRITE_TIME_MS,
  FEATURE_WRITES,
  runWrites,
} from '../support/featureWrites';
import { hashUserData } from './inspectStorage';
import {
  FILE_FUNCTION_NAMES,
  killOnCall,
  sendToParent,
  SQLITE_FUNCTION_NAMES,
} from './killOnCall';

const { rootDirectory, inputDirectory, featureName, killPoint } = JSON.parse(
  process.argv[2],
);

let uuidCount = 0;
crypto.randomUUID = () =>
  createNamedUuid(`${featureName}/${uuidCount++}`, createNamedUuid.URL);
mock.timers.enable({ apis: ['Date'], now: FEATURE_WRITE_TIME_MS });

async function runFeature() {
  const services = await openAppServices(createNodeAdapters(rootDirectory));
  await services.sweepStorage();
  const calledNames = [];
  let writeIndex = -1;
  async function reportState() {
    const hash = await hashUserData(services);
    sendToParent({ hash, calledNames: calledNames.splice(0) });
    writeIndex++;
  }
  await reportState();
  killOnCall([...SQLITE_FUNCTION_NAMES, ...FILE_FUNCTION_NAMES], name => {
    const callIndex = calledNames.push(name) - 1;
    return (
      writeIndex === killPoint?.writeIndex && callIndex === killPoint.callIndex
    );
  });
  await runWrites({ ...services, rootDirectory }, FEATURE_WRITES[featureName], {
    inputDirectory,
    advanceClock: durationMs => mock.timers.tick(durationMs),
    afterWrite: reportState,
  });
  process.exit();
}

runFeature();
