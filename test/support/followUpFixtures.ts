import { saveIncident } from '../../src/usecases/incidents/saveIncident';
import { TEST_DATE_TIME, TEST_LOCATION } from './recordFixtures';

/** Sets the clock to noon of localDate. Timers keep running. The test restores the real ones. */
export function setClock(localDate) {
  jest.useFakeTimers({
    now: new Date(`${localDate}T12:00:00`),
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'performance',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

export const TEST_CLAIMS = [
  {
    id: 'goats',
    fields: { ownerName: 'Owner 1', livestockType: 'goat', number: 3 },
  },
  {
    id: 'calf',
    fields: {
      ownerName: 'Owner 2',
      livestockType: 'cow',
      animalCategory: 'young',
      number: 1,
    },
  },
];

/** Saves three goats and a calf of two owners as the incident `attack`. */
export function saveTestIncident(services, { facts, ...overrides } = {}) {
  return saveIncident(services, {
    incidentId: 'attack',
    draftId: 'goats',
    facts: {
      observedAt: TEST_DATE_TIME,
      location: TEST_LOCATION,
      village: 'Talala',
      suspectedPredator: 'Leopard',
      witnessNames: 'Witness 1, Witness 2',
      ...facts,
    },
    photos: [],
    claims: TEST_CLAIMS,
    ...overrides,
  });
}
