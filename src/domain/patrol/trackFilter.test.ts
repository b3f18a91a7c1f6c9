import { simulateRoute } from '../../../dev/patrol/simulateRoute';
import { calculateDistanceM } from '../location/distance';
import { calculatePathDistanceM, summarizeGaps } from './track';
import { calculateTrackDistanceM, filterReadings } from './trackFilter';
import { calculateStepM } from './trackFix';

function expectWithinPercent(actualM, expectedM, percent) {
  expect(Math.abs(actualM / expectedM - 1) * 100).toBeLessThan(percent);
}

function listLegs(travel, durationS) {
  return [
    { travel, durationS },
    { travel: 'rest', durationS: 45 },
    { travel, durationS },
    { travel: 'rest', durationS: 300 },
    { travel, durationS },
  ];
}

function listBreakKinds(readings) {
  return filterReadings(readings).flatMap(({ breakKind }) => breakKind ?? []);
}

const walkOptions = { seed: 7100, legs: [{ travel: 'foot', durationS: 1500 }] };

describe('calculateTrackDistanceM', () => {
  // The filter's constants were fitted on another generator and on seeds below 1000.
  const routeCases = [
    ['foot', 1200],
    ['motorcycle', 400],
  ]
    .flatMap(([travel, durationS]) =>
      ['straight', 'winding', 'corners'].flatMap(shape =>
        [3, 5, 8].map(errorM => ({ travel, durationS, shape, errorM })),
      ),
    )
    .map((routeCase, index) => ({
      ...routeCase,
      seed: 7000 + index,
      maxFixIntervalS: index % 2 === 0 ? 5 : 1,
    }));

  it.each(routeCases)(
    'is within 4% by $travel on a route of shape $shape with $errorM m of error',
    ({ travel, durationS, ...options }) => {
      const legs = listLegs(travel, durationS);
      const { readings, distanceM } = simulateRoute({ ...options, legs });
      expectWithinPercent(calculateTrackDistanceM(readings), distanceM, 4);
    },
  );

  it.each([
    [0.4, 3, 1.3],
    [0.5, 8, 1.5],
    [0.5, 3, 5],
    [1, 8, 2.5],
  ])(
    'does not take a walk at %d of the usual speed, with %d m of error reported %d times over, for rests',
    (speedFactor, errorM, accuracyFactor) => {
      const { readings, distanceM } = simulateRoute({
        seed: 7400,
        speedFactor,
        errorM,
        accuracyFactor,
        legs: listLegs('foot', 1800),
      });
      expectWithinPercent(calculateTrackDistanceM(readings), distanceM, 4);
    },
  );

  it.each([
    [3, 30],
    [8, 15],
    [8, 60],
    [8, 300],
  ])(
    'adds under 100 m in two hours of rest with %d m of error correlated over %d s',
    (errorM, correlationTimeS) => {
      const { readings } = simulateRoute({
        seed: 7200 + correlationTimeS,
        errorM,
        correlationTimeS,
        accuracyFactor: 1,
        legs: [{ travel: 'rest', durationS: 7200 }],
      });
      expect(calculateTrackDistanceM(readings)).toBeLessThan(100);
    },
  );

  it('keeps the straight distance of a gap apart', () => {
    const { readings, distanceM } = simulateRoute({
      seed: 7300,
      shape: 'straight',
      legs: [
        { travel: 'foot', durationS: 900 },
        { travel: 'foot', durationS: 600, isSilent: true },
        { travel: 'foot', durationS: 900 },
      ],
    });
    const points = filterReadings(readings);
    const gaps = summarizeGaps({
      points,
      startMs: readings[0].timestampMs,
      endMs: readings.at(-1).timestampMs,
    });
    expectWithinPercent(calculatePathDistanceM(points), distanceM, 4);
    expect(gaps).toMatchObject({ gapCount: 1, gapDurationMs: 601000 });
    expectWithinPercent(
      gaps.gapDistanceM,
      calculateDistanceM(readings[899], readings[900]),
      1,
    );
  });

  it('ignores invalid, inaccurate, repeated and backdated readings', () => {
    const { readings } = simulateRoute(walkOptions);
    const pollutedReadings = readings.flatMap(reading => {
      const timestampMs = reading.timestampMs + 1;
      return [
        reading,
        reading,
        { ...reading, lat: 22, timestampMs: timestampMs - 5000 },
        { ...reading, lat: 22, timestampMs: NaN },
        { ...reading, lat: 0, lng: 0, timestampMs },
        { ...reading, lat: NaN, timestampMs },
        { ...reading, lat: 22, accuracyM: 900, timestampMs },
      ];
    });
    expect(calculateTrackDistanceM(pollutedReadings)).toBe(
      calculateTrackDistanceM(readings),
    );
  });

  it.each([
    ['the first fixes', 0, 4, []],
    ['the last fixes', 1496, 1500, []],
    ['a minute of fixes', 700, 760, ['gap', 'gap']],
  ])(
    'adds no distance when %s are 2 km off',
    (_name, startIndex, endIndex, expectedBreakKinds) => {
      const { readings, distanceM } = simulateRoute(walkOptions);
      for (const reading of readings.slice(startIndex, endIndex)) {
        reading.lat += 0.018;
      }
      expectWithinPercent(calculateTrackDistanceM(readings), distanceM, 4);
      expect(listBreakKinds(readings)).toEqual(expectedBreakKinds);
    },
  );

  it('measures readings that have no accuracy', () => {
    const { readings, distanceM } = simulateRoute({
      ...walkOptions,
      accuracyFactor: 0,
    });
    expectWithinPercent(calculateTrackDistanceM(readings), distanceM, 4);
  });

  it('is 0 for no reading and for one', () => {
    const { readings } = simulateRoute(walkOptions);
    expect(calculateTrackDistanceM([])).toBe(0);
    expect(calculateTrackDistanceM(readings.slice(0, 1))).toBe(0);
  });
});

it('calculateStepM agrees with the geodesic within 0.01% over 50 km', () => {
  for (const lat of [0, 21, 24.5, -35]) {
    const origin = { lat, lng: 70 };
    const target = { lat: lat + 0.3, lng: 70.35 };
    expectWithinPercent(
      calculateStepM(origin, target),
      calculateDistanceM(origin, target),
      0.01,
    );
  }
});
