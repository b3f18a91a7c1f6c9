import { createNodeAdapters } from '../../adapters/createNodeAdapters';
import {
  createRootDirectory,
  openTestServices,
} from '../../support/openTestServices';

/** Opens test services whose SQLite connection a bundle can use too. */
export async function openSharedServices() {
  const rootDirectory = createRootDirectory();
  const adapters = createNodeAdapters(rootDirectory);
  const openSpy = jest.spyOn(adapters.sql, 'openConnection');
  const services = await openTestServices(rootDirectory, adapters);
  return { ...services, connection: await openSpy.mock.results[0].value };
}
