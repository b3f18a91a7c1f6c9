import { Geodesic } from 'geographiclib-geodesic';
import { readFileSync } from 'node:fs';
import { locateTile, writeTileFile } from '../../support/writeTileFile';
import {
  expect,
  getControl,
  tapControls,
  test,
  waitForShieldRemoval,
} from './app';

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
  await waitForShieldRemoval(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 10 });
}

/** Presses a page point until it counts as a long press, and keeps the pointer down. */
export async function holdPoint(page, { x, y }) {
  await waitForShieldRemoval(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(getControl(page, 'map-hold-ring')).toBeVisible();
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

export async function importFile(page, testId, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControls(page, testId);
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** With the overlay sheet open, imports content as a file. */
export function importOverlay(page, name, content) {
  return importFile(page, 'overlay-import', name, content);
}

/** With the base map sheet open, imports the one tile at GPS_POSITION. */
export function importBaseMap(page) {
  const path = writeTileFile(test.info().outputPath('beat.mbtiles'), [
    locateTile(GPS_POSITION, 14),
  ]);
  return importFile(
    page,
    'base-map-import',
    'સાસણ રેન્જ.mbtiles',
    readFileSync(path),
  );
}
