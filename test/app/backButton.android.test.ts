import { act, waitFor } from '@testing-library/react-native';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { setUpFakeDrive } from '../backup/setUpFakeDrive';
import { createTestArchive, populateUserData } from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { TEST_DATE_TIME, TEST_LOCATION } from '../support/recordFixtures';
import { insertTestRecords } from '../support/reportFixtures';
import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
  typeText,
} from './support/renderApp';
import { pressBackButton } from './support/systemEvents';

const drive = setUpFakeDrive();

/** Delays the matching calls of a method until resumeCalls is called. */
function suspendCalls(target, methodName, isMatch = () => true) {
  const callMethod = target[methodName];
  const suspension = { callCount: 0 };
  const resumption = new Promise(
    resolve => (suspension.resumeCalls = () => act(async () => resolve())),
  );
  target[methodName] = async (...parameters) => {
    if (isMatch(...parameters)) {
      suspension.callCount += 1;
      await resumption;
    }
    return callMethod(...parameters);
  };
  suspension.waitForCall = () =>
    waitFor(() => expect(suspension.callCount).toBeGreaterThan(0));
  return suspension;
}

it('closes a sheet, then its screen, and leaves the app only from Home', async () => {
  await renderApp(populateUserData);
  await pressViews('tile-tree', 'filter-custom');
  await expectView('filter-apply');
  expect(await pressBackButton()).toBe(true);
  await expectView('record-list');
  expect(await pressBackButton()).toBe(true);
  await expectView('home');
  expect(await pressBackButton()).toBe(false);
});

it('cancels a dialog and keeps the sheet below it', async () => {
  await renderApp(populateUserData);
  await pressViews('open-map', 'map-overlays', 'overlay-remove');
  await expectView('dialog');
  await pressBackButton();
  await expectNoView('dialog');
  await expectView('overlay-row');
});

it('closes a screen that covers an open sheet, and keeps the sheet', async () => {
  await renderApp(services =>
    insertTestRecords(services, 'rescue', [
      {
        events: [
          {
            kind: 'released',
            dateTime: TEST_DATE_TIME,
            location: TEST_LOCATION,
          },
        ],
      },
    ]),
  );
  await pressViews(
    'recent-record',
    'step-released',
    'releaseLocation-line',
    'releaseLocation-pick-on-map',
  );
  await expectView('map-use-point');
  await pressBackButton();
  await expectView('event-save');
});

it('keeps the profile popup of the first launch open', async () => {
  await renderApp(() => undefined);
  await typeText('field-name', 'Test Forester');
  expect(await pressBackButton()).toBe(true);
  await pressViews('profile-restore');
  await expectView('restore');
  await pressBackButton();
  expect(await findView('field-name')).toHaveDisplayValue('Test Forester');
});

it('asks before closing a changed profile popup', async () => {
  await renderApp();
  await pressViews('open-settings', 'open-profile');
  await typeText('field-range', 'Talala');
  await pressBackButton();
  await expectView('dialog');
  await pressBackButton();
  expect(await findView('field-range')).toHaveDisplayValue('Talala');
  await pressBackButton();
  await pressViews('dialog-confirm');
  await expectView('settings');
});

it('releases the camera and returns to the unchanged form', async () => {
  const { camera } = await renderApp();
  await pressViews('tile-tree', 'record-add');
  await typeText('field-girthCm', '120');
  await pressViews('photo-camera');
  await expectView('camera');
  await pressBackButton();
  expect(await findView('field-girthCm')).toHaveDisplayValue('120');
  expect(camera.previewProps).toBeNull();
});

it('declines the question of a restore, but does not interrupt a running one', async () => {
  const source = await openTestServices();
  await populateUserData(source);
  const archivePath = await createTestArchive(source);
  const { documents, zip } = await renderApp();
  documents.pickedPaths = [archivePath];
  await pressViews('open-settings', 'restore-file');
  await expectView('restore-merge');
  await pressBackButton();
  await pressViews('header-back');
  expect(await findView('count-tree')).toHaveTextContent('0');

  await pressViews('open-settings', 'restore-file', 'restore-replace');
  await expectView('dialog');
  const extraction = suspendCalls(zip, 'extractEntries');
  await pressViews('dialog-confirm');
  await extraction.waitForCall();
  expect(await pressBackButton()).toBe(true);
  await expectView('backup-panel');
  await extraction.resumeCalls();
  await pressViews('header-back');
  expect(await findView('count-tree')).toHaveTextContent('1');
});

it('is ignored while a backup is packed, and then closes its delivery panel', async () => {
  const { zip, documents } = await renderApp();
  const packing = suspendCalls(zip, 'createArchive');
  await pressViews('open-settings', 'backup-file');
  await packing.waitForCall();
  expect(await pressBackButton()).toBe(true);
  await packing.resumeCalls();
  await expectView('file-save');
  await pressBackButton();
  await expectView('settings');
  expect(documents.savedFiles).toEqual([]);
});

it('moves an upload to the background, where it finishes', async () => {
  const { http } = await renderApp(async services => {
    drive.server.connectAdapters(services.adapters, drive.account);
    await insertSampleRecords(services, []);
  });
  const upload = suspendCalls(
    http,
    'sendRequest',
    ({ method }) => method === 'PUT',
  );
  await pressViews('open-settings', 'backup-drive');
  await upload.waitForCall();
  await expectView('backup-background');
  await pressBackButton();
  await expectView('backup-running');
  await upload.resumeCalls();
  await expectView('backup-result');
  expect(drive.listFileIds()).toHaveLength(1);
});
