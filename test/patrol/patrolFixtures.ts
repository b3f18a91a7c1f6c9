import {
  DEFAULT_START_MS,
  simulateRoute,
} from '../../dev/patrol/simulateRoute';
import { createFormSchema } from '../../src/domain/forms/formSchema';
import { tourDiaryDefinition } from '../../src/domain/records/tourDiary';
import { createI18n } from '../../src/i18n/createI18n';
import { loadDraft } from '../../src/repositories/forms/draftRepository';
import { saveDiaryEntry } from '../../src/usecases/diary/saveDiaryEntry';
import { endPatrol } from '../../src/usecases/patrol/endPatrol';
import { openTestServices } from '../support/openTestServices';

export const NOTIFICATION = { title: 'On patrol', text: 'Recording' };
export const FORMAT_CONTEXT = {
  t: createI18n('en').t,
  language: 'en',
  girthUnit: 'cm',
  coordinateFormat: 'decimalDegrees',
};

// The phone's clock starts at 08:00 on 3 February 2027.
beforeEach(() => {
  jest.useFakeTimers({
    now: DEFAULT_START_MS,
    advanceTimers: 1,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

afterEach(() => {
  jest.useRealTimers();
});

export function waitForReceiver() {
  return new Promise(setImmediate);
}

export async function startTestPatrol(services = undefined) {
  const openServices = services ?? (await openTestServices());
  await openServices.patrolRecorder.startPatrol(NOTIFICATION);
  await waitForReceiver();
  return openServices;
}

export function advanceClock(durationMin) {
  jest.setSystemTime(Date.now() + durationMin * 60000);
}

/** Travels on from the patrol's last point, moves the clock along, and returns the true distance. */
export async function travelRoute(
  services,
  travel,
  durationMin,
  changeReading = reading => reading,
) {
  const { readings, distanceM } = simulateRoute({
    seed: 7500 + durationMin,
    shape: 'straight',
    jumpIntervalS: Infinity,
    maxFixIntervalS: 4,
    startMs: Date.now(),
    origin: services.patrolRecorder.listPoints().at(-1),
    legs: [{ travel, durationS: durationMin * 60 }],
  });
  const endMs = Date.now() + durationMin * 60000;
  for (const reading of readings) {
    jest.setSystemTime(reading.timestampMs);
    services.adapters.gps.emitReading(changeReading(reading));
  }
  jest.setSystemTime(endMs);
  await waitForReceiver();
  return distanceM;
}

export async function endTestPatrol(services) {
  return loadDraft(
    services.database,
    await endPatrol(services, FORMAT_CONTEXT),
  );
}

/** Saves draft as the diary form does, with inputs over its values. */
export async function savePatrolDraft(services, draft, inputs = {}) {
  const fields = createFormSchema(tourDiaryDefinition, draft).parse({
    ...draft.values,
    fromPlace: 'Sasan',
    toPlace: 'Dedakadi',
    purpose: 'Patrolling',
    ...inputs,
  });
  const output = { id: draft.recordId, type: 'tourDiary', fields };
  return saveDiaryEntry(services, output, FORMAT_CONTEXT);
}
