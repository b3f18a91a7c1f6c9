import { readFileSync } from 'node:fs';
import { loadDraft } from '../../src/repositories/draftRepository';
import { loadRecordPhotos } from '../../src/repositories/photoRepository';
import { deleteRecord } from '../../src/usecases/deleteRecord';
import { discardDraft } from '../../src/usecases/discardDraft';
import { saveRecord } from '../../src/usecases/saveRecord';
import { restoreTestArchive } from '../support/backupFixtures';
import {
  addTestPhoto,
  buildTestDraft,
  VALID_FIELDS,
} from '../support/recordFixtures';

export function readPhotoContent({ photoStore }, photo) {
  return readFileSync(photoStore.getPhotoPath(photo.id), 'utf8');
}

/** Does what a form does: starts from the draft's or record's photos, and adds the missing ones. */
async function preparePhotos(services, { id, photos: contents }) {
  const formPhotos =
    (await loadDraft(services.database, id))?.photos ??
    (await loadRecordPhotos(services.database, id));
  const photos = [];
  for (const content of contents) {
    const keptPhoto = formPhotos.find(
      photo => readPhotoContent(services, photo) === content,
    );
    photos.push(
      keptPhoto ?? (await addTestPhoto(services, Buffer.from(content))),
    );
  }
  return photos;
}

/** Runs an action of the model through the app's use cases. */
export async function runAction(services, action, archivePath) {
  const { kind, id, text } = action;
  const type = id?.split('-')[0];
  const values = { notes: text, workDone: text };
  switch (kind) {
    case 'save':
      return saveRecord(services, {
        id,
        type,
        fields: { ...VALID_FIELDS[type], ...values },
        photos: await preparePhotos(services, action),
      });
    case 'draft':
      services.draftWriter.scheduleWrite(
        buildTestDraft(type, {
          recordId: id,
          values,
          photos: await preparePhotos(services, action),
        }),
        console.error,
      );
      return services.draftWriter.flushWrites();
    case 'delete':
      return deleteRecord(services, id);
    case 'discard':
      return discardDraft(services, id);
    case 'restore':
      return restoreTestArchive(services, archivePath);
  }
}
