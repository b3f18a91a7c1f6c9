import { indexOverlay } from '../../../test/support/indexOverlay';
import {
  buildBoundaryKml,
  buildCompartmentKml,
  readOverlayFixture,
} from '../../../test/support/mapOverlayFixtures';
import { convertPosition } from './mapOverlay';
import { queryOverlayGeometry } from './overlayGeometry';
import { getViewportBounds } from './viewport';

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

it('fills a polygon except its hole, whichever way the file winds it', async () => {
  const geometry = queryOverlayGeometry(
    [await indexOverlay(collection.features)],
    {
      center,
      zoom: 16,
      width: 4000,
      height: 4000,
    },
  );
  const [outerRing, hole] = convertLines(polygon);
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
  const overlay = await indexOverlay(buildBoundaryKml(100_000));
  for (let zoom = 6; zoom <= 20; zoom++) {
    const { lines } = queryOverlayGeometry([overlay], {
      ...phoneViewport,
      center: { lat: 21.1243, lng: 70.9242 },
      zoom,
    });
    expect(lines.flat().length).toBeGreaterThan(3);
    expect(lines.flat().length).toBeLessThan(5000);
  }
});

it('fills a view inside a large polygon, and outlines no edge of the view', async () => {
  const viewport = { ...phoneViewport, zoom: 15 };
  const { west, south, east, north } = getViewportBounds(viewport);
  const { polygons, lines } = queryOverlayGeometry(
    [await indexOverlay(buildBoundaryKml(5000))],
    viewport,
  );
  expect(lines).toEqual([]);
  expect(
    measureArea([[...polygons[0][0], polygons[0][0][0]]]) /
      (east - west) /
      (north - south),
  ).toBeCloseTo(1);
});

it('draws each of 5,000 polygons in view, with a bounded number of vertices', async () => {
  const overlay = await indexOverlay(buildCompartmentKml(5000, 16));
  for (const zoom of [5, 9, 12]) {
    const { lines } = queryOverlayGeometry([overlay], {
      center,
      zoom,
      width: 4000,
      height: 4000,
    });
    expect(lines).toHaveLength(5000);
    expect(lines.flat().length).toBeLessThanOrEqual(35_000);
  }
});
