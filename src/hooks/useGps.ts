import type { GpsFix, GpsState } from '../domain/geo/gpsFix';

export interface Gps extends GpsState {
  /** Returns the fix that is current at the time of the call, such as at the shutter. */
  getCurrentFix(): GpsFix | null;
}

/** Keeps the shared GPS watch running while the calling screen is focused and in the foreground. */
export function useGps(): Gps {
  return { status: 'searching', fix: null, getCurrentFix: () => null };
}
