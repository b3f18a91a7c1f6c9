import { QueryClient } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
  configure,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, Platform } from 'react-native';
import { App } from '../../../App';
import { insertSampleRecords } from '../../../dev/sampleData/insertSampleRecords';
import { AndroidDateTimeInput } from '../../../src/adapters/native/AndroidDateTimeInput';
import { createNativeDevice } from '../../../src/adapters/native/createNativeDevice';
import { IosDateTimeInput } from '../../../src/adapters/native/IosDateTimeInput';
import { createAppRuntime } from '../../../src/services/appRuntime';
import { openTestServices } from '../../support/openTestServices';
import { hideKeyboard } from './systemEvents';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-fs', () => ({}));

configure({ asyncUtilTimeout: 30_000 });

/** Views whose content waits for their size. */
export const MEASURED_VIEW_PATTERN =
  /^(map-view|mini-map|photo-pager|camera-preview)$/;

const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');

beforeEach(() => {
  // Real timers and I/O update the app between two steps, as on a phone, so `act` cannot wrap every update.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  hideKeyboard();
  await cleanupAsync();
  // A cached query holds a timer, which would keep the process alive.
  mountSpy.mock.contexts.forEach(queryClient => queryClient.clear());
});

/** Logs the error that a phone's renderer logs, and the test renderer does not. */
function reportRawText(nodes) {
  for (const node of [nodes ?? []].flat()) {
    if (typeof node === 'string') {
      console.error(`"${node}" is rendered outside a Text component`);
    } else if (node.type !== 'Text') {
      reportRawText(node.children);
    }
  }
}

export function mountApp(runtime) {
  AppState.currentState = 'active';
  let renderResult = null;
  renderResult = render(
    <Profiler id="app" onRender={() => reportRawText(renderResult?.toJSON())}>
      <App runtime={runtime} />
    </Profiler>,
  );
}

export function getQueryClient() {
  return mountSpy.mock.contexts.at(-1);
}

export function connectBackButton({ device, files }) {
  device.subscribeToBackButton =
    createNativeDevice(files).subscribeToBackButton;
}

export function layOutView(view) {
  view.props.onLayout({ nativeEvent: { layout: { width: 360, height: 480 } } });
}

/** Renders the whole app. prepareServices fills the database first; the default adds a profile. */
export async function renderApp(
  prepareServices = services => insertSampleRecords(services, []),
) {
  const services = await openTestServices();
  const { adapters } = services;
  adapters.DateTimeInput =
    Platform.OS === 'android' ? AndroidDateTimeInput : IosDateTimeInput;
  connectBackButton(adapters);
  await prepareServices(services);
  mountApp(createAppRuntime(adapters));
  return adapters;
}

/** Closes the database first, so that unmounting writes as little as a killed process would. */
export async function restartApp(adapters) {
  await act(() => openTestServices(undefined, adapters));
  await cleanupAsync();
  mountApp(createAppRuntime(adapters));
}

/** Waits for a view that no other screen, sheet or dialog covers, and for the data around it. */
export async function findView(testId) {
  await screen.findAllByTestId(testId);
  await waitFor(() =>
    expect(screen.queryAllByTestId('loading').length).toBe(0),
  );
  for (const view of screen.queryAllByTestId(MEASURED_VIEW_PATTERN)) {
    await act(async () => layOutView(view));
  }
  return screen.getAllByTestId(testId)[0];
}

export async function expectView(testId) {
  expect(await findView(testId)).toBeOnTheScreen();
}

export function expectNoView(testId) {
  return waitFor(() => expect(screen.queryAllByTestId(testId).length).toBe(0));
}

export async function pressViews(...testIds) {
  for (const testId of testIds) {
    const view = await findView(testId);
    await waitFor(() => expect(view).toBeEnabled());
    await act(async () => {
      fireEvent.press(view);
    });
  }
}

export async function typeText(testId, text) {
  const input = await findView(testId);
  fireEvent(input, 'focus');
  await act(async () => fireEvent.changeText(input, text));
}
