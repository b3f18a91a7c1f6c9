import { cleanupAsync, render } from '@testing-library/react-native';
import { copyFileSync } from 'node:fs';
import { AppState, Platform } from 'react-native';
import { App } from '../../../App';
import { insertSampleRecords } from '../../../dev/sampleData/insertSampleRecords';
import { createAppRuntime } from '../../../src/services/appRuntime';
import { createNodeLocationAdapters } from '../../adapters/location';
import { createReading } from '../../support/createReading';
import { writeInputFiles } from '../../support/featureWrites';
import { openTestServices } from '../../support/openTestServices';
import { connectBackButton } from '../support/renderApp';
import { createScheduler } from './createScheduler';

const PHOTO_PATH = `${__dirname}/../../fixtures/exif-gps/gir.jpg`;
const DELAYED_ADAPTER_NAMES = [
  'files',
  'imageResizer',
  'pdfPrinter',
  'preferences',
  'zip',
];

/** Launches the app with a profile and no records. Its user walks north at 1 m/s. */
export async function startPhone() {
  const services = await openTestServices();
  const { adapters, rootDirectory } = services;
  await writeInputFiles(rootDirectory);
  copyFileSync(PHOTO_PATH, `${rootDirectory}/gir.jpg`);
  const { delayMethods, advanceClock, waitUntilIdle } = createScheduler();
  let northM = 0;
  let connection;

  const phone = {
    rootDirectory,
    documents: adapters.documents,
    /** Reads at once, beside the app's queue of statements. */
    database: {
      execute: (statement, parameters = []) =>
        connection.execute(statement, parameters),
    },
    fileStore: services.fileStore,
    /** Changes to each GPS reading, or null during a gap. */
    gpsChanges: {},
    loggedErrors: [],
    advanceClock,
    waitUntilIdle,
    restartProcess,
  };

  function createProcessAdapters() {
    return {
      ...adapters,
      ...createNodeLocationAdapters(),
      ...Object.fromEntries(
        DELAYED_ADAPTER_NAMES.map(name => [name, delayMethods(adapters[name])]),
      ),
      sql: {
        ...adapters.sql,
        async openConnection(databaseName) {
          connection = await adapters.sql.openConnection(databaseName);
          return delayMethods(connection);
        },
      },
    };
  }

  async function restartProcess() {
    await cleanupAsync();
    const nowMs = Date.now();
    // Drops the pending adapter calls too, as a kill does. It also resets the clock.
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    const runtime = createAppRuntime(createProcessAdapters());
    const { logError } = runtime.errorLog;
    runtime.errorLog.logError = (error, ...values) => {
      phone.loggedErrors.push(error);
      return logError(error, ...values);
    };
    runtime
      .openServices(() => undefined)
      .then(({ fileStore }) => Object.assign(phone, { adapters, fileStore }));
    setInterval(() => {
      const reading = createReading(northM++, 6);
      if (phone.gpsChanges) {
        runtime.adapters.gps.emitReading({ ...reading, ...phone.gpsChanges });
      }
    }, 1000);
    AppState.currentState = 'active';
    render(<App runtime={runtime} />);
    await waitUntilIdle();
  }

  Object.assign(Platform.constants, {
    Release: '14',
    Manufacturer: 'Test',
    Model: 'phone',
  });
  connectBackButton(adapters);
  adapters.camera.frameSize = { width: 240, height: 320 };
  await adapters.loadSkia();
  await insertSampleRecords(services, []);
  await restartProcess();
  return phone;
}
