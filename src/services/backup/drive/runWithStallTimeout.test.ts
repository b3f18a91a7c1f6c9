import { installPhoneTimers } from '../../../../test/support/installPhoneTimers';
import { runWithStallTimeout } from './runWithStallTimeout';

const TIMEOUT_MS = 55_000;

let timers, reportActivity, onError;

beforeEach(() => {
  timers = installPhoneTimers();
  onError = jest.fn();
  runWithStallTimeout(TIMEOUT_MS, undefined, (_signal, onActivity) => {
    reportActivity = onActivity;
    return new Promise(() => {});
  }).catch(({ code }) => onError(code));
});

afterEach(() => jest.restoreAllMocks());

it('times out timeoutMs after the last activity', async () => {
  await timers.runFrames(TIMEOUT_MS - 1000);
  reportActivity();
  await timers.runFrames(TIMEOUT_MS - 1000);
  expect(onError).not.toHaveBeenCalled();
  await timers.runFrames(1000);
  expect(onError).toHaveBeenCalledWith('driveTimeout');
});

it('does not time out on the return from a long suspension', async () => {
  timers.suspendApp(10 * TIMEOUT_MS);
  await timers.runFrames(45_000);
  expect(onError).not.toHaveBeenCalled();
  await timers.runFrames(10_000);
  expect(onError).toHaveBeenCalledWith('driveTimeout');
});
