import type { Adapters } from '../../src/adapters';
import { openAppServices } from '../../src/services/appServices';
import { addSampleBeat, addSampleRoutes } from '../patrol/addSampleRoutes';
import { generateRecords } from './generateRecords';
import { insertSampleRecords } from './insertSampleRecords';

/** Adds recordCount seeded records through a connection of its own; the page must reload afterwards. */
export async function loadSampleData(
  adapters: Adapters,
  recordCount: number,
  seed = 1,
  routeCount = 12,
): Promise<void> {
  const services = await openAppServices(adapters);
  const records = generateRecords(recordCount, seed);
  await addSampleRoutes(services, records, routeCount, seed);
  await insertSampleRecords(services, records);
  if (routeCount > 0) {
    await addSampleBeat(services);
  }
}
