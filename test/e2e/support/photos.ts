import { expect, getControl, tapControls } from './app';

/** From an open form, opens the camera and waits until it can take a photo. */
export async function openCamera(page) {
  await tapControls(page, 'photo-camera');
  await expect(getControl(page, 'camera-shutter')).toBeEnabled();
}

/** Presses the shutter and waits until the photo is stored. The camera stays open. */
export async function capturePhoto(page) {
  const count = getControl(page, 'camera-count');
  const previousText = await count.textContent();
  await tapControls(page, 'camera-shutter');
  await expect(count).not.toHaveText(previousText);
}

/** Takes one photo, presses Done and waits for the form. */
export async function pressShutter(page) {
  await capturePhoto(page);
  await tapControls(page, 'camera-done');
  await expect(getControl(page, 'field-photos')).toBeVisible();
}

/** From an open form, takes one photo and waits for its thumbnail. */
export async function takePhoto(page) {
  await expect(getControl(page, 'field-photos')).toBeVisible();
  const thumbnails = getControl(page, 'field-photos').getByTestId(
    'photo-thumbnail',
  );
  const photoCount = await thumbnails.count();
  await openCamera(page);
  await pressShutter(page);
  await expect(thumbnails.nth(photoCount).locator('img')).toBeAttached();
}

/** From an open form, picks files (paths, or `{ name, mimeType, buffer }`) from the gallery. */
export async function pickPhotos(page, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapControls(page, 'photo-gallery');
  await (await chooserPromise).setFiles(files);
}

/** Returns the paths of the photo files of all stores. */
export function listPhotoPaths(page) {
  return page.evaluate(async () => {
    const { files } = window.devControls.adapters;
    const paths = [];
    for (const storeId of await files.listDirectory(
      `${files.dataDirectory}/stores`,
    )) {
      const directory = `${files.dataDirectory}/stores/${storeId}/photos`;
      const fileNames = await files.listDirectory(directory);
      paths.push(...fileNames.map(fileName => `${directory}/${fileName}`));
    }
    return paths;
  });
}

export async function readAppFile(page, filePath) {
  const base64 = await page.evaluate(
    path => window.devControls.adapters.files.readBase64(path),
    filePath,
  );
  return Buffer.from(base64, 'base64');
}
