import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { createI18n } from '../../i18n/createI18n';
import { calculateAreaM2, calculateLengthM, formatArea } from './shapeSize';

/** Star-shaped rings in India, from 5 m to 200 km across. */
const ringArbitrary = fc
  .record({
    lat: fc.integer({ min: 8, max: 36 }),
    radiusM: fc.constantFrom(5, 60, 2000, 100_000),
    percentages: fc.array(fc.integer({ min: 20, max: 100 }), { minLength: 3 }),
  })
  .map(({ lat, radiusM, percentages }) =>
    percentages.map((percentage, index) => {
      const { lat2, lon2 } = Geodesic.WGS84.Direct(
        lat,
        70.8,
        (360 * index) / percentages.length,
        (radiusM * percentage) / 100,
      );
      return { lat: lat2, lng: lon2 };
    }),
  );

it('is within 0.5% of the area and 0.01% of the length from GeographicLib', () => {
  fc.assert(
    fc.property(ringArbitrary, ring => {
      const polygon = Geodesic.WGS84.Polygon(false);
      ring.forEach(({ lat, lng }) => polygon.AddPoint(lat, lng));
      const { area, perimeter } = polygon.Compute(true, true);
      const closedRing = [...ring, ring[0]];
      expect(calculateAreaM2(ring) / area).toBeCloseTo(1, 2);
      expect(calculateAreaM2(closedRing.reverse()) / area).toBeCloseTo(1, 2);
      expect(
        Math.abs(calculateLengthM(closedRing) / perimeter - 1),
      ).toBeLessThan(0.0001);
    }),
    { seed: 1 },
  );
});

it('measures a fire line that is 10 m wide and has more vertices on one side', () => {
  const getPoint = (distanceM, offsetM) => {
    const axis = Geodesic.WGS84.Direct(21, 70.8, 45, distanceM);
    const point = Geodesic.WGS84.Direct(axis.lat2, axis.lon2, 135, offsetM);
    return { lat: point.lat2, lng: point.lon2 };
  };
  const ring = [
    ...[0, 1000, 2000, 3000, 4000, 5000].map(value => getPoint(value, 0)),
    getPoint(5000, 10),
    getPoint(0, 10),
  ];
  expect(calculateAreaM2(ring) / 50_000).toBeCloseTo(1, 3);
});

it.each([
  [0, '0 ha'],
  [1449, '0.1449 ha'],
  [123_456, '12.35 ha'],
])('formats %d square metres as %s', (areaM2, expectedText) => {
  expect(formatArea(areaM2, createI18n('en').t).replace(/\s/, ' ')).toBe(
    expectedText,
  );
});
