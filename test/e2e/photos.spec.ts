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
} from './support/app';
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
  await expect.poll(() => listPhotoPaths(page)).toEqual([]);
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

test('a truncated photo shows a placeholder, and its record can still be edited and deleted', async ({
  page,
}) => {
  await saveTreeWithPhotos(page, [GIR_PATH]);
  await tapControls(page, 'header-back');
  await expect(getControl(page, 'record-row').locator('img')).toBeAttached();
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
  await page.reload();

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
  await expect.poll(() => listPhotoPaths(page)).toEqual([]);
});
