import { writeFileSync } from 'node:fs';
import { listMediaFiles } from '../../../test/support/listMediaFiles';
import {
  openTestServices,
  restartTestServices,
} from '../../../test/support/openTestServices';
import {
  saveTestRecord,
  TEST_DATE_TIME,
} from '../../../test/support/recordFixtures';
import { createTestImage } from '../../../test/support/testImages';
import { loadPhotoStamper } from '../../services/photos/loadPhotoStamper';
import { captureStampedPhoto } from './captureStampedPhoto';

const FRAME_SIZE = { width: 300, height: 400 };
const ORIGIN = { lat: 21.1243, lng: 70.8242, takenAt: TEST_DATE_TIME };
let services;

beforeEach(async () => {
  services = await openTestServices();
});

async function captureTestPhoto(frame = createTestImage(FRAME_SIZE)) {
  return captureStampedPhoto(services, {
    async captureFrame(path) {
      writeFileSync(path, await frame);
      return FRAME_SIZE;
    },
    stampPhoto: await loadPhotoStamper(services.adapters),
    stamp: { text: 'Stamp', origin: ORIGIN },
  });
}

it('stores only the stamped photo, with the coordinates and time of its stamp', async () => {
  const photo = await captureTestPhoto();
  expect(photo).toMatchObject(ORIGIN);
  expect(listMediaFiles(services)).toEqual([
    services.fileStore.getFilePath('photo', photo.id),
  ]);
});

it('refuses with 10 MB free', async () => {
  services.adapters.files.getFreeBytes = async () => 10 * 1024 * 1024;
  await expect(captureTestPhoto()).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(listMediaFiles(services)).toEqual([]);
});

it('leaves no partial file when the disk fills up during the write', async () => {
  services.adapters.files.writeBase64 = async path => {
    writeFileSync(path, 'partial');
    throw new Error('ENOSPC');
  };
  await expect(captureTestPhoto()).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(listMediaFiles(services)).toEqual([]);
});

it('leaves no file when the frame cannot be decoded', async () => {
  await expect(captureTestPhoto('not an image')).rejects.toMatchObject({
    code: 'photoCaptureFailed',
  });
  expect(listMediaFiles(services)).toEqual([]);
});

it('removes at the next start a photo that no record or draft came to hold', async () => {
  const savedPhoto = await captureTestPhoto();
  await saveTestRecord(services, 'tree', {}, [savedPhoto]);
  await captureTestPhoto();
  expect(listMediaFiles(await restartTestServices(services))).toEqual([
    services.fileStore.getFilePath('photo', savedPhoto.id),
  ]);
});
