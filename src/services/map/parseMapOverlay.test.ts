import { zipSync } from 'fflate';
import {
  buildBoundaryKml,
  readOverlayFixture,
} from '../../../test/support/mapOverlayFixtures';
import { parseMapOverlay } from './parseMapOverlay';

const kml = readOverlayFixture('beat.kml');
const gpx = readOverlayFixture('patrol.gpx');
const geoJson = readOverlayFixture('beat.geojson');
const expectedCollection = JSON.parse(geoJson);
const [polygon, line, point] = expectedCollection.features;

const parseContent = (fileName, content, options) =>
  parseMapOverlay(fileName, new Uint8Array(Buffer.from(content)), options);
const createZip = entries =>
  zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, text]) => [
        name,
        new Uint8Array(Buffer.from(text)),
      ]),
    ),
  );
const addToKml = markup => kml.replace('</Document>', `${markup}</Document>`);
const addCrs = name =>
  JSON.stringify({
    ...expectedCollection,
    crs: { type: 'name', properties: { name } },
  });
const box = '<north>22</north><south>21</south><east>71</east><west>70</west>';

it.each([
  ['KML', 'beat.kml', kml],
  ['GeoJSON', 'beat.geojson', geoJson],
  [
    'KML with a BOM and CRLF',
    'BEAT.KML',
    `\uFEFF\r\n${kml.replace(/\n/g, '\r\n')}`,
  ],
  ['GeoJSON with a BOM', 'beat.JSON', `\uFEFF${geoJson}`],
  ['a file without an extension', 'DOC-20260310-WA0001', kml],
  ['spaces after commas', 'beat.kml', kml.replace(/,/g, ', ')],
  [
    'prefixed elements',
    'beat.kml',
    kml.replace(/<(\/?)(?=\w)/g, '<$1kml:').replace('xmlns', 'xmlns:kml'),
  ],
  [
    'an undeclared xsi prefix',
    'beat.kml',
    kml.replace('<Document', '<Document xsi:schemaLocation="a b"'),
  ],
  [
    'HTML entities and a bare ampersand',
    'beat.kml',
    addToKml('<description>R&D &nbsp; a & b</description>'),
  ],
  [
    'HTML tables in CDATA',
    'beat.kml',
    addToKml(
      `<description><![CDATA[${'<td>'.repeat(100_001)}]]></description>`,
    ),
  ],
  [
    'linked images and files',
    'beat.kml',
    addToKml(`<GroundOverlay><LatLonBox>${box}</LatLonBox></GroundOverlay>
      <NetworkLink><Region><LatLonAltBox>${box}</LatLonAltBox></Region></NetworkLink>`),
  ],
  [
    'KMZ',
    'beat.kmz',
    createZip({
      'doc.kml': '<kml/>',
      'files/Beat.KML': kml,
      '__MACOSX/._doc.kml': '\0',
      'icon.png': '',
    }),
  ],
  [
    'a WGS84 crs member',
    'beat.geojson',
    addCrs('urn:ogc:def:crs:OGC:1.3:CRS84'),
  ],
  ['UTF-16', 'beat.kml', Buffer.from(`\uFEFF${kml}`, 'utf16le')],
  ['UTF-8 declared as UTF-16', 'beat.kml', kml.replace('UTF-8', 'utf-16')],
  [
    'a GeoJSON text sequence',
    'beat.geojsons',
    expectedCollection.features
      .map(feature => `\u001E${JSON.stringify(feature)}\r\n`)
      .join(''),
  ],
  [
    'a type in another case',
    'beat.geojson',
    geoJson.replace('Polygon', 'POLYGON '),
  ],
  [
    'a name padded with NUL',
    'beat.geojson',
    geoJson.replace('Fire line', 'Fire line\\u0000'),
  ],
  ['numbers as strings', 'beat.geojson', geoJson.replace(/\d+\.\d+/g, '"$&"')],
])('reads the same features from %s', async (_, fileName, content) => {
  expect(await parseContent(fileName, content)).toEqual({
    ok: true,
    value: expectedCollection,
  });
});

it('reads the tracks and waypoints of GPX', async () => {
  expect((await parseContent('patrol.gpx', gpx)).value.features).toEqual([
    line,
    point,
  ]);
});

