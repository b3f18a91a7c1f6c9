import type { Track } from '../../src/domain/patrol/track';
import { filterReadings } from '../../src/domain/patrol/trackFilter';
import {
  DEFAULT_START_MS,
  simulateRoute,
  type RouteOptions,
} from './simulateRoute';

/** Returns the track that the recorder makes of a simulated route. */
export function simulateTrack(options: RouteOptions): Track {
  const { legs, startMs = DEFAULT_START_MS } = options;
  return {
    startMs,
    endMs: legs.reduce((timeMs, leg) => timeMs + leg.durationS * 1000, startMs),
    points: filterReadings(simulateRoute(options).readings),
    isMocked: false,
  };
}
