import {
  createTestArchive,
  restoreTestArchive,
} from '../../../test/support/backupFixtures';
import { listMediaFiles } from '../../../test/support/listMediaFiles';
import {
  openTestServices,
  restartTestServices,
} from '../../../test/support/openTestServices';
import { addTestPhoto } from '../../../test/support/recordFixtures';
import { loadDraft } from '../../repositories/forms/draftRepository';
import { listPhotoSets } from '../../repositories/photos/photoSetRepository';
import { endUndo, undoChange } from '../../services/storage/undo';
import { copyPhotosForSharing } from './sharePhotos';
import {
  addUnfiledPhoto,
  convertPhotoSetToDraft,
  discardUnfiledPhotos,
} from './unfiledPhotos';

const photoSetId = '3f0c1a52-7d0e-4c55-9d0b-0d5a3c1e9b77';
const ORIGIN = {
  lat: 21.2,
  lng: 70.9,
  accuracyM: 2000,
  takenAt: '2026-03-09T23:58:10+05:30',
};
let services;

beforeEach(async () => {
  services = await openTestServices();
});

async function addPhotos(...origins) {
  const photos = [];
  for (const origin of origins) {
    const photo = { ...(await addTestPhoto(services)), ...origin };
    await addUnfiledPhoto(services, { photoSetId, photo });
    photos.push(photo);
  }
  return photos;
}

async function createDraft(recordType) {
  const recordId = await convertPhotoSetToDraft(services, {
    photoSetId,
    recordType,
    girthUnit: 'cm',
  });
  return recordId && loadDraft(services.database, recordId);
}

it('keeps unfiled photos through a restart, a backup and a restore', async () => {
  const photos = await addPhotos(ORIGIN, {});
  const archivePath = await createTestArchive(
    await restartTestServices(services),
  );
  const target = await openTestServices();
  await restoreTestArchive(target, archivePath);
  expect(await listPhotoSets(target.database, 10)).toEqual([
    { id: photoSetId, photos },
  ]);
  const sharedFiles = await copyPhotosForSharing(target, photos);
  expect(sharedFiles.map(({ path }) => path.split('/').at(-1))).toEqual([
    'van-nondh-2026-03-09-2358-1.jpg',
    'van-nondh-2026-03-10-0930-2.jpg',
  ]);
});

it('moves the photos into one draft with the time and location of the first', async () => {
  const photos = await addPhotos(ORIGIN, { lat: 22, lng: 71 });
  expect(await createDraft('rescue')).toMatchObject({
    photos,
    values: {
      rescuedAt: ORIGIN.takenAt,
      location: {
        location: { lat: 21.2, lng: 70.9, accuracyM: 2000, source: 'gps' },
        isAccuracyAccepted: false,
      },
    },
  });
  expect(await createDraft('tree')).toBeNull();
  expect(listMediaFiles(await restartTestServices(services))).toHaveLength(2);
});

it.each([{ fixAgeS: 24 }, { isMocked: true }, { lat: null, lng: null }])(
  'takes the time but no location from a first photo with %j',
  async overrides => {
    await addPhotos({ ...ORIGIN, ...overrides });
    expect((await createDraft('tourDiary')).values).toMatchObject({
      date: '2026-03-09',
      startTime: '23:58',
      location: { location: null },
    });
  },
);

it('deletes the files of discarded photos only when the Undo ends', async () => {
  const photos = await addPhotos({}, {});
  const discardAllPhotos = () =>
    discardUnfiledPhotos(services, {
      photoSetId,
      photoIds: photos.map(({ id }) => id),
    });
  await undoChange(services, await discardAllPhotos());
  expect(await listPhotoSets(services.database, 10)).toEqual([
    { id: photoSetId, photos },
  ]);
  expect(listMediaFiles(services)).toHaveLength(2);

  await endUndo(services, await discardAllPhotos());
  expect(await listPhotoSets(services.database, 10)).toEqual([]);
  expect(listMediaFiles(services)).toEqual([]);
});
