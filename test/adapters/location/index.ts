import type { LocationAdapters } from '../../../src/adapters/location';
import { createFakeBackgroundLocation } from './createFakeBackgroundLocation';
import { createFakeGps } from './createFakeGps';

export function createNodeLocationAdapters() {
  const gps = createFakeGps();
  return {
    gps,
    backgroundLocation: createFakeBackgroundLocation(gps),
  } satisfies LocationAdapters;
}
