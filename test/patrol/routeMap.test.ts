import { DOMParser } from '@xmldom/xmldom';
import {
  addSampleBeat,
  addSampleRoutes,
} from '../../dev/patrol/addSampleRoutes';
import { simulateTrack } from '../../dev/patrol/simulateTrack';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { isInBounds } from '../../src/domain/map/bounds';
import { getViewportBounds } from '../../src/domain/map/viewport';
import {
  createRoute,
  createRouteLines,
} from '../../src/domain/patrol/routeLines';
import {
  calculatePathDistanceM,
  splitSegments,
} from '../../src/domain/patrol/track';
import { calculateStepM } from '../../src/domain/patrol/trackFix';
import {
  decodeOutline,
  encodeOutline,
} from '../../src/domain/patrol/trackOutline';
import { drawRouteMap } from '../../src/services/patrol/drawRouteMap';
import { addMapOverlay } from '../../src/services/map/overlayStore';
import { buildTestOverlay } from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord } from '../support/recordFixtures';
import { FORMAT_CONTEXT } from './patrolFixtures';

const { points } = simulateTrack({
  seed: 7600,
  legs: [false, true, false].map(isSilent => ({
    travel: 'motorcycle',
    durationS: 400,
    isSilent,
  })),
});

it('keeps the shape and the segment ends of a route in an outline of under 400 characters', () => {
  const outline = encodeOutline(points);
  const outlineSegments = decodeOutline(outline);
  expect(outline.length).toBeLessThan(400);
  expect(outlineSegments).toHaveLength(2);
  for (const [index, segment] of splitSegments(points).entries()) {
    const line = outlineSegments[index];
    expect(calculateStepM(line[0], segment[0])).toBeLessThan(8);
    expect(calculateStepM(line.at(-1), segment.at(-1))).toBeLessThan(8);
    expect(
      calculatePathDistanceM(line) / calculatePathDistanceM(segment),
    ).toBeCloseTo(1, 1);
  }
  expect(decodeOutline(encodeOutline([]))).toEqual([]);
  expect(decodeOutline('a,b')).toEqual([]);
});

it('draws a gap as dashes, and only those in view', () => {
  const segments = splitSegments(points);
  const viewport = {
    center: segments[1][0],
    zoom: 20,
    width: 400,
    height: 400,
  };
  const { lines, dashes } = createRouteLines(
    [createRoute(segments, false)],
    viewport,
  );
  expect(lines.map(line => line.at(-1))).toEqual(
    segments.map(segment => segment.at(-1)),
  );
  expect(dashes.length).toBeGreaterThan(10);
  expect(
    dashes
      .flat()
      .filter(vertex => !isInBounds(vertex, getViewportBounds(viewport))),
  ).toEqual([]);
});

it("draws a month's routes over the visible boundaries, with names as text and a mark on a mock route", async () => {
  const services = await openTestServices();
  const entries = ['2026-03-10', '2026-03-11'].map(date =>
    buildTestRecord('tourDiary', { date, mode: 'vehicle' }),
  );
  await addSampleRoutes(services, entries, 2, 3);
  entries[0].track.isMocked = true;
  await insertSampleRecords(services, entries);
  await addSampleBeat(services);
  const { lat, lng } = decodeOutline(entries[1].track.outline)[0][15];
  await addMapOverlay(services, {
    ...buildTestOverlay('<script>&', [lng, lat]),
    isVisible: true,
  });
  await addMapOverlay(services, buildTestOverlay('Hidden', [70.8242, 21.1243]));
  const drawMonth = month =>
    drawRouteMap(
      services,
      { startDate: `${month}-01`, endDate: `${month}-28` },
      { width: 700, height: 500 },
      FORMAT_CONTEXT.t,
    );

  const svg = new DOMParser().parseFromString(
    await drawMonth('2026-03'),
    'image/svg+xml',
  );
  const texts = Array.from(
    svg.getElementsByTagName('text'),
    element => element.textContent,
  );
  expect(texts).toEqual(
    expect.arrayContaining([
      '15',
      '<script>&',
      'A dashed line is a gap or a pause. North is up.',
      'A mock location app gave some of the 1 marked route. The diary has its date.',
    ]),
  );
  expect(texts.filter(text => text === 'Mock location')).toHaveLength(1);
  expect(texts).not.toContain('Hidden');
  // One of the two routes has a gap.
  expect(
    svg.getElementsByTagName('path')[1].getAttribute('d').match(/M/g),
  ).toHaveLength(3);
  expect(await drawMonth('2026-04')).toBeNull();
});
