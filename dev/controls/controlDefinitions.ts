import type { SimulationState } from './simulation';

export const GROUP_NOTES = {
  GPS: 'When the browser has no position, the coordinates above are used. They start in Gir.',
  Camera: 'When the browser has no webcam, the test scene is used.',
  Network:
    'Tiles are drawn locally and Drive is a fake. No other host is contacted.',
  Phone: 'Escape is the hardware back button.',
};

export interface ControlDefinition<Value = string> {
  group: keyof typeof GROUP_NOTES;
  label: string;
  /** The label of each value, for a field that is a string union. */
  options?: Record<Value & string, string>;
  range?: { min: number; max: number; step: number };
}

const PERMISSION_OPTIONS = {
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Denied permanently',
};

export const CONTROL_DEFINITIONS: {
  [Field in keyof SimulationState]: ControlDefinition<SimulationState[Field]>;
} = {
  gpsMode: {
    group: 'GPS',
    label: 'Receiver',
    options: {
      browser: "Browser's position",
      simulated: 'Simulated',
      noFix: 'No fix',
      off: 'Switched off',
    },
  },
  gpsLat: {
    group: 'GPS',
    label: 'Latitude',
    range: { min: -90, max: 90, step: 0.0001 },
  },
  gpsLng: {
    group: 'GPS',
    label: 'Longitude',
    range: { min: -180, max: 180, step: 0.0001 },
  },
  gpsAccuracyM: {
    group: 'GPS',
    label: 'Accuracy (m)',
    range: { min: 0, max: 10_000, step: 1 },
  },
  gpsTravel: {
    group: 'GPS',
    label: 'Movement',
    options: { rest: 'None', foot: 'Walk a route', motorcycle: 'Ride a route' },
  },
  gpsSpeedFactor: {
    group: 'GPS',
    label: 'Fast forward (×)',
    range: { min: 1, max: 600, step: 1 },
  },
  gpsClockOffsetMs: { group: 'GPS', label: 'Clock offset (ms)' },
  isGpsMocked: { group: 'GPS', label: 'Mock location' },
  hasCompass: { group: 'GPS', label: 'Compass' },
  compassHeadingDeg: {
    group: 'GPS',
    label: 'Compass heading (°)',
    range: { min: 0, max: 359, step: 1 },
  },
  locationPermission: {
    group: 'GPS',
    label: 'Location permission',
    options: { ...PERMISSION_OPTIONS, approximate: 'Approximate only' },
  },
  cameraMode: {
    group: 'Camera',
    label: 'Image source',
    options: {
      browser: 'Webcam',
      testScene: 'Test scene',
      unavailable: 'In use by another app',
    },
  },
  cameraOrientation: {
    group: 'Camera',
    label: 'Phone orientation',
    options: {
      portrait: 'Upright',
      landscapeLeft: 'Turned left',
      landscapeRight: 'Turned right',
    },
  },
  cameraPermission: {
    group: 'Camera',
    label: 'Camera permission',
    options: PERMISSION_OPTIONS,
  },
  isAirplaneMode: { group: 'Network', label: 'Airplane mode' },
  isMobileData: { group: 'Network', label: 'Mobile data' },
  tileMode: {
    group: 'Network',
    label: 'Map tiles',
    options: {
      working: 'Working',
      slow: 'Slow',
      unreachable: 'Unreachable',
      noKey: 'No API key',
    },
  },
  driveMode: {
    group: 'Network',
    label: 'Drive',
    options: {
      working: 'Working',
      offline: 'Unreachable',
      refuse: 'Refuses access',
      stall: 'Stalls',
      dropConnection: 'Drops the connection',
      expireToken: 'Expires the token',
      expireUpload: 'Expires the upload',
      rateLimit: 'Limits the rate',
      pagedList: 'Pages the file list',
      full: 'Full',
      notConfigured: 'No OAuth client',
    },
  },
  storageMode: {
    group: 'Phone',
    label: 'Storage',
    options: { normal: 'Normal', low: '10 MB free', full: 'Full' },
  },
  commitDelayMs: {
    group: 'Phone',
    label: 'Commit delay (ms)',
    range: { min: 0, max: 60_000, step: 100 },
  },
  fontScale: {
    group: 'Phone',
    label: 'Font scale',
    range: { min: 0.8, max: 3, step: 0.05 },
  },
};
