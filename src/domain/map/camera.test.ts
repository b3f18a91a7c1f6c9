import { Geodesic } from 'geographiclib-geodesic';
import { createI18n } from '../../i18n/createI18n';
import { isInBounds } from './bounds';
import {
  MAX_ZOOM,
  panCamera,
  scaleCamera,
  selectInitialCamera,
} from './camera';
import { createGraticule } from './graticule';
import { describeCourse } from './guidance';
import {
  calculateScaleBar,
  createProjection,
  getViewportBounds,
} from './viewport';

const size = { width: 360, height: 640 };
const center = { lat: 21.1243, lng: 70.8242 };
const viewport = { ...size, center, zoom: 14.3 };

it('keeps the dragged coordinates under the finger', () => {
  const point = createProjection({
    ...size,
    ...panCamera(viewport, { x: 70, y: -45 }),
  }).toPoint(center);
  expect(point).toEqual({ x: expect.closeTo(250), y: expect.closeTo(275) });
});

it.each([
  [0.5, 13.3],
  [1000, MAX_ZOOM],
])('keeps the focal point fixed when scaling by %d', (scale, expectedZoom) => {
  const focalPoint = { x: 40, y: 500 };
  const camera = scaleCamera(viewport, scale, focalPoint);
  const point = createProjection({ ...size, ...camera }).toPoint(
    createProjection(viewport).toCoordinates(focalPoint),
  );
  expect(camera.zoom).toBe(expectedZoom);
  expect(point).toEqual({ x: expect.closeTo(40), y: expect.closeTo(500) });
});

const distantPoint = { lat: 22.3, lng: 73.2 };
const contentBounds = { west: 73.1, south: 22.2, east: 73.2, north: 22.3 };

it.each([
  ['the records', { contentBounds }, center, [distantPoint]],
  [
    'the position when picking',
    { contentBounds, isPicking: true },
    center,
    [center],
  ],
  [
    'the records when picking without a fix',
    { contentBounds, isPicking: true },
    null,
    [distantPoint],
  ],
  ['the position without records', {}, center, [center]],
  [
    'a given centre',
    { center: distantPoint, isPicking: true },
    center,
    [distantPoint],
  ],
  ['Gujarat without a fix or records', {}, null, [center, distantPoint]],
])('opens on %s', (_, subject, position, expectedPoints) => {
  const bounds = getViewportBounds({
    ...size,
    ...selectInitialCamera(subject, position, size),
  });
  expect(
    [center, distantPoint].filter(point => isInBounds(point, bounds)),
  ).toEqual(expectedPoints);
});

it.each([8, 14.3, 20])(
  'draws a scale bar that matches the geodesic at zoom %d',
  zoom => {
    const { distanceM, widthPx } = calculateScaleBar({ center, zoom });
    const end = createProjection({
      center,
      zoom,
      width: 0,
      height: 0,
    }).toCoordinates({ x: widthPx, y: 0 });
    expect(String(distanceM)).toMatch(/^[125]0*$/);
    expect(
      Geodesic.WGS84.Inverse(center.lat, center.lng, end.lat, end.lng).s12 /
        distanceM,
    ).toBeCloseTo(1);
  },
);

it.each([
  [12.44, 359.8, '12.4 m', 'north', 0],
  [245, 47, '245 m', 'north-east', 47],
  [1254, 180, '1.25 km', 'south', 180],
  [80_000, 293, '80 km', 'north-west', 293],
])(
  'describes a geodesic of %d m at %d°',
  (distanceM, azimuthDeg, distance, direction, bearingDeg) => {
    const { lat2, lon2 } = Geodesic.WGS84.Direct(
      center.lat,
      center.lng,
      azimuthDeg,
      distanceM,
    );
    expect(
      describeCourse(center, { lat: lat2, lng: lon2 }, createI18n('en').t),
    ).toMatchObject({ distance, direction, bearingDeg });
  },
);

it.each([
  ['decimalDegrees', 6, 20, '20°N'],
  ['decimalDegrees', 15, 21.125, '21.125°N'],
  ['decimalMinutes', 15, 21.125, "21°07.5'N"],
  ['minutesSeconds', 12, 21 + 5 / 60, "21°05'N"],
  ['minutesSeconds', 15, 21.125, '21°07\'30"N'],
])('labels a parallel in %s at zoom %d', (format, zoom, degrees, label) => {
  const { parallels } = createGraticule(
    { ...viewport, zoom: zoom - 0.1 },
    format,
  );
  expect(parallels).toContainEqual({
    degrees: expect.closeTo(degrees, 9),
    label,
  });
  expect(new Set(parallels.map(line => line.label)).size).toBe(
    parallels.length,
  );
});