it('splits collections, closes rings and skips features without geometry', async () => {
  const openRings = polygon.geometry.coordinates.map(ring => ring.slice(0, -1));
  const geometries = [
    { type: 'MultiPolygon', coordinates: [openRings, openRings] },
    point.geometry,
  ];
  const features = [
    { ...polygon, geometry: { type: 'GeometryCollection', geometries } },
    { type: 'Feature', properties: null, geometry: null },
  ];
  const result = await parseContent(
    'beat.geojson',
    JSON.stringify({ ...expectedCollection, features }),
  );
  expect(result.value.features).toEqual([
    polygon,
    { ...polygon, properties: { ...polygon.properties, partIndex: 1 } },
    { ...point, properties: { ...polygon.properties, partIndex: 2 } },
  ]);
});

it.each([
  ['an empty file', 'overlayDamaged', 'beat.kml', ''],
  [
    'KML cut between placemarks',
    'overlayDamaged',
    'beat.kml',
    kml.slice(0, kml.lastIndexOf('<Placemark>')),
  ],
  [
    'truncated GeoJSON',
    'overlayDamaged',
    'beat.geojson',
    geoJson.slice(0, 300),
  ],
  [
    'a truncated KMZ',
    'overlayDamaged',
    'beat.kmz',
    createZip({ 'doc.kml': kml }).slice(0, 200),
  ],
  ['a PDF', 'overlayUnsupported', 'beat.pdf', '%PDF-1.7'],
  ['a web page', 'overlayUnsupported', 'beat.kml', '<html></html>'],
  ['other JSON', 'overlayUnsupported', 'beat.json', '{"rows":[]}'],
  ['a lone .shp file', 'overlayNeedsZip', 'beat.shp', [0, 0, 0x27, 0x0a]],
  [
    'an unclosed style element',
    'overlayDamaged',
    'beat.kml',
    addToKml('<Snippet><style></Snippet>'),
  ],
  [
    'an unclosed attribute',
    'overlayDamaged',
    'patrol.gpx',
    gpx.replace('21.135"', '21.135'),
  ],
  [
    'a decimal comma in KML',
    'overlayBadCoordinates',
    'beat.kml',
    kml.replace('70.83,21.135', '70,83,21,135'),
  ],
  [
    'a Latin-1 name',
    'overlayNotUtf8',
    'patrol.gpx',
    Buffer.from(gpx.replace('Fire line', '45° line'), 'latin1'),
  ],
  [
    'UTM coordinates',
    'overlayNotWgs84',
    'beat.kml',
    kml.replace('70.838,21.112', '690900,2335600'),
  ],
  [
    'swapped axes',
    'overlayAxesSwapped',
    'beat.kml',
    kml.replace(/(70\.\d+),(21\.\d+)/g, '$2,$1'),
  ],
  [
    'a letter in a number',
    'overlayBadCoordinates',
    'beat.kml',
    kml.replace('70.86,', '7O.86,'),
  ],
  [
    'a decimal comma',
    'overlayBadCoordinates',
    'patrol.gpx',
    gpx.replace('21.135', '21,135'),
  ],
  [
    'more than 50 MB',
    'overlayTooLarge',
    'beat.kml',
    Buffer.alloc(50 * 1024 * 1024 + 1, kml),
  ],
  [
    'more than 50,000 features',
    'overlayTooManyFeatures',
    'trees.json',
    `{"type":"MultiPoint","coordinates":[${Array(50_001).fill('[70,21]')}]}`,
  ],
  [
    '2,100,000 vertices',
    'overlayTooManyVertices',
    'road.json',
    `{"type":"LineString","coordinates":[${'[7,2],'.repeat(2_100_000)}[7,2]]}`,
  ],
])('rejects %s with %s', async (_, errorCode, fileName, content) => {
  expect(await parseContent(fileName, content)).toEqual({
    ok: false,
    errorCode,
  });
});

it('reads 100,000 vertices with rising progress', async () => {
  const fractions = [];
  const result = await parseContent('range.kml', buildBoundaryKml(100_000), {
    onProgress: fraction => fractions.push(fraction),
  });
  expect(result.value.features[0].geometry.coordinates[0]).toHaveLength(
    100_001,
  );
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect(fractions.at(-1)).toBe(1);
});
