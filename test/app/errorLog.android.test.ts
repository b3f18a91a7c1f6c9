import { waitFor } from '@testing-library/react-native';
import { DisplaySettings } from '../../src/screens/settings/DisplaySettings';
import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
  restartApp,
} from './support/renderApp';

jest.mock('../../src/screens/settings/DisplaySettings', () => ({
  DisplaySettings: jest.fn(),
}));

async function shareLog(documents) {
  await pressViews('error-log-share');
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  return documents.sharedFiles[0].content.toString();
}

it('logs a screen that fails to render, and shares and clears the log from About', async () => {
  const adapters = await renderApp();
  // React reports each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  DisplaySettings.mockImplementation(() => {
    throw new TypeError('Talala is not a function');
  });
  await pressViews('open-settings');
  await expectView('screen-error');
  consoleSpy.mockRestore();
  DisplaySettings.mockReset();

  await pressViews('error-retry', 'open-about', 'open-error-log');
  expect(await findView('error-log')).toHaveTextContent(
    /Recent errors \(1\)A screen could not open.*TypeError: is not a function/,
  );
  const text = await shareLog(adapters.documents);
  expect(text).toMatch(/source=render[^]*Component stack[^]*Screen\.tsx/);
  expect(text).not.toContain('Talala');

  await pressViews('error-log-clear', 'dialog-cancel');
  await restartApp(adapters);
  await pressViews('open-settings', 'open-about', 'open-error-log');
  await expectView('error-log-entry');

  await pressViews('error-log-clear', 'dialog-confirm');
  await expectView('error-log-empty');
  await expectNoView('error-log-clear');
  await restartApp(adapters);
  await pressViews('open-settings', 'open-about', 'open-error-log');
  await expectView('error-log-empty');
});

it('shares the cause of a database that cannot open from the recovery screen', async () => {
  const { documents } = await renderApp(({ adapters }) => {
    adapters.sql.openConnection = () =>
      Promise.reject(new Error('disk I/O error'));
  });
  expect(await shareLog(documents)).toMatch(
    /AppError: databaseUnavailable[^]*Caused by Error: disk I\/O error/,
  );
});
