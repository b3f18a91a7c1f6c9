import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../../App';
import { insertSampleRecords } from '../../../dev/sampleData/insertSampleRecords';
import { loadNodeSkia } from '../../../test/adapters/photos/loadNodeSkia';
import { listCurrentFileIds } from '../../../test/support/listCurrentFileIds';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
} from '../../../test/support/recordFixtures';
import { writeDraft } from '../../repositories/forms/draftRepository';
import { createAppRuntime } from '../../services/appRuntime';

async function pressControl(testId) {
  const control = await screen.findByTestId(testId, {}, { timeout: 60000 });
  await act(async () => fireEvent.press(control));
}

async function openTreeForm(photoCount = 0) {
  const services = await openTestServices();
  await insertSampleRecords(services, []);
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => addTestPhoto(services)),
  );
  await writeDraft(services.database, buildTestDraft('tree', { photos }));
  await services.database.close();
  render(<App runtime={createAppRuntime(services.adapters)} />);
  await pressControl('open-drafts');
  await screen.findByTestId('photo-camera');
  return { ...services.adapters, services };
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

// Compiling WebAssembly takes real time, which fake timers do not wait for.
beforeAll(loadNodeSkia);

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

it('prompts only on a tap, and after a refusal offers the gallery and a way to allow the camera', async () => {
  const { camera } = await openTreeForm();
  expect(camera.promptCount).toBe(0);

  camera.promptAnswer = 'denied';
  await pressControl('photo-camera');
  await screen.findByText('Allow camera');
  expect(screen.queryByTestId('photo-camera')).toBeNull();
  expect(screen.getByTestId('photo-gallery')).toBeEnabled();

  camera.promptAnswer = 'blocked';
  await pressControl('camera-allow');
  await screen.findByText('Open settings');
  expect(camera).toMatchObject({ promptCount: 2, settingsOpenCount: 0 });

  await pressControl('camera-allow');
  expect(camera).toMatchObject({ promptCount: 2, settingsOpenCount: 1 });
  act(() => camera.setPermission('granted'));
  expect(await screen.findByTestId('photo-camera')).toBeEnabled();
});

it('starts with the flash off, flips, and stops in the background', async () => {
  const { camera } = await openTreeForm();
  await pressControl('photo-camera');
  await screen.findByTestId('camera-shutter');
  const flashModes = [];
  for (let tapCount = 0; tapCount < 5; tapCount++) {
    flashModes.push(camera.previewProps.flashMode);
    await pressControl('camera-flash');
  }
  expect(flashModes).toEqual(['off', 'auto', 'on', 'torch', 'off']);

  await pressControl('camera-flip');
  expect(camera.previewProps).toMatchObject({
    position: 'front',
    flashMode: 'off',
    isActive: true,
  });
  await changeAppState('background');
  expect(camera.previewProps.isActive).toBe(false);
});

async function openCamera() {
  await pressControl('photo-camera');
  fireEvent(await screen.findByTestId('camera-preview'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
}

/** Presses the shutter and closes the camera. The photo is written once the result is called. */
async function startSlowCapture(files) {
  await openCamera();
  let finishWrite;
  const resumePromise = new Promise(resolve => (finishWrite = resolve));
  const { writeBase64 } = files;
  files.writeBase64 = (...parameters) =>
    resumePromise.then(() => writeBase64(...parameters));
  await pressControl('camera-shutter');
  await pressControl('header-back');
  return finishWrite;
}

const findText = text => screen.findByText(text, {}, { timeout: 60000 });

it('takes one photo when the shutter is tapped twice, and stays open', async () => {
  const { services } = await openTreeForm();
  await openCamera();
  const shutter = screen.getByTestId('camera-shutter');
  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await findText('1 of 6');
  await waitFor(() => expect(shutter).toBeEnabled());
  expect(await listCurrentFileIds(services)).toHaveLength(1);
});

it('counts a photo that is still being written, so a form never gets a seventh or saves without it', async () => {
  const { files } = await openTreeForm(5);
  const finishWrite = await startSlowCapture(files);
  await findText('Saving the photo…');
  for (const testId of ['photo-camera', 'photo-gallery', 'record-save']) {
    expect(screen.getByTestId(testId)).toBeDisabled();
  }
  finishWrite();
  await findText('To add another photo, delete one first.');
  expect(screen.getAllByTestId('photo-thumbnail')).toHaveLength(6);
  await waitFor(() => expect(screen.getByTestId('record-save')).toBeEnabled());
});

it('keeps a photo on Home when its form was closed during the write', async () => {
  const { files } = await openTreeForm();
  const finishWrite = await startSlowCapture(files);
  await pressControl('header-back');
  finishWrite();
  expect(await findText('1 photo to file')).toBeVisible();
});
