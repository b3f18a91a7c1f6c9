import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  readOverlayFixture,
  readOverlayFixtureBytes,
} from '../../../test/support/mapOverlayFixtures';
import { isMapFile, MAP_HEADER_BYTES } from './mapFormats';
import { parseMapOverlay } from './parseMapOverlay';
import { isZip, listPackedEntries, unpackEntry } from './zipEntries';

const kmlBytes = readOverlayFixtureBytes('beat.kml');
const shapefileZip = readOverlayFixtureBytes('projected/4326.zip');

const listEntryPaths = bytes =>
  isZip(bytes) ? Object.keys(unzipSync(bytes)) : [];

it.each(JSON.parse(readOverlayFixture('reported/expected.json')))(
  'gives the expected result for $file',
  async ({ file, expected }) => {
    const bytes = readOverlayFixtureBytes(`reported/${file}`);
    const { value, errorCode } = await parseMapOverlay(file, bytes);
    expect(isMapFile(bytes, listEntryPaths(bytes))).toBe(true);
    expect({
      errorCode,
      labels: value?.features.map(({ properties }) => properties.name),
      line: expected.line && value.features[0].geometry.coordinates,
    }).toEqual({
      errorCode: expected.result && 'overlayDamaged',
      labels: expected.labels,
      line: expected.line,
    });
  },
);

it.each([
  ['KML', true, kmlBytes],
  ['the start of KML', true, kmlBytes.slice(0, 100)],
  ['KMZ', true, zipSync({ 'a.png': kmlBytes, 'doc.kml': kmlBytes })],
  ['a zipped shapefile', true, shapefileZip],
  ['a lone .shp file', true, unzipSync(shapefileZip)['compartments.shp']],
  [
    'a backup with an overlay',
    false,
    zipSync({ 'a/manifest.json': kmlBytes, 'a/b.geojson': kmlBytes }),
  ],
  ['a workbook', false, zipSync({ 'xl/workbook.xml': kmlBytes })],
  ['other JSON', false, strToU8('{"type":"staff"}')],
  ['a web page', false, strToU8('<!-- <kml> --><html></html>')],
  ['CSV', false, strToU8('lat,lng\n21,70')],
  ['an empty file', false, new Uint8Array()],
])('classifies %s: isMapFile is %s', (_, isExpected, bytes) => {
  expect(isMapFile(bytes, listEntryPaths(bytes))).toBe(isExpected);
});

it('classifies a large archive from its header and entry paths', () => {
  const header = new Uint8Array(MAP_HEADER_BYTES);
  header.set(shapefileZip.slice(0, 4));
  expect(isMapFile(header, ['Beat.SHP'])).toBe(true);
  expect(isMapFile(header, ['manifest.json'])).toBe(false);
});

describe('a KMZ whose directory was changed', () => {
  function createKmz(content, fieldOffset, value) {
    const archive = Buffer.from(zipSync({ 'doc.kml': content }));
    archive.writeUInt32LE(value, archive.indexOf('PK\x01\x02') + fieldOffset);
    return archive;
  }

  it.each([
    ['an understated size', 'overlayDamaged', 24, kmlBytes.length - 1],
    ['an overstated size', 'overlayDamaged', 24, kmlBytes.length + 1],
    ['over 50 MB unpacked', 'overlayTooLarge', 24, 50 * 1024 * 1024 + 1],
    ['a password', 'overlayLocked', 8, 1],
  ])('is refused for %s', async (_, errorCode, fieldOffset, value) => {
    expect(
      await parseMapOverlay('a.kmz', createKmz(kmlBytes, fieldOffset, value)),
    ).toEqual({ ok: false, errorCode });
  });

  it('is refused in the first step that exceeds the declared size', () => {
    const archive = createKmz(new Uint8Array(4_000_000), 24, 1000);
    const steps = unpackEntry(listPackedEntries(archive)[0]);
    expect(() => steps.next()).toThrow('out of bounds');
  });
});

it('reads a Zip64 archive', async () => {
  expect(
    await parseMapOverlay('a.kmz', readOverlayFixtureBytes('zip64.kmz')),
  ).toEqual(await parseMapOverlay('a.kml', kmlBytes));
});
