import { readFileSync } from 'node:fs';
import { loadDraft } from '../../src/repositories/forms/draftRepository';
import { loadRecordWithPhotos } from '../../src/repositories/records/recordRepository';
import { endUndo } from '../../src/services/storage/undo';
import { backUpToDrive } from '../../src/usecases/backup/backUpToDrive';
import { discardDraft } from '../../src/usecases/forms/discardDraft';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  createTestTask,
  mergeTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import {
  addTestPhoto,
  buildTestDraft,
  VALID_FIELDS,
} from '../support/recordFixtures';

export function readPhotoContent({ fileStore }, photo) {
  return readFileSync(fileStore.getFilePath('photo', photo.id), 'utf8');
}

/** Does what a form does: starts from the draft's or record's photos, and adds the missing ones. */
async function preparePhotos(services, { id, photos: contents }) {
  const formPhotos =
    (await loadDraft(services.database, id))?.photos ??
    (await loadRecordWithPhotos(services.database, id))?.photos ??
    [];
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
    case 'delete': {
      const undoId = await deleteRecord(services, id);
      return action.endsUndo && endUndo(services, undoId);
    }
    case 'discard':
      return discardDraft(services, id);
    case 'restore':
      return restoreTestArchive(services, archivePath);
    case 'merge':
      return mergeTestArchive(services, archivePath, {
        restoreMode: { choice: 'confirm', returnsDeletedRows: true },
      });
    case 'upload':
      return backUpToDrive(
        services,
        createTestTask({
          foreignArchive: 'alternative',
          pendingUpload: 'alternative',
        }),
        { minSupplementedBytes: 0 },
      );
  }
}
