import type { GpsReading } from '../../src/adapters/location';
import type { Coordinates } from '../../src/domain/location/location';
import { createRandom } from '../sampleData/random';

const EQUATORIAL_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669438;
const JUMP_DISTANCE_M = 150;

export const DEFAULT_START_MS = Date.parse('2027-02-03T08:00:00+05:30');

/** bendLengthM scales the bends and the distance between corners. */
const TRAVEL_PROFILES = {
  rest: { speedMps: 0, bendLengthM: 50 },
  foot: { speedMps: 1.2, bendLengthM: 50 },
  motorcycle: { speedMps: 8, bendLengthM: 120 },
};

export interface RouteLeg {
  travel: keyof typeof TRAVEL_PROFILES;
  durationS: number;
  /** The receiver gives no reading during this leg. */
  isSilent?: boolean;
}

export interface RouteOptions {
  seed: number;
  legs: readonly RouteLeg[];
  startMs?: number;
  origin?: Coordinates;
  /** A loop meanders around one full turn, and so ends near its start. */
  shape?: 'straight' | 'winding' | 'corners' | 'loop';
  /** Multiplies the speed of every leg. */
  speedFactor?: number;
  /** The standard deviation of the error on each axis. */
  errorM?: number;
  correlationTimeS?: number;
  /** The reported accuracy as a multiple of errorM. */
  accuracyFactor?: number;
  /** The mean time between jumps, each of which lasts 1 to 6 s. */
  jumpIntervalS?: number;
  /** Readings come 1 to this many seconds apart. */
  maxFixIntervalS?: number;
}

/** Uses the ellipsoid's radii of curvature, independently of the app's distance functions. */
function addOffset({ lat, lng }: Coordinates, eastM: number, northM: number) {
  const latitudeRad = (lat * Math.PI) / 180;
  const factor = 1 - ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2;
  const degreeM = (EQUATORIAL_RADIUS_M * Math.PI) / 180 / Math.sqrt(factor);
  return {
    lat: lat + (northM * factor) / (degreeM * (1 - ECCENTRICITY_SQUARED)),
    lng: lng + eastM / (degreeM * Math.cos(latitudeRad)),
  };
}

/** Returns the readings along a random route, and the true length of the legs that have readings. */
export function simulateRoute({
  seed,
  legs,
  startMs = DEFAULT_START_MS,
  origin = { lat: 21.1243, lng: 70.8242 },
  shape = 'winding',
  speedFactor = 1,
  errorM = 5,
  correlationTimeS = 30,
  accuracyFactor = 1.3,
  jumpIntervalS = 400,
  maxFixIntervalS = 1,
}: RouteOptions): { readings: GpsReading[]; distanceM: number } {
  const { getFraction, getInteger, pickItem } = createRandom(seed);
  const getAngleRad = () => 2 * Math.PI * getFraction();
  const getGaussian = () =>
    Math.sqrt(-2 * Math.log(1 - getFraction())) * Math.cos(getAngleRad());

  /** Returns a Gauss-Markov process of unit variance; step is in correlation lengths. */
  function createProcess() {
    let value = getGaussian();
    return (step: number) => {
      const correlation = Math.exp(-step);
      value =
        correlation * value + Math.sqrt(1 - correlation ** 2) * getGaussian();
      return value;
    };
  }

  const getEastError = createProcess();
  const getNorthError = createProcess();
  const getCurvature = createProcess();
  const getSpeedVariation = createProcess();
  const loopLengthM = legs.reduce(
    (lengthM, leg) =>
      lengthM +
      leg.durationS * TRAVEL_PROFILES[leg.travel].speedMps * speedFactor,
    0,
  );
  const readings: GpsReading[] = [];
  let position = origin;
  let headingRad = getAngleRad();
  let meanderRad = 0;
  let speedMps = 0;
  let distanceM = 0;
  let cornerDistanceM = 0;
  let timeS = 0;
  let nextFixS = 0;
  let jump = { endS: 0, angleRad: 0 };

  function movePosition({ travel }: RouteLeg) {
    const { speedMps: meanSpeedMps, bendLengthM } = TRAVEL_PROFILES[travel];
    const targetSpeedMps =
      speedFactor * meanSpeedMps * (1 + 0.15 * getSpeedVariation(1 / 40));
    speedMps += (targetSpeedMps - speedMps) / 3;
    cornerDistanceM -= speedMps;
    if (shape === 'winding') {
      const step = speedMps / bendLengthM;
      headingRad += 0.7 * step * getCurvature(step);
    } else if (shape === 'loop') {
      const newMeanderRad = 0.7 * getCurvature(speedMps / bendLengthM / 6);
      headingRad +=
        newMeanderRad - meanderRad + (2 * Math.PI * speedMps) / loopLengthM;
      meanderRad = newMeanderRad;
    } else if (shape === 'corners' && cornerDistanceM < 0) {
      headingRad += (pickItem([-1, 1]) * getInteger(45, 120) * Math.PI) / 180;
      cornerDistanceM = bendLengthM * getInteger(2, 10);
    }
    position = addOffset(
      position,
      speedMps * Math.sin(headingRad),
      speedMps * Math.cos(headingRad),
    );
  }

  function readPosition(): GpsReading {
    if (getFraction() < 1 / jumpIntervalS) {
      jump = { endS: timeS + getInteger(1, 6), angleRad: getAngleRad() };
    }
    const jumpM = timeS < jump.endS ? JUMP_DISTANCE_M : 0;
    const step = 1 / correlationTimeS;
    const { lat, lng } = addOffset(
      position,
      errorM * getEastError(step) + jumpM * Math.sin(jump.angleRad),
      errorM * getNorthError(step) + jumpM * Math.cos(jump.angleRad),
    );
    return {
      lat,
      lng,
      accuracyM: errorM * accuracyFactor * (0.85 + 0.3 * getFraction()),
      timestampMs: startMs + timeS * 1000,
      isMocked: false,
    };
  }

  for (const leg of legs) {
    for (const endS = timeS + leg.durationS; timeS < endS; timeS++) {
      movePosition(leg);
      const reading = readPosition();
      distanceM += leg.isSilent ? 0 : speedMps;
      if (!leg.isSilent && timeS >= nextFixS) {
        readings.push(reading);
        nextFixS = timeS + getInteger(1, maxFixIntervalS);
      }
    }
  }
  return { readings, distanceM };
}
