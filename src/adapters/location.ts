import type { Unsubscribe } from './platform';

export type LocationPermission =
  'granted' | 'approximate' | 'denied' | 'blocked';

/** A position as the platform reports it, before validation. */
export interface GpsReading {
  lat: number;
  lng: number;
  /** 0 when the receiver reports none. */
  accuracyM: number;
  /** The receiver's own time, which can differ from the phone's clock. */
  timestampMs: number;
  isMocked: boolean;
  /** The direction of travel. Like speedMps, it is 0 or negative when the receiver has none. */
  courseDeg?: number;
  speedMps?: number;
}

export interface GpsWatchOptions {
  /** False when only the approximate permission is granted. */
  isPrecise: boolean;
  onReading(reading: GpsReading): void;
  /** The permission or the location switch changed, and this watch delivers nothing more. */
  onInterrupted(): void;
}

export interface GpsReceiver {
  /** Must not be called during a watch. Android reports a blocked permission as `denied`. */
  checkPermission(): Promise<LocationPermission>;
  /** Prompts for precise location. `isBlocked` means that the system shows no further prompt. */
  requestPermission(): Promise<{ isBlocked: boolean }>;
  /** Reads the phone's location switch without restarting a running watch. */
  isLocationEnabled(): Promise<boolean>;
  /** At most one watch may run at a time. Callbacks are never called synchronously. */
  watchPosition(options: GpsWatchOptions): Unsubscribe;
  openPermissionSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}

export interface ServiceNotification {
  title: string;
  text: string;
}

/** Lets a watch deliver readings with the screen off. */
export interface BackgroundLocation {
  /** Call it in the foreground. Returns false when a missing permission prevents it. */
  startUpdates(notification: ServiceNotification): Promise<boolean>;
  stopUpdates(): Promise<void>;
}

export interface LocationAdapters {
  gps: GpsReceiver;
  backgroundLocation: BackgroundLocation;
}
