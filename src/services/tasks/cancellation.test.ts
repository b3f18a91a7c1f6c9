import { installPhoneTimers } from '../../../test/support/installPhoneTimers';
import { yieldToUi } from './cancellation';

afterEach(() => {
  jest.restoreAllMocks();
  delete global.requestIdleCallback;
});

it('continues without a frame, after the events that were waiting, and leaves no timer', async () => {
  const { countTimers } = installPhoneTimers();
  global.requestIdleCallback = setImmediate;
  const controller = new AbortController();
  setImmediate(() => controller.abort());
  await expect(yieldToUi(controller.signal)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(countTimers()).toBe(0);
});

it('continues in the next frame when the thread is never idle', async () => {
  const { runFrames } = installPhoneTimers();
  global.requestIdleCallback = () => {};
  const onContinue = jest.fn();
  yieldToUi().then(onContinue);
  await runFrames(0);
  expect(onContinue).not.toHaveBeenCalled();
  await runFrames(1);
  expect(onContinue).toHaveBeenCalled();
});
