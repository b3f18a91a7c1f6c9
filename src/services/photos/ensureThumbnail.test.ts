import {
  existsSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { SAMPLE_PROFILE } from '../../../dev/sampleData/insertSampleRecords';
import {
  createTestArchive,
  readUserData,
  restoreTestArchive,
} from '../../../test/support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../../../test/support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
} from '../../../test/support/recordFixtures';
import { createTestImage, decodeImage } from '../../../test/support/testImages';
import { writeDraft } from '../../repositories/forms/draftRepository';
import { sharePhotos } from '../../usecases/photos/sharePhotos';
import { saveProfile } from '../../usecases/profile/saveProfile';
import { deleteRecord } from '../../usecases/records/changeRecords';
import { endUndo } from '../storage/undo';
import { ensureThumbnail } from './ensureThumbnail';

let services;
let resizeSpy;

beforeEach(async () => {
  services = await openTestServices();
  resizeSpy = jest.spyOn(services.adapters.imageResizer, 'resizeImage');
});

async function addImage() {
  return addTestPhoto(
    services,
    await createTestImage({ width: 600, height: 800 }),
  );
}

async function savePhoto() {
  const photo = await addImage();
  const record = await saveTestRecord(services, 'tree', {}, [photo]);
  return {
    photo,
    record,
    path: services.fileStore.getFilePath('photo', photo.id),
  };
}

it('makes a small copy once, and again when it is lost', async () => {
  const { photo } = await savePhoto();
  const [path] = await Promise.all([
    ensureThumbnail(services, photo.id),
    ensureThumbnail(services, photo.id),
  ]);
  expect(resizeSpy).toHaveBeenCalledTimes(1);
  truncateSync(path);
  expect(await ensureThumbnail(services, photo.id)).toBe(path);
  expect(await decodeImage(readFileSync(path))).toMatchObject({
    width: 270,
    height: 360,
  });
});

it('resizes one photo at a time, and skips a request that was aborted while queued', async () => {
  const photos = [await addImage(), await addImage(), await addImage()];
  const controller = new AbortController();
  const events = [];
  resizeSpy.mockImplementation(async () => {
    events.push('start');
    controller.abort();
    await new Promise(resolve => setTimeout(resolve, 0));
    events.push('end');
  });
  await Promise.allSettled(
    photos.map(({ id }, index) =>
      ensureThumbnail(
        services,
        id,
        index === 1 ? controller.signal : undefined,
      ),
    ),
  );
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it.each([
  ['missing', path => rmSync(path)],
  ['truncated', path => truncateSync(path, 2000)],
  [
    'partly zeroed',
    path => writeFileSync(path, readFileSync(path).fill(0, 2000)),
  ],
])('neither shows nor shares a photo that is %s', async (_, damageFile) => {
  const { photo, path } = await savePhoto();
  damageFile(path);
  expect(await ensureThumbnail(services, photo.id)).toBeNull();
  await expect(sharePhotos(services, [photo])).rejects.toMatchObject({
    code: 'photoDamaged',
  });
});

it('detects a truncated photo that only a draft holds', async () => {
  const photo = await addImage();
  await writeDraft(
    services.database,
    buildTestDraft('tree', { photos: [photo] }),
  );
  truncateSync(services.fileStore.getFilePath('photo', photo.id), 2000);
  expect(await ensureThumbnail(services, photo.id)).toBeNull();
});

it('returns the photo itself when storage is full', async () => {
  const { photo, path } = await savePhoto();
  resizeSpy.mockRejectedValue(new Error('ENOSPC'));
  expect(await ensureThumbnail(services, photo.id)).toBe(path);
});

it('leaves no thumbnail when its record is deleted at the same time', async () => {
  const { photo, record } = await savePhoto();
  const undoId = await deleteRecord(services, record.id);
  await Promise.all([
    ensureThumbnail(services, photo.id),
    endUndo(services, undoId),
  ]);
  expect(existsSync(services.fileStore.getThumbnailPath(photo.id))).toBe(false);
});

it('shows and backs up a photo after the documents directory has moved', async () => {
  await saveProfile(services, { details: SAMPLE_PROFILE });
  const { photo } = await savePhoto();
  await services.database.close();
  const newRootDirectory = createRootDirectory();
  renameSync(services.adapters.files.dataDirectory, `${newRootDirectory}/data`);
  const movedServices = await openTestServices(newRootDirectory);
  await movedServices.sweepStorage();
  const path = await ensureThumbnail(movedServices, photo.id);
  expect(path).toContain(newRootDirectory);
  expect(await decodeImage(readFileSync(path))).toMatchObject({ height: 360 });

  const otherServices = await openTestServices();
  await restoreTestArchive(
    otherServices,
    await createTestArchive(movedServices),
  );
  expect((await readUserData(otherServices)).fileHashes).toEqual([
    photo.sha256,
  ]);
});
