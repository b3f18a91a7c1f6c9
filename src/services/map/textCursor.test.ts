import { strToU8 } from 'fflate';
import {
  buildBoundaryKml,
  readOverlayFixture,
} from '../../../test/support/mapOverlayFixtures';
import { splitIntoChunks } from '../../domain/collections';
import { serializeCollection } from './overlayJson';
import { readMapOverlay } from './readMapOverlay';

async function readInChunks(text, chunkBytes) {
  // The first chunk decides the format.
  const [header] = /^[^]*?(<kml|<gpx|\{)/.exec(text);
  const chunks = [
    strToU8(header),
    ...splitIntoChunks(strToU8(text.slice(header.length)), chunkBytes),
  ];
  const overlay = await readMapOverlay('overlay', chunks, {});
  return JSON.parse([...serializeCollection(overlay)].join(''));
}

const kml = readOverlayFixture('beat.kml');
const boundaryKml = buildBoundaryKml(200);

it.each([
  ['KML', kml],
  ['KML with spaces around commas', boundaryKml.replaceAll(',', ' , ')],
  [
    'KML with entities between tuples',
    boundaryKml.replace(/(?<=\d) /g, '&#10; '),
  ],
  [
    'KML with comments and CDATA',
    kml
      .replaceAll('<Placemark', '<!-- <Folder> --><open a=">"/>$&')
      .replace(/(?<=<(coordinates|name)>)[^<]+/g, '<![CDATA[$&]]>'),
  ],
  ['GPX', readOverlayFixture('patrol.gpx')],
  ['a Garmin route', readOverlayFixture('reported/garmin-route-bend.gpx')],
  ['GeoJSON', readOverlayFixture('beat.geojson')],
])('reads %s alike wherever its chunks end', async (_, text) => {
  const expectedCollection = await readInChunks(text, 1e6);
  expect(expectedCollection.features).not.toHaveLength(0);
  for (let chunkBytes = 1; chunkBytes <= 40; chunkBytes++) {
    expect(await readInChunks(text, chunkBytes)).toEqual(expectedCollection);
  }
});
