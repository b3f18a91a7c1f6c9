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
  /** The current fix; null once it is older than 30 s. */
  fix: GpsFix | null;
}
