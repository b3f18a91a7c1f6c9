import { randomUUID } from 'node:crypto';
import { createInitialValues } from '../../src/domain/forms/draft';
import { parseRecord } from '../../src/domain/records/record';
import { saveRecord } from '../../src/usecases/records/saveRecord';

export const TEST_DATE_TIME = '2026-03-10T09:30:00+05:30';
export const TEST_LOCATION = {
  lat: 21.1243,
  lng: 70.8242,
  accuracyM: 5,
  source: 'gps',
};

const observation = { observedAt: TEST_DATE_TIME, location: TEST_LOCATION };

/** The required fields of each record type. */
export const VALID_FIELDS = {
  tree: {
    ...observation,
    species: 'Teak',
    girthCm: 314,
    heightM: 20,
    condition: 'healthy',
  },
  tourDiary: {
    date: '2026-03-10',
    startTime: '08:00',
    endTime: '12:00',
    fromPlace: 'Sasan',
    toPlace: 'Dedakadi',
    mode: 'foot',
    purpose: 'Patrolling',
  },
  sighting: {
    ...observation,
    species: 'Leopard',
    count: 1,
    evidence: 'direct',
  },
  livestockKill: {
    ...observation,
    ownerName: 'Owner 1',
    village: 'Talala',
    livestockType: 'cow',
    number: 1,
  },
  rescue: {
    rescuedAt: TEST_DATE_TIME,
    location: TEST_LOCATION,
    species: 'Leopard',
    reason: 'well_fall',
  },
};

export function buildTestRecord(type, fields = {}) {
  return parseRecord(type, {
    id: randomUUID(),
    createdAt: TEST_DATE_TIME,
    updatedAt: TEST_DATE_TIME,
    ...VALID_FIELDS[type],
    ...fields,
  });
}

export function saveTestRecord(services, type, fields = {}, photos = []) {
  return saveRecord(services, {
    id: randomUUID(),
    type,
    fields: { ...VALID_FIELDS[type], ...fields },
    photos,
  });
}

export function buildTestDraft(recordType, overrides = {}) {
  const values = createInitialValues(recordType, new Date(TEST_DATE_TIME));
  return {
    recordId: randomUUID(),
    recordType,
    values,
    girthUnit: 'cm',
    photos: [],
    createdAt: TEST_DATE_TIME,
    ...overrides,
  };
}

/** Adds a photo file with the given bytes, which need not be an image. */
export async function addTestPhoto(
  { fileStore, adapters },
  bytes = Buffer.from(randomUUID()),
) {
  const file = await fileStore.addFile('photo', path =>
    adapters.files.writeBase64(path, bytes.toString('base64')),
  );
  return { ...file, lat: null, lng: null, takenAt: TEST_DATE_TIME };
}
