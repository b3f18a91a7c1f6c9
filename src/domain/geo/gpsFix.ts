import type { GpsReading } from '../../adapters/location';

export const MAX_FIX_AGE_MS = 30000;

/** One reading from the GPS receiver. */
export interface GpsFix {
  lat: number;
  lng: number;
  /** Null when the receiver reports none; never 0. */
  accuracyM: number | null;
  /** The receiver's own time, which can differ from the phone's clock. */
  timestampMs: number;
  /** performance.now() at arrival. */
  receivedAtMs: number;
  isMocked: boolean;
}

export type GpsStatus =
  'searching' | 'fixed' | 'approximate' | 'denied' | 'blocked' | 'locationOff';

export interface GpsState {
  status: GpsStatus;
  /** The current fix; null once it is older than MAX_FIX_AGE_MS. */
  fix: GpsFix | null;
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

/** nowMs is a performance.now() value, because the phone's clock may be wrong. */
export function isFixCurrent(fix: GpsFix, nowMs: number): boolean {
  return nowMs - fix.receivedAtMs < MAX_FIX_AGE_MS;
}
