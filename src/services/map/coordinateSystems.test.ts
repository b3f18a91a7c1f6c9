import { strToU8, unzipSync, zipSync } from 'fflate';
import { Geodesic } from 'geographiclib-geodesic';
import {
  readOverlayFixture,
  readOverlayFixtureBytes,
} from '../../../test/support/mapOverlayFixtures';
import { parseMapOverlay } from './parseMapOverlay';

// GDAL 3.13 wrote each archive from this file: ogr2ogr -t_srs EPSG:<code> -lco ENCODING=UTF-8.
const source = JSON.parse(readOverlayFixture('compartments.geojson'));

function parseShapefile(code, replacedParts = {}) {
  const entries = unzipSync(readOverlayFixtureBytes(`projected/${code}.zip`));
  for (const [extension, replaceBytes] of Object.entries(replacedParts)) {
    const path = `compartments.${extension}`;
    entries[path] = replaceBytes(entries[path]);
  }
  return parseMapOverlay('compartments.zip', zipSync(entries));
}

function expectWithinOneMetre(actualCollection, expectedPositions) {
  const positions = listPositions(actualCollection);
  expect(positions).toHaveLength(expectedPositions.length);
  positions.forEach(([lng, lat], index) => {
    const [expectedLng, expectedLat] = expectedPositions[index];
    expect(
      Geodesic.WGS84.Inverse(lat, lng, expectedLat, expectedLng).s12,
    ).toBeLessThan(1);
  });
}

function listPositions({ features }) {
  return features.flatMap(({ geometry: { type, coordinates } }) =>
    type === 'Point' ? [coordinates] : coordinates.flat(),
  );
}

const parsePoint = (code, coordinates) =>
  parseMapOverlay(
    'point.geojson',
    strToU8(
      JSON.stringify({
        type: 'FeatureCollection',
        features: [
          { type: 'Feature', geometry: { type: 'Point', coordinates } },
        ],
        // GeoServer writes it last.
        crs: { properties: { name: `urn:ogc:def:crs:EPSG::${code}` } },
      }),
    ),
  );

it.each([4326, 32642, 32643, 7761, 7755, 3857, 24342])(
  'reads the shapes and columns of a shapefile in EPSG:%i',
  async code => {
    const { value } = await parseShapefile(code);
    expectWithinOneMetre(value, listPositions(source));
    expect(
      value.features.slice(0, 2).map(({ properties }) => properties),
    ).toEqual([
      {
        name: '41',
        attributes: { Compt_No: '41', Village: 'સાસણ', Notified: '1965-09-18' },
      },
      { name: '42', attributes: { Compt_No: '42', Village: 'Lakhpat' } },
    ]);
  },
);

// Computed by PROJ's cs2cs.
it.each([
  [32642, 689453.392, 2336991.536],
  [32643, 66088.077, 2341609.924],
  [7761, 942788.922, 861320.13],
  [7755, 3064838.353, 3718082.501],
  [3857, 7884113.88, 2406706.221],
  [24342, 689465.575, 2336731.682],
  [24343, 66181.584, 2341347.925],
])('reprojects GeoJSON from EPSG:%i', async (code, x, y) => {
  const { value } = await parsePoint(code, [x, y]);
  expectWithinOneMetre(value, [[70.8242, 21.1243]]);
});

it('reads Web Mercator that is described as an ellipsoidal Mercator', async () => {
  const { value } = await parseShapefile(3857, {
    prj: () =>
      strToU8(
        'PROJCS["WGS_84_Pseudo_Mercator",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]]],PROJECTION["Mercator"],UNIT["Meter",1]]',
      ),
  });
  expectWithinOneMetre(value, listPositions(source));
});

it.each([
  ['Kalianpur 1962 UTM Zone 41N', () => parseShapefile(24311)],
  ['EPSG:24379', () => parsePoint(24379, [2400000, 380000])],
  [
    'WGS 1984 UTM Zone 42N',
    () =>
      parseShapefile(32642, {
        prj: bytes =>
          strToU8(String(Buffer.from(bytes)).replace('Transverse_M', 'Other')),
      }),
  ],
])('refuses the system %s by name', async (system, parseFile) => {
  expect(await parseFile()).toEqual({
    ok: false,
    errorCode: 'overlayUnknownSystem',
    errorValues: { system },
  });
});

it.each([
  ['prj', 0, 'overlayNotWgs84'],
  ['shp', -120, 'overlayDamaged'],
  ['dbf', -10, 'overlayDamaged'],
])('refuses a .%s file cut at %i', async (extension, end, errorCode) => {
  expect(
    await parseShapefile(32642, { [extension]: bytes => bytes.slice(0, end) }),
  ).toEqual({ ok: false, errorCode });
});
