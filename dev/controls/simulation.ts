/** The phone conditions that the controls panel and browser tests can override. */
export interface SimulationState {
  /** `browser` uses the browser's position, and a spot in Gir when it has none. */
  gpsMode: 'browser' | 'simulated' | 'noFix' | 'off';
  gpsLat: number;
  gpsLng: number;
  gpsAccuracyM: number;
  gpsTravel: 'rest' | 'foot' | 'motorcycle';
  /** The seconds of travel in each real second. */
  gpsSpeedFactor: number;
  gpsClockOffsetMs: number;
  isGpsMocked: boolean;
  hasCompass: boolean;
  compassHeadingDeg: number;
  locationPermission: 'granted' | 'approximate' | 'denied' | 'blocked';
  cameraPermission: 'granted' | 'denied' | 'blocked';
  /** `browser` uses the webcam, and the test scene when there is none. */
  cameraMode: 'browser' | 'testScene' | 'unavailable';
  /** How the phone is held. The app's own layout is locked to portrait. */
  cameraOrientation: 'portrait' | 'landscapeLeft' | 'landscapeRight';
  isAirplaneMode: boolean;
  isMobileData: boolean;
  tileMode: 'working' | 'slow' | 'unreachable' | 'noKey';
  driveMode:
    | 'working'
    | 'offline'
    | 'refuse'
    | 'stall'
    | 'dropConnection'
    | 'expireToken'
    | 'expireUpload'
    | 'rateLimit'
    | 'pagedList'
    | 'full'
    | 'notConfigured';
  /** `low` reports 10 MB free; `full` also fails every file and database write. */
  storageMode: 'normal' | 'low' | 'full';
  commitDelayMs: number;
  fontScale: number;
}

const STORAGE_KEY = 'simulation';

const DEFAULT_STATE: SimulationState = {
  gpsMode: 'browser',
  gpsLat: 21.1243,
  gpsLng: 70.8242,
  gpsAccuracyM: 6,
  gpsTravel: 'rest',
  gpsSpeedFactor: 1,
  gpsClockOffsetMs: 0,
  isGpsMocked: false,
  hasCompass: true,
  compassHeadingDeg: 0,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  cameraMode: 'browser',
  cameraOrientation: 'portrait',
  isAirplaneMode: false,
  isMobileData: false,
  tileMode: 'working',
  driveMode: 'working',
  storageMode: 'normal',
  commitDelayMs: 0,
  fontScale: 1,
};

const CHANGE_EVENT = 'simulationchange';

export function getSimulation(): SimulationState {
  return {
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function updateSimulation(changes: Partial<SimulationState>): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getSimulation(), ...changes }),
  );
  window.dispatchEvent(new Event(CHANGE_EVENT));
}

export function subscribeToSimulation(listener: () => void): () => void {
  window.addEventListener(CHANGE_EVENT, listener);
  return () => window.removeEventListener(CHANGE_EVENT, listener);
}
