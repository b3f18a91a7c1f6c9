import type { LocationAdapters } from '../../../src/adapters/location';
import type { PlatformAdapters } from '../../../src/adapters/platform';
import { createFakeGps } from './createFakeGps';

export function createNodeLocationAdapters(_platform: PlatformAdapters) {
  return { gps: createFakeGps() } satisfies LocationAdapters;
}
