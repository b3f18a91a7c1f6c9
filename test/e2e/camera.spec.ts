import {
  calculateMeanDifference,
  calculatePixelShare,
  decodeImage,
} from '../support/testImages';
import {
  expect,
  fillFields,
  fillNewRecord,
  getControl,
  goOffline,
  openHome,
  PROFILE_INPUTS,
  saveForm,
  tapControls,
  test,
  updateSimulation,
} from './support/app';
import {
  capturePhoto,
  listPhotoPaths,
  openCamera,
  pressShutter,
  readAppFile,
  takePhoto,
} from './support/photos';

/** Maps a point of the upright photo to the portrait screen, both as fractions of the size. */
const SCREEN_MAPPINGS = {
  portrait: (x, y) => [x, y],
  landscapeLeft: (x, y) => [1 - y, x],
  landscapeRight: (x, y) => [y, 1 - x],
};

const isWhite = pixel => pixel.every(value => value > 235);
const isBlack = pixel => pixel.every(value => value < 12);
const isDark = pixel => pixel.every(value => value < 100);
const isMarker = pixel => Math.max(...pixel) > 235 && Math.min(...pixel) < 20;

async function openTreeForm(page, simulation = {}) {
  await openHome(page, simulation);
  await fillNewRecord(page, 'tree');
}

for (const [cameraOrientation, mapToScreen] of Object.entries(
  SCREEN_MAPPINGS,
)) {
  test(
    `the saved ${cameraOrientation} photo is the preview with the stamp and without the bar`,
    { tag: '@acceptance-5' },
    async ({ page }) => {
      await openTreeForm(page, { cameraOrientation });
      await goOffline(page);
      await openCamera(page);
      await expect(getControl(page, 'camera-stamp')).toHaveText(
        new RegExp(
          `21.124300, 70.824200 · ±6\\sm\\s+\\d+ \\w+ \\d{4}, \\d\\d:\\d\\d:\\d\\d\\s+${PROFILE_INPUTS.name}`,
        ),
      );
      const screenshot = await getControl(page, 'camera-preview').screenshot();
      await pressShutter(page);

      const [path] = await listPhotoPaths(page);
      const photo = await decodeImage(await readAppFile(page, path));
      const screen = await decodeImage(screenshot);
      const preview = {
        getPixel: (x, y) => screen.getPixel(...mapToScreen(x, y)),
      };
      const shortEdge = Math.round((1600 * screen.width) / screen.height);
      expect([photo.width, photo.height]).toEqual(
        cameraOrientation === 'portrait'
          ? [shortEdge, 1600]
          : [1600, shortEdge],
      );

      const sceneRegion = { bottom: 0.74 };
      expect(calculateMeanDifference(photo, preview, sceneRegion)).toBeLessThan(
        2,
      );
      const markerShare = calculatePixelShare(photo, sceneRegion, isMarker);
      const alignedMarkerShare = calculatePixelShare(
        photo,
        sceneRegion,
        (pixel, x, y) => isMarker(pixel) && isMarker(preview.getPixel(x, y)),
      );
      expect(markerShare).toBeGreaterThan(0.005);
      expect(alignedMarkerShare / markerShare).toBeGreaterThan(0.9);

      // The scene is light there, so dark pixels are the band and white ones are its text.
      const stampRegion = { top: 0.88, right: 0.4 };
      expect(calculatePixelShare(photo, stampRegion, isDark)).toBeGreaterThan(
        0.8,
      );
      expect(calculatePixelShare(photo, stampRegion, isWhite)).toBeGreaterThan(
        0.02,
      );
      // The bar is black; the band is translucent.
      expect(calculatePixelShare(photo, {}, isBlack)).toBeLessThan(0.0001);
    },
  );
}

test('a photo gets the fix at the shutter, an aged one with its age, and none once it is too old', async ({
  page,
}) => {
  await page.clock.install();
  await openTreeForm(page, { gpsAccuracyM: 4 });
  await openCamera(page);
  const stamp = getControl(page, 'camera-stamp');
  await expect(stamp).toContainText('±4 m');
  await updateSimulation(page, { gpsMode: 'noFix' });
  const previewBox = await getControl(page, 'camera-preview').boundingBox();
  await page.clock.fastForward(5000);
  await expect(stamp).toContainText(/±4\sm\s+GPS fix from \d+ s earlier/);
  await page.clock.fastForward('05:00');
  await expect(stamp).toContainText('No GPS fix');
  const warningBox = await getControl(page, 'gps-banner').boundingBox();
  expect(warningBox.y + warningBox.height).toBeLessThanOrEqual(previewBox.y);
  await pressShutter(page);

  await openCamera(page);
  await updateSimulation(page, {
    gpsMode: 'simulated',
    gpsLat: 21.12836,
    gpsAccuracyM: 15,
  });
  await expect(stamp).toContainText('21.128360, 70.824200 · ±15 m');
  await pressShutter(page);

  await saveForm(page);
  await expect(getControl(page, 'photo-caption')).toContainText(
    'No GPS location',
  );
  await tapControls(page, 'photo-next');
  await expect(getControl(page, 'photo-caption')).toContainText(
    '21.128360, 70.824200',
  );
});

test('a draft keeps its values and every shot when the app is killed with the camera open', async ({
  page,
}) => {
  await openTreeForm(page);
  await openCamera(page);
  await capturePhoto(page);
  await capturePhoto(page);
  await page.reload();

  await expect(getControl(page, 'count-tree')).toHaveText('0');
  await tapControls(page, 'open-drafts');
  await expect(getControl(page, 'field-species')).toHaveValue('Teak');
  await expect(getControl(page, 'field-girthCm')).toHaveValue('314');
  await expect(getControl(page, 'photo-thumbnail').locator('img')).toHaveCount(
    2,
  );
  expect(await listPhotoPaths(page)).toHaveLength(2);
});

