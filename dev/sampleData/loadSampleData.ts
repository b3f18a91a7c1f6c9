import type { Adapters } from '../../src/adapters';
import { openAppServices } from '../../src/services/appServices';
import { generateRecords } from './generateRecords';
import { insertSampleRecords } from './insertSampleRecords';

/** Adds recordCount seeded records through a connection of its own; the page must reload afterwards. */
export async function loadSampleData(
  adapters: Adapters,
  recordCount: number,
  seed = 1,
): Promise<void> {
  const services = await openAppServices(adapters);
  await insertSampleRecords(services, generateRecords(recordCount, seed));
}
