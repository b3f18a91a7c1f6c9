import { readFileSync } from 'node:fs';
import {
  createOrientedJpeg,
  createTestImage,
  decodeImage,
  getQuadrantColors,
  QUADRANT_COLORS,
} from '../support/testImages';
import {
  expect,
  fillNewRecord,
  getControl,
  openHome,
  saveForm,
  tapControls,
  test,
  waitForShieldRemoval,
} from './support/app';
import { modifyDatabase } from './support/backup';
import { listPhotoPaths, pickPhotos, readAppFile } from './support/photos';

const GIR_PATH = 'test/fixtures/exif-gps/gir.jpg';
const ZEROED_PATH = 'test/fixtures/exif-gps/zeroed.jpg';

const createUpload = (name, buffer) => ({
  name,
  mimeType: 'image/jpeg',
  buffer,
});

async function saveTreeWithPhotos(page, paths) {
  await openHome(page);
  await fillNewRecord(page, 'tree');
  await pickPhotos(page, paths);
  await expect(getControl(page, 'photo-thumbnail').locator('img')).toHaveCount(
    paths.length,
  );
  await saveForm(page);
  await expect(
    getControl(page, 'photo-pager').locator('img').first(),
  ).toBeAttached();
}

/** Moves one finger for each [startX, endX] pair along the middle of the pager. */
async function dragFingers(page, ...fingerPaths) {
  const { y, height } = await getControl(page, 'photo-pager').boundingBox();
  const session = await page.context().newCDPSession(page);
  await waitForShieldRemoval(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingerPaths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('the gallery adds the readable files up to the limit and names the others', async ({
  page,
}) => {
  await openHome(page);
  await fillNewRecord(page, 'tree');
  const size = { width: 300, height: 200 };
  await pickPhotos(page, [
    createUpload('notes.jpg', Buffer.from('not an image')),
    createUpload('a.png', await createTestImage({ ...size, format: 'png' })),
    createUpload('b.webp', await createTestImage({ ...size, format: 'webp' })),
    ...(await Promise.all(
      [2, 5, 6, 7, 8].map(async orientation =>
        createUpload(
          `${orientation}.jpg`,
          await createOrientedJpeg(size, orientation),
        ),
      ),
    )),
  ]);

  await expect(getControl(page, 'error-banner')).toContainText([
    '“notes.jpg” was not added',
    'Not added: 1',
  ]);
  await expect(getControl(page, 'photo-thumbnail')).toHaveCount(6);
  await expect(getControl(page, 'photo-gallery')).toBeHidden();
  for (const path of await listPhotoPaths(page)) {
    const photo = await decodeImage(await readAppFile(page, path));
    expect(photo).toMatchObject(size);
    expect(getQuadrantColors(photo)).toEqual(QUADRANT_COLORS);
  }

  await getControl(page, 'photo-remove').last().click();
  await tapControls(page, 'dialog-confirm');
  await expect(getControl(page, 'photo-gallery')).toBeVisible();
  await expect.poll(() => listPhotoPaths(page)).toHaveLength(5);
  await tapControls(page, 'record-discard', 'dialog-confirm');
  // The Undo holds the file for ten seconds.
  await expect
    .poll(() => listPhotoPaths(page), { timeout: 30_000 })
    .toEqual([]);
  await expect(getControl(page, 'notice-undo')).toHaveCount(0);
});

test('Cancel stops a gallery import and keeps the photos already added', async ({
  page,
}) => {
  await openHome(page);
  await fillNewRecord(page, 'tree');
  await page.evaluate(() => {
    const { imageResizer } = window.devControls.adapters;
    const { resizeImage } = imageResizer;
    const resumePromise = new Promise(
      resolve => (window.resumeResizing = resolve),
    );
    let callCount = 0;
    imageResizer.resizeImage = async options => {
      if (++callCount === 2) {
        await resumePromise;
      }
      return resizeImage(options);
    };
  });
  await pickPhotos(page, [
    GIR_PATH,
    ZEROED_PATH,
    'test/fixtures/exif-gps/no-gps.jpg',
  ]);
  await expect(getControl(page, 'progress')).toContainText('2 of 3');
  await expect(getControl(page, 'record-save')).toBeDisabled();
  await tapControls(page, 'photo-import-cancel');
  await page.evaluate(() => window.resumeResizing());
  await expect(page.getByText('Not added: 2')).toBeVisible();
  await expect(getControl(page, 'photo-thumbnail')).toHaveCount(1);
  await expect(getControl(page, 'record-save')).toBeEnabled();
  expect(await listPhotoPaths(page)).toHaveLength(1);
});

test('a gallery photo from far away offers its point and time, and one without a time is "Added on"', async ({
  page,
}) => {
  await page.clock.install({ time: '2026-12-06T09:00:00+05:30' });
  await openHome(page, { gpsLat: 21.648 });
  await fillNewRecord(page, 'tree', { coordinates: '' });
  await pickPhotos(page, [
    createUpload(
      'plain.jpg',
      await createTestImage({ width: 300, height: 200 }),
    ),
    createUpload('gir.jpg', readFileSync(GIR_PATH)),
  ]);
  await expect(getControl(page, 'photo-offer')).toContainText(
    /Photo 2 was taken 57.9\d km away/,
  );
  await tapControls(page, 'location-use-photo');
  await saveForm(page);
  await expect(getControl(page, 'value-location')).toContainText(
    '21.124300, 70.824200',
  );
  await expect(getControl(page, 'record-detail')).toContainText(
    '5 Dec 2026, 06:40',
  );
  await expect(getControl(page, 'photo-caption')).toContainText(
    'Added on 6 Dec 2026',
  );
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('photos are swiped on Detail, and zoomed and shared in the viewer', async ({
    page,
  }) => {
    await saveTreeWithPhotos(page, [ZEROED_PATH, GIR_PATH]);
    const caption = getControl(page, 'photo-caption');
    await expect(caption).toContainText('No GPS location');
    await dragFingers(page, [300, 60]);
    await expect(caption).toHaveText(
      /5 Dec 2026, 06:40\s*21.124300, 70.824200/,
    );
    await expect(getControl(page, 'photo-viewer')).toBeHidden();

    await getControl(page, 'photo-pager').tap();
    const getZoomedWidth = async () =>
      (await getControl(page, 'photo-zoom').last().boundingBox()).width;
    await expect.poll(getZoomedWidth).toBe(360);
    await dragFingers(page, [150, 30], [210, 330]);
    await expect.poll(getZoomedWidth).toBeGreaterThan(720);
    // While zoomed, a drag pans the photo and does not change the page.
    await dragFingers(page, [60, 300]);

    const downloadPromise = page.waitForEvent('download');
    await tapControls(page, 'photo-share');
    const download = await downloadPromise;
    expect(download.suggestedFilename()).toBe('van-nondh-2026-12-05-0640.jpg');
    const storedFiles = await Promise.all(
      (await listPhotoPaths(page)).map(path => readAppFile(page, path)),
    );
    expect(storedFiles).toContainEqual(readFileSync(await download.path()));

    await tapControls(page, 'photo-previous');
    await expect.poll(getZoomedWidth).toBeCloseTo(360);
    await dragFingers(page, [300, 60]);
    await expect(
      page.getByRole('heading', { name: 'Photo 2 of 2' }),
    ).toBeVisible();
  });
});

async function truncatePhoto(page) {
  await page.evaluate(
    async ([path]) => {
      const { files } = window.devControls.adapters;
      const firstHalf = await files.readBase64(
        path,
        (await files.getFileSize(path)) / 2,
      );
      await files.removePath(path);
      await files.writeBase64(path, firstHalf);
      await files.removePath(`${files.cacheDirectory}/thumbnails`);
    },
    await listPhotoPaths(page),
  );
}

test('a truncated photo is repaired while it is new, and later shows a placeholder that blocks nothing', async ({
  page,
}) => {
  await saveTreeWithPhotos(page, [GIR_PATH]);
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'record-row').locator('img')).toBeAttached();
  await truncatePhoto(page);
  await page.reload();
  await tapControls(page, 'tile-tree');
  await expect(getControl(page, 'record-row').locator('img')).toBeAttached();

  await truncatePhoto(page);
  await modifyDatabase(page, 'DELETE FROM unsynced_files');
  await tapControls(page, 'tile-tree');
  await expect(
    getControl(page, 'record-row').getByTestId('photo-placeholder'),
  ).toBeVisible();
  await tapControls(page, 'record-row');
  await expect(getControl(page, 'photo-placeholder')).toContainText(
    'missing or damaged',
  );
  await tapControls(page, 'record-edit');
  await saveForm(page);
  await tapControls(page, 'record-delete', 'dialog-confirm');
  // The Undo holds the file for ten seconds.
  await expect
    .poll(() => listPhotoPaths(page), { timeout: 30_000 })
    .toEqual([]);
  await expect(getControl(page, 'notice-undo')).toHaveCount(0);
});
