import { copyFileSync, writeFileSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { getMemberId } from '../../src/domain/staff/staffRecord';
import { openAppServices } from '../../src/services/appServices';
import { endUndo, undoChange } from '../../src/services/storage/undo';
import { markDates } from '../../src/usecases/diary/markDates';
import { saveDiaryEntry } from '../../src/usecases/diary/saveDiaryEntry';
import { deleteIncident } from '../../src/usecases/incidents/deleteIncident';
import { saveIncident } from '../../src/usecases/incidents/saveIncident';
import { removeMapOverlay } from '../../src/usecases/map/editMapOverlay';
import { importMapOverlayFile } from '../../src/usecases/map/importMapOverlay';
import { endPatrol } from '../../src/usecases/patrol/endPatrol';
import {
  addUnfiledPhoto,
  convertPhotoSetToDraft,
  discardUnfiledPhotos,
} from '../../src/usecases/photos/unfiledPhotos';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import {
  changeRecords,
  deleteRecords,
} from '../../src/usecases/records/changeRecords';
import { saveRecord } from '../../src/usecases/records/saveRecord';
import {
  receiveStaffFile,
  removeStaffMember,
} from '../../src/usecases/staff/receiveStaffFiles';
import { sendStaffFile } from '../../src/usecases/staff/sendStaffFile';
import {
  deleteTally,
  saveTallyHeading,
} from '../../src/usecases/trees/changeTally';
import {
  ensurePinnedMethods,
  saveFormFactor,
  saveVolumeTable,
} from '../../src/usecases/trees/changeVolumeMethods';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { FORMAT_CONTEXT, importContent } from '../imports/importFixtures';
import { createReading } from './createReading';
import { buildCompartmentKml } from './mapOverlayFixtures';
import { addTestPhoto, saveTestRecord, VALID_FIELDS } from './recordFixtures';

/** 08:00 on the date of VALID_FIELDS. The caller fixes the clock there. */
export const FEATURE_WRITE_TIME_MS = Date.parse('2026-03-10T08:00:00+05:30');
const TREE_IDS = ['tree-1', 'tree-2', 'tree-3'];
const GUARD_ID = 'G-1';
const REGISTER_CSV = [
  'Date,Species,Girth (cm),Height (m),Condition',
  ...[1, 2, 3].map(day => `2026-02-0${day},Neem,8${day},9,Healthy`),
].join('\n');

/** Writes staff.zip, beat.kml and register.csv. */
export async function writeInputFiles(inputDirectory) {
  const sender = await openAppServices(
    createNodeAdapters(`${inputDirectory}/sender`),
  );
  await saveProfile(sender, {
    details: { ...SAMPLE_PROFILE, name: 'Guard 1', staffId: GUARD_ID },
  });
  await saveTestRecord(sender, 'sighting');
  await saveTestRecord(sender, 'tourDiary');
  await sendStaffFile(sender, {
    dateRange: { startDate: '2026-03-01', endDate: '2026-03-31' },
    delivery: 'share',
    omitsCoordinates: false,
    t: FORMAT_CONTEXT.t,
  });
  const [{ path }] = sender.adapters.documents.sharedFiles;
  copyFileSync(path, `${inputDirectory}/staff.zip`);
  await sender.database.close();
  writeFileSync(`${inputDirectory}/beat.kml`, buildCompartmentKml(2, 6));
  writeFileSync(`${inputDirectory}/register.csv`, REGISTER_CSV);
}

function undoPreviousWrite(services, { previousResult }) {
  return undoChange(services, previousResult);
}

function createTreeWrite(id) {
  const fields = { ...VALID_FIELDS.tree, tallyId: 'tally-1' };
  return services => saveRecord(services, { id, type: 'tree', fields });
}

function createIncidentWrite(village, claimIds, removedIds) {
  return async services =>
    saveIncident(services, {
      incidentId: 'claim-1',
      draftId: 'claim-1',
      facts: { village },
      photos: [await addTestPhoto(services, Buffer.from(village))],
      claims: claimIds.map(id => ({ id, fields: VALID_FIELDS.livestockKill })),
      removedIds,
    });
}

function createPhotoWrite(photoSetId, content) {
  return async services => {
    const photo = await addTestPhoto(services, Buffer.from(content));
    await addUnfiledPhoto(services, { photoSetId, photo });
    return { photoSetId, photoIds: [photo.id] };
  };
}

/** The fixes of the minute arrive without a pause, so that one transaction stores them. */
function walkOneMinute({ adapters, patrolRecorder }, { advanceClock }) {
  for (let fixIndex = 0; fixIndex < 20; fixIndex++) {
    advanceClock(3000);
    const northM = (1.4 * (Date.now() - FEATURE_WRITE_TIME_MS)) / 1000;
    adapters.gps.emitReading(createReading(northM, 5));
  }
  return patrolRecorder.storePatrol();
}

function importOverlay(services, { inputDirectory }) {
  const file = { fileName: 'beat.kml', path: `${inputDirectory}/beat.kml` };
  return importMapOverlayFile(services, file, {});
}

export const RUNNING_PATROL_WRITES = [
  // A start with a route has these two commits, because a permission prompt lies between them.
  ({ patrolRecorder }) => patrolRecorder.startPatrol(null),
  ({ patrolRecorder }) =>
    patrolRecorder.resumePatrol({ title: 'On patrol', text: 'Recording' }),
  walkOneMinute,
  walkOneMinute,
];

/**
 * Each feature's writes, in an order that leaves rows in all its tables. A write is atomic, and is
 * called with services and `{ inputDirectory, advanceClock, previousResult }`.
 */
export const FEATURE_WRITES = {
  tally: [
    ...TREE_IDS.map(createTreeWrite),
    services =>
      saveTallyHeading(services, {
        heading: {
          id: 'tally-1',
          compartment: '12',
          village: 'Talala',
          surveyNumber: '41/2',
          applicant: 'Applicant 1',
        },
        replacesCompartments: true,
      }),
    services => deleteTally(services, 'tally-1'),
    undoPreviousWrite,
    services => saveFormFactor(services, 0.5),
    services =>
      saveVolumeTable(services, {
        id: 'teak',
        species: 'Teak',
        source: 'Working plan',
        classes: [{ minGirthCm: 30, maxGirthCm: 400, volumeM3: 1 }],
      }),
    services => ensurePinnedMethods(services, 'tally-1'),
  ],
  bulkChange: [
    async services => {
      const change = { name: 'compartment', value: '14' };
      const input = { type: 'tree', recordIds: TREE_IDS, change };
      return (await changeRecords(services, input)).undoId;
    },
    undoPreviousWrite,
  ],
  incident: [
    createIncidentWrite('Talala', ['claim-1', 'claim-2', 'claim-3']),
    createIncidentWrite(
      'Sasan',
      ['claim-1', 'claim-2', 'claim-4'],
      ['claim-3'],
    ),
  ],
  deleteAndUndo: [
    services => deleteIncident(services, 'claim-1'),
    undoPreviousWrite,
    services => deleteRecords(services, [...TREE_IDS, 'claim-2']),
    undoPreviousWrite,
    async services =>
      endUndo(services, await deleteRecords(services, ['tree-3', 'claim-4'])),
  ],
  unfiledPhotos: [
    createPhotoWrite('set-1', 'filed'),
    createPhotoWrite('set-2', 'unfiled'),
    createPhotoWrite('set-2', 'discarded'),
    async (services, { previousResult }) =>
      endUndo(services, await discardUnfiledPhotos(services, previousResult)),
    services =>
      convertPhotoSetToDraft(services, {
        photoSetId: 'set-1',
        recordType: 'sighting',
        girthUnit: 'cm',
      }),
  ],
  patrol: [
    ...RUNNING_PATROL_WRITES,
    services => endPatrol(services, FORMAT_CONTEXT),
    (services, { previousResult: id }) =>
      saveDiaryEntry(
        services,
        { id, type: 'tourDiary', fields: VALID_FIELDS.tourDiary },
        FORMAT_CONTEXT,
      ),
  ],
  markedDates: [
    services =>
      markDates(services, {
        dates: ['2026-03-01', '2026-03-02'],
        dayKind: 'holiday',
      }),
    services =>
      markDates(services, {
        dates: ['2026-03-02', '2026-03-03'],
        dayKind: 'leave',
      }),
  ],
  overlayImport: [
    importOverlay,
    // A duplicate replaces the file of the first.
    importOverlay,
    async (services, { previousResult }) =>
      endUndo(services, await removeMapOverlay(services, previousResult.id)),
    importOverlay,
  ],
  registerImport: [services => importContent(services, REGISTER_CSV)],
  staffFile: [
    (services, { inputDirectory }) =>
      receiveStaffFile(services, `${inputDirectory}/staff.zip`),
    services => removeStaffMember(services, getMemberId(GUARD_ID)),
    undoPreviousWrite,
  ],
};

/** Calls afterWrite, if given, after each of writes. */
export async function runWrites(services, writes, { afterWrite, ...context }) {
  let previousResult;
  for (const runWrite of writes) {
    previousResult = await runWrite(services, { ...context, previousResult });
    await new Promise(setImmediate);
    await afterWrite?.();
  }
}
