import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { calculateBearingDeg, calculateDistanceM } from './distance';

const GIR = { lat: 21.1243, lng: 70.8242 };

it('matches the geodesic from 1 m to 1,000 km', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -80, max: 80 }),
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: 1, max: 359 }),
      fc.constantFrom(1, 3, 450, 20000, 1000000),
      (lat, lng, bearingDeg, distanceM) => {
        const end = Geodesic.WGS84.Direct(lat, lng, bearingDeg, distanceM);
        const points = [
          { lat, lng },
          { lat: end.lat2, lng: end.lon2 },
        ];
        expect(calculateDistanceM(...points)).toBeCloseTo(distanceM, 2);
        expect(calculateBearingDeg(...points)).toBeCloseTo(bearingDeg, 0);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

it('is 0 for one point and within 0.6% for antipodal points', () => {
  const antipode = { lat: -GIR.lat, lng: GIR.lng - 180 };
  expect(calculateDistanceM(GIR, GIR)).toBe(0);
  expect(calculateDistanceM(GIR, antipode) / 20003931).toBeCloseTo(1, 2);
});
