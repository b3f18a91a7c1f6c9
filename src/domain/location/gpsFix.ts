import type { GpsReading } from '../../adapters/location';

/** A receiver reports each second, so a longer silence means that the user may have moved. */
export const CURRENT_FIX_DURATION_MS = 5000;
/** Until this age a fix may still go on a stamp, marked with its age. */
export const MAX_FIX_AGE_MS = 30000;

/** One reading from the GPS receiver. */
export interface GpsFix extends Omit<GpsReading, 'accuracyM'> {
  /** Null when the receiver reports none; never 0. */
  accuracyM: number | null;
  /** performance.now() at arrival. */
  receivedAtMs: number;
}

export type GpsStatus =
  'searching' | 'fixed' | 'approximate' | 'denied' | 'blocked' | 'locationOff';

/** True when no fix can come until the user changes a permission or a setting. */
export function isGpsUnavailable(status: GpsStatus): boolean {
  return ['denied', 'blocked', 'locationOff'].includes(status);
}

export interface GpsState {
  status: GpsStatus;
  /** The current fix; null from CURRENT_FIX_DURATION_MS after its arrival. */
  fix: GpsFix | null;
  /** The last fix, from when it is no longer current until MAX_FIX_AGE_MS. */
  agedFix?: GpsFix;
}

/** Returns null for coordinates out of range, and for 0, 0, which receivers send without a fix. */
export function createGpsFix(
  reading: GpsReading,
  receivedAtMs: number,
): GpsFix | null {
  const { lat, lng, accuracyM } = reading;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!isInRange || (lat === 0 && lng === 0)) {
    return null;
  }
  const hasAccuracy = Number.isFinite(accuracyM) && accuracyM > 0;
  return {
    ...reading,
    accuracyM: hasAccuracy ? accuracyM : null,
    receivedAtMs,
  };
}
