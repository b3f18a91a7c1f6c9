import { readFileSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { convertRecordToValues } from '../../src/domain/forms/draft';
import { createFormSchema } from '../../src/domain/forms/formSchema';
import { rescueDefinition } from '../../src/domain/records/rescue';
import {
  correctEvent,
  removeLastEvent,
} from '../../src/domain/rescues/correctEvents';
import {
  createReleaseInputs,
  deriveActionInputs,
} from '../../src/domain/rescues/rescueForm';
import {
  getRescueAsOf,
  listRescueHistory,
} from '../../src/domain/rescues/rescueHistory';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { updateRecord } from '../../src/usecases/records/saveRecord';
import { setClock } from '../support/followUpFixtures';
import { openTestServices } from '../support/openTestServices';
import {
  buildTestRecord,
  saveTestRecord,
  TEST_LOCATION,
} from '../support/recordFixtures';
import { generateTestReport } from '../support/reportFixtures';

const RELEASE = {
  action: 'treated_released',
  releasedAt: '2026-03-20T09:00:00+05:30',
  releaseLocation: TEST_LOCATION,
};

let services;
let rescue;
beforeEach(async () => {
  services = await openTestServices();
  rescue = await saveTestRecord(services, 'rescue', {
    ...RELEASE,
    shiftedAt: '2026-03-11T09:00:00+05:30',
    careCentre: 'Sasan',
  });
});
afterEach(() => jest.useRealTimers());

async function updateRescue(localDate, fields) {
  setClock(localDate);
  rescue = (await updateRecord(services, { recordId: rescue.id, fields }))
    .record;
}

function formatHistory() {
  return listRescueHistory(rescue)
    .map(({ event }) => `${event.kind} ${event.dateTime?.slice(5, 10)}`)
    .join(', ');
}

it.each([{ action: 'shifted_to_centre' }, { status: 'in_care' }])(
  'keeps the first release after %j, and gives the second its own time and location',
  async fields => {
    await updateRescue('2026-04-05', fields);
    expect(rescue).toMatchObject({
      status: 'in_care',
      action: 'shifted_to_centre',
      releasedAt: null,
      releaseLocation: null,
    });
    await expect(
      updateRescue('2026-04-06', {
        ...RELEASE,
        releasedAt: '2026-04-01T09:00:00+05:30',
      }),
    ).rejects.toMatchObject({
      code: 'rescueEventOrder',
    });
    await updateRescue('2026-05-01', RELEASE);
    expect(rescue).toMatchObject({
      action: 'treated_released',
      releaseLocation: null,
    });
    expect(formatHistory()).toBe(
      'shifted 03-11, released 03-20, shifted 04-05, released 05-01',
    );
    expect(getRescueAsOf(rescue, '2026-03-31')).toMatchObject({
      ...RELEASE,
      status: 'released',
      events: null,
    });
  },
);

it('does not reuse the release that version 1 left on an animal that is back in care', () => {
  setClock('2026-05-01');
  const savedRescue = buildTestRecord('rescue', {
    ...RELEASE,
    action: 'shifted_to_centre',
    status: 'in_care',
  });
  expect(createReleaseInputs(savedRescue)).toMatchObject({
    releasedAt: expect.stringMatching(/^2026-05-01/),
    releaseLocation: { location: null },
  });
});

it('dates a later death, and takes it back as a correction', async () => {
  await updateRescue('2026-04-05', { action: 'died' });
  expect(formatHistory()).toBe('shifted 03-11, released 03-20, died 04-05');
  await updateRescue('2026-04-06', { status: 'released' });
  expect(rescue).toMatchObject({ ...RELEASE, diedAt: null, events: null });
});

describe('a death that the form corrects to a release', () => {
  function chooseRelease() {
    const values = convertRecordToValues(rescue, 'cm');
    const changes = { action: 'treated_released' };
    return {
      ...values,
      ...deriveActionInputs(rescue, changes, values),
      ...changes,
    };
  }

  it('keeps the date and the centre of the shift', async () => {
    const shift = { shiftedAt: rescue.shiftedAt, careCentre: 'Sasan' };
    rescue = await saveTestRecord(services, 'rescue', {
      ...shift,
      action: 'shifted_to_centre',
    });
    await updateRescue('2026-04-05', { action: 'died' });
    expect(chooseRelease()).toMatchObject({
      ...shift,
      releasedAt: '',
      diedAt: '',
    });
  });

  it('shows an earlier release, and saves a change to its time', async () => {
    const expectedValues = convertRecordToValues(rescue, 'cm');
    await updateRescue('2026-04-05', { action: 'died' });
    expect(chooseRelease()).toEqual(expectedValues);
    await updateRescue('2026-04-06', {
      ...RELEASE,
      releasedAt: '2026-04-02T09:00:00+05:30',
    });
    expect(formatHistory()).toBe('shifted 03-11, released 04-02');
  });
});

it('takes an edited time as a correction, and a cleared action as no event', async () => {
  await updateRescue('2026-04-05', { releasedAt: '2026-03-22T09:00:00+05:30' });
  expect(formatHistory()).toBe('shifted 03-11, released 03-22');
  await updateRescue('2026-04-05', { action: null });
  expect([rescue.status, formatHistory()]).toEqual(['open', '']);
});

it('orders an event that has only a date within its day', async () => {
  rescue = await saveTestRecord(services, 'rescue', {
    location: null,
    action: 'died',
    shiftedAt: '2026-03-10T18:00:00+05:30',
    diedAt: '2026-03-10',
  });
  expect(formatHistory()).toBe('shifted 03-10, died 03-10');
});

it('keeps a closing that is reopened on a later day', async () => {
  await updateRescue('2026-04-05', { status: 'closed' });
  await updateRescue('2026-05-01', { status: 'open' });
  expect(rescue.status).toBe('released');
  expect(formatHistory()).toMatch(/closed 04-05, reopened 05-01$/);
});

it('corrects an event only within its order, and removes only the last', async () => {
  const [{ event }] = listRescueHistory(rescue);
  const moveShift = date =>
    correctEvent(rescue, 0, { ...event, dateTime: `${date}T09:00:00+05:30` });
  expect(moveShift('2026-03-09').errorCode).toBe('rescueEventOrder');
  expect(moveShift('2026-03-21').errorCode).toBe('rescueEventOrder');
  expect(moveShift('2100-01-01').errorCode).toBe('eventInFuture');
  await updateRescue('2026-04-05', { events: moveShift('2026-03-15').events });
  expect(removeLastEvent(rescue, 0)).toBeNull();
  await updateRescue('2026-04-05', { events: removeLastEvent(rescue, 1) });
  expect(rescue).toMatchObject({
    status: 'in_care',
    action: 'shifted_to_centre',
    releasedAt: null,
    careCentre: 'Sasan',
  });
  expect(formatHistory()).toBe('shifted 03-15');
});

it('restores every event from the inputs of its fields, and exports no omitted location', async () => {
  await updateRescue('2026-04-05', { status: 'in_care' });
  await updateRescue('2026-04-06', { status: 'closed' });
  const fields = createFormSchema(rescueDefinition, {}).parse(
    convertRecordToValues(rescue, 'cm'),
  );
  expect(await saveTestRecord(services, 'rescue', fields)).toEqual({
    ...rescue,
    id: expect.any(String),
    createdAt: rescue.updatedAt,
  });
  await saveProfile(services, { details: SAMPLE_PROFILE });
  const { files } = await generateTestReport(
    services,
    { type: 'rescue' },
    { format: 'csv', omitsCoordinates: true },
  );
  const csv = readFileSync(files[0].path, 'utf8');
  expect(csv).toContain(RELEASE.releasedAt);
  expect(csv).not.toContain('21.12');
});
