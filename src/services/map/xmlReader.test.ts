import { strToU8 } from 'fflate';
import { parseMapOverlay } from './parseMapOverlay';

const parseContent = (fileName, text, options) =>
  parseMapOverlay(fileName, strToU8(text), options);

describe('a document that is read in parts', () => {
  const positions = Array.from({ length: 2500 }, (_, index) => [
    70 + index / 10_000,
    21,
  ]);
  const listPoints = (tagName, points) =>
    points
      .map(
        ([lng, lat]) =>
          `<${tagName} lat="${lat}" lon="${lng}"><ele>9</ele></${tagName}>`,
      )
      .join('');
  const placemarks = positions.map(
    (
      position,
      index,
    ) => `<Placemark id="a>b"><name>${index}</name><open/><!-- <Folder> --><![CDATA[<Folder>]]>
      <description><![CDATA[<Placemark>]]></description>
      <Point><coordinates>${position}</coordinates></Point></Placemark>`,
  );
  const largeKml = `<?xml version="1.0"?><kml><Document><Folder>${placemarks.join('')}</Folder></Document></kml>`;
  const listShapes = ({ value }) =>
    value.features.map(({ properties, geometry }) => [
      properties.name,
      geometry.coordinates,
    ]);

  it('keeps every placemark in order', async () => {
    expect(listShapes(await parseContent('trees.kml', largeKml))).toEqual(
      positions.map((position, index) => [String(index), position]),
    );
  });

  it.each([997, 998, 999, 1000, 2200])(
    'keeps each track segment whole when the first has %i points',
    async pointCount => {
      const segments = [
        positions.slice(0, pointCount),
        positions.slice(pointCount),
      ];
      const markup = segments.map(
        points => `<trkseg>${listPoints('trkpt', points)}</trkseg>`,
      );
      const result = await parseContent(
        'patrol.gpx',
        `<gpx><trk><name>Patrol</name>${markup.join('')}</trk></gpx>`,
      );
      expect(listShapes(result)).toEqual(
        segments.map(points => ['Patrol', points]),
      );
    },
  );

  it.each([
    ['a missing end', largeKml.slice(0, largeKml.indexOf('</Folder>'))],
    ['an unclosed element', largeKml.replace('1200</name>', '1200')],
    ['an unclosed comment', largeKml.replace('</Folder>', '<!--$&')],
    ['an unclosed CDATA section', largeKml.replace('</Folder>', '<![CDATA[$&')],
  ])('is rejected with %s', async (_, content) => {
    expect(await parseContent('trees.kml', content)).toEqual({
      ok: false,
      errorCode: 'overlayDamaged',
    });
  });

  it('can be cancelled before the parser reaches its end', async () => {
    const controller = new AbortController();
    let stepCount = 0;
    const result = await parseContent('trees.kml', largeKml.slice(0, -3), {
      signal: controller.signal,
      onProgress: () => ++stepCount === 4 && controller.abort(),
    });
    expect(result).toEqual({ ok: false, errorCode: 'cancelled' });
  });
});
