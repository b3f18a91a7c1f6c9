import { readFileSync, rmSync } from 'node:fs';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { mergeWorkSummary } from '../../src/domain/diary/summarizeWork';
import { listTrackWarnings } from '../../src/domain/patrol/describeTrack';
import { derivePatrolInputs } from '../../src/domain/patrol/patrolEntry';
import { listTourRecords } from '../../src/repositories/diary/diaryRepository';
import { listTracks } from '../../src/repositories/patrol/patrolRepository';
import { parseMapOverlay } from '../../src/services/map/parseMapOverlay';
import {
  loadRouteSegments,
  loadWholeTrack,
} from '../../src/services/patrol/trackStore';
import { markDates } from '../../src/usecases/diary/markDates';
import { discardDraft } from '../../src/usecases/forms/discardDraft';
import { shareTrack } from '../../src/usecases/patrol/shareTrack';
import { deleteRecord } from '../../src/usecases/records/changeRecords';
import {
  createTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import {
  openTestServices,
  restartTestServices,
} from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import { generateTestReport } from '../support/reportFixtures';
import {
  advanceClock,
  endTestPatrol,
  FORMAT_CONTEXT,
  savePatrolDraft,
  startTestPatrol,
  travelRoute,
} from './patrolFixtures';

/** Walks from 08:00 to 08:20, has no fix for 10 minutes, and rides until 08:40. */
async function recordTestPatrol() {
  const services = await startTestPatrol();
  const records = [];
  for (const [time, species] of [
    ['07:59', 'Chital'],
    ['08:10', 'Leopard'],
    ['08:35', 'Sambar'],
  ]) {
    const observedAt = `2027-02-03T${time}:00+05:30`;
    records.push(
      await saveTestRecord(services, 'sighting', { observedAt, species }),
    );
  }
  const walkedM = await travelRoute(services, 'foot', 20);
  advanceClock(10);
  await travelRoute(services, 'motorcycle', 10);
  return { services, records, walkedM, draft: await endTestPatrol(services) };
}

it('fills the entry, and trims its km, mode and records to an earlier end', async () => {
  const { services, records, walkedM, draft } = await recordTestPatrol();
  const { values, track } = draft;
  expect(values).toMatchObject({ endTime: '08:40', mode: 'vehicle' });
  expect(values.workDone).toMatch(/^Sightings \(2\): Leopard.*Sambar/);
  const patrol = {
    ...track,
    records,
    track: await loadWholeTrack(services, track),
  };
  const changeEndTime = (previousValues, endTime) => ({
    ...previousValues,
    ...derivePatrolInputs(patrol, { endTime }, previousValues, FORMAT_CONTEXT),
    endTime,
  });

  const trimmedValues = changeEndTime(values, '08:25');
  expect(trimmedValues.mode).toBe('foot');
  expect(trimmedValues.workDone).toMatch(/^Sightings \(1\): Leopard[^;]*$/);
  expect(Math.abs(trimmedValues.distanceKm * 1000 - walkedM)).toBeLessThan(100);
  expect(changeEndTime(trimmedValues, '08:40')).toEqual(values);
  expect(
    changeEndTime({ ...values, endsNextDay: true }, '08:25').endsNextDay,
  ).toBe(false);
  const workDone = values.workDone.replace(';', ' at the well;');
  expect(changeEndTime({ ...values, workDone }, '08:25').workDone).toBe(
    `${trimmedValues.workDone} at the well`,
  );
  const corrections = { distanceKm: '9', mode: 'other', workDone: 'Fire line' };
  expect(changeEndTime({ ...values, ...corrections }, '08:25')).toMatchObject(
    corrections,
  );
});

it("keeps the day's added records when a time is corrected, but not on another date", async () => {
  const { services, records, draft } = await recordTestPatrol();
  const track = await loadWholeTrack(services, draft.track);
  const patrol = { ...draft.track, records, track };
  const workDone = mergeWorkSummary('', records, FORMAT_CONTEXT);
  const values = { ...draft.values, workDone };
  const deriveWorkDone = changes =>
    derivePatrolInputs(patrol, changes, values, FORMAT_CONTEXT).workDone;
  expect(workDone).toMatch(/^Sightings \(3\)/);
  expect(deriveWorkDone({ endTime: '08:38' })).toBe(workDone);
  expect(deriveWorkDone({ date: '2027-02-01' })).toBe('');
});

it('gives a kill to the patrol that visited its site, not to the day of the attack', async () => {
  const services = await startTestPatrol();
  const earlierTour = await saveTestRecord(services, 'tourDiary', {
    date: '2027-02-02',
  });
  await saveTestRecord(services, 'livestockKill', {
    observedAt: '2027-02-02T23:00:00+05:30',
    visitedAt: '2027-02-03T08:10:00+05:30',
  });
  advanceClock(20);
  const draft = await endTestPatrol(services);
  expect(draft.values.workDone).toMatch(/^Livestock kills \(1\)/);
  const entry = await savePatrolDraft(services, draft, { mode: 'foot' });
  expect(await listTourRecords(services.database, entry)).toHaveLength(1);
  expect(await listTourRecords(services.database, earlierTour)).toEqual([]);
});

it('stores the trimmed route beside a corrected distance, and restores it with a later end', async () => {
  const { services, walkedM, draft } = await recordTestPatrol();
  const entry = await savePatrolDraft(services, draft, {
    endTime: '08:20',
    distanceKm: '3',
  });
  expect(entry).toMatchObject({ distanceKm: 3, track: { gapCount: 0 } });
  expect(entry.track.distanceM / walkedM).toBeCloseTo(1, 1);
  expect(await loadRouteSegments(services, entry.track)).toHaveLength(1);
  expect((await savePatrolDraft(services, draft)).track).toEqual(draft.track);
  expect(
    (await savePatrolDraft(services, draft, { date: '2027-02-01' })).track,
  ).toEqual(draft.track);
});

describe('an entry that is longer than its recording', () => {
  /** Walks from 08:00 to 08:20, and ends the patrol at 09:00 after a process kill. */
  async function recordInterruptedPatrol(isPaused = false) {
    const firstServices = await startTestPatrol();
    await travelRoute(firstServices, 'foot', 20.5);
    if (isPaused) {
      await firstServices.patrolRecorder.pausePatrol();
    }
    advanceClock(40);
    const services = await restartTestServices(firstServices);
    return { services, draft: await endTestPatrol(services) };
  }

  it.each([
    [{}, false, ''],
    [{ endTime: '08:23' }, false, ''],
    [{ endTime: '10:00' }, false, '1 gap without GPS, of 1 h 40 min.'],
    [{ startTime: '07:30' }, false, '1 gap without GPS, of 30 min.'],
    [
      { startTime: '07:30', endTime: '00:20', endsNextDay: true },
      false,
      '2 gaps without GPS, 16 h 30 min in all.',
    ],
    [
      { date: '2027-02-01', startTime: '14:00', endTime: '15:00' },
      false,
      '1 gap without GPS, of 40 min.',
    ],
    [{}, true, ''],
    [{ endTime: '08:45' }, true, ''],
    [{ endTime: '09:03' }, true, ''],
    [{ endTime: '09:50' }, true, '1 gap without GPS, of 1 h 30 min.'],
  ])(
    'with %j and isPaused %s states "%s"',
    async (inputs, isPaused, expectedText) => {
      const { services, draft } = await recordInterruptedPatrol(isPaused);
      const { track } = await savePatrolDraft(services, draft, inputs);
      expect(listTrackWarnings(track, FORMAT_CONTEXT.t).join()).toBe(
        expectedText,
      );
      expect(track.distanceM).toBe(draft.track.distanceM);
      expect((await savePatrolDraft(services, draft)).track).toEqual(
        draft.track,
      );
    },
  );
});

it('ends a patrol that was forgotten for days where it stopped moving', async () => {
  const services = await startTestPatrol();
  await travelRoute(services, 'motorcycle', 10.5);
  advanceClock(3 * 24 * 60);
  expect((await endTestPatrol(services)).values).toMatchObject({
    date: '2027-02-03',
    endTime: '08:10',
    endsNextDay: false,
  });
});

it.each([
  ['Sasan', { date: '2027-02-02' }],
  ['Kankai', { date: '2027-02-02', nightHaltPlace: 'Kankai' }],
  ['Sasan', { date: '2027-01-30', nightHaltPlace: 'Kankai' }],
])('starts from %s after a tour with %j', async (expectedPlace, lastTour) => {
  const services = await startTestPatrol();
  await saveTestRecord(services, 'tourDiary', { date: '2027-01-20' });
  await saveTestRecord(services, 'tourDiary', { date: '2027-01-21' });
  await saveTestRecord(services, 'tourDiary', {
    ...lastTour,
    fromPlace: 'Talala',
  });
  await markDates(services, { dates: ['2027-02-03'], dayKind: 'holiday' });
  expect((await endTestPatrol(services)).values.fromPlace).toBe(expectedPlace);
});

it.each(['gpx', 'kml'])(
  'shares %s with one line for each segment',
  async format => {
    const { services, draft } = await recordTestPatrol();
    const entry = await savePatrolDraft(services, draft, {
      toPlace: 'ડેડકડી <&>',
    });
    const spy = jest.spyOn(services.adapters.documents, 'shareFiles');
    await shareTrack(services, { entry, format, context: FORMAT_CONTEXT });

    const [{ path }] = spy.mock.lastCall[0];
    expect(path).toContain(`/Route_2027-02-03_0800.${format}`);
    expect(readFileSync(path, 'utf8')).toContain(
      '1 gap without GPS, of 10 min.',
    );
    const { features } = (await parseMapOverlay(path, readFileSync(path)))
      .value;
    const segments = await loadRouteSegments(services, entry.track);
    expect(features[0].properties.name).toBe('2027-02-03 Sasan – ડેડકડી <&>');
    expect(features.map(({ geometry }) => geometry.coordinates)).toEqual(
      segments.map(segment => segment.map(({ lat, lng }) => [lng, lat])),
    );
  },
);

it("writes the period's routes into the diary's KML, unless locations are left out", async () => {
  const { services, draft } = await recordTestPatrol();
  await savePatrolDraft(services, draft);
  await insertSampleRecords(services, []);
  const dateRange = { startDate: '2027-02-01', endDate: '2027-02-28' };
  const exportDiary = omitsCoordinates =>
    generateTestReport(
      services,
      { type: 'tourDiary', dateRange },
      { format: 'kml', omitsCoordinates },
    );
  const { files } = await exportDiary(false);
  expect(
    readFileSync(files[0].path, 'utf8').match(/<LineString>/g),
  ).toHaveLength(2);
  await expect(exportDiary(true)).rejects.toMatchObject({
    code: 'reportNeedsLocation',
  });
});

it('keeps the distance and the outline when the file is lost', async () => {
  const { services, draft } = await recordTestPatrol();
  rmSync(services.fileStore.getFilePath('geometry', draft.track.id));
  const entry = await savePatrolDraft(services, draft);
  expect(entry.track).toEqual(draft.track);
  expect(await loadRouteSegments(services, entry.track)).toHaveLength(2);
  await expect(
    shareTrack(services, { entry, format: 'gpx', context: FORMAT_CONTEXT }),
  ).rejects.toMatchObject({ code: 'trackDamaged' });
});

it('deletes the track with its draft', async () => {
  const { services, draft } = await recordTestPatrol();
  const restartedServices = await restartTestServices(services);
  expect(await loadWholeTrack(restartedServices, draft.track)).not.toBeNull();
  await discardDraft(restartedServices, draft.recordId);
  expect(await loadWholeTrack(restartedServices, draft.track)).toBeNull();
});

it('carries the track in a backup, lists it by period, and deletes it with its entry', async () => {
  const { services, draft } = await recordTestPatrol();
  const { id, track } = await savePatrolDraft(services, draft);
  const newServices = await openTestServices();
  await restoreTestArchive(newServices, await createTestArchive(services));
  const listTracksFrom = startDate =>
    listTracks(newServices.database, { startDate, endDate: '2027-02-28' });
  expect(await listTracksFrom('2027-02-03')).toEqual([track]);
  expect(await listTracksFrom('2027-02-04')).toEqual([]);
  expect((await loadWholeTrack(newServices, track)).points).toEqual(
    (await loadWholeTrack(services, track)).points,
  );

  await deleteRecord(newServices, id);
  expect(
    await loadWholeTrack(await restartTestServices(newServices), track),
  ).toBeNull();
});
