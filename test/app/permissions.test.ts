import { act, waitFor } from '@testing-library/react-native';
import { MESSAGES } from '../../src/i18n/messages';
import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
  restartApp,
  typeText,
} from './support/renderApp';
import { changeAppState } from './support/systemEvents';

it('drops the fix when location is revoked in the background, and resumes once it is granted', async () => {
  const { gps } = await renderApp();
  await pressViews('tile-tree', 'record-add', 'photo-camera');
  await expectView('camera');
  await act(async () => gps.emitReading());
  expect(await findView('camera-stamp')).toHaveTextContent(/21\.1243/);

  await changeAppState('background');
  expect(gps.activeWatch).toBeNull();
  gps.permission = 'blocked';
  await changeAppState('active');
  expect(await findView('gps-banner-action')).toHaveTextContent(
    MESSAGES.en.location.blockedAction,
  );
  expect(await findView('camera-stamp')).not.toHaveTextContent(/21\.1243/);

  await changeAppState('background');
  gps.permission = 'granted';
  await changeAppState('active');
  await waitFor(() => expect(gps.activeWatch).not.toBeNull());
  await act(async () => gps.emitReading());
  await expectNoView('gps-banner');
});

it('closes the preview when the camera is revoked in the background', async () => {
  const { camera } = await renderApp();
  await pressViews('tile-tree', 'record-add', 'photo-camera');
  await expectView('camera');

  await changeAppState('background');
  expect(camera.previewProps.isActive).toBe(false);
  await act(async () => camera.setPermission('blocked'));
  await changeAppState('active');
  await pressViews('camera-allow');
  expect(camera.previewProps).toBeNull();
  expect(camera.settingsOpenCount).toBe(1);
});

it('keeps the form when the system ends the process to revoke a permission', async () => {
  const adapters = await renderApp();
  await pressViews('tile-tree', 'record-add');
  await typeText('field-girthCm', '120');
  await changeAppState('background');

  adapters.gps.permission = 'denied';
  await restartApp(adapters);
  await pressViews('open-drafts');
  expect(await findView('field-girthCm')).toHaveDisplayValue('120');
  await expectView('gps-banner-action');
});
