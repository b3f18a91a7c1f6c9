import { randomUUID } from 'node:crypto';
import { appendLine } from '../../src/domain/incidents/claimLines';
import { createLocationChoices } from '../../src/domain/sharing/locationChoices';
import { createTallyState } from '../../src/domain/trees/tallyDraft';
import { writeDraft } from '../../src/repositories/forms/draftRepository';
import { listMapOverlays } from '../../src/repositories/map/mapOverlayRepository';
import { updateMapOverlay } from '../../src/usecases/map/editMapOverlay';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import { updatePreferences } from '../../src/usecases/settings/updatePreferences';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../support/recordFixtures';

const OPTIONAL_FIELDS = {
  tree: {
    crownDiameterM: 7.5,
    compartment: '૧૨',
    treeNumber: 'A-009',
    notes: 'hollow',
  },
  tourDiary: {
    endsNextDay: true,
    distanceKm: 12.5,
    workDone: 'ફેરણું',
    location: TEST_LOCATION,
    nightHaltPlace: 'Dedakadi',
    isHolidayDuty: true,
  },
  sighting: {
    count: 5,
    adults: 2,
    young: 2,
    maleCount: 1,
    femaleCount: 3,
    behaviour: 'resting',
    notes: 'near the dam',
    identificationMarks: 'torn ear',
    subAdults: 1,
    travelDirection: 'northEast',
    placeName: 'કમલેશ્વર',
    evidence: 'pugmark',
    pugmarkLengthCm: 8.5,
    pugmarkWidthCm: 8,
    pugmarkFreshness: 'fresh',
  },
  livestockKill: {
    suspectedPredator: 'સિંહ',
    verified: true,
    compensationStatus: 'paid',
    animalCategory: 'milch',
    carcassCondition: 'half eaten',
    witnessNames: 'Witness 1',
    claimNumber: '2026/1',
    claimAmountInr: 25000,
    injuredCount: 1,
    visitedAt: TEST_DATE_TIME,
    appliedDate: '2026-03-11',
    decidedDate: '2026-03-20',
    paidAmountInr: 20000,
    papers: ['application', 'panchnama'],
    notes: 'at the well',
  },
  rescue: {
    condition: 'weak',
    action: 'treated_released',
    releasedAt: TEST_DATE_TIME,
    releaseLocation: { ...TEST_LOCATION, isMocked: true },
    status: 'closed',
    animalCount: 2,
    informantName: 'Informant 1',
    careCentre: 'Sasan',
    shiftedAt: TEST_DATE_TIME,
    identificationMarks: 'collar',
    closedAt: TEST_DATE_TIME,
    notes: 'open well',
  },
};

const PHOTO_ORIGIN = {
  lat: 21.1243,
  lng: 70.8242,
  accuracyM: 6,
  isMocked: true,
  fixAgeS: 12,
  hasCaptionLocation: true,
  timeSource: 'capture',
  source: 'camera',
};
/** A history that the flat fields of a rescue cannot tell. */
const RESCUE_CHANGES = [
  {
    action: 'shifted_to_centre',
    careCentre: 'Sasan',
    shiftedAt: '2026-03-11T10:00:00+05:30',
  },
  { action: 'treated_released', releasedAt: '2026-03-12T10:00:00+05:30' },
  { action: 'shifted_to_centre', shiftedAt: '2026-03-13T10:00:00+05:30' },
  { action: 'died', diedAt: '2026-03-14T10:00:00+05:30' },
];

async function addDrafts({ database }) {
  const killDraft = buildTestDraft('livestockKill');
  const claimLines = { ids: [killDraft.recordId], removedIds: [] };
  await writeDraft(database, {
    ...killDraft,
    values: {
      ...killDraft.values,
      ...appendLine(claimLines),
      ownerName_2: 'Owner 2',
    },
  });
  await writeDraft(
    database,
    buildTestDraft('tree', { tally: createTallyState(randomUUID()) }),
  );
}

/** Adds rows with the optional properties of records, photos, drafts, overlays and preferences. */
export async function addOptionalFields(services) {
  const photo = { ...(await addTestPhoto(services)), ...PHOTO_ORIGIN };
  for (const [type, fields] of Object.entries(OPTIONAL_FIELDS)) {
    await saveTestRecord(services, type, fields, [photo]);
  }
  const { id } = await saveTestRecord(services, 'rescue');
  for (const fields of RESCUE_CHANGES) {
    await saveRecord(services, { id, type: 'rescue', fields });
  }
  await addDrafts(services);
  for (const overlay of await listMapOverlays(services.database)) {
    await updateMapOverlay(services, {
      id: overlay.id,
      columns: { label: '', compartment: 'Compt_No', village: 'Village' },
    });
  }
  await updatePreferences(services, {
    locationChoices: createLocationChoices('chat', ['sighting'], false),
  });
}
