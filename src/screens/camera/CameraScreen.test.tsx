import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../../App';
import { insertSampleRecords } from '../../../dev/sampleData/insertSampleRecords';
import { loadNodeSkia } from '../../../test/adapters/photos/loadNodeSkia';
import { openTestServices } from '../../../test/support/openTestServices';

async function pressControl(testId) {
  const control = await screen.findByTestId(testId, {}, { timeout: 60000 });
  await act(async () => fireEvent.press(control));
}

async function openTreeForm() {
  const services = await openTestServices();
  await insertSampleRecords(services, []);
  await services.database.close();
  render(<App adapters={services.adapters} />);
  await pressControl('tile-tree');
  await pressControl('record-add');
  await screen.findByTestId('photo-camera');
  return { ...services.adapters, photoStore: services.photoStore };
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

it('takes one photo when the shutter is tapped twice', async () => {
  const { photoStore } = await openTreeForm();
  await pressControl('photo-camera');
  fireEvent(await screen.findByTestId('camera-preview'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
  const shutter = screen.getByTestId('camera-shutter');
  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await screen.findByText('Photos (1 of 6)');
  expect((await photoStore.listPhotoIds()).allIds).toHaveLength(1);
});
