import { openTestServices } from '../../test/support/openTestServices';
import {
  addTestPhoto,
  saveTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../test/support/recordFixtures';
import { listDrafts, loadDraft } from '../repositories/draftRepository';
import { createLinkedKillDraft } from './createLinkedKillDraft';
import { deleteRecord } from './deleteRecord';

let services;
let photos;
let kill;
beforeEach(async () => {
  services = await openTestServices();
  photos = [await addTestPhoto(services), await addTestPhoto(services)];
  const fields = {
    suspectedPredator: 'Leopard',
    verified: true,
    compensationStatus: 'paid',
    claimNumber: '7',
  };
  kill = await saveTestRecord(services, 'livestockKill', fields, photos);
});

it('copies the attack, and not the owner, the animal or the claim', async () => {
  const { recordId } = await createLinkedKillDraft(services, kill);
  expect((await loadDraft(services.database, recordId)).values).toMatchObject({
    observedAt: TEST_DATE_TIME,
    location: { location: TEST_LOCATION },
    village: 'Talala',
    suspectedPredator: 'Leopard',
    ownerName: '',
    livestockType: '',
    number: '',
    verified: false,
    compensationStatus: 'not_applied',
    claimNumber: '',
  });
});

it('keeps the copied photos when the first record is deleted', async () => {
  const { recordId } = await createLinkedKillDraft(services, kill);
  await deleteRecord(services, kill.id);
  const draft = await loadDraft(services.database, recordId);
  const { allIds } = await services.photoStore.listPhotoIds();
  expect(draft.photos.map(({ sha256 }) => sha256)).toEqual(
    photos.map(({ sha256 }) => sha256),
  );
  expect(allIds.sort()).toEqual(draft.photos.map(({ id }) => id).sort());
});

it('skips and reports a photo whose file is missing', async () => {
  await services.adapters.files.removePath(
    services.photoStore.getPhotoPath(photos[0].id),
  );
  const { recordId, skippedPhotoCount } = await createLinkedKillDraft(
    services,
    kill,
  );
  expect(skippedPhotoCount).toBe(1);
  expect((await loadDraft(services.database, recordId)).photos).toHaveLength(1);
});

it('leaves no draft or file when a copy fails', async () => {
  const { files } = services.adapters;
  const { copyFile } = files;
  jest
    .spyOn(files, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(createLinkedKillDraft(services, kill)).rejects.toThrow('ENOSPC');
  expect(await listDrafts(services.database)).toEqual([]);
  expect((await services.photoStore.listPhotoIds()).allIds).toHaveLength(2);
});
