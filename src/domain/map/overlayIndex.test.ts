import {
  buildBoundaryKml,
  readOverlayFixture,
} from '../../../test/support/mapOverlayFixtures';
import { parseMapOverlay } from '../../services/mapOverlays/parseMapOverlay';
import { convertPosition } from './mapOverlay';
import { createOverlayIndex, queryOverlayGeometry } from './overlayIndex';
import { listOverlayLabels, selectVisibleLabels } from './overlayLabels';

const collection = JSON.parse(readOverlayFixture('beat.geojson'));
const [polygon, line] = collection.features.map(
  ({ geometry }) => geometry.coordinates,
);
const center = { lat: 21.125, lng: 70.83 };
const phoneViewport = { center, zoom: 12, width: 540, height: 1080 };

function sumSegments(lines, measureSegment) {
  return lines
    .flatMap(vertices =>
      vertices
        .slice(1)
        .map((end, index) => measureSegment(vertices[index], end)),
    )
    .reduce((sum, value) => sum + value, 0);
}
const measureLength = lines =>
  sumSegments(lines, (start, end) =>
    Math.hypot(end.lng - start.lng, end.lat - start.lat),
  );
const measureArea = rings =>
  Math.abs(
    sumSegments(
      rings,
      (start, end) => ((end.lng - start.lng) * (end.lat + start.lat)) / 2,
    ),
  );
const convertLines = lines =>
  lines.map(positions => positions.map(convertPosition));

it('fills a polygon except its hole, and outlines no tile edge', () => {
  const geometry = queryOverlayGeometry([createOverlayIndex(collection)], {
    center,
    zoom: 16,
    width: 4000,
    height: 4000,
  });
  const [outerRing, hole] = convertLines(polygon);
  expect(geometry.polygons.length).toBeGreaterThan(20);
  expect(
    measureArea(geometry.polygons.flat()) /
      (measureArea([outerRing]) - measureArea([hole])),
  ).toBeCloseTo(1);
  expect(
    measureLength(geometry.lines) /
      measureLength(convertLines([...polygon, line])),
  ).toBeCloseTo(1);
});

it('draws a small part of 100,000 vertices at every zoom', async () => {
  const { value } = await parseMapOverlay(
    'range.kml',
    Buffer.from(buildBoundaryKml(100_000)),
  );
  const index = createOverlayIndex(value);
  for (let zoom = 6; zoom <= 20; zoom++) {
    const { lines } = queryOverlayGeometry([index], {
      ...phoneViewport,
      center: { lat: 21.1243, lng: 70.9242 },
      zoom,
    });
    expect(lines.flat().length).toBeGreaterThan(3);
    expect(lines.flat().length).toBeLessThan(5000);
  }
});

it('names a polygon only when it is wide enough', () => {
  const listNames = zoom =>
    selectVisibleLabels(
      listOverlayLabels(collection),
      { ...phoneViewport, zoom },
      10,
    ).map(({ name }) => name);
  expect(listNames(12)).toEqual(['સાસણ બીટ', 'Water point 1']);
  expect(listNames(8)).toEqual(['Water point 1']);
});

it('does not name a concave polygon at a centre that lies outside it', () => {
  const coordinates = [
    [
      [70, 21],
      [71, 21],
      [70.1, 21.1],
      [70, 22],
      [70, 21],
    ],
  ];
  expect(
    listOverlayLabels({
      features: [
        {
          properties: { name: 'Beat' },
          geometry: { type: 'Polygon', coordinates },
        },
      ],
    }),
  ).toEqual([]);
});

it('keeps the dot of a point whose name has no room', () => {
  const labels = [0, 1].map(index => ({
    kind: 'point',
    name: `P${index}`,
    minZoom: 0,
    coordinates: { ...center, lng: center.lng + index * 0.01 },
  }));
  expect(selectVisibleLabels(labels, phoneViewport, 10)).toEqual([
    labels[0],
    { ...labels[1], name: '' },
  ]);
});

it('keeps the labels nearest to the centre when there are too many', () => {
  const labels = [3, 1, 2].map(index => ({
    name: `P${index}`,
    minZoom: 0,
    coordinates: { ...center, lat: center.lat + index * 0.02 },
  }));
  expect(selectVisibleLabels(labels, phoneViewport, 2)).toEqual(
    labels.slice(1),
  );
});
