import { waitFor } from '@testing-library/react-native';
import { createNodeAdapters } from '../../test/adapters/createNodeAdapters';
import { createRootDirectory } from '../../test/support/openTestServices';
import { createAppRuntime } from './appRuntime';

let runtime, openSpy;

beforeEach(() => {
  runtime = createAppRuntime(createNodeAdapters(createRootDirectory()));
  openSpy = jest.spyOn(runtime.adapters.sql, 'openConnection');
});

afterEach(() => runtime.closeServices());

it('opens one connection for concurrent callers, and sweeps once', async () => {
  const [first, second] = await Promise.all([
    runtime.openServices(jest.fn()),
    runtime.openServices(jest.fn()),
  ]);
  expect(openSpy).toHaveBeenCalledTimes(1);
  const sweepPromise = first.sweepStorage();
  await sweepPromise;
  expect(second.sweepStorage()).toBe(sweepPromise);
});

it('opens again after a failure', async () => {
  openSpy.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(runtime.openServices(jest.fn())).rejects.toMatchObject({
    code: 'storageFull',
  });
  const { database } = await runtime.openServices(jest.fn());
  expect(await database.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

it('hands the preloaded services to the first caller', async () => {
  runtime.preloadServices();
  await waitFor(() => expect(openSpy).toHaveBeenCalled());
  await runtime.openServices(jest.fn());
  expect(openSpy).toHaveBeenCalledTimes(1);
});

it('reports a failure of the preload to the first caller', async () => {
  openSpy.mockRejectedValue(new Error('database or disk is full'));
  runtime.preloadServices();
  await waitFor(() => expect(openSpy).toHaveBeenCalled());
  await expect(runtime.openServices(jest.fn())).rejects.toMatchObject({
    code: 'storageFull',
  });
});

it('tells a later caller of damage, until the services are closed', async () => {
  const { database } = await runtime.openServices(jest.fn());
  jest
    .spyOn(await openSpy.mock.results[0].value, 'execute')
    .mockRejectedValueOnce(new Error('database disk image is malformed'));
  await expect(database.execute('SELECT 1')).rejects.toThrow('malformed');

  const onDamage = jest.fn();
  await runtime.openServices(onDamage);
  expect(onDamage).toHaveBeenCalledTimes(1);
  await runtime.closeServices();
  await runtime.openServices(onDamage);
  expect(onDamage).toHaveBeenCalledTimes(1);
  expect(openSpy).toHaveBeenCalledTimes(2);
});
