import { loadValidRecord } from '../../src/repositories/records/recordRepository';
import { changeRecords } from '../../src/usecases/records/changeRecords';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';

const EARLY_TIME = '2026-03-09T10:00:00+05:30';
const FIRST_TIME = '2026-03-11T10:00:00+05:30';
const SECOND_TIME = '2026-03-12T10:00:00+05:30';
const RELEASED = { action: 'treated_released', releasedAt: FIRST_TIME };
const IN_CARE = { action: 'shifted_to_centre', shiftedAt: SECOND_TIME };
const APPLIED = { compensationStatus: 'applied', appliedDate: '2026-03-15' };
const PAID = {
  ...APPLIED,
  compensationStatus: 'paid',
  decidedDate: '2026-04-01',
};

let services;

beforeEach(async () => {
  services = await openTestServices();
});

async function changeStatus(type, fields, value, statusTime) {
  const previous = await saveTestRecord(services, type, fields);
  const name = type === 'rescue' ? 'status' : 'compensationStatus';
  const result = await changeRecords(services, {
    type,
    recordIds: [previous.id],
    change: { name, value, statusTime },
  });
  const { record } = await loadValidRecord(services.database, previous.id);
  return { ...result, previous, record };
}

it.each([
  [
    'rescue',
    {},
    'released',
    FIRST_TIME,
    { ...RELEASED, status: 'released', releaseLocation: null },
  ],
  ['rescue', {}, 'in_care', SECOND_TIME, { ...IN_CARE, status: 'in_care' }],
  ['rescue', {}, 'died', FIRST_TIME, { status: 'died', diedAt: FIRST_TIME }],
  ['rescue', {}, 'closed', '', { status: 'closed', releasedAt: null }],
  [
    'rescue',
    { ...RELEASED, status: 'closed' },
    'open',
    '',
    { ...RELEASED, status: 'released' },
  ],
  ['livestockKill', {}, 'applied', '2026-03-15', APPLIED],
  ['livestockKill', APPLIED, 'paid', '2026-04-01', PAID],
  [
    'livestockKill',
    {},
    'paid',
    '2026-04-01',
    { ...PAID, appliedDate: null, paidAmountInr: null },
  ],
  [
    'livestockKill',
    PAID,
    'applied',
    '2026-05-01',
    { ...APPLIED, decidedDate: null },
  ],
])(
  'changes a %s with %j to %s, dated only by %p',
  async (type, fields, value, statusTime, expectedFields) => {
    const { record, changedCount } = await changeStatus(
      type,
      fields,
      value,
      statusTime,
    );
    expect(record).toMatchObject(expectedFields);
    expect(changedCount).toBe(1);
  },
);

it.each([
  ['rescue', {}, 'released', EARLY_TIME, 1],
  ['rescue', IN_CARE, 'released', FIRST_TIME, 1],
  ['rescue', { action: 'died' }, 'released', FIRST_TIME, 1],
  ['rescue', RELEASED, 'released', SECOND_TIME, 0],
  ['rescue', IN_CARE, 'open', '', 0],
  ['livestockKill', APPLIED, 'paid', '2026-03-14', 1],
  ['livestockKill', PAID, 'paid', '2026-05-01', 0],
])(
  'leaves a %s with %j as it is for %s at %p',
  async (type, fields, value, statusTime, expectedConflictCount) => {
    const result = await changeStatus(type, fields, value, statusTime);
    expect(result.record).toEqual(result.previous);
    expect(result.conflictIds).toHaveLength(expectedConflictCount);
  },
);

it.each([
  ['rescue', 'released', undefined, 'required'],
  ['livestockKill', 'paid', undefined, 'required'],
  ['livestockKill', 'paid', '2999-01-01', 'eventInFuture'],
])('refuses to make a %s %s at %p', async (type, value, statusTime, code) => {
  await expect(changeStatus(type, {}, value, statusTime)).rejects.toMatchObject(
    { code },
  );
});
