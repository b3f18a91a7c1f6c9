import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { createNativeCamera } from './createNativeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const files = { moveFile: jest.fn() };
const controller = { setTorchMode: jest.fn(async () => {}) };
const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({
    filePath: '/cache/VisionCamera_1.jpg',
  })),
};
const getLibraryProps = () => Camera.mock.lastCall[0];

function FakeLibraryCamera({ ref }) {
  useImperativeHandle(ref, () => ({ controller }));
  return null;
}

function renderPreview(
  flashMode = 'off',
  devices = { back: { hasFlash: true }, front: {} },
) {
  jest.clearAllMocks();
  Camera.mockImplementation(FakeLibraryCamera);
  usePhotoOutput.mockReturnValue(photoOutput);
  useCameraDevice.mockImplementation(position => devices[position]);
  const props = {
    ref: createRef(),
    onCapabilitiesChange: jest.fn(),
    onRunningChange: jest.fn(),
    onRotationChange: jest.fn(),
    onError: jest.fn(),
  };
  const Preview = createNativeCamera(files).getPreviewComponent();
  render(<Preview {...props} isActive position="back" flashMode={flashMode} />);
  return props;
}

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])('reads the status %s as %s', async (status, expectedPermission) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await createNativeCamera(files).checkPermission()).toBe(
    expectedPermission,
  );
});

it('remembers a refusal after which Android can prompt again', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  const camera = createNativeCamera(files);
  await camera.requestPermission();
  expect(await camera.checkPermission()).toBe('denied');
});

it('asks for an unmirrored 4:3 JPEG, and runs only after the session has started', () => {
  const { onRunningChange } = renderPreview();
  expect(usePhotoOutput).toHaveBeenCalledWith({
    targetResolution: { width: 1440, height: 1920 },
    containerFormat: 'jpeg',
  });
  expect(getLibraryProps()).toMatchObject({
    mirrorMode: 'off',
    resizeMode: 'cover',
  });
  expect(onRunningChange).toHaveBeenLastCalledWith(false);
  act(getLibraryProps().onStarted);
  expect(onRunningChange).toHaveBeenLastCalledWith(true);
});

it.each([
  ['on', true, 'on'],
  ['auto', true, 'auto'],
  ['torch', true, 'off'],
  ['on', false, 'off'],
])(
  'with flashMode %s and hasFlash %s captures silently with flash %s',
  async (flashMode, hasFlash, expectedMode) => {
    const { ref } = renderPreview(flashMode, { back: { hasFlash } });
    await ref.current.captureFrame('/target.jpg');
    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      { flashMode: expectedMode, enableShutterSound: false },
      {},
    );
    expect(files.moveFile).toHaveBeenCalledWith(
      '/cache/VisionCamera_1.jpg',
      '/target.jpg',
    );
  },
);

it('lights the torch only while the session runs', () => {
  renderPreview('torch');
  expect(controller.setTorchMode).not.toHaveBeenCalled();
  act(getLibraryProps().onStarted);
  act(getLibraryProps().onStopped);
  expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['off']]);
});

it('uses the front camera when it is the only one', () => {
  const front = { hasFlash: false };
  const { onCapabilitiesChange } = renderPreview('off', { front });
  expect(getLibraryProps().device).toBe(front);
  expect(onCapabilitiesChange).toHaveBeenCalledWith({
    hasFlash: false,
    canFlip: false,
  });
});

it.each([
  ['android', -90],
  ['ios', 90],
])(
  'on %s turns the overlay clockwise when the phone is turned anticlockwise',
  (platform, uiRotation) => {
    Platform.OS = platform;
    const { onRotationChange } = renderPreview();
    getLibraryProps().onUIRotationChanged(uiRotation);
    expect(onRotationChange).toHaveBeenCalledWith(90);
  },
);
