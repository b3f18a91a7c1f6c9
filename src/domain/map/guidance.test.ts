import { Geodesic } from 'geographiclib-geodesic';
import {
  buildTestRecord,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { isInBounds } from './bounds';
import {
  getCourseDeg,
  getGuidanceCamera,
  getPinLocation,
  hasArrived,
  isOffCenter,
} from './guidance';
import { getViewportBounds } from './viewport';

const target = { lat: 21.1243, lng: 70.8242 };
const size = { width: 320, height: 500 };

function createFix(distanceM, bearingDeg = 45, accuracyM = 5) {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(
    target.lat,
    target.lng,
    bearingDeg,
    distanceM,
  );
  return { lat: lat2, lng: lon2, accuracyM };
}

it.each([
  [7, 3, false, true],
  [9, 3, false, false],
  [9, null, false, false],
  [15, 3, true, true],
  [17, 3, true, false],
  [19, 20, false, true],
  [30, 45, false, false],
  [1, 2000, false, false],
])(
  'at %d m with accuracyM %p and wasArrived %p, hasArrived is %p',
  (distanceM, accuracyM, wasArrived, expectedResult) => {
    expect(
      hasArrived(createFix(distanceM, 45, accuracyM), target, wasArrived),
    ).toBe(expectedResult);
  },
);

it.each([
  [{ courseDeg: 270, speedMps: 1.2 }, 270],
  [{ courseDeg: 270, speedMps: 0.1 }, null],
  [{ courseDeg: 0, speedMps: 1.2 }, null],
  [{ courseDeg: -1, speedMps: -1 }, null],
  [{}, null],
])('reads the course of %j as %p', (fix, expectedCourseDeg) => {
  expect(getCourseDeg(fix)).toBe(expectedCourseDeg);
});

it('centres on the user and keeps the target in view at any distance', () => {
  for (const distanceM of [0, 3, 80, 1500, 200_000]) {
    for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 45) {
      const fix = createFix(distanceM, bearingDeg);
      const camera = getGuidanceCamera(fix, target, size);
      expect(camera.center).toBe(fix);
      expect(
        isInBounds(target, getViewportBounds({ ...camera, ...size })),
      ).toBe(true);
    }
  }
});

it('moves the camera for a walk, and not for GPS noise', () => {
  const camera = { center: target, zoom: 17 };
  expect(isOffCenter(createFix(5), camera)).toBe(false);
  expect(isOffCenter(createFix(20), camera)).toBe(true);
});

it('has no target for a release location that was cleared', () => {
  const rescue = buildTestRecord('rescue', { releaseLocation: null });
  expect(getPinLocation(rescue, false)).toEqual(TEST_LOCATION);
  expect(getPinLocation(rescue, true)).toBeNull();
});
