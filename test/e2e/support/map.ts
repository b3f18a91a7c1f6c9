import { Geodesic } from 'geographiclib-geodesic';
import { getControl, tapControls } from './app';

/** The position of the simulated GPS. */
export const GPS_POSITION = { lat: 21.1243, lng: 70.8242 };

/** Each renderer's test id, with the simulation that selects it. */
export const MAP_RENDERERS = [
  ['map-offline', { tileMode: 'noKey' }],
  ['map-tiles', { tileMode: 'working' }],
];

export async function getCenterPoint(page, testId) {
  const { x, y, width, height } = await getControl(page, testId)
    .first()
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags from the middle of a control, and keeps the pointer down. */
export async function startDrag(page, offsetX, offsetY, testId = 'map-view') {
  const { x, y } = await getCenterPoint(page, testId);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 10 });
}

export async function dragMap(page, offsetX, offsetY, testId) {
  await startDrag(page, offsetX, offsetY, testId);
  await page.mouse.up();
}

export async function readCoordinates(page, testId) {
  const text = await getControl(page, testId).innerText();
  const [, lat, lng] = /(-?\d+\.\d{5,})\D+?(-?\d+\.\d{5,})/
    .exec(text)
    .map(Number);
  return { lat, lng };
}

export async function readDistanceM(page, testId) {
  const [, value, unit] = /([\d.]+)\s(k?m)/.exec(
    await getControl(page, testId).innerText(),
  );
  return value * (unit === 'km' ? 1000 : 1);
}

export function calculateGeodesicM(start, end) {
  return Geodesic.WGS84.Inverse(start.lat, start.lng, end.lat, end.lng).s12;
}

/** Derives the coordinates of a page point from the drawn position dot, without the app's projection. */
export async function locatePoint(page, point, zoom = 16) {
  const dot = await getCenterPoint(page, 'map-position');
  const radiansPerPixel = (2 * Math.PI) / (256 * 2 ** zoom);
  const mercatorY =
    Math.asinh(Math.tan((GPS_POSITION.lat * Math.PI) / 180)) +
    (dot.y - point.y) * radiansPerPixel;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng:
      GPS_POSITION.lng + ((point.x - dot.x) * radiansPerPixel * 180) / Math.PI,
  };
}

/** With the overlay sheet open, imports text as a file. */
export async function importOverlay(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControls(page, 'overlay-import');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}
