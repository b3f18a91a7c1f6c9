import { installErrorHandlers } from './installErrorHandlers';

const error = new Error('x');

function installHandlers(logError) {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  installErrorHandlers(logError);
  return defaultHandler;
}

beforeEach(() => jest.useFakeTimers());

it('passes on an error that is not fatal at once', () => {
  const logError = jest.fn(() => new Promise(() => undefined));
  const defaultHandler = installHandlers(logError);
  ErrorUtils.reportError(error);
  expect(logError).toHaveBeenCalledWith(error, 'uncaught');
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

it.each([
  [200, 200],
  [60_000, 1000],
])(
  'with a write of %i ms, lets a fatal error end the process after %i ms',
  async (writeDurationMs, expectedDelayMs) => {
    const logError = jest.fn(
      () => new Promise(resolve => setTimeout(resolve, writeDurationMs)),
    );
    const defaultHandler = installHandlers(logError);
    ErrorUtils.reportFatalError(error);
    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(logError).toHaveBeenCalledWith(error, 'fatal');
    expect(defaultHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  },
);

it('logs unhandled rejections in a release build', () => {
  const enablePromiseRejectionTracker = jest.fn();
  global.HermesInternal = { enablePromiseRejectionTracker };
  const buildFlag = jest.replaceProperty(global, '__DEV__', false);
  const logError = jest.fn();
  installHandlers(logError);
  buildFlag.restore();

  const [{ allRejections, onUnhandled }] =
    enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, error);
  expect(allRejections).toBe(true);
  expect(logError).toHaveBeenCalledWith(error, 'rejection');
});
