import { setClock } from '../../../test/support/followUpFixtures';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
} from '../../../test/support/recordFixtures';
import { ACTIVE_RESCUE_STATUSES } from '../../domain/rescues/rescueStatus';
import { loadDraft } from '../../repositories/forms/draftRepository';
import { countMatchingRecords } from '../../repositories/records/recordListRepository';
import { loadValidRecord } from '../../repositories/records/recordRepository';
import { undoChange } from '../../services/storage/undo';
import { updateRecord } from './saveRecord';

let services;
beforeEach(async () => {
  services = await openTestServices();
});
afterEach(() => jest.useRealTimers());

function setClaimStatus(recordId, compensationStatus, fields) {
  return updateRecord(services, {
    recordId,
    fields: { compensationStatus, ...fields },
  });
}

async function loadRecord(recordId) {
  return (await loadValidRecord(services.database, recordId)).record;
}

it('closes and reopens a rescue, and the follow-up count follows', async () => {
  const countActiveRescues = () =>
    countMatchingRecords(services.database, {
      type: 'rescue',
      statuses: ACTIVE_RESCUE_STATUSES,
    });
  await saveTestRecord(services, 'rescue');
  await saveTestRecord(services, 'rescue', { action: 'died' });
  const { id: recordId } = await saveTestRecord(services, 'rescue', {
    action: 'shifted_to_centre',
  });
  expect(await countActiveRescues()).toBe(2);
  await updateRecord(services, { recordId, fields: { status: 'closed' } });
  expect(await countActiveRescues()).toBe(1);
  await updateRecord(services, { recordId, fields: { status: 'open' } });
  expect(await loadRecord(recordId)).toMatchObject({
    status: 'in_care',
    closedAt: null,
    events: null,
  });
  expect(await countActiveRescues()).toBe(2);
});

it('keeps an unsaved edit with its photo, and gives it the new status until an Undo', async () => {
  const { id: recordId } = await saveTestRecord(services, 'livestockKill');
  const photos = [await addTestPhoto(services)];
  const values = { ownerName: 'Owner 2', compensationStatus: 'not_applied' };
  services.draftWriter.scheduleWrite(
    buildTestDraft('livestockKill', { recordId, values, photos }),
    jest.fn(),
  );
  const { record, undoId } = await setClaimStatus(recordId, 'paid');
  expect(record).toMatchObject({
    ownerName: 'Owner 1',
    compensationStatus: 'paid',
  });
  expect(await loadDraft(services.database, recordId)).toMatchObject({
    values: { ownerName: 'Owner 2', compensationStatus: 'paid' },
    photos,
  });
  await undoChange(services, undoId);
  expect(await loadDraft(services.database, recordId)).toMatchObject({
    values,
    photos,
  });
});

it('dates each step of a claim, clears those that it leaves, and restores them on Undo', async () => {
  const { id } = await saveTestRecord(services, 'livestockKill');
  setClock('2026-03-12');
  await setClaimStatus(id, 'applied');
  setClock('2026-05-02');
  const { record: paidClaim } = await setClaimStatus(id, 'paid', {
    paidAmountInr: 30000,
  });
  expect(paidClaim).toMatchObject({
    appliedDate: '2026-03-12',
    decidedDate: '2026-05-02',
    paidAmountInr: 30000,
  });
  setClock('2026-05-03');
  expect(await setClaimStatus(id, 'paid')).toEqual({
    record: paidClaim,
    undoId: null,
  });
  const { record, undoId } = await setClaimStatus(id, 'applied');
  expect(record).toMatchObject({
    appliedDate: '2026-03-12',
    decidedDate: null,
    paidAmountInr: null,
  });
  await undoChange(services, undoId);
  expect(await loadRecord(id)).toEqual(paidClaim);
});

it.each([
  [{}, '2026-05-02'],
  [{ decidedDate: '2026-03-12' }, '2026-03-12'],
])(
  'with the fields %j, dates the payment of a rejected claim %s',
  async (fields, expectedDate) => {
    const { id } = await saveTestRecord(services, 'livestockKill');
    setClock('2026-03-12');
    await setClaimStatus(id, 'rejected');
    setClock('2026-05-02');
    const { record } = await setClaimStatus(id, 'paid', fields);
    expect(record.decidedDate).toBe(expectedDate);
  },
);

it('invents no date for a step that was not seen', async () => {
  const claim = await saveTestRecord(services, 'livestockKill', {
    compensationStatus: 'paid',
  });
  expect(claim).toMatchObject({ appliedDate: null, decidedDate: null });
  expect(
    (await setClaimStatus(claim.id, 'applied')).record.appliedDate,
  ).toBeNull();
});

it.each([
  ['rescue', { status: 'paid' }, 'invalidRecord'],
  [
    'livestockKill',
    { compensationStatus: 'applied', appliedDate: '2026-03-09' },
    'appliedBeforeAttack',
  ],
  [
    'livestockKill',
    {
      compensationStatus: 'paid',
      appliedDate: '2026-03-12',
      decidedDate: '2026-03-11',
    },
    'decidedBeforeApplied',
  ],
  [
    'livestockKill',
    { visitedAt: '2026-03-10T09:29:00+05:30' },
    'visitBeforeAttack',
  ],
])('refuses to give a %s %j', async (type, fields, code) => {
  const record = await saveTestRecord(services, type);
  await expect(
    updateRecord(services, { recordId: record.id, fields }),
  ).rejects.toMatchObject({ code });
  expect(await loadRecord(record.id)).toEqual(record);
});
