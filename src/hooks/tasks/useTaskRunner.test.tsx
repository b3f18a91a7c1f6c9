import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/adapters/createFakeDevice';
import { AdaptersContext } from '../../context/ServicesContext';
import { useIsTaskRunning, useTaskRunner } from './useTaskRunner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function runStep(action, durationMs = 1) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Each element of runs holds the controls of one call, and settles it. */
function renderTask() {
  const runs = [];
  const adapters = { device: createFakeDevice() };
  const queryClient = new QueryClient();
  const reloadSpy = jest.spyOn(queryClient, 'invalidateQueries');
  const Providers = ({ children }) => (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AdaptersContext>
  );
  const runUseCase = (controls, input) =>
    new Promise((resolve, reject) =>
      runs.push({ ...controls, input, resolve, reject }),
    );
  const { result, unmount } = renderHook(
    () => ({
      ...useTaskRunner('test', runUseCase),
      isListed: useIsTaskRunning('test'),
    }),
    { wrapper: Providers },
  );
  return { ...adapters, task: result, runs, reloadSpy, unmount };
}

it('runs once for a double tap, and keeps the screen on until the result', async () => {
  const { task, runs, device } = renderTask();
  const onSuccess = jest.fn();
  await runStep(() => {
    task.current.start('first', onSuccess);
    task.current.start('second', onSuccess);
    task.current.clearOutcome();
  });
  expect(runs.map(run => run.input)).toEqual(['first']);
  expect(task.current).toMatchObject({ isRunning: true, isListed: true });
  expect(device.isKeptAwake).toBe(true);

  await runStep(() => runs[0].resolve(7));
  expect(task.current).toMatchObject({
    isRunning: false,
    isListed: false,
    result: 7,
  });
  expect(onSuccess).toHaveBeenCalledTimes(1);
  expect(device.isKeptAwake).toBe(false);
});

it('shows the first progress at once, and then only the latest of each interval', async () => {
  const { task, runs } = renderTask();
  await runStep(task.current.start);
  await runStep(() => [0.1, 0.2, 0.3].forEach(runs[0].onProgress));
  expect(task.current.progress).toBe(0.1);
  await runStep(() => runs[0].onProgress(0.4), 100);
  expect(task.current.progress).toBe(0.4);
});

it('reloads the queries after a failure, and starts the retry from an empty state', async () => {
  const { task, runs, reloadSpy } = renderTask();
  const error = new Error('ENOSPC');
  await runStep(task.current.start);
  await runStep(() => [0.5, 0.6].forEach(runs[0].onProgress));
  await runStep(() => runs[0].reject(error));
  expect(task.current.error).toBe(error);
  expect(reloadSpy).toHaveBeenCalledTimes(1);
  await runStep(task.current.start, 200);
  expect(task.current).toMatchObject({
    isRunning: true,
    progress: null,
    error: null,
  });
});

it('waits for the clean-up of a cancelled run, and reports no error', async () => {
  const { task, runs } = renderTask();
  await runStep(task.current.start);
  await runStep(task.current.cancel);
  await runStep(task.current.start);
  expect(runs.map(run => run.signal.aborted)).toEqual([true]);
  expect(task.current.isCancelling).toBe(true);
  await runStep(() => runs[0].reject(new Error('Socket closed')));
  expect(task.current).toMatchObject({
    isRunning: false,
    isCancelling: false,
    error: null,
  });
});

it('reports the result of a run that committed despite a late cancel', async () => {
  const { task, runs } = renderTask();
  await runStep(task.current.start);
  await runStep(task.current.cancel);
  await runStep(() => runs[0].resolve('committed'));
  expect(task.current.result).toBe('committed');
});

it('ignores the progress and result of a discarded run', async () => {
  const { task, runs } = renderTask();
  const onSuccess = jest.fn();
  await runStep(() => task.current.start('first', onSuccess));
  await runStep(task.current.discard);
  await runStep(() => task.current.start('second'));
  await runStep(() => {
    runs[0].onProgress(0.9);
    runs[0].resolve('outdated');
  });
  await runStep(() => task.current.start('third'));
  expect(runs.map(run => run.signal.aborted)).toEqual([true, false]);
  expect(task.current).toMatchObject({
    isRunning: true,
    progress: null,
    result: undefined,
  });
  expect(onSuccess).not.toHaveBeenCalled();
});

it('cancels the run and releases the screen on unmount', async () => {
  const { task, runs, device, unmount } = renderTask();
  const onSuccess = jest.fn();
  await runStep(() => task.current.start('first', onSuccess));
  unmount();
  expect(runs[0].signal.aborted).toBe(true);
  expect(device.isKeptAwake).toBe(false);
  await runStep(runs[0].resolve);
  expect(onSuccess).not.toHaveBeenCalled();
});
