import { openTestServices } from '../../test/support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  saveTestRecord,
} from '../../test/support/recordFixtures';
import { ACTIVE_RESCUE_STATUSES } from '../domain/records/rescue';
import { loadDraft } from '../repositories/draftRepository';
import { countRecordsWithStatus } from '../repositories/followUpRepository';
import { changeRecordStatus } from './changeRecordStatus';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

it('closes and reopens a rescue, and the follow-up count follows', async () => {
  const countActiveRescues = () =>
    countRecordsWithStatus(services.database, 'rescue', ACTIVE_RESCUE_STATUSES);
  await saveTestRecord(services, 'rescue');
  await saveTestRecord(services, 'rescue', { action: 'died' });
  const { id: recordId } = await saveTestRecord(services, 'rescue', {
    action: 'shifted_to_centre',
  });
  expect(await countActiveRescues()).toBe(2);
  await changeRecordStatus(services, { recordId, status: 'closed' });
  expect(await countActiveRescues()).toBe(1);
  const reopenedRescue = await changeRecordStatus(services, {
    recordId,
    status: 'open',
  });
  expect(reopenedRescue.status).toBe('in_care');
  expect(await countActiveRescues()).toBe(2);
  await services.database.execute('DELETE FROM records');
  expect(await countActiveRescues()).toBe(0);
});

it('keeps an unsaved edit with its photo, and gives it the new status', async () => {
  const { id: recordId } = await saveTestRecord(services, 'livestockKill');
  const photos = [await addTestPhoto(services)];
  const values = { ownerName: 'Owner 2', compensationStatus: 'not_applied' };
  services.draftWriter.scheduleWrite(
    buildTestDraft('livestockKill', { recordId, values, photos }),
    jest.fn(),
  );
  const kill = await changeRecordStatus(services, { recordId, status: 'paid' });
  expect(kill).toMatchObject({
    ownerName: 'Owner 1',
    compensationStatus: 'paid',
  });
  expect(await loadDraft(services.database, recordId)).toMatchObject({
    values: { ownerName: 'Owner 2', compensationStatus: 'paid' },
    photos,
  });
});

it.each(['tree', 'rescue'])(
  'rejects a status that a %s does not have',
  async type => {
    const { id: recordId } = await saveTestRecord(services, type);
    await expect(
      changeRecordStatus(services, { recordId, status: 'paid' }),
    ).rejects.toMatchObject({ code: 'invalidRecord' });
  },
);
