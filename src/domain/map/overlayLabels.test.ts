import isPointInPolygon from 'geolib/es/isPointInPolygon';
import { indexOverlay } from '../../../test/support/indexOverlay';
import {
  buildPolygon,
  readOverlayFixture,
} from '../../../test/support/mapOverlayFixtures';
import { selectVisibleLabels, splitLabel } from './overlayLabels';

const viewport = {
  center: { lat: 21, lng: 70 },
  zoom: 12,
  width: 16_000,
  height: 16_000,
};
const buildPoint = (name, lng, lat) => ({
  type: 'Feature',
  properties: { name },
  geometry: { type: 'Point', coordinates: [lng, lat] },
});
const listNames = (overlay, zoom = 12, maxCount = 10) =>
  selectVisibleLabels([overlay], { ...viewport, zoom }, maxCount).map(
    ({ name }) => name,
  );

it('names a polygon or a line only when it is large enough', async () => {
  const overlay = await indexOverlay(readOverlayFixture('beat.geojson'));
  expect(listNames(overlay, 13).sort()).toEqual([
    'Fire line',
    'Water point 1',
    'સાસણ બીટ',
  ]);
  expect(listNames(overlay, 8)).toEqual(['Water point 1']);
});

it.each([
  ['an L', ['0,0 30,0 30,10 10,10 10,30 0,30']],
  ['a ring', ['0,0 40,0 40,40 0,40', '4,4 36,4 36,36 4,36']],
  ['a thin bent strip', ['0,0 50,50 100,0 100,0.4 50,50.4 0,0.4']],
])('puts the name of %s inside it', async (_, rings) => {
  const polygon = buildPolygon({ name: 'Beat' }, ...rings);
  const [{ coordinates }] = selectVisibleLabels(
    [await indexOverlay([polygon])],
    viewport,
    1,
  );
  expect(
    polygon.geometry.coordinates.map(ring =>
      isPointInPolygon(coordinates, ring),
    ),
  ).toEqual(rings.map((__, index) => index === 0));
});

it('uses the column that the user chose', async () => {
  const features = [
    buildPolygon({ Beat: 'Amba', Compt_No: 41 }, '0,0 40,0 0,40'),
  ];
  expect(listNames(await indexOverlay(features))).toEqual(['41']);
  expect(listNames(await indexOverlay(features, { label: 'Beat' }))).toEqual([
    'Amba',
  ]);
});

it('keeps the dot of a point whose name has no room', async () => {
  const overlay = await indexOverlay([
    buildPoint('Pillar 1', 70, 21),
    buildPoint('Pillar 2', 70.01, 21),
  ]);
  expect(listNames(overlay)).toEqual(['Pillar 1', '']);
});

it('keeps the labels nearest to the centre when there are too many', async () => {
  const overlay = await indexOverlay(
    [3, 1, 2].map(index => buildPoint(`P${index}`, 70, 21 + index * 0.02)),
  );
  expect(listNames(overlay, 12, 2)).toEqual(['P1', 'P2']);
});

it.each([
  ['Water point 1', ['Water point 1']],
  ['Boundary Pillar No. 11', ['Boundary ', 'Pillar No. 11']],
  ['Sasan_Range_Boundary_Pillar_14', ['Sasan_Range_', 'Boundary_Pillar_14']],
  ['BOUNDARYPILLARNUMBER12', ['BOUNDARYP', 'ILLARNUMBER12']],
])('keeps the end of "%s" on a line that fits', (name, expectedLines) => {
  expect(splitLabel(name)).toEqual(expectedLines);
});
