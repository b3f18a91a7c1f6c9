import { randomBytes, randomUUID } from 'node:crypto';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { RECORD_TYPES } from '../../src/domain/records/record';
import {
  listDrafts,
  writeDraft,
} from '../../src/repositories/forms/draftRepository';
import { listMapOverlays } from '../../src/repositories/map/mapOverlayRepository';
import {
  listPostings,
  loadProfile,
} from '../../src/repositories/profile/profileRepository';
import { countRecordsByType } from '../../src/repositories/records/recordRepository';
import { loadPreferences } from '../../src/repositories/settings/preferencesRepository';
import { createArchive } from '../../src/services/backup/archive/createArchive';
import { createRestoreTarget } from '../../src/services/backup/restore/restoreTarget';
import {
  addMapOverlay,
  loadOverlayGeometry,
} from '../../src/services/map/overlayStore';
import { restoreFromFile } from '../../src/usecases/backup/restoreFromFile';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
  TEST_DATE_TIME,
} from './recordFixtures';
import { selectJsonRows } from './selectJsonRows';

/** A task whose user gives answersByKind[question.kind], and otherwise confirms, but prefers replacing to merging. */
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
      const answer = { restoreMode: 'alternative', ...answersByKind }[
        question.kind
      ];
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

/** Returns the questions that the merge asked. */
export async function mergeTestArchive(services, archivePath, answersByKind) {
  const task = createTestTask({ restoreMode: 'confirm', ...answersByKind });
  await restoreTestArchive(services, archivePath, task);
  return task.questions;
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
  await addMapOverlay(services, buildTestOverlay());
  await updatePreferences(services, { girthUnit: 'm', language: 'gu' });
  return { tree, photos };
}

/** Returns all user data, with the hash of each photo's file (null when it is missing). */
export async function readUserData(services) {
  const { database, fileStore, adapters } = services;
  const records = await selectJsonRows(
    database,
    'SELECT data FROM records ORDER BY type, row_id',
  );
  const photos = records.flatMap(record => record.photos ?? []);
  const drafts = await listDrafts(database);
  const overlays = await listMapOverlays(database);
  return {
    photos,
    drafts,
    profile: await loadProfile(database),
    postings: await listPostings(database),
    records,
    rowStates: await database.execute(
      "SELECT table_name, id, is_deleted, ancestry FROM row_states WHERE ancestry <> ''",
    ),
    recordCounts: await countRecordsByType(database),
    searchTerms: await database.execute(
      'SELECT type, term FROM search_terms ORDER BY 1, 2',
    ),
    overlays: await Promise.all(
      overlays.map(async overlay => ({
        ...overlay,
        geoJson: await loadOverlayGeometry(services, overlay).catch(
          ({ code }) => code,
        ),
      })),
    ),
    preferences: await loadPreferences(adapters.preferences),
    fileHashes: await Promise.all(
      [...photos, ...drafts.flatMap(draft => draft.photos)].map(({ id }) =>
        adapters.files
          .hashFile(fileStore.getFilePath('photo', id), 'sha256')
          .catch(() => null),
      ),
    ),
  };
}
