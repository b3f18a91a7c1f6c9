import { installPhoneTimers } from '../../../../test/support/installPhoneTimers';
import { AppError } from '../../../domain/errors';
import { retryWithBackoff } from './retryWithBackoff';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['driveUnreachable', 2],
  ['driveBusy', 1],
])(
  'after %s, makes %i attempts behind another app and spreads the others over 30 s in front',
  async (code, expectedAttemptCount) => {
    const { runFrames } = installPhoneTimers();
    const operation = jest.fn().mockRejectedValue(new AppError(code, 'Test'));
    const errorPromise = retryWithBackoff(1000, undefined, operation).catch(
      error => error,
    );
    await runFrames(0);
    expect(operation).toHaveBeenCalledTimes(expectedAttemptCount);
    await runFrames(29_000);
    expect(operation).toHaveBeenCalledTimes(5);
    await runFrames(8000);
    expect(operation).toHaveBeenCalledTimes(6);
    expect(await errorPromise).toMatchObject({ code });
  },
);
