import { waitFor } from '@testing-library/react-native';
import { cpSync } from 'node:fs';
import { createAppRuntime } from '../../src/services/appRuntime';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { createRootDirectory } from '../support/openTestServices';
import { expectView, findView, mountApp } from './support/renderApp';

function createVersion1Adapters() {
  const rootDirectory = createRootDirectory();
  cpSync(`${__dirname}/../formats/version1/data`, `${rootDirectory}/data`, {
    recursive: true,
  });
  return createNodeAdapters(rootDirectory);
}

/** Returns the function that lets the migration commit. */
function blockCommit(adapters) {
  const { openConnection } = adapters.sql;
  let allowCommit;
  const commitPermission = new Promise(resolve => (allowCommit = resolve));
  adapters.sql.openConnection = async databaseName => {
    const connection = await openConnection(databaseName);
    return {
      ...connection,
      async execute(statement, parameters) {
        if (statement === 'COMMIT') {
          await commitPermission;
        }
        return connection.execute(statement, parameters);
      },
    };
  };
  return allowCommit;
}

async function listUpgradeFractions(adapters) {
  const runtime = createAppRuntime(adapters);
  const fractions = [];
  await runtime.openServices(jest.fn(), fraction => fractions.push(fraction));
  await runtime.closeServices();
  return fractions;
}

it('reports the progress of a migration from 0 to 1', async () => {
  const fractions = await listUpgradeFractions(createVersion1Adapters());
  expect(fractions.length).toBeGreaterThan(2);
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  expect(fractions).toEqual([...fractions].sort());
});

it('reports no upgrade for a new install', async () => {
  const adapters = createNodeAdapters(createRootDirectory());
  expect(await listUpgradeFractions(adapters)).toEqual([]);
});

it('tells a later caller of an upgrade under way, and not of a finished one', async () => {
  const adapters = createVersion1Adapters();
  const allowCommit = blockCommit(adapters);
  const runtime = createAppRuntime(adapters);
  const [onFirstProgress, onLaterProgress] = [jest.fn(), jest.fn()];
  runtime.openServices(jest.fn(), onFirstProgress);
  await waitFor(() => expect(onFirstProgress).toHaveBeenLastCalledWith(1));
  const servicesPromise = runtime.openServices(jest.fn(), onLaterProgress);
  expect(onLaterProgress.mock.calls).toEqual([[1]]);

  allowCommit();
  await servicesPromise;
  await runtime.openServices(jest.fn(), onLaterProgress.mockClear());
  expect(onLaterProgress).not.toHaveBeenCalled();
  await runtime.closeServices();
});

it('shows the upgrade with the screen kept on until it commits, and then Home', async () => {
  const adapters = createVersion1Adapters();
  const allowCommit = blockCommit(adapters);
  mountApp(createAppRuntime(adapters));
  const view = await findView('upgrade');
  await waitFor(() => expect(view).toHaveTextContent(/100% done/));
  expect(adapters.device.isKeptAwake).toBe(true);
  allowCommit();
  await expectView('home');
  expect(adapters.device.isKeptAwake).toBe(false);
});
