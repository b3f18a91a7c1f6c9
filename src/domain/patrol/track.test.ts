import { simulateTrack } from '../../../dev/patrol/simulateTrack';
import {
  calculatePathDistanceM,
  findIdleStartMs,
  inferTravelMode,
  summarizeGaps,
  trimTrack,
} from './track';

function createTrack(...legs) {
  return simulateTrack({
    seed: 7400,
    shape: 'straight',
    maxFixIntervalS: 6,
    legs: legs.map(([travel, durationMin, isSilent]) => ({
      travel,
      durationS: durationMin * 60,
      isSilent,
    })),
  });
}

function findIdleStartMin(track) {
  const idleStartMs = findIdleStartMs(track);
  return idleStartMs && Math.round((idleStartMs - track.startMs) / 60000);
}

it('trims the points and the distance to a span', () => {
  const track = createTrack(['foot', 20], ['motorcycle', 10]);
  const endMs = track.startMs + 20 * 60000;
  const trimmedTrack = trimTrack(track, { startMs: 0, endMs });
  expect(trimmedTrack).toMatchObject({ startMs: track.startMs, endMs });
  expect(calculatePathDistanceM(track.points)).toBeGreaterThan(5500);
  expect(calculatePathDistanceM(trimmedTrack.points) / 1440).toBeCloseTo(1, 1);
});

it.each([
  ['foot', ['foot', 60], ['motorcycle', 3]],
  ['vehicle', ['foot', 60], ['motorcycle', 20]],
  ['foot', ['rest', 10]],
])('infers the mode %s from most of the distance', (expectedMode, ...legs) => {
  expect(inferTravelMode(createTrack(...legs).points)).toBe(expectedMode);
});

it.each([
  ['rest', undefined, 0],
  ['pause', 'pause', 0],
  ['gap', 'gap', 1],
])('cuts through a %s at either end', (_name, breakKind, expectedGapCount) => {
  const points = [0, 60000, 3600000, 3660000].map((timestampMs, index) => ({
    lat: 21,
    lng: 70,
    timestampMs,
    breakKind: index === 2 ? breakKind : undefined,
  }));
  const track = { points, startMs: 0, endMs: 3660000 };
  for (const cut of [{ startMs: 1800000 }, { endMs: 1800000 }]) {
    expect(summarizeGaps(trimTrack(track, { ...track, ...cut })).gapCount).toBe(
      expectedGapCount,
    );
  }
});

describe('findIdleStartMs', () => {
  it.each([
    ['a final rest', ['rest', 45]],
    ['a final rest without GPS', ['rest', 3], ['rest', 45, true]],
    ['a night before more walking', ['rest', 400, true], ['foot', 10]],
  ])('finds the start of %s', (_name, ...legs) => {
    const idleStartMin = findIdleStartMin(createTrack(['foot', 20], ...legs));
    expect(idleStartMin).toBeGreaterThanOrEqual(19);
    expect(idleStartMin).toBeLessThanOrEqual(20);
  });

  it.each([
    ['a short final rest', ['rest', 15]],
    ['a midday halt', ['rest', 120], ['foot', 10]],
  ])('ignores %s', (_name, ...legs) => {
    expect(findIdleStartMin(createTrack(['foot', 20], ...legs))).toBeNull();
  });
});

it('counts a silence at either end as a gap without distance', () => {
  const track = createTrack(
    ['foot', 10, true],
    ['foot', 5],
    ['foot', 20, true],
  );
  expect(summarizeGaps(track)).toEqual({
    gapCount: 2,
    gapDistanceM: 0,
    gapDurationMs: expect.closeTo(30 * 60000, -4),
  });
});
