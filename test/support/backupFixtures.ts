import { randomBytes, randomUUID } from 'node:crypto';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { listDrafts, writeDraft } from '../../src/repositories/draftRepository';
import {
  listMapOverlays,
  loadMapOverlay,
  writeMapOverlay,
} from '../../src/repositories/mapOverlayRepository';
import { loadPreferences } from '../../src/repositories/preferencesRepository';
import {
  listPostings,
  loadProfile,
} from '../../src/repositories/profileRepository';
import { countRecordsByType } from '../../src/repositories/recordRepository';
import { selectJsonRows } from '../../src/repositories/selectJsonRows';
import { createArchive } from '../../src/services/backup/createArchive';
import { createRestoreTarget } from '../../src/services/backup/restoreTarget';
import { restoreFromFile } from '../../src/usecases/restoreFromFile';
import { saveProfile } from '../../src/usecases/saveProfile';
import { updatePreferences } from '../../src/usecases/updatePreferences';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
  TEST_DATE_TIME,
} from './recordFixtures';

/** A task whose user gives answersByKind[question.kind], and otherwise confirms. */
export function createTestTask(answersByKind = {}) {
  const controller = new AbortController();
  const questions = [];
  const progressEvents = [];
  return {
    questions,
    progressEvents,
    signal: controller.signal,
    cancelTask: () => controller.abort(),
    onProgress: progress => progressEvents.push(progress),
    async askUser(question) {
      questions.push(question);
      const answer = answersByKind[question.kind];
      return (Array.isArray(answer) ? answer.shift() : answer) ?? 'confirm';
    },
  };
}

/** Backs up services to a new file in its cache directory, and returns the path. */
export async function createTestArchive(services) {
  const archivePath = `${services.adapters.files.cacheDirectory}/${randomUUID()}.zip`;
  await createArchive(services, archivePath, createTestTask());
  return archivePath;
}

export function restoreTestArchive(
  services,
  archivePath,
  task = createTestTask(),
) {
  services.adapters.documents.pickedPaths = [archivePath];
  return restoreFromFile(createRestoreTarget(services), task);
}

export function buildTestOverlay(
  name = 'બીટની હદ',
  coordinates = [70.8, 21.1],
) {
  const geometry = { type: 'Point', coordinates };
  return {
    id: randomUUID(),
    name,
    isVisible: false,
    createdAt: TEST_DATE_TIME,
    geoJson: {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', properties: { name }, geometry }],
    },
  };
}

/** Fills every table: 5 records, of which the tree has 2 photos, and a draft with a third. */
export async function populateUserData(services, photoSizeBytes = 100) {
  const addPhoto = () => addTestPhoto(services, randomBytes(photoSizeBytes));
  await saveProfile(services, { details: SAMPLE_PROFILE });
  await saveProfile(services, {
    details: { ...SAMPLE_PROFILE, range: 'તાલાળા' },
    transferDate: '2026-02-01',
  });
  const photos = [await addPhoto(), await addPhoto()];
  const tree = await saveTestRecord(
    services,
    'tree',
    { notes: 'સાગ "ક્ષેત્ર"\n🌳' },
    photos,
  );
  for (const type of RECORD_TYPES.slice(1)) {
    await saveTestRecord(services, type);
  }
  await writeDraft(
    services.database,
    buildTestDraft('rescue', { photos: [await addPhoto()] }),
  );
  await services.database.runTransaction(sql =>
    writeMapOverlay(sql, buildTestOverlay()),
  );
  await updatePreferences(services, { girthUnit: 'm', language: 'gu' });
  return { tree, photos };
}

/** Returns all user data, with the hash of each photo's file (null when it is missing). */
export async function readUserData({ database, photoStore, adapters }) {
  const photos = await database.execute(
    'SELECT * FROM photos ORDER BY record_id, sort_index',
  );
  const drafts = await listDrafts(database);
  const overlays = await listMapOverlays(database);
  return {
    photos,
    drafts,
    profile: await loadProfile(database),
    postings: await listPostings(database),
    records: await selectJsonRows(
      database,
      'SELECT data FROM records ORDER BY type, row_id',
    ),
    recordCounts: await countRecordsByType(database),
    searchTerms: await database.execute(
      'SELECT type, term FROM search_terms ORDER BY 1, 2',
    ),
    overlays: await Promise.all(
      overlays.map(({ id }) => loadMapOverlay(database, id)),
    ),
    preferences: await loadPreferences(adapters.preferences),
    fileHashes: await Promise.all(
      [...photos, ...drafts.flatMap(draft => draft.photos)].map(({ id }) =>
        adapters.files
          .hashFile(photoStore.getPhotoPath(id), 'sha256')
          .catch(() => null),
      ),
    ),
  };
}
