import { listCurrentFileIds } from '../../../test/support/listCurrentFileIds';
import {
  openTestServices,
  restartTestServices,
} from '../../../test/support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
  VALID_FIELDS,
} from '../../../test/support/recordFixtures';
import { listDrafts } from '../../repositories/forms/draftRepository';
import { loadRecordWithPhotos } from '../../repositories/records/recordRepository';
import { endUndo } from '../../services/storage/undo';
import { discardDraft } from '../forms/discardDraft';
import { deleteRecord } from './changeRecords';
import { saveRecord } from './saveRecord';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

function scheduleDraft(overrides) {
  const draft = buildTestDraft('tree', overrides);
  services.draftWriter.scheduleWrite(draft, error => {
    throw error;
  });
  return draft;
}

it('saves nothing, and keeps the pending draft, when a later statement fails', async () => {
  const photo = await addTestPhoto(services);
  const draft = scheduleDraft({ photos: [photo] });
  const input = {
    id: draft.recordId,
    type: 'tree',
    fields: VALID_FIELDS.tree,
    photos: [photo],
  };
  await services.database.execute(
    "CREATE TRIGGER fail AFTER INSERT ON record_terms BEGIN SELECT raise(ABORT, 'EIO'); END",
  );
  await expect(saveRecord(services, input)).rejects.toMatchObject({
    code: 'saveFailed',
  });
  await services.draftWriter.flushWrites();
  expect(await loadRecordWithPhotos(services.database, input.id)).toBeNull();
  expect(await listDrafts(services.database)).toEqual([draft]);
  expect(await listCurrentFileIds(services)).toEqual([photo.id]);
});

it.each([
  ['tree', { girthCm: 2500 }],
  ['tree', { tallyId: '../tally' }],
  ['sighting', { adults: 2 }],
  ['livestockKill', { livestockType: 'horse' }],
])(
  'refuses a %s with %j, also when a form has validated its other fields',
  async (type, changes) => {
    const fields = { ...VALID_FIELDS[type], ...changes };
    for (const validFields of [undefined, VALID_FIELDS[type]]) {
      await expect(
        saveRecord(services, { id: 'record', type, fields, validFields }),
      ).rejects.toMatchObject({ code: 'invalidRecord' });
    }
    expect(await loadRecordWithPhotos(services.database, 'record')).toBeNull();
  },
);

it('drops a draft write that was requested during the save', async () => {
  const { recordId } = scheduleDraft();
  const pendingSave = saveRecord(services, {
    id: recordId,
    type: 'tree',
    fields: VALID_FIELDS.tree,
  });
  scheduleDraft({ recordId });
  await Promise.all([pendingSave, services.draftWriter.flushWrites()]);
  expect(await listDrafts(services.database)).toEqual([]);
});

it('keeps createdAt and the status that the input does not name', async () => {
  const record = await saveTestRecord(services, 'rescue', { status: 'closed' });
  const editedRecord = await saveRecord(services, {
    id: record.id,
    type: 'rescue',
    fields: { action: 'died' },
  });
  expect(editedRecord).toMatchObject({
    createdAt: record.createdAt,
    action: 'died',
    status: 'closed',
  });
});

it('deletes a replaced photo on save, and the rest on delete', async () => {
  const [oldPhoto, newPhoto] = [
    await addTestPhoto(services),
    await addTestPhoto(services),
  ];
  const { id } = await saveTestRecord(services, 'tree', {}, [oldPhoto]);
  await saveRecord(services, {
    id,
    type: 'tree',
    fields: {},
    photos: [newPhoto],
  });
  expect(await listCurrentFileIds(services)).toEqual([newPhoto.id]);
  await endUndo(services, await deleteRecord(services, id));
  expect(await listCurrentFileIds(services)).toEqual([]);
});

it('keeps the saved photo when an edit that replaced it is discarded', async () => {
  const photo = await addTestPhoto(services);
  const record = await saveTestRecord(services, 'tree', {}, [photo]);
  for (const photos of [[photo], [await addTestPhoto(services)]]) {
    scheduleDraft({ recordId: record.id, photos });
    await services.draftWriter.flushWrites();
  }
  await discardDraft(services, record.id);
  expect(await loadRecordWithPhotos(services.database, record.id)).toEqual({
    record,
    photos: [photo],
  });
  expect(await listCurrentFileIds(services)).toEqual([photo.id]);
});

it("sweeps a previous launch's unreferenced photo, and keeps a draft's", async () => {
  const draftPhoto = await addTestPhoto(services);
  await addTestPhoto(services);
  scheduleDraft({ photos: [draftPhoto] });
  await services.draftWriter.flushWrites();
  await services.sweepStorage();
  expect(await listCurrentFileIds(services)).toHaveLength(2);
  services = await restartTestServices(services);
  expect(await listCurrentFileIds(services)).toEqual([draftPhoto.id]);
});
