import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { buildTestRecord } from '../support/recordFixtures';
import {
  expectNoView,
  expectView,
  pressViews,
  renderApp,
  typeText,
} from './support/renderApp';
import { hideKeyboard, showKeyboard } from './support/systemEvents';

it('hides the filter pills only while a search is typed on the keyboard', async () => {
  await renderApp(services =>
    insertSampleRecords(services, [buildTestRecord('livestockKill')]),
  );
  await pressViews('tile-livestockKill');
  await expectView('record-row');
  showKeyboard();
  await expectView('filter-custom');

  await typeText('record-search', 'zzzz');
  await expectView('filter-clear');
  await expectNoView('filter-custom');
  await expectNoView('filter-paid');

  hideKeyboard();
  await expectView('filter-custom');
  await expectView('filter-paid');
});
