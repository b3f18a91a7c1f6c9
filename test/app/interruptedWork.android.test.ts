import { screen, waitFor } from '@testing-library/react-native';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { buildTestRecord } from '../support/recordFixtures';
import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
  restartApp,
  typeText,
} from './support/renderApp';

/** Returns blockStatements(), which delays every SQL statement until the function that it returns is called. */
async function renderWithRecords(records) {
  let gate;
  await renderApp(async services => {
    await insertSampleRecords(services, records);
    const { sql } = services.adapters;
    const { openConnection } = sql;
    sql.openConnection = async databaseName => {
      const connection = await openConnection(databaseName);
      return {
        ...connection,
        async execute(statement, parameters) {
          await gate;
          return connection.execute(statement, parameters);
        },
      };
    };
  });
  return function blockStatements() {
    let releaseStatements;
    gate = new Promise(resolve => (releaseStatements = resolve));
    return releaseStatements;
  };
}

it('keeps the Undo of a deletion that is repeated before it ends', async () => {
  const blockStatements = await renderWithRecords([
    buildTestRecord('sighting'),
  ]);
  await pressViews('recent-record', 'record-delete');
  const releaseStatements = blockStatements();
  await pressViews('dialog-confirm', 'record-delete', 'dialog-confirm');
  releaseStatements();
  await expectView('home-camera');
  await pressViews('notice-undo');
  await expectView('recent-record');
});

it('closes no other screen when a discard ends after its form was left', async () => {
  const blockStatements = await renderWithRecords([]);
  await pressViews('tile-tree', 'record-add');
  await typeText('field-species', 'Teak');
  const releaseStatements = blockStatements();
  await pressViews('record-discard', 'header-back');
  releaseStatements();
  await pressViews('dialog-confirm');
  await expectNoView('open-drafts');
  await pressViews('open-tallies');
  await expectView('tally-add');
});

function expectInputText(testId, text) {
  return waitFor(() =>
    expect(screen.getByTestId(testId).props.value).toBe(text),
  );
}

it('keeps the typed heading of a new tally through a process kill, until it is saved', async () => {
  const adapters = await renderApp();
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

  await restartApp(adapters);
  await openNewTally();
  await expectInputText('field-tally-applicant', '');
  expect(
    await adapters.preferences.getItem('textDraft.heading.new'),
  ).toBeNull();
});

it('marks the unsaved correction of a heading after a process kill, until it is discarded', async () => {
  const adapters = await renderApp(services =>
    insertSampleRecords(services, [buildTestRecord('tree', { tallyId: 'a' })]),
  );
  const openTally = () => pressViews('tile-tree', 'open-tallies', 'tally-row');
  await openTally();
  await pressViews('tally-heading');
  await typeText('field-tally-applicant', 'Applicant 1');
  await restartApp(adapters);
  await openTally();
  await screen.findByText('A change is not saved yet');
  await pressViews('tally-heading');
  await expectInputText('field-tally-applicant', 'Applicant 1');
  await pressViews('sheet-close', 'dialog-confirm');
  await screen.findByText(/^Add village/);
  expect(await adapters.preferences.getItem('textDraft.heading.a')).toBeNull();
});

it('keeps the typed part of the first profile through a process kill', async () => {
  const adapters = await renderApp(() => undefined);
  await typeText('field-name', 'Guard 1');
  await typeText('field-division', 'Gir West');
  await restartApp(adapters);
  await expectInputText('field-name', 'Guard 1');
  await typeText('field-staffId', 'G-1');
  await restartApp(adapters);
  await expectInputText('field-division', 'Gir West');
  await expectInputText('field-staffId', 'G-1');
});
