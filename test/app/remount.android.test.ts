import { cleanupAsync, waitFor } from '@testing-library/react-native';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { createAppRuntime } from '../../src/services/appRuntime';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { createRootDirectory } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import { findView, mountApp, pressViews } from './support/renderApp';

it('keeps the connection and a background watch while the activity is destroyed', async () => {
  const adapters = createNodeAdapters(createRootDirectory());
  const { gps, sql } = adapters;
  const openSpy = jest.spyOn(sql, 'openConnection');
  const runtime = createAppRuntime(adapters);
  const services = await runtime.openServices(jest.fn());
  await insertSampleRecords(services, []);

  mountApp(runtime);
  await findView('home');
  const releaseWatch = services.gpsTracker.acquireWatch({
    runsInBackground: true,
  });
  await waitFor(() => expect(gps.activeWatch).not.toBeNull());
  await cleanupAsync();
  gps.emitReading();
  expect(services.gpsTracker.getCurrentFix()).not.toBeNull();
  await saveTestRecord(services, 'tree');

  mountApp(runtime);
  const tile = await findView('tile-tree');
  await waitFor(() => expect(tile).toHaveTextContent(/1/));
  await pressViews('tile-tree', 'record-add');
  await findView('field-girthCm');
  expect(openSpy).toHaveBeenCalledTimes(1);
  expect(gps.watchStartCount).toBe(1);

  releaseWatch();
  expect(gps.activeWatch).not.toBeNull();
  await cleanupAsync();
  expect(gps.activeWatch).toBeNull();
  await runtime.closeServices();
});
