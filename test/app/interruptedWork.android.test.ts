import {
  insertSampleRecords,
  SAMPLE_PROFILE,
} from '../../dev/sampleData/insertSampleRecords';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import { buildTestRecord } from '../support/recordFixtures';
import {
  expectNoView,
  expectView,
  pressViews,
  renderApp,
  typeText,
} from './support/renderApp';

/** Returns blockStatements(), which delays every SQL statement until the function that it returns is called. */
async function renderWithRecords(records, prepareServices?) {
  let gate;
  await renderApp(async services => {
    await insertSampleRecords(services, records);
    await prepareServices?.(services);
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
  const blockStatements = await renderWithRecords([], services =>
    saveProfile(services, {
      details: { ...SAMPLE_PROFILE, range: 'Talala' },
      transferDate: '2026-02-01',
    }),
  );
  await pressViews('open-settings', 'open-postings', 'posting-delete');
  const releaseStatements = blockStatements();
  await pressViews('dialog-confirm', 'posting-delete', 'dialog-confirm');
  releaseStatements();
  await expectNoView('posting-delete');
  await pressViews('notice-undo');
  await expectView('posting-delete');
});

it('takes no input between a tap on Save and its questions', async () => {
  const blockStatements = await renderWithRecords([
    buildTestRecord('tourDiary'),
  ]);
  await pressViews('recent-record', 'record-edit');
  await typeText('field-toPlace', 'Talala');
  const releaseStatements = blockStatements();
  await pressViews('record-save');
  await expectNoView('field-toPlace');
  releaseStatements();
  await expectView('record-detail');
});

it('takes no change to a record while it is being deleted', async () => {
  const blockStatements = await renderWithRecords([
    buildTestRecord('sighting'),
  ]);
  await pressViews('recent-record', 'record-delete');
  const releaseStatements = blockStatements();
  await pressViews('dialog-confirm');
  await expectNoView('record-edit');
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
