import { strToU8 } from 'fflate';
import { createFeatureCollector } from './featureCollector';
import { parseMapOverlay } from './parseMapOverlay';
import { readKml } from './readKml';
import { createTextCursor } from './textCursor';

const HIDDEN = '<visibility>0</visibility>';
const createPlacemark = markup =>
  `<Placemark>${markup}<Point><coordinates>70,21</coordinates></Point></Placemark>`;

async function parseMarkup(markup) {
  const { value } = await parseMapOverlay(
    'a.kml',
    strToU8(`<kml>${markup}</kml>`),
  );
  return {
    ...value,
    features: value.features.map(({ properties }) => properties),
  };
}

it.each([
  [
    'ExtendedData',
    '<ExtendedData><Data name="Beat"><value>A &amp; B</value></Data><Data name="Note"><value/></Data></ExtendedData>',
    { name: 'A & B', attributes: { Beat: 'A & B' } },
  ],
  [
    'the table that ArcGIS writes',
    `<description><![CDATA[<table><tr><td>Title</td></tr><tr><td><table>
      <tr><td>FID</td>\n<td>7</td></tr><tr bgcolor="#D4E4F3"><td>COMPT_NO</td><td>41.000000</td></tr>
      <tr><td>Village</td><td>&lt;Null&gt;</td></tr></table></td></tr></table>]]></description>`,
    { name: '41', attributes: { FID: '7', COMPT_NO: '41' } },
  ],
  [
    'a description with markup',
    '<name><![CDATA[R&amp;D]]></name><description><![CDATA[<b>Depth</b>&nbsp;< 2 m]]></description>',
    { name: 'R&amp;D', attributes: { Description: 'Depth < 2 m' } },
  ],
])('keeps the attributes of %s', async (_, markup, expectedProperties) => {
  const { features } = await parseMarkup(createPlacemark(markup));
  expect(features).toEqual([expectedProperties]);
});

it('leaves out and counts hidden placemarks, and those in hidden folders', async () => {
  expect(
    await parseMarkup(`${createPlacemark(HIDDEN)}
      <Folder>${HIDDEN}<Folder>${createPlacemark('')}</Folder></Folder>
      <Folder>${createPlacemark('<name>A</name><visibility>1</visibility>')}</Folder>`),
  ).toMatchObject({ features: [{ name: 'A' }], hiddenCount: 2 });
});

it('keeps the placemarks of a file that hides all of them', async () => {
  expect(await parseMarkup(createPlacemark(HIDDEN))).toEqual({
    type: 'FeatureCollection',
    features: [{}],
  });
});

it('skips the empty fixes of a gx:Track, and can pause after each', async () => {
  const kml = `<kml><Placemark><gx:MultiTrack><gx:Track><gx:coord>70 21 9</gx:coord>
    ${'<when>2026-03-10T06:00:00Z</when><gx:coord/>'.repeat(5000)}
    <gx:coord>70.1  21.1 9</gx:coord></gx:Track></gx:MultiTrack></Placemark></kml>`;
  const { value } = await parseMapOverlay('track.kml', strToU8(kml));
  expect(value.features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [
      [70, 21],
      [70.1, 21.1],
    ],
  ]);
  expect(
    [...readKml(createTextCursor([kml]), createFeatureCollector())].length,
  ).toBeGreaterThan(5000);
});
