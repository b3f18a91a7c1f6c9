import { strToU8, zipSync } from 'fflate';
import { writeFileSync } from 'node:fs';
import { PLATFORMS } from '../../scripts/native/commands';
import {
  readOverlayFixture,
  readOverlayFixtureBytes,
} from '../support/mapOverlayFixtures';
import { openOperations } from './support/openOperations';

const VIEWPORT = {
  center: { lat: 21.125, lng: 70.83 },
  zoom: 13,
  width: 720,
  height: 720,
};
const kml = readOverlayFixture('beat.kml');

function expectVertex(vertices, lat, lng) {
  expect(vertices).toContainEqual({
    lat: expect.closeTo(lat, 3),
    lng: expect.closeTo(lng, 3),
  });
}

describe.each(PLATFORMS)('in the %s bundle', platform => {
  async function importOverlay(fileName, content) {
    const { services, runOperation } = await openOperations(platform);
    const path = `${services.rootDirectory}/${fileName}`;
    writeFileSync(path, content);
    services.adapters.documents.pickedPaths = [path];
    return runOperation('runUseCase', 'importAndTileOverlay', VIEWPORT);
  }

  it.each([
    ['beat.kml', `\uFEFF${kml}`],
    ['beat.kmz', zipSync({ 'હદ.kml': strToU8(kml) })],
    ['beat.geojson', readOverlayFixture('beat.geojson')],
    [
      'comments.kml',
      kml.replace('<Placemark', `${'<!-- <Folder> -->'.repeat(1000)}$&`),
    ],
  ])('imports and tiles %s', async (fileName, content) => {
    const { labels, polygons, lines } = await importOverlay(fileName, content);
    expect(labels.map(({ name }) => name)).toContain('સાસણ બીટ');
    expectVertex(polygons.flat(2), 21.15, 70.86);
    expectVertex(lines.flat(), 21.135, 70.83);
  });

  it('imports and tiles a GPX track', async () => {
    const { labels, lines } = await importOverlay(
      'patrol.gpx',
      readOverlayFixture('patrol.gpx'),
    );
    expect(labels.map(({ name }) => name)).toContain('Water point 1');
    expectVertex(lines.flat(), 21.135, 70.83);
  });

  it('imports and reprojects a zipped shapefile', async () => {
    const { labels, polygons } = await importOverlay(
      'compartments.zip',
      readOverlayFixtureBytes('projected/32642.zip'),
    );
    expect(labels.map(({ name }) => name)).toEqual(['41']);
    expectVertex(polygons.flat(2), 21.15, 70.86);
  });

  it('refuses a truncated KML file', async () => {
    await expect(
      importOverlay('beat.kml', kml.slice(0, 500)),
    ).rejects.toMatchObject({ code: 'overlayDamaged' });
  });

  it('reads the EXIF coordinates of picked photos', async () => {
    const { services, runOperation } = await openOperations(platform);
    services.adapters.documents.pickedPaths = [
      'gir',
      'southern-western',
      'zeroed',
      'no-gps',
    ].map(name => `test/fixtures/exif-gps/${name}.jpg`);
    expect(
      await runOperation('runUseCase', 'importPickedPhotos'),
    ).toMatchObject([
      { lat: expect.closeTo(21.1243, 5), lng: expect.closeTo(70.8242, 5) },
      { lat: expect.closeTo(-3.4653, 5), lng: expect.closeTo(-62.2159, 5) },
      { lat: null, lng: null },
      { lat: null, lng: null },
    ]);
  });
});
