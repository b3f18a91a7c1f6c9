import {
  clampTranslation,
  INITIAL_ZOOM,
  MAX_ZOOM_SCALE,
  scaleZoom,
} from './zoom';

const VIEW_SIZE = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the content under the focal point in place over several steps', () => {
  const focalPoint = { x: 300, y: 200 };
  const doubledZoom = scaleZoom(INITIAL_ZOOM, 2, focalPoint, VIEW_SIZE);
  expect(scaleZoom(doubledZoom, 2, focalPoint, VIEW_SIZE)).toEqual({
    scale: 4,
    x: -300,
    y: 600,
  });
});

it.each([
  [0.1, 1],
  [100, MAX_ZOOM_SCALE],
])('limits a factor of %d to scale %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, VIEW_SIZE).scale).toBe(
    expectedScale,
  );
});

it('pans up to the edge of the photo, and not along an axis on which it fits', () => {
  expect(
    clampTranslation(
      { scale: 2, x: -900, y: 900 },
      { width: 400, height: 300 },
      VIEW_SIZE,
    ),
  ).toEqual({ scale: 2, x: -200, y: 0 });
});
