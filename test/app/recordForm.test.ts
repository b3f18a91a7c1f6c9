import { Platform } from 'react-native';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { writeDraft } from '../../src/repositories/forms/draftRepository';
import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../support/recordFixtures';
import {
  expectView,
  findView,
  pressViews,
  renderApp,
} from './support/renderApp';

/** As version 1 stored it, in a tally whose poor accuracy was accepted. */
const VERSION_1_DRAFT = {
  recordId: 'tree-2',
  recordType: 'tree',
  values: {
    species: 'Teak',
    girthCm: '1.2',
    heightM: '14',
    condition: 'healthy',
    crownDiameterM: '',
    compartment: '12',
    treeNumber: '7',
    observedAt: TEST_DATE_TIME,
    location: {
      location: { ...TEST_LOCATION, accuracyM: 80 },
      typedText: '',
      isAutomatic: true,
      isAccuracyAccepted: false,
    },
    notes: '',
  },
  girthUnit: 'm',
  photos: [],
  createdAt: TEST_DATE_TIME,
  tally: { recordIds: ['tree-1'], isAccuracyAccepted: true },
};

it('saves a version 1 draft that was typed in another unit, and continues its tally', async () => {
  await renderApp(async services => {
    await insertSampleRecords(services, []);
    await writeDraft(services.database, VERSION_1_DRAFT);
  });
  await pressViews('open-drafts', 'record-save-next');
  await expectView('tally-finish');
  expect(await findView('tally-tree')).toHaveTextContent(/#7.*120 cm/);
  expect(await findView('field-treeNumber')).toHaveDisplayValue('8');
});

it('asks for no autocorrect, without the value that sets NO_SUGGESTIONS on Android', async () => {
  const expectedValue = { android: undefined, ios: false }[Platform.OS];
  await renderApp(services =>
    insertSampleRecords(services, [buildTestRecord('tree')]),
  );
  await pressViews('tile-tree');
  expect((await findView('record-search')).props.autoCorrect).toBe(
    expectedValue,
  );
  await pressViews('record-add');
  expect((await findView('field-species')).props.autoCorrect).toBe(
    expectedValue,
  );
});
