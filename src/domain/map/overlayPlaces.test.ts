import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import isPointInPolygon from 'geolib/es/isPointInPolygon';
import { indexOverlay } from '../../../test/support/indexOverlay';
import {
  buildBoundaryKml,
  buildPolygon,
  readOverlayFixture,
} from '../../../test/support/mapOverlayFixtures';
import { createI18n } from '../../i18n/createI18n';
import { createStepRunner } from '../../services/tasks/createStepRunner';
import { describePlaces, listPlaceValues } from './describePlaces';
import { findPlaces, findTappedShapes } from './overlayPlaces';
import { measureShape } from './shapeSize';

const { t } = createI18n('en');
const compartments = [
  buildPolygon(
    { Compt_No: 41, Village: 'Amba' },
    '0,0 10,0 10,10 0,10',
    '1,1 2,1 2,2 1,2',
  ),
  buildPolygon({ Compt_No: 42, Village: 'Amba' }, '10,0 20,0 20,10 10,10'),
];
const beat = buildPolygon({ Beat: 'Bor Hill' }, '-9,-9 90,-9 -9,90');
const columns = { compartment: 'Compt_No', village: 'Village' };
/** 10.4 m west of the line between the compartments. */
const edgePoint = { lng: 70.0099, lat: 21.005 };

it.each([
  ['clear of the edge', { ...edgePoint, accuracyM: 10 }, ['41']],
  [
    'within its accuracy of the edge',
    { ...edgePoint, accuracyM: 11 },
    ['41', '42'],
  ],
  [
    'just over the edge',
    { lng: 70.0101, lat: 21.005, accuracyM: 11 },
    ['42', '41'],
  ],
  ['of unknown accuracy', { ...edgePoint, accuracyM: null }, ['41']],
  ['that is only approximate', { ...edgePoint, accuracyM: 2000 }, []],
  ['in a hole', { lng: 70.0015, lat: 21.0015, accuracyM: 5 }, []],
  ['outside', { lng: 70.005, lat: 21.02, accuracyM: 5 }, []],
])('offers the compartments of a fix %s', async (_, fix, expectedValues) => {
  const places = findPlaces([await indexOverlay(compartments, columns)], fix);
  expect(listPlaceValues(places, 'compartment')).toEqual(expectedValues);
  expect(listPlaceValues(places, 'village')).toEqual(
    expectedValues.length ? ['Amba'] : [],
  );
});

it('offers nothing until the user has assigned a column', async () => {
  const places = findPlaces([await indexOverlay(compartments)], {
    ...edgePoint,
    accuracyM: 5,
  });
  expect(listPlaceValues(places, 'compartment')).toEqual([]);
  expect(describePlaces(places, 'user', t)).toBe('You are in 41');
});

it('names the finest place first, and claims none whose edge is too near', async () => {
  const overlays = [
    await indexOverlay([beat]),
    await indexOverlay(compartments, columns),
  ];
  const describeFix = accuracyM =>
    describePlaces(
      findPlaces(overlays, { ...edgePoint, accuracyM }),
      'user',
      t,
    );
  expect(describeFix(5)).toBe('You are in Compartment\u00A041, Bor Hill');
  expect(describeFix(20)).toBe(
    'You are near the edge of Compartment\u00A041 / 42 (Bor Hill)',
  );
});

it('names a compartment once when two of its polygons are near', async () => {
  const parts = compartments.map(feature => ({
    ...feature,
    properties: { Compt_No: 41 },
  }));
  const places = findPlaces([await indexOverlay(parts, columns)], {
    ...edgePoint,
    accuracyM: 20,
  });
  expect(describePlaces(places, 'user', t)).toBe(
    'You are near the edge of Compartment\u00A041',
  );
});

it('agrees with geolib on a ring of many sections', async () => {
  const kml = buildBoundaryKml(800);
  const ring = kml
    .match(/[\d.]+,[\d.]+/g)
    .map(tuple => tuple.split(',').map(Number));
  const overlay = await indexOverlay(kml);
  const offsetArbitrary = fc.integer({ min: -130, max: 130 });
  fc.assert(
    fc.property(offsetArbitrary, offsetArbitrary, (x, y) => {
      const point = { lng: 70.8242 + x / 1000, lat: 21.1243 + y / 1000 };
      const [place] = findPlaces([overlay], { ...point, accuracyM: 5 });
      fc.pre(!place?.isNear);
      expect(Boolean(place)).toBe(isPointInPolygon(point, ring));
    }),
    { seed: 1, numRuns: 40 },
  );
});

it.each([
  [{ lng: 70.8385, lat: 21.112 }, ['Water point 1', 'સાસણ બીટ']],
  [{ lng: 70.82, lat: 21.138 }, ['Fire line', 'સાસણ બીટ']],
  [{ lng: 70.82, lat: 21.125 }, ['સાસણ બીટ']],
  [{ lng: 70.79, lat: 21.125 }, []],
])('finds the shapes under a tap at %j', async (point, expectedNames) => {
  const overlay = await indexOverlay(readOverlayFixture('beat.kml'));
  expect(
    findTappedShapes([overlay], point, 14).map(
      ({ shape }) => shape.properties.name,
    ),
  ).toEqual(expectedNames);
});

it('measures a part without its hole, and all parts of its feature', async () => {
  const coordinates = compartments.map(({ geometry }) => geometry.coordinates);
  const [[outer, hole], [other]] = coordinates.map(rings =>
    rings.map(ring => {
      const polygon = Geodesic.WGS84.Polygon(false);
      ring.forEach(([lng, lat]) => polygon.AddPoint(lat, lng));
      return polygon.Compute(false, true);
    }),
  );
  const overlay = await indexOverlay([
    beat,
    { type: 'MultiPolygon', coordinates },
  ]);
  const [{ shape }] = findPlaces([overlay], { ...edgePoint, accuracyM: 1 });
  const { part, total, partCount } = await createStepRunner()(
    measureShape(overlay.index, shape),
  );
  expect(partCount).toBe(2);
  expect(part.areaM2 / (outer.area - hole.area)).toBeCloseTo(1, 4);
  expect(part.lengthM / outer.perimeter).toBeCloseTo(1, 4);
  expect(total.areaM2 / (outer.area - hole.area + other.area)).toBeCloseTo(
    1,
    4,
  );
});
