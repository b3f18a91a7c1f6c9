import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { updateRecord } from '../../src/usecases/records/saveRecord';
import { saveTestRecord } from '../support/recordFixtures';
import {
  expectNoView,
  expectView,
  pressViews,
  renderApp,
} from './support/renderApp';

it("closes an event's sheet when an Undo gives its index to another event", async () => {
  await renderApp(async services => {
    await insertSampleRecords(services, []);
    const { id: recordId } = await saveTestRecord(services, 'rescue', {
      action: 'shifted_to_centre',
    });
    await updateRecord(services, { recordId, fields: { status: 'closed' } });
  });
  await pressViews('recent-record', 'step-shifted', 'event-remove');
  await expectView('notice-undo');
  await expectNoView('step-shifted');
  await pressViews('step-closed', 'notice-undo');
  await expectNoView('event-remove');
  await expectView('step-shifted');
});

it("does not reopen a claim's sheet that an Undo has closed", async () => {
  await renderApp(async services => {
    await insertSampleRecords(services, []);
    await saveTestRecord(services, 'livestockKill');
  });
  await pressViews('recent-record', 'field-compensationStatus-paid');
  await expectView('notice-undo');
  await pressViews('step-paid', 'notice-undo');
  await expectNoView('claim-save');
  await pressViews('field-compensationStatus-applied');
  await expectView('notice-undo');
  await expectNoView('claim-save');
  await expectView('step-applied');
});
