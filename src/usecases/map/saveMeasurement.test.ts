import { Geodesic } from 'geographiclib-geodesic';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  describeMeasuredSource,
  formatMeasuredValue,
} from '../../domain/map/describeMeasurement';
import {
  addMeasuredPoint,
  createMeasuredGeometry,
} from '../../domain/map/measurement';
import { createI18n } from '../../i18n/createI18n';
import { listMapOverlays } from '../../repositories/map/mapOverlayRepository';
import { parseMapOverlay } from '../../services/map/parseMapOverlay';
import { saveMeasurement } from './saveMeasurement';
import { shareMapOverlay } from './shareMapOverlay';

const context = {
  t: createI18n('en').t,
  language: 'en',
  coordinateFormat: 'decimalDegrees',
};

function createPoint(eastM, northM, details) {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(
    21.1243,
    70.8242,
    (Math.atan2(eastM, northM) * 180) / Math.PI,
    Math.hypot(eastM, northM),
  );
  return {
    lat: Number(lat2.toFixed(7)),
    lng: Number(lon2.toFixed(7)),
    accuracyM: 6,
    source: 'gps',
    ...details,
  };
}

const corners = [
  createPoint(0, 0),
  createPoint(200, 0),
  createPoint(200, 150),
  createPoint(0, 150),
];
const createMeasurement = (kind, points, name = 'Plot') => ({
  kind,
  name,
  points,
});
const rectangle = createMeasurement('area', corners);

it.each([
  ['area', 4, '3\u00A0ha'],
  ['area', 3, '1.5\u00A0ha'],
  ['area', 2, null],
  ['length', 4, '550 m'],
  ['length', 1, null],
  ['point', 0, null],
])('gives a %s of %d points the value %p', (kind, pointCount, expectedText) => {
  expect(
    formatMeasuredValue(
      createMeasurement(kind, corners.slice(0, pointCount)),
      context,
    ),
  ).toBe(expectedText);
});

it('gives no area to corners that are out of order, and saves none', async () => {
  const services = await openTestServices();
  const crossed = createMeasurement(
    'area',
    [0, 1, 3, 2].map(index => corners[index]),
  );
  expect(formatMeasuredValue(crossed, context)).toBeNull();
  await expect(saveMeasurement(services, crossed, context)).rejects.toThrow(
    'no area',
  );
  expect(await listMapOverlays(services.database)).toEqual([]);
});

it('ignores a repeated corner and the return to the first one, but lets a line return', () => {
  expect(addMeasuredPoint(rectangle, corners[3])).toBeNull();
  expect(addMeasuredPoint(rectangle, corners[0])).toBeNull();
  expect(addMeasuredPoint(rectangle, createPoint(4, -3))).toBeNull();
  expect(addMeasuredPoint(rectangle, createPoint(-4, 6)).points).toHaveLength(
    5,
  );
  expect(
    addMeasuredPoint({ ...rectangle, kind: 'length' }, corners[0]).points,
  ).toHaveLength(5);
});

it.each([
  [0, createPoint(-2, 1)],
  [1, createPoint(198, -1)],
  [3, createPoint(1, 152)],
])(
  'leaves out a second fix of corner %d that makes the outline cross itself',
  (cornerIndex, secondFix) => {
    const measurement = createMeasurement(
      'area',
      corners.toSpliced(cornerIndex + 1, 0, secondFix),
    );
    expect(formatMeasuredValue(measurement, context)).toBe('3\u00A0ha');
    expect(createMeasuredGeometry(measurement)).toEqual(
      createMeasuredGeometry(rectangle),
    );
  },
);

it.each([
  ['a fix beyond its accuracy', createPoint(190, -5)],
  ['a picked point', createPoint(198, -1, { source: 'map', accuracyM: null })],
])('gives no area when %s makes the outline cross itself', (_name, point) => {
  const measurement = createMeasurement('area', corners.toSpliced(2, 0, point));
  expect(formatMeasuredValue(measurement, context)).toBeNull();
});

it.each([
  [[{ accuracyM: 4 }, { accuracyM: 18 }], 'GPS · ±18 m'],
  [[{}, { accuracyM: null }], 'GPS · accuracy unknown'],
  [
    [{ isMocked: true }, { accuracyM: 9 }, { source: 'map' }],
    'Mock location · ±9 m, Picked on the map',
  ],
])(
  'describes the points %j by the least reliable',
  (pointDetails, expectedText) => {
    const points = pointDetails.map(details => createPoint(0, 0, details));
    expect(
      describeMeasuredSource(createMeasurement('length', points), context.t),
    ).toBe(expectedText);
  },
);

it.each([
  ['area', '3 ha'],
  ['length', '550 m'],
  ['point', '21.124300, 70.824200'],
])(
  'shares a saved %s as KML that imports unchanged',
  async (kind, expectedValue) => {
    const services = await openTestServices();
    const name = '../દવ <b>2</b> & ]]>';
    const measurement = createMeasurement(kind, corners, ` ${name} `);
    const overlay = await saveMeasurement(services, measurement, context);
    expect(await listMapOverlays(services.database)).toMatchObject([
      { name, isVisible: true },
    ]);
    await shareMapOverlay(services, overlay);
    const [{ fileName, content }] = services.adapters.documents.sharedFiles;
    expect(fileName).toBe('દવ-b-2-b.kml');
    expect(
      (await parseMapOverlay(fileName, new Uint8Array(content))).value.features,
    ).toMatchObject([
      {
        geometry: createMeasuredGeometry(measurement),
        properties: {
          name,
          attributes: {
            Measurement: `${expectedValue} (GPS · ±6 m)`,
          },
        },
      },
    ]);
  },
);
