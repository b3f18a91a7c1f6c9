import { screen, waitFor } from '@testing-library/react-native';
import { saveVolumeTable } from '../../src/usecases/trees/changeVolumeMethods';
import { insertTestRecords } from '../support/reportFixtures';
import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
  typeText,
} from './support/renderApp';

it('corrects a volume table, and deletes a tally and a table with Undo', async () => {
  await renderApp(async services => {
    await insertTestRecords(services, 'tree', [{ tallyId: 'a' }]);
    const classes = [
      { minGirthCm: 30, maxGirthCm: 300, volumeM3: 1 },
      { minGirthCm: 300, volumeM3: 2 },
    ];
    await saveVolumeTable(services, {
      id: 'teak',
      species: 'Teak',
      source: 'Plan',
      classes,
    });
  });
  await pressViews(
    'tile-tree',
    'open-tallies',
    'open-volume-methods',
    'volume-table-row',
  );
  await typeText('field-minGirthCm-1', '200');
  await pressViews('volume-table-save');
  await expectView('error-class-1');
  await pressViews('class-remove-0');
  await typeText('field-volumeM3-0', '6.5');
  await pressViews('volume-table-save');
  await expectView('volume-methods');
  await pressViews('header-back', 'tally-row');
  expect(await findView('tally-species-total')).toHaveTextContent(/6\.500/);

  await pressViews(
    'record-row',
    'open-tally',
    'tally-delete',
    'dialog-confirm',
  );
  await expectView('tally-add');
  await expectNoView('tally-row');
  await pressViews('notice-undo');
  await expectView('tally-row');

  await pressViews(
    'open-volume-methods',
    'volume-table-row',
    'volume-table-delete',
    'dialog-confirm',
  );
  await expectView('volume-methods');
  await expectNoView('volume-table-row');
  await pressViews('notice-undo');
  await expectView('volume-table-row');
});

it('keeps a volume table and a tally on Cancel, and deletes nothing else with them', async () => {
  await renderApp(async services => {
    const tallyTree = { species: 'Teak', tallyId: 'a' };
    await insertTestRecords(services, 'tree', [
      tallyTree,
      tallyTree,
      { species: 'Neem' },
    ]);
    for (const species of ['Teak', 'Neem']) {
      const classes = [{ minGirthCm: 30, volumeM3: 1 }];
      await saveVolumeTable(services, {
        id: species,
        species,
        source: 'Plan',
        classes,
      });
    }
  });
  const expectCount = (testId, expectedCount) =>
    waitFor(() =>
      expect(screen.queryAllByTestId(testId).length).toBe(expectedCount),
    );

  await pressViews('tile-tree', 'open-tallies', 'open-volume-methods');
  const tableTestIds = ['volume-table-row', 'volume-table-delete'];
  await pressViews(...tableTestIds, 'dialog-cancel', 'header-back');
  await expectCount('volume-table-row', 2);
  await pressViews(...tableTestIds, 'dialog-confirm');
  await expectCount('volume-table-row', 1);
  await pressViews('notice-undo');
  await expectCount('volume-table-row', 2);

  await pressViews('header-back', 'tally-row', 'tally-delete', 'dialog-cancel');
  await expectCount('record-row', 2);
  await pressViews('tally-delete', 'dialog-confirm');
  await expectView('tally-add');
  await expectNoView('tally-row');
  await pressViews('header-back');
  await expectCount('record-row', 1);
  expect(await findView('record-row')).toHaveTextContent(/Neem/);
  await pressViews('notice-undo');
  await expectCount('record-row', 3);
});

it('keeps the volume of a statement after the form factor changes, until Recalculate', async () => {
  await renderApp(services =>
    insertTestRecords(services, 'tree', [
      { tallyId: 'a', girthCm: 100, heightM: 10 },
    ]),
  );
  await pressViews('tile-tree', 'open-tallies', 'tally-row', 'tally-statement');
  await expectView('report-ready');
  await pressViews('sheet-close', 'open-volume-methods', 'form-factor');
  await typeText('field-formFactor', '0.5');
  await pressViews('form-factor-save', 'header-back');
  expect(await findView('tally-methods-changed')).toHaveTextContent(/0\.398/);
  expect(await findView('tally-species-total')).toHaveTextContent(/0\.334/);
  await pressViews('tally-apply-methods');
  await expectNoView('tally-methods-changed');
  expect(await findView('tally-species-total')).toHaveTextContent(/0\.398/);
});
