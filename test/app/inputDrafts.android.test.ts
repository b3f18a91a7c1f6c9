import { screen, waitFor } from '@testing-library/react-native';
import {
  insertSampleRecords,
  SAMPLE_PROFILE,
} from '../../dev/sampleData/insertSampleRecords';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { updateRecord } from '../../src/usecases/records/saveRecord';
import {
  createTestArchive,
  mergeTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { buildTestRecord, saveTestRecord } from '../support/recordFixtures';
import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
  restartApp,
  typeText,
} from './support/renderApp';

const CLAIM = {
  prepareServices: services =>
    saveTestRecord(services, 'livestockKill', {
      compensationStatus: 'applied',
    }),
  screenIds: ['recent-record'],
  openId: 'step-applied',
  inputId: 'field-claimNumber',
  saveId: 'claim-save',
  deleteId: 'record-delete',
};
const RESCUE_EVENT = {
  prepareServices: services =>
    saveTestRecord(services, 'rescue', { action: 'shifted_to_centre' }),
  screenIds: ['recent-record'],
  openId: 'step-shifted',
  inputId: 'field-careCentre',
  saveId: 'event-save',
  deleteId: 'record-delete',
};
const POSTING = {
  prepareServices: services =>
    saveProfile(services, {
      details: { ...SAMPLE_PROFILE, range: 'Talala' },
      transferDate: '2026-02-01',
    }),
  screenIds: ['open-settings', 'open-postings'],
  openId: 'posting-edit',
  inputId: 'field-beat',
  saveId: 'posting-save',
  deleteId: 'posting-delete',
};
const HEADING = {
  prepareServices: services =>
    insertSampleRecords(services, [buildTestRecord('tree', { tallyId: 'a' })]),
  screenIds: ['tile-tree', 'open-tallies', 'tally-row'],
  openId: 'tally-heading',
  inputId: 'field-tally-applicant',
  deleteId: 'tally-delete',
};
const PROFILE = {
  screenIds: ['open-settings'],
  openId: 'open-profile',
  inputId: 'field-name',
  saveId: 'profile-save',
};

let adapters;

function expectInputText(testId, text) {
  return waitFor(() =>
    expect(screen.getByTestId(testId).props.value).toBe(text),
  );
}

/** Returns the result of form.prepareServices. */
async function typeIntoForm({ prepareServices, screenIds, openId, inputId }) {
  let result;
  adapters = await renderApp(async services => {
    await insertSampleRecords(services, []);
    result = await prepareServices?.(services);
  });
  await pressViews(...screenIds, openId);
  await typeText(inputId, 'Typed text');
  return result;
}

/** Kills the app, and counts the drafts in its database. */
async function countStoredDrafts() {
  const { database } = await openTestServices(undefined, adapters);
  return (await database.execute('SELECT 1 FROM pending_operations')).length;
}

it.each(Object.entries({ CLAIM, RESCUE_EVENT, POSTING, PROFILE }))(
  'keeps the typed text of %s through a process kill, until it is saved',
  async (_name, form) => {
    await typeIntoForm(form);
    await expectNoView('unsaved-input');
    await restartApp(adapters);
    await pressViews(...form.screenIds, form.openId);
    await expectInputText(form.inputId, 'Typed text');
    await expectView('unsaved-input');
    await pressViews(form.saveId);
    await expectNoView(form.saveId);

    await pressViews(form.openId);
    await expectInputText(form.inputId, 'Typed text');
    await expectNoView('unsaved-input');
    expect(await countStoredDrafts()).toBe(0);
  },
);

it.each(Object.entries({ CLAIM, RESCUE_EVENT, POSTING, HEADING }))(
  'deletes the typed text of %s with its row',
  async (_name, form) => {
    await typeIntoForm(form);
    expect(await countStoredDrafts()).toBe(1);
    await restartApp(adapters);
    await pressViews(...form.screenIds, form.deleteId, 'dialog-confirm');
    await expectView('notice-undo');
    expect(await countStoredDrafts()).toBe(0);
  },
);

it.each([
  ['an edit', null, '9000'],
  ['a merge', mergeTestArchive, '9000'],
  ['a replacing restore', restoreTestArchive, ''],
])(
  'does not resume text over a value that %s has changed',
  async (_name, restoreArchive, expectedAmount) => {
    const { id: recordId } = await typeIntoForm(CLAIM);
    await typeText('field-claimAmountInr', '9000');
    const services = await openTestServices(undefined, adapters);
    const change = { recordId, fields: { claimNumber: '7/2026' } };
    if (restoreArchive) {
      const otherPhone = await openTestServices();
      await restoreTestArchive(otherPhone, await createTestArchive(services));
      await updateRecord(otherPhone, change);
      await restoreArchive(services, await createTestArchive(otherPhone));
    } else {
      await updateRecord(services, change);
    }

    await restartApp(adapters);
    await pressViews('recent-record', 'step-applied');
    await expectInputText('field-claimAmountInr', expectedAmount);
    await expectInputText('field-claimNumber', '7/2026');
  },
);

it.each(Object.entries({ CLAIM, RESCUE_EVENT }))(
  'keeps the typed text of %s when Save fails',
  async (_name, form) => {
    await typeIntoForm({
      ...form,
      async prepareServices(services) {
        await form.prepareServices(services);
        await services.database.execute(
          "CREATE TRIGGER fail_update BEFORE UPDATE ON records BEGIN SELECT raise(ABORT, 'I/O error'); END",
        );
      },
    });
    await pressViews(form.saveId);
    await screen.findByText(/^Something went wrong/);
    await pressViews(form.openId);
    await expectView('unsaved-input');
    await expectInputText(form.inputId, 'Typed text');
  },
);

it('keeps the typed heading of a new tally through a process kill, until it is saved', async () => {
  adapters = await renderApp();
  const openNewTally = () =>
    pressViews('tile-tree', 'open-tallies', 'tally-add');
  await openNewTally();
  await typeText('field-tally-surveyNumber', '45/2');
  await typeText('field-tally-applicant', 'Applicant 1');
  await restartApp(adapters);
  await openNewTally();
  await expectInputText('field-tally-surveyNumber', '45/2');
  await pressViews('tally-heading-save');
  expect(await findView('tally-heading')).toHaveTextContent(
    /Applicant 1.*45\/2/,
  );
  expect(await countStoredDrafts()).toBe(0);
});

it('marks the unsaved correction of a heading after a process kill, until it is discarded', async () => {
  await typeIntoForm(HEADING);
  await restartApp(adapters);
  await pressViews(...HEADING.screenIds);
  await screen.findByText('A change is not saved yet');
  await pressViews('tally-heading');
  await expectInputText('field-tally-applicant', 'Typed text');
  await pressViews('sheet-close', 'dialog-confirm');
  await screen.findByText(/^Add village/);
  expect(await countStoredDrafts()).toBe(0);
});

it('keeps the typed part of the first profile through a process kill', async () => {
  adapters = await renderApp(() => undefined);
  await typeText('field-name', 'Guard 1');
  await typeText('field-division', 'Gir West');
  await restartApp(adapters);
  await expectInputText('field-name', 'Guard 1');
  await typeText('field-staffId', 'G-1');
  await restartApp(adapters);
  await expectInputText('field-division', 'Gir West');
  await expectInputText('field-staffId', 'G-1');
});