test.describe('in Gujarati at 360x740', () => {
  test.use({ locale: 'gu-IN', viewport: { width: 360, height: 740 } });

  test('the first photo is two taps from Home, and the shots survive a kill and become a record', async ({
    page,
  }) => {
    await openHome(page);
    await page.evaluate(() => {
      window.tapCount = 0;
      document.addEventListener('pointerup', () => window.tapCount++, true);
    });
    await expect(getControl(page, 'home-camera')).toBeInViewport({ ratio: 1 });
    await tapControls(page, 'home-camera');
    await capturePhoto(page);
    expect(await page.evaluate(() => window.tapCount)).toBe(2);
    expect(await listPhotoPaths(page)).toHaveLength(1);

    await tapControls(page, 'camera-caption');
    await getControl(page, 'field-caption').fill('પાણીનો પોઇન્ટ 3');
    await tapControls(page, 'caption-done');
    await expect(getControl(page, 'camera-stamp')).toContainText(
      /^“પાણીનો પોઇન્ટ 3”.*રેન્જ: Sasan$/s,
    );
    await capturePhoto(page);
    await updateSimulation(page, { gpsLat: 21.2 });
    await page.reload();

    await tapControls(page, 'unfiled-photos', 'photo-type-tree');
    await expect(getControl(page, 'location-value')).toHaveText(
      '21.124300, 70.824200',
    );
    await fillFields(page, {
      species: 'સાગ',
      girthCm: '314',
      heightM: '20',
      condition: 'healthy',
    });
    await saveForm(page);
    await expect(getControl(page, 'photo-position')).toHaveText('ફોટો 1 / 2');
    await tapControls(page, 'header-back');
    await expect(getControl(page, 'count-tree')).toHaveText('1');
    await expect(getControl(page, 'unfiled-photos')).toBeHidden();
  });
});

test('six shots from Home are shared together, kept for later, and discarded with an Undo', async ({
  page,
}) => {
  await openHome(page);
  await tapControls(page, 'home-camera');
  for (let photoCount = 0; photoCount < 6; photoCount++) {
    await capturePhoto(page);
  }
  await expect(getControl(page, 'camera-done')).toBeEnabled();
  await expect(getControl(page, 'camera-shutter')).toBeDisabled();
  await tapControls(page, 'camera-done');
  await expect(getControl(page, /^photo-type-/)).toHaveCount(5);
  await expect(getControl(page, 'photo-scrollbar')).toBeVisible();

  const sharedNames = new Set();
  page.on('download', download =>
    sharedNames.add(download.suggestedFilename()),
  );
  await tapControls(page, 'photo-share');
  await expect.poll(() => sharedNames.size).toBe(6);

  await tapControls(page, 'photo-later', 'unfiled-photos', 'photo-discard');
  await expect(getControl(page, 'dialog')).toContainText('these 6 photos');
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'home')).toBeVisible();
  await expect(getControl(page, 'unfiled-photos')).toBeHidden();
  await tapControls(page, 'notice-undo');
  await expect(getControl(page, 'unfiled-photos')).toContainText(
    '6 photos to file',
  );
});

test('a location taken from a photo keeps its poor accuracy, and Save asks about it', async ({
  page,
}) => {
  await openHome(page, { locationPermission: 'approximate' });
  await fillNewRecord(page, 'tourDiary');
  await expect(getControl(page, 'location-value')).toBeVisible();
  await tapControls(page, 'location-line', 'location-clear');
  await takePhoto(page);
  await tapControls(page, 'location-use-photo');
  // A crosshair that is not moved returns the same fix, not a picked point.
  await tapControls(page, 'location-pick-on-map', 'map-use-point');
  await expect(getControl(page, 'location-accuracy')).toHaveText(
    'GPS · ±2 km (low accuracy)',
  );
  await tapControls(page, 'record-save');
  await expect(getControl(page, 'dialog')).toContainText(
    'Accept a rough location?',
  );
});

test('with 10 MB free the shutter names storage, and the form and its files are unchanged', async ({
  page,
}) => {
  await openTreeForm(page, { storageMode: 'low' });
  await openCamera(page);
  await tapControls(page, 'camera-shutter');
  await expect(getControl(page, 'error-banner')).toContainText(
    'storage is full',
  );
  expect(await listPhotoPaths(page)).toEqual([]);

  await updateSimulation(page, { storageMode: 'normal' });
  await pressShutter(page);
  await expect(getControl(page, 'field-girthCm')).toHaveValue('314');
  expect(await listPhotoPaths(page)).toHaveLength(1);
});

test('a busy camera and a revoked permission each offer a next step', async ({
  page,
}) => {
  await openTreeForm(page, { cameraMode: 'unavailable' });
  await tapControls(page, 'photo-camera');
  await expect(getControl(page, 'camera-retry')).toBeVisible();
  await expect(getControl(page, 'camera-shutter')).toBeDisabled();

  await updateSimulation(page, {
    cameraMode: 'testScene',
    cameraPermission: 'blocked',
  });
  await expect(getControl(page, 'camera-shutter')).toBeHidden();
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'photo-gallery')).toBeVisible();
  await expect(getControl(page, 'photo-camera')).toBeHidden();

  await tapControls(page, 'camera-allow');
  await takePhoto(page);
});
